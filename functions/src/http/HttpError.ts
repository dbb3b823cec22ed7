import type { ApiErrorCode } from '@gallwise/core';

const STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  invalidRequest: 400,
  unauthenticated: 401,
  recentSignInRequired: 401,
  accountDeleted: 401,
  notFound: 404,
  payloadTooLarge: 413,
  quotaExceeded: 429,
  rateLimited: 429,
  internal: 500,
  upstreamFailure: 502,
  timeout: 504,
};

/** An error whose `code` and `message` are sent to the caller. `message` must hold no diary content. */
export class HttpError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number;

  constructor(code: ApiErrorCode, message: string, options: ErrorOptions & { status?: number } = {}) {
    super(message, options);
    this.name = 'HttpError';
    this.code = code;
    this.status = options.status ?? STATUS_BY_CODE[code];
  }
}
