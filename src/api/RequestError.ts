import type { AxiosResponse } from 'axios';
import { isRecord } from '../domain/documents/content';
import type { Schemas } from './types';

/** `unreachable`: a timeout, no network, or a body that is not the API's. */
export type RequestErrorCode = Schemas['ErrorCode'] | 'unreachable';

/** The only error with which an API call rejects. */
export class RequestError extends Error {
  readonly code: RequestErrorCode;
  /** The HTTP status. Undefined when the code is `unreachable`. */
  readonly status?: number;
  readonly fields: Record<string, string>;
  readonly clubs: Schemas['ClubReference'][];
  readonly retryAfterMs: number;

  constructor(message: string, response?: AxiosResponse<Schemas['ApiError']>) {
    super(message);
    this.name = 'RequestError';
    this.code = response?.data.code ?? 'unreachable';
    this.status = response?.status;
    this.fields = response?.data.fields ?? {};
    this.clubs = response?.data.clubs ?? [];
    this.retryAfterMs = Number(response?.headers['retry-after']) * 1000 || 0;
  }

  /** Whether the same request may succeed later without any change to it. */
  get isTransient(): boolean {
    return (
      this.status === undefined ||
      this.status === 401 ||
      this.status === 429 ||
      this.status >= 500
    );
  }
}

export function createResponseError(response: AxiosResponse): RequestError {
  const { data, status } = response;
  const isApiError =
    status >= 400 &&
    isRecord(data) &&
    typeof data.code === 'string' &&
    typeof data.message === 'string';
  return isApiError
    ? new RequestError(`status ${status}: ${data.code}`, response)
    : new RequestError(`status ${status} with an unrecognized body`);
}
