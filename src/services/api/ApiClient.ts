import type { ApiErrorCode, EndpointName, EndpointRequest, EndpointResponse } from '@gallwise/core';

export type ApiFailureCode = ApiErrorCode | 'offline' | 'cancelled';

export class ApiError extends Error {
  readonly code: ApiFailureCode;

  constructor(code: ApiFailureCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** Returns the code of an `ApiError`, and `internal` for any other error. */
export function getApiFailureCode(error: unknown): ApiFailureCode {
  return error instanceof ApiError ? error.code : 'internal';
}

/** Calls Cloud Functions as one user. `call` rejects with `ApiError` only. */
export type ApiClient = {
  call: <Name extends EndpointName>(
    name: Name,
    request: EndpointRequest<Name>,
    options?: { signal?: AbortSignal; timeoutMs?: number },
  ) => Promise<EndpointResponse<Name>>;
};
