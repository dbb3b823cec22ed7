import * as logger from 'firebase-functions/logger';
import { ConfigurationError } from '../ConfigurationError';
import { createFunctionsApp } from '../testing/createFunctionsApp';
import { startHttpServer } from '../testing/startHttpServer';
import { createEndpoint } from './createEndpoint';
import { getEndpointLimits } from './endpointLimits';

jest.mock('firebase-functions/logger');

const ID_TOKEN = `header.${Buffer.from('{"sub":"alice"}').toString('base64url')}.signature`;

let server;
afterEach(() => {
  server.close();
  jest.clearAllMocks();
});

async function callHandler({
  handler = async () => ({}),
  verifyIdToken = async () => ({ uid: 'alice', auth_time: 1 }),
  timeoutMs = 30_000,
  body = {},
  signal = undefined,
}) {
  const limits = { ...getEndpointLimits('preparePurchase'), timeoutMs };
  const runtime = {
    auth: { verifyIdToken },
    onDeletedAccount: () => Promise.reject(new Error('Unavailable.')),
    handlers: { preparePurchase: handler },
  };
  server = await startHttpServer(createFunctionsApp({ run: createEndpoint('preparePurchase', limits, () => runtime) }));
  const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${ID_TOKEN}` };
  const response = await fetch(`${server.url}/run`, { method: 'POST', headers, body: JSON.stringify(body), signal });
  return { status: response.status, ...(await response.json()).error };
}

test('takes the user from a token checked for revocation, never from the body', async () => {
  const handler = jest.fn(async () => ({}));
  const verifyIdToken = jest.fn(async () => ({ uid: 'alice', auth_time: 7 }));
  await callHandler({ handler, verifyIdToken, body: { userId: 'bob' } });
  expect(verifyIdToken).toHaveBeenCalledWith(ID_TOKEN, true);
  expect(handler).toHaveBeenCalledWith({}, expect.objectContaining({ userId: 'alice', signedInAtMs: 7000 }));
});

test.each([
  ['auth/id-token-expired', '', 401, 'unauthenticated'],
  ['auth/id-token-revoked', '', 401, 'unauthenticated'],
  ['auth/user-disabled', '', 401, 'unauthenticated'],
  ['auth/argument-error', 'Firebase ID token has invalid signature.', 401, 'unauthenticated'],
  ['auth/user-not-found', '', 401, 'accountDeleted'],
  ['auth/internal-error', '', 502, 'upstreamFailure'],
  ['auth/insufficient-permission', '', 502, 'upstreamFailure'],
  ['app/network-error', '', 502, 'upstreamFailure'],
  ['auth/argument-error', 'Error fetching public keys for Google certs: 503', 502, 'upstreamFailure'],
  ['auth/argument-error', 'Error while making request: ETIMEDOUT', 502, 'upstreamFailure'],
])('maps %s "%s" to %d %s', async (authCode, message, status, code) => {
  const verifyIdToken = () => Promise.reject(Object.assign(new Error(message), { code: authCode }));
  expect(await callHandler({ verifyIdToken })).toMatchObject({ status, code });
});

test('answers 504 and aborts the signal of a handler that never settles', async () => {
  const handler = jest.fn(() => new Promise(() => {}));
  expect(await callHandler({ handler, timeoutMs: 50 })).toMatchObject({ status: 504, code: 'timeout' });
  expect(handler.mock.calls[0][1].signal.aborted).toBe(true);
});

test('aborts the signal when the client disconnects', async () => {
  const client = new AbortController();
  const reason = await new Promise((resolve) => {
    const handler = async (_request, { signal }) => {
      client.abort();
      await new Promise((resume) => signal.addEventListener('abort', resume));
      resolve(signal.reason);
    };
    callHandler({ handler, signal: client.signal, timeoutMs: 600_000 }).catch(() => {});
  });
  expect(reason.code).toBe('timeout');
});

test('neither logs nor returns the message of an unexpected error', async () => {
  const cause = Object.assign(new TypeError('shrimp'), { code: 'note: pain at night', body: 'shrimp' });
  const error = Object.assign(new Error('Bad note "pain\n    at night"', { cause }), { code: 3 });
  const reply = await callHandler({ handler: () => Promise.reject(error) });
  expect(reply).toEqual({ status: 500, code: 'internal', message: 'Internal error.' });
  const log = JSON.stringify(logger.error.mock.calls);
  expect(log).toMatch(/preparePurchase failed.*"code":"3".*createEndpoint.test.ts.*TypeError/);
  expect(log).not.toMatch(/pain|night|shrimp/);
});

test('logs the name of a missing variable but does not return it', async () => {
  const reply = await callHandler({ handler: () => Promise.reject(new ConfigurationError('S3_BUCKET is not set.')) });
  expect(reply.message).toBe('Internal error.');
  expect(JSON.stringify(logger.error.mock.calls)).toContain('S3_BUCKET is not set');
});
