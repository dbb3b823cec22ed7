import { randomUUID } from 'node:crypto';
import { assessMeal, MAX_PHOTO_BYTE_COUNT } from '@gallwise/core';
import { createTestAccount } from '../../../dev/scripts/testAccounts';
import { SCHEDULED_JOBS } from '../scheduledJobs';
import { createJpeg, createMealChange, startTestBackend } from '../testing/testBackend';

jest.mock('firebase-functions/logger');

let backend, account;
beforeEach(async () => {
  [backend, account] = await Promise.all([startTestBackend(), createTestAccount()]);
});
afterEach(() => backend.stop());

const listPhotoKeys = async () => (await backend.readAllData()).photoKeys;
const syncChange = (change, caller = account) =>
  backend.callEndpoint(caller, 'syncRecords', { cursor: null, changes: [change] });

async function savePhotoMeal() {
  const photoKey = await backend.uploadPhoto(account);
  const change = createMealChange({ photoKey });
  await syncChange(change);
  return {
    photoKey,
    deleteMeal: () => syncChange({ ...change, record: null, edits: [{ id: randomUUID(), kind: 'delete' }] }),
  };
}

test('an uploaded photo is recognized with amounts and can be read back', async () => {
  const bytes = createJpeg();
  const photoKey = await backend.uploadPhoto(account, { bytes, photoId: randomUUID().toUpperCase() });
  const reply = await backend.scanPhoto(account, { photoKey });
  expect(reply.ingredients).toContainEqual({ name: 'butter', fatLevel: 'high', portionGrams: 25 });
  expect(assessMeal(reply, []).band).toBe('risky');
  const { url } = await backend.callEndpoint(account, 'getPhotoUrl', { photoKey });
  expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(bytes);
});

test('a missing, oversized or non-JPEG upload is refused before the model is asked', async () => {
  const generateJson = jest.spyOn(backend.dependencies.model, 'generateJson');
  const photoKey = await backend.uploadPhoto(account, { bytes: Buffer.from('<html>') });
  expect((await backend.scanPhoto(account, { photoKey })).httpStatus).toBe(400);
  expect((await backend.scanPhoto(account, { photoKey })).httpStatus).toBe(404);
  expect((await backend.callEndpoint(account, 'getPhotoUrl', { photoKey })).httpStatus).toBe(404);
  const oversized = { photoId: randomUUID(), byteCount: MAX_PHOTO_BYTE_COUNT + 1 };
  expect((await backend.callEndpoint(account, 'issueUploadTarget', oversized)).httpStatus).toBe(400);
  expect(generateJson).not.toHaveBeenCalled();
});

test.each(['nonFood', 'error'])("a scan that ends in %s removes its upload but no meal's photo", async (answer) => {
  const { photoKey } = await savePhotoMeal();
  backend.setModelAnswer(answer);
  await backend.scanPhoto(account);
  await backend.scanPhoto(account, { photoKey });
  expect(await listPhotoKeys()).toEqual([photoKey]);
});

test('deletePhoto keeps a photo until its meal is deleted, and can be repeated', async () => {
  const { photoKey, deleteMeal } = await savePhotoMeal();
  const deletePhoto = async () => (await backend.callEndpoint(account, 'deletePhoto', { photoKey })).isDeleted;
  expect(await deletePhoto()).toBe(false);
  await deleteMeal();
  expect([await deletePhoto(), await deletePhoto()]).toEqual([true, true]);
  expect(await listPhotoKeys()).toEqual([]);
});

test('the scheduled jobs remove unattached photos after 24 hours, and nothing else', async () => {
  const { photoKey, deleteMeal } = await savePhotoMeal();
  await backend.uploadPhoto(account);
  await backend.dependencies.mediaStore.put('~notes.txt', createJpeg());
  const runJobAfter = async (hourCount, name) => {
    backend.advanceHours(hourCount);
    await SCHEDULED_JOBS[name].run(backend.dependencies);
    return listPhotoKeys();
  };
  expect(await runJobAfter(23.9, 'removeUnattachedUploads')).toHaveLength(3);
  expect(await runJobAfter(0.2, 'removeUnattachedUploads')).toEqual([photoKey, '~notes.txt']);
  await deleteMeal();
  expect(await runJobAfter(1000, 'removeOrphanedPhotos')).toEqual(['~notes.txt']);
});

test("a second user and a signed-out caller can read and change nothing of the first user's", async () => {
  const { photoKey } = await savePhotoMeal();
  await backend.buyPlan(account);
  await backend.scanPhoto(account, { photoKey });
  const bytes = await backend.dependencies.mediaStore.get(photoKey);
  const { documents } = await backend.readAllData();
  const other = await createTestAccount();
  const request = { userId: account.userId, photoKey, requestId: randomUUID(), timeZone: 'UTC' };

  for (const name of ['getPhotoUrl', 'analyzePhoto', 'deletePhoto']) {
    expect((await backend.callEndpoint(other, name, request)).httpStatus).toBe(404);
    expect((await backend.callEndpoint(null, name, request)).httpStatus).toBe(401);
    const traversal = { ...request, photoKey: `${other.userId}/../${photoKey}` };
    expect((await backend.callEndpoint(other, name, traversal)).httpStatus).toBe(400);
  }
  expect(await backend.uploadPhoto(other, { photoId: photoKey.slice(-40, -4) })).not.toBe(photoKey);
  expect((await syncChange(createMealChange({ photoKey }), other)).rejected).toHaveLength(1);
  expect((await backend.callEndpoint(other, 'exportData', request)).records).toEqual([]);
  expect(await backend.callEndpoint(other, 'getAccountStatus', request)).toMatchObject({
    usage: { photoScans: { usedCount: 0 } },
    entitlement: { premium: false },
  });
  expect((await backend.callEndpoint(other, 'deleteAccount', request)).httpStatus).toBe(200);

  expect(await backend.readAllData()).toEqual({ documents, photoKeys: [photoKey] });
  expect(await backend.dependencies.mediaStore.get(photoKey)).toEqual(bytes);
});
