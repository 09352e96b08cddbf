import type { Schemas } from '../../src/api/types';

export interface HttpRequest {
  method: string;
  path: string;
  query: Record<string, string | undefined>;
  accessToken: string | undefined;
  idempotencyKey: string | undefined;
  body: unknown;
}

export interface HttpResponse {
  status: number;
  body?: unknown;
}

export class HttpError extends Error {
  readonly response: HttpResponse;

  constructor(
    status: number,
    code: Schemas['ErrorCode'],
    details: Partial<Schemas['ApiError']> = {},
  ) {
    super(code);
    this.response = { status, body: { code, message: code, ...details } };
  }
}

/** Handlers by `METHOD /path`. Each `:name` segment becomes an argument. */
export type Routes = Record<
  string,
  (request: HttpRequest, ...parameters: string[]) => HttpResponse
>;

export const ACCEPTED: HttpResponse = { status: 202 };
export const NO_CONTENT: HttpResponse = { status: 204 };

export function respond(body: unknown): HttpResponse {
  return { status: 200, body };
}

export function createValidationError(fieldName: string): HttpError {
  return new HttpError(422, 'validation_failed', {
    fields: { [fieldName]: 'is invalid' },
  });
}

export function routeRequest(
  routes: Routes,
  request: HttpRequest,
): HttpResponse {
  try {
    for (const [route, handle] of Object.entries(routes)) {
      const pattern = new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`);
      const match = pattern.exec(`${request.method} ${request.path}`);
      if (match) {
        return handle(request, ...match.slice(1));
      }
    }
    throw new HttpError(404, 'not_found');
  } catch (error) {
    if (error instanceof HttpError) {
      return error.response;
    }
    throw error;
  }
}
