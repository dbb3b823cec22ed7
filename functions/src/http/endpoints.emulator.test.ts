import { endpoints } from '@gallwise/core';
import { localStack } from '../../../dev/scripts/localStack';
import { createTestAccount } from '../../../dev/scripts/testAccounts';
import { createMealChange, startTestBackend } from '../testing/testBackend';
import { getEndpointLimits } from './endpointLimits';

let backend, account, deletedAccount, disabledAccount, initialData;

beforeAll(async () => {
  backend = await startTestBackend();
  [account, deletedAccount, disabledAccount] = await Promise.all([1, 2, 3].map(() => createTestAccount()));
  await backend.dependencies.auth.deleteUser(deletedAccount.userId);
  await backend.dependencies.auth.updateUser(disabledAccount.userId, { disabled: true });
  await backend.scanPhoto(account);
  await backend.callEndpoint(account, 'syncRecords', { cursor: null, changes: [createMealChange()] });
  initialData = await backend.readAllData();
});
afterAll(() => backend.stop());

function changeClaims({ idToken }, changes) {
  const [header, payload] = idToken.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), ...changes };
  return { idToken: `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.` };
}

async function sendRawRequest(url, { method = 'POST', contentType = 'application/json', body = undefined }) {
  const headers = { 'Content-Type': contentType, Authorization: `Bearer ${account.idToken}` };
  return (await fetch(url, { method, headers, body })).status;
}

describe.each(Object.keys(endpoints))('%s', (name) => {
  test('refuses unauthenticated requests', async () => {
    const expiredAccount = changeClaims(account, { exp: 1 });
    const otherProjectAccount = changeClaims(account, { aud: 'demo-other' });
    for (const caller of [null, { idToken: 'garbage' }, expiredAccount, otherProjectAccount, disabledAccount]) {
      expect(await backend.callEndpoint(caller, name)).toMatchObject({ httpStatus: 401, code: 'unauthenticated' });
    }
    expect(await backend.callEndpoint(deletedAccount, name)).toMatchObject({ httpStatus: 401, code: 'accountDeleted' });
  });

  test('refuses malformed requests and names the field', async () => {
    const url = `${backend.url}/${name}`;
    expect(await sendRawRequest(url, { method: 'GET' })).toBe(405);
    expect(await sendRawRequest(url, { method: 'DELETE', body: '{}' })).toBe(405);
    expect(await sendRawRequest(url, { contentType: 'text/plain', body: '{}' })).toBe(400);
    const [fieldName] = Object.keys(endpoints[name].request.shape);
    for (const [body, path] of fieldName
      ? [
          [[], 'body'],
          [{ [fieldName]: true }, fieldName],
        ]
      : [[[], 'body']]) {
      const reply = await backend.callEndpoint(account, name, body);
      expect(reply).toMatchObject({ httpStatus: 400, code: 'invalidRequest' });
      expect(reply.error.message).toMatch(`${path}: `);
    }
  });

  test('refuses an oversized request', async () => {
    const padding = 'x'.repeat(getEndpointLimits(name).maxBodyByteCount);
    expect(await backend.callEndpoint(account, name, { padding })).toMatchObject({
      httpStatus: 413,
      code: 'payloadTooLarge',
    });
  });

  test('has changed nothing', async () => {
    expect(await backend.readAllData()).toEqual(initialData);
    expect((await backend.getStatus(account)).httpStatus).toBe(200);
  });
});

test('the runtime refuses invalid JSON before a function runs', async () => {
  expect(await sendRawRequest(`${localStack.functionsUrl}/getAccountStatus`, { body: '{"timeZone":' })).toBe(400);
});
