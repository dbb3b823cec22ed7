import { once } from 'node:events';
import { createServer } from 'node:http';
import { AuthError } from '../auth/AuthService';
import { createHttpApiClient } from './httpApiClient';

const server = createServer();
const onSessionEnded = jest.fn();
let receivedTokens;

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close().closeAllConnections());

function callServer(
  handleRequest,
  { getIdToken = async (forceRefresh) => (forceRefresh ? 'fresh' : 'stale'), ...options } = {},
) {
  onSessionEnded.mockClear();
  receivedTokens = [];
  server.removeAllListeners('request').on('request', (request, response) => {
    receivedTokens.push(request.headers.authorization);
    handleRequest(response, request);
  });
  const functionsUrl = `http://127.0.0.1:${server.address().port}`;
  return createHttpApiClient({ functionsUrl, getIdToken, onSessionEnded }).call('deleteAccount', {}, options);
}

const sendError = (response, status, code) =>
  response.writeHead(status).end(JSON.stringify({ error: { code, message: '' } }));

test('an expired token is refreshed once', async () => {
  const result = callServer((response, { headers }) =>
    headers.authorization === 'Bearer fresh' ? response.end('{}') : sendError(response, 401, 'unauthenticated'),
  );
  await expect(result).resolves.toEqual({});
  expect(onSessionEnded).not.toHaveBeenCalled();
});

test.each([
  ['unauthenticated', 'expired', ['Bearer stale', 'Bearer fresh']],
  ['accountDeleted', 'deleted', ['Bearer stale']],
])('a lasting %s ends the session as %s', async (code, reason, expectedTokens) => {
  await expect(callServer((response) => sendError(response, 401, code))).rejects.toMatchObject({ code });
  expect(receivedTokens).toEqual(expectedTokens);
  expect(onSessionEnded.mock.calls).toEqual([[reason]]);
});

test.each([
  ['a quota refusal', 'quotaExceeded', (response) => sendError(response, 429, 'quotaExceeded'), {}],
  ["the front end's 429", 'rateLimited', (response) => response.writeHead(429).end('Rate exceeded.'), {}],
  ["a captive portal's page", 'internal', (response) => response.end('<html>'), {}],
  ["a proxy's 401", 'internal', (response) => response.writeHead(401).end(), {}],
  ['a dropped connection', 'offline', (response) => response.destroy(), {}],
  ['an unanswered token refresh', 'timeout', jest.fn(), { timeoutMs: 20, getIdToken: () => new Promise(() => {}) }],
  [
    'an offline token refresh',
    'offline',
    jest.fn(),
    { getIdToken: () => Promise.reject(new AuthError('unreachable')) },
  ],
  ['an aborted signal', 'cancelled', jest.fn(), { signal: AbortSignal.abort() }],
  ['no reply', 'timeout', jest.fn(), { timeoutMs: 20 }],
])('%s is %s and keeps the session', async (_description, code, handleRequest, options) => {
  await expect(callServer(handleRequest, options)).rejects.toMatchObject({ code });
  expect(onSessionEnded).not.toHaveBeenCalled();
});
