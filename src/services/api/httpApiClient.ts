import {
  apiErrorBodySchema,
  endpoints,
  REQUEST_TIMEOUT_MS,
  type EndpointName,
  type EndpointResponse,
} from '@gallwise/core';
import { AuthError, type AuthFailureCode } from '../auth/AuthService';
import { ApiError, getApiFailureCode, type ApiClient, type ApiFailureCode } from './ApiClient';
import { runWithDeadline } from './runWithDeadline';

const TOKEN_FAILURE_CODES: Partial<Record<AuthFailureCode, ApiFailureCode>> = {
  unreachable: 'offline',
  sessionExpired: 'unauthenticated',
  accountDisabled: 'unauthenticated',
};

type HttpApiClientOptions = {
  functionsUrl: string;
  getIdToken: (forceRefresh: boolean) => Promise<string>;
  /** Called when the server refuses a refreshed token too, or reports that the account is gone. */
  onSessionEnded: (reason: 'expired' | 'deleted') => void;
};

export function createHttpApiClient({ functionsUrl, getIdToken, onSessionEnded }: HttpApiClientOptions): ApiClient {
  async function postRequest<Name extends EndpointName>(
    name: Name,
    body: string,
    forceRefresh: boolean,
    signal: AbortSignal,
  ): Promise<EndpointResponse<Name>> {
    const idToken = await getIdToken(forceRefresh).catch((error: unknown) => {
      const code = error instanceof AuthError ? TOKEN_FAILURE_CODES[error.code] : undefined;
      throw new ApiError(code ?? 'internal', `${name} has no ID token.`);
    });
    const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${idToken}` };
    const response = await fetch(`${functionsUrl}/${name}`, { method: 'POST', headers, body, signal }).catch(() => {
      throw new ApiError('offline', `${name} did not reach the server.`);
    });
    const reply: unknown = await response.json().catch(() => undefined);

    if (!response.ok) {
      // Replies of the platform's front end have no error body of ours.
      const fallbackCode = response.status === 429 ? 'rateLimited' : 'internal';
      const error = apiErrorBodySchema.safeParse(reply).data?.error;
      throw new ApiError(error?.code ?? fallbackCode, error?.message ?? `${name} returned ${response.status}.`);
    }
    const result = endpoints[name].response.safeParse(reply);
    if (!result.success) throw new ApiError('internal', `The reply of ${name} does not match its schema.`);
    return result.data as EndpointResponse<Name>;
  }

  return {
    call: async (name, request, { signal, timeoutMs = REQUEST_TIMEOUT_MS } = {}) => {
      const body = JSON.stringify(request);
      try {
        return await runWithDeadline({ signal, timeoutMs }, (requestSignal) =>
          postRequest(name, body, false, requestSignal).catch((error: unknown) => {
            if (getApiFailureCode(error) !== 'unauthenticated') throw error;
            return postRequest(name, body, true, requestSignal);
          }),
        );
      } catch (error) {
        const code = getApiFailureCode(error);
        if (code === 'unauthenticated') onSessionEnded('expired');
        if (code === 'accountDeleted') onSessionEnded('deleted');
        throw error;
      }
    },
  };
}
