import { AxiosError, type AxiosAdapter } from 'axios';
import { createAccountRoutes } from './accountRoutes';
import { createClubRoutes } from './clubRoutes';
import { Database } from './Database';
import { createDocumentRoutes } from './documentRoutes';
import {
  routeRequest,
  type HttpRequest,
  type HttpResponse,
  type Routes,
} from './http';
import { createStaffRoutes } from './staffRoutes';

/**
 * A stand-in for the API server, with its routes and write rule and a settable
 * clock, and without rate limits, token rotation or schema validation.
 */
export class InMemoryServer {
  readonly database = new Database();
  /** Every request that reached the server, oldest first. */
  readonly requests: HttpRequest[] = [];
  /** While true, requests fail as they do without a network. */
  isOffline = false;

  private readonly routes: Routes = {
    ...createAccountRoutes(this.database),
    ...createClubRoutes(this.database),
    ...createStaffRoutes(this.database),
    ...createDocumentRoutes(this.database),
  };
  private readonly overrides = new Map<string, HttpResponse>();
  private readonly changeListeners = new Set<() => void>();

  /** An axios adapter that sends requests here. */
  readonly adapter: AxiosAdapter = async config => {
    if (this.isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status, body } = this.handle({
      method: String(config.method).toUpperCase(),
      path: String(config.url),
      query: config.params ?? {},
      accessToken: String(config.headers.Authorization).split(' ')[1],
      idempotencyKey: config.headers['Idempotency-Key'],
      body: config.data && JSON.parse(config.data),
    });
    const data = JSON.stringify(body) ?? '';
    return { status, statusText: '', data, headers: {}, config };
  };

  /** Sets the clock, which then runs on. Null restores the real time. */
  setClock(now: Date | string | null): void {
    this.database.clockOffsetMs =
      now === null ? 0 : new Date(now).getTime() - Date.now();
    this.announceChange();
  }

  /** Answers the next request that starts with `prefix`, such as `PUT /docs`. */
  respondOnce(prefix: string, response: HttpResponse): void {
    this.overrides.set(prefix, response);
  }

  onChange(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  /** Makes connected apps pull. Call it after changing `database` directly. */
  announceChange(): void {
    this.changeListeners.forEach(listener => listener());
  }

  private handle(request: HttpRequest): HttpResponse {
    this.requests.push(request);
    for (const [prefix, response] of this.overrides) {
      if (`${request.method} ${request.path}`.startsWith(prefix)) {
        this.overrides.delete(prefix);
        return response;
      }
    }
    const response = routeRequest(this.routes, request);
    if (request.method !== 'GET' && response.status < 300) {
      this.announceChange();
    }
    return response;
  }
}
