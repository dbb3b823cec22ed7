import { endpoints, type EndpointName, type EndpointRequest } from '@gallwise/core';
import type { Auth } from 'firebase-admin/auth';
import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { Caller, Handlers } from './handler';
import { HttpError } from './HttpError';

export type Runtime = { auth: Auth; handlers: Handlers };

async function authenticateRequest(request: Request, auth: Auth): Promise<Caller> {
  const idToken = /^Bearer (.+)$/.exec(request.headers.authorization ?? '')?.[1];
  if (!idToken) throw new HttpError('unauthenticated', 'The Authorization header must hold a Bearer ID token.');
  try {
    const claims = await auth.verifyIdToken(idToken, true);
    return { userId: claims.uid, signedInAtMs: claims.auth_time * 1000 };
  } catch {
    throw new HttpError('unauthenticated', 'The ID token is invalid, expired or revoked.');
  }
}

function parseBody<Name extends EndpointName>(name: Name, body: unknown): EndpointRequest<Name> {
  const result = endpoints[name].request.safeParse(body);
  if (result.success) return result.data as EndpointRequest<Name>;
  const [issue] = result.error.issues;
  throw new HttpError('invalidRequest', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}

/** Wraps the handler of `name` with authentication, body validation and error mapping. */
export function createEndpoint<Name extends EndpointName>(name: Name, getRuntime: () => Runtime): HttpsFunction {
  return onRequest(async (request, response) => {
    try {
      const { auth, handlers } = getRuntime();
      const caller = await authenticateRequest(request, auth);
      response.json(await handlers[name](parseBody(name, request.body), caller));
    } catch (error) {
      const { status, code, message } =
        error instanceof HttpError ? error : new HttpError('internal', 'Internal error.');
      if (code === 'internal') logger.error(`${name} failed`, error);
      response.status(status).json({ error: { code, message } });
    }
  });
}
