import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { isRecord } from '../domain/documents/content';
import { createResponseError, RequestError } from './RequestError';
import { isAuthResponse } from './responseGuards';
import type { AuthResponse, Tokens } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sends no bearer token, and does not refresh on a 401. */
    isAnonymous?: boolean;
    /** Set on the one retry that follows a refresh. */
    isRetry?: boolean;
    /** Tells the API's body from a captive portal's. By default, it is a JSON object. */
    isExpectedBody?: (body: unknown) => boolean;
  }
}

/** One sign-in. Its identity changes at each sign-in and not at a refresh. */
export interface AuthSession {
  getTokens(): Tokens;
  setTokens(tokens: Tokens): void;
  /** Called when the server rejects the refresh token. */
  onAuthExpired(): void;
}

export interface ClientOptions {
  serverUrl: string;
  getAuthSession(): AuthSession | undefined;
  adapter?: AxiosAdapter;
}

function isSuccess({ status, data, config }: AxiosResponse): boolean {
  const isExpectedBody = config.isExpectedBody ?? isRecord;
  const mayBeEmpty = config.isExpectedBody === undefined && status > 201;
  return status < 300 && (mayBeEmpty || isExpectedBody(data));
}

export function createClient({
  serverUrl,
  getAuthSession,
  adapter,
}: ClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    ...(adapter && { adapter }),
  });
  const senders = new WeakMap<AxiosRequestConfig, AuthSession>();
  const activeRefreshes = new WeakMap<AuthSession, Promise<void>>();

  async function refreshTokens(session: AuthSession): Promise<void> {
    try {
      const { data } = await client.post<AuthResponse>(
        '/auth/refresh',
        { refreshToken: session.getTokens().refreshToken },
        { isAnonymous: true, isExpectedBody: isAuthResponse },
      );
      session.setTokens(data);
    } catch (error) {
      if (error instanceof RequestError && error.status === 401) {
        session.onAuthExpired();
      }
      throw error;
    } finally {
      activeRefreshes.delete(session);
    }
  }

  function getAuthorization(session: AuthSession): string {
    return `Bearer ${session.getTokens().accessToken}`;
  }

  client.interceptors.request.use(
    config => {
      const session = config.isAnonymous ? undefined : getAuthSession();
      if (session) {
        config.headers.Authorization = getAuthorization(session);
        senders.set(config, session);
      }
      return config;
    },
    null,
    { synchronous: true },
  );

  client.interceptors.response.use(
    async response => {
      if (isSuccess(response)) {
        return response;
      }
      const { config } = response;
      const error = createResponseError(response);
      const session = senders.get(config);
      if (error.status !== 401 || !session || config.isRetry) {
        throw error;
      }
      // Requests share one refresh, and one that finished meanwhile suffices.
      if (config.headers.Authorization === getAuthorization(session)) {
        const refresh = activeRefreshes.get(session) ?? refreshTokens(session);
        activeRefreshes.set(session, refresh);
        await refresh;
      }
      // A request must never be repeated as another user.
      if (session !== getAuthSession()) {
        throw error;
      }
      return client.request({ ...config, isRetry: true });
    },
    (error: Error) => {
      throw new RequestError(`no response: ${error.message}`);
    },
  );

  return client;
}

export async function readBody<Body>(
  request: Promise<AxiosResponse<Body>>,
): Promise<Body> {
  return (await request).data;
}
