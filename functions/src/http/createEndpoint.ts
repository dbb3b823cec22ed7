import { endpoints, type EndpointName, type EndpointRequest } from '@gallwise/core';
import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import { authenticateRequest, type Authenticator } from './authenticate';
import type { EndpointLimits } from './endpointLimits';
import type { Handlers } from './handler';
import { HttpError } from './HttpError';
import { logFailure } from './logFailure';
import { rejectOnAbort } from './rejectOnAbort';

/** Share of the time limit after which the handler's signal aborts. In the rest it releases its reservation. */
const WORK_TIME_SHARE = 0.9;

export type Runtime = Authenticator & { handlers: Handlers };

function validateEnvelope(request: Request, maxBodyByteCount: number): void {
  if (request.method !== 'POST') throw new HttpError('invalidRequest', 'The method must be POST.', { status: 405 });
  // `rawBody` is undefined for a request without a body.
  if (request.rawBody?.length > maxBodyByteCount) {
    throw new HttpError('payloadTooLarge', `The body must be at most ${maxBodyByteCount} bytes.`);
  }
  if (!request.is('application/json')) throw new HttpError('invalidRequest', 'The body must be application/json.');
}

function parseBody<Name extends EndpointName>(name: Name, body: unknown): EndpointRequest<Name> {
  const result = endpoints[name].request.safeParse(body);
  if (result.success) return result.data as EndpointRequest<Name>;
  const [issue] = result.error.issues;
  throw new HttpError('invalidRequest', `${issue?.path.join('.') || 'body'}: ${issue?.message}`);
}

/** Wraps the handler of `name` with authentication, validation, a time limit and error mapping. */
export function createEndpoint<Name extends EndpointName>(
  name: Name,
  { maxBodyByteCount, timeoutMs, memory, concurrency }: EndpointLimits,
  getRuntime: () => Runtime,
): HttpsFunction {
  async function handleRequest(request: Request, signal: AbortSignal): Promise<unknown> {
    validateEnvelope(request, maxBodyByteCount);
    const { handlers, ...authenticator } = getRuntime();
    const identity = await authenticateRequest(request.headers.authorization, authenticator);
    signal.throwIfAborted();
    return handlers[name](parseBody(name, request.body), { ...identity, signal });
  }

  // The platform's limit is only a backstop: its 504 has no error body.
  const timeoutSeconds = Math.ceil((2 * timeoutMs) / 1000);
  return onRequest({ memory, concurrency, timeoutSeconds }, async (request, response) => {
    const workController = new AbortController();
    const replyController = new AbortController();
    const abortWithTimeout = (controller: AbortController): void =>
      controller.abort(new HttpError('timeout', `${name} did not finish within ${timeoutMs} ms.`));
    const timers = [
      setTimeout(abortWithTimeout, timeoutMs * WORK_TIME_SHARE, workController),
      setTimeout(abortWithTimeout, timeoutMs, replyController),
    ];
    response.once('close', () => abortWithTimeout(workController));
    response.set('Cache-Control', 'no-store');

    try {
      response.json(await rejectOnAbort(handleRequest(request, workController.signal), replyController.signal));
    } catch (error) {
      const { status, code, message } =
        error instanceof HttpError ? error : new HttpError('internal', 'Internal error.');
      if (status >= 500) logFailure(name, error);
      if (status === 405) response.set('Allow', 'POST');
      response.status(status).json({ error: { code, message } });
    } finally {
      timers.forEach(clearTimeout);
    }
  });
}
