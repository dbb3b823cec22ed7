import { randomUUID } from 'node:crypto';
import { createTestAccount } from '../../../dev/scripts/testAccounts';
import { SCHEDULED_JOBS } from '../scheduledJobs';
import { createJpeg, createMealChange, startTestBackend, suspendNextCall } from '../testing/testBackend';

jest.mock('firebase-functions/logger');

let backend, account;
beforeEach(async () => {
  [backend, account] = await Promise.all([startTestBackend(), createTestAccount()]);
  const photoKey = await backend.uploadPhoto(account);
  await backend.scanPhoto(account, { photoKey });
  await backend.buyPlan(account);
  await syncMeal({ photoKey });
});
afterEach(() => backend.stop());

const deleteAccount = () => backend.callEndpoint(account, 'deleteAccount');
const syncMeal = (overrides = {}) =>
  backend.callEndpoint(account, 'syncRecords', { cursor: null, changes: [createMealChange(overrides)] });

async function expectNothingLeft() {
  expect(await backend.readAllData()).toEqual({ documents: {}, photoKeys: [] });
  expect((await backend.getStatus(account)).code).toBe('accountDeleted');
}

test("removes records, photos, counters, purchases and the sign-in, and a second phone's queue brings nothing back", async () => {
  expect(Object.keys((await backend.readAllData()).documents).join()).toMatch(/purchases.*entitlements.*meals.*usage/);
  expect((await deleteAccount()).httpStatus).toBe(200);
  expect((await syncMeal()).code).toBe('accountDeleted');
  await expectNothingLeft();
});

test('needs a recent sign-in', async () => {
  const data = await backend.readAllData();
  backend.advanceHours(0.1);
  expect(await deleteAccount()).toMatchObject({ httpStatus: 401, code: 'recentSignInRequired' });
  expect(await backend.readAllData()).toEqual(data);
});

test.each([
  ['mediaStore', 'delete', 'a second request'],
  ['firestore', 'recursiveDelete', 'the scheduled job'],
  ['auth', 'deleteUser', 'the scheduled job'],
])('after a failure of %s.%s it accepts no writes and is finished by %s', async (dependency, method, finisher) => {
  jest.spyOn(backend.dependencies[dependency], method).mockRejectedValueOnce(new Error('Unavailable.'));
  expect((await deleteAccount()).httpStatus).toBe(500);
  expect((await syncMeal()).code).toBe('accountDeleted');
  await (finisher === 'a second request'
    ? deleteAccount()
    : SCHEDULED_JOBS.resumeAccountDeletions.run(backend.dependencies));
  await expectNothingLeft();
});

test('the scheduled job leaves other accounts alone', async () => {
  const data = await backend.readAllData();
  await SCHEDULED_JOBS.resumeAccountDeletions.run(backend.dependencies);
  expect(await backend.readAllData()).toEqual(data);
});

test.each([
  ['syncRecords', () => ({ cursor: null, changes: [createMealChange()] })],
  ['issueUploadTarget', () => ({ photoId: randomUUID(), byteCount: 1 })],
  ['lookupBarcode', () => ({ code: '9520000000011', requestId: randomUUID(), timeZone: 'UTC' })],
  ['preparePurchase', () => ({})],
])('%s, authenticated before the deletion, writes nothing after it', async (name, createRequest) => {
  const { started, resume } = suspendNextCall(backend.dependencies.firestore, 'runTransaction');
  const reply = backend.callEndpoint(account, name, createRequest());
  await started;
  await deleteAccount();
  resume();
  expect((await reply).code).toBe('accountDeleted');
  await expectNothingLeft();
});

test('a model or store answer that arrives after the deletion writes nothing', async () => {
  const calls = [
    suspendNextCall(backend.dependencies.model, 'generateJson'),
    suspendNextCall(backend.store, 'recheckSubscription'),
  ];
  const replies = Promise.all([backend.scanPhoto(account), backend.callEndpoint(account, 'refreshEntitlement')]);
  await Promise.all(calls.map(({ started }) => started));
  await deleteAccount();
  for (const { resume } of calls) resume();
  expect((await replies).map(({ code }) => code)).toEqual(['accountDeleted', 'accountDeleted']);
  await expectNothingLeft();
});

test('an upload that finishes after the deletion is removed by the next request', async () => {
  const bytes = createJpeg();
  const target = await backend.callEndpoint(account, 'issueUploadTarget', {
    photoId: randomUUID(),
    byteCount: bytes.length,
  });
  await deleteAccount();
  expect((await fetch(target.uploadUrl, { method: 'PUT', headers: target.headers, body: bytes })).ok).toBe(true);
  expect((await backend.scanPhoto(account, target)).code).toBe('accountDeleted');
  await expectNothingLeft();
});
