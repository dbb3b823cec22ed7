import { randomUUID } from 'node:crypto';
import { createTestAccount } from '../../../dev/scripts/testAccounts';
import { HttpError } from '../http/HttpError';
import { createJpeg, startTestBackend } from '../testing/testBackend';
import { REQUEST_LIMITS } from './abuseLimits';
import { runMetered } from './runMetered';
import { getUsageReference } from './usage';

jest.mock('firebase-functions/logger');

let backend, account;
beforeEach(async () => {
  [backend, account] = await Promise.all([startTestBackend(), createTestAccount()]);
  backend.setTime('2027-03-10T12:00Z');
});
afterEach(() => backend.stop());

async function getPhotoCount(timeZone = undefined) {
  return (await backend.getStatus(account, timeZone)).usage.photoScans.usedCount;
}

async function scanPhotos(count) {
  for (let index = 0; index < count; index++) expect((await backend.scanPhoto(account)).status).toBe('recognized');
}

test('twenty concurrent photo scans by a free user give 3 results and a count of 3', async () => {
  const photoKeys = [];
  for (let index = 0; index < 20; index++) photoKeys.push(await backend.uploadPhoto(account));
  const generateJson = jest.spyOn(backend.dependencies.model, 'generateJson');
  const replies = await Promise.all(photoKeys.map((photoKey) => backend.scanPhoto(account, { photoKey })));

  expect(replies.map(({ httpStatus }) => httpStatus).sort()).toEqual([...Array(3).fill(200), ...Array(17).fill(429)]);
  expect(await getPhotoCount()).toBe(3);
  expect(generateJson).toHaveBeenCalledTimes(3);
  expect((await backend.readAllData()).photoKeys).toHaveLength(3);
});

test('a retried request is charged once, also concurrently and on a full quota', async () => {
  await scanPhotos(2);
  const request = { photoKey: await backend.uploadPhoto(account), requestId: randomUUID() };
  const replies = await Promise.all([1, 2].map(() => backend.scanPhoto(account, request)));
  replies.push(await backend.scanPhoto(account, request));
  for (const reply of replies)
    expect(reply).toMatchObject({ status: 'recognized', usage: { photoScans: { usedCount: 3 } } });
});

test('a repeated request id is charged again for another photo, even under the same key', async () => {
  const [photoId, requestId] = [randomUUID(), randomUUID()];
  const outcomes = [];
  for (let index = 0; index < 4; index++) {
    const photoKey = await backend.uploadPhoto(account, { photoId, bytes: createJpeg() });
    const reply = await backend.scanPhoto(account, { photoKey, requestId });
    outcomes.push(reply.code ?? reply.usage.photoScans.usedCount);
  }
  expect(outcomes).toEqual([1, 2, 3, 'quotaExceeded']);
});

test('errors and empty results are not counted and hold no reservation', async () => {
  await scanPhotos(2);
  backend.setModelAnswer('error');
  expect(await backend.scanPhoto(account)).toMatchObject({ httpStatus: 502, code: 'upstreamFailure' });
  backend.setModelAnswer('nonFood');
  expect(await backend.scanPhoto(account)).toMatchObject({ status: 'empty', usage: { photoScans: { usedCount: 2 } } });
  backend.setModelAnswer('grilledChicken');
  await scanPhotos(1);
});

test.each([
  ['never answers', () => new Promise(() => {})],
  ['answers too late', async () => 'result'],
])('an operation that %s is not counted', async (_description, getResult) => {
  await scanPhotos(2);
  const controller = new AbortController();
  const runOperation = () => {
    controller.abort(new HttpError('timeout', 'Timed out.'));
    return getResult();
  };
  const operation = { kind: 'photoScans', requestId: randomUUID(), timeZone: 'UTC', input: 1, run: runOperation };
  await expect(runMetered(backend.dependencies, { ...account, signal: controller.signal }, operation)).rejects.toThrow(
    'Timed out.',
  );
  expect(await getPhotoCount()).toBe(2);
  await scanPhotos(1);
});

test('a change of time zone alters no count, and the quota returns at midnight', async () => {
  await scanPhotos(3);
  for (const timeZone of ['Pacific/Kiritimati', 'Etc/GMT+12']) {
    expect((await backend.scanPhoto(account, { timeZone })).code).toBe('quotaExceeded');
    expect((await backend.getStatus(account, timeZone)).usage.photoScans).toEqual({
      period: '2027-03-10',
      usedCount: 3,
      resetsAt: '2027-03-11T00:00:00.000Z',
    });
  }
  backend.setTime('2027-03-11T00:00Z');
  expect(await getPhotoCount()).toBe(0);
  await scanPhotos(1);
});

test('a clock, count or plan claimed by the device is ignored', async () => {
  await scanPhotos(3);
  const claims = { currentTime: '2030-01-01T00:00Z', usedCount: 0, premium: true, userId: 'other' };
  const request = { ...claims, photoKey: await backend.uploadPhoto(account), requestId: randomUUID(), timeZone: 'UTC' };
  expect((await backend.callEndpoint(account, 'analyzePhoto', request)).code).toBe('quotaExceeded');
});

test('Premium lifts the quota until it expires', async () => {
  const { entitlement } = await backend.buyPlan(account);
  backend.setTime(entitlement.expiresAt);
  backend.advanceHours(-1);
  await scanPhotos(4);
  backend.advanceHours(1);
  expect((await backend.scanPhoto(account)).code).toBe('quotaExceeded');
});

test.each(Object.entries(REQUEST_LIMITS))('%s allows %d requests in 24 hours', async (name, limit) => {
  const request = {
    photoId: randomUUID(),
    byteCount: 1,
    title: 'Rice',
    ingredients: [],
    triggers: [],
    store: 'apple',
    token: 'x',
  };
  const getStatusCode = async () => (await backend.callEndpoint(account, name, request)).httpStatus;
  await getStatusCode();
  await getUsageReference(backend.dependencies.firestore, account.userId, name).update({ requestCount: limit - 1 });
  expect([await getStatusCode(), await getStatusCode()]).toEqual([200, 429]);
  backend.advanceHours(24);
  expect(await getStatusCode()).toBe(200);
});
