import { randomUUID } from 'node:crypto';
import { COLLECTION_NAMES, MAX_SYNC_CHANGE_COUNT } from '@gallwise/core';
import firestoreFixture from '@gallwise/core/src/sync/testing/formatVersion1/firestore.json';
import fixtureRecords from '@gallwise/core/src/sync/testing/formatVersion1/records.json';
import { createAttack, createId, createMeal, createMealSeries } from '@gallwise/core/src/sync/testing/records';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore, Query, Transaction } from 'firebase-admin/firestore';
import { callFunction, createTestAccount, postToFunction } from '../../../dev/scripts/testAccounts';
import { createFirestoreRecordStore } from './firestoreRecordStore';
import { isPhotoAttached } from './isPhotoAttached';
import { syncRecords } from './syncRecords';

const app = initializeApp({}, 'syncRecords');
const firestore = getFirestore(app);
afterAll(() => deleteApp(app));

let account, user;
beforeEach(async () => {
  account = await createTestAccount();
  user = firestore.doc(`users/${account.userId}`);
});

const createPut = (collection, record) => ({
  collection,
  id: record.id,
  record,
  edits: [{ id: randomUUID(), kind: 'put' }],
});
const createDeletion = (collection, id) => ({
  collection,
  id,
  record: null,
  edits: [{ id: randomUUID(), kind: 'delete' }],
});
const sendChanges = (changes, cursor = 0) => callFunction(account, 'syncRecords', { changes, cursor });
const listRecords = (snapshots) => snapshots.map(({ record }) => record);

test('a replay changes nothing, even after a later edit', async () => {
  const change = createPut('meals', createMeal(1));
  await sendChanges([change]);
  await sendChanges([createPut('meals', createMeal(1, { title: 'Edited' }))]);
  expect(await sendChanges([change])).toMatchObject({ accepted: [{ record: { title: 'Edited' } }], cursor: 2 });
});

test('a device that pulls during concurrent writes misses none of them', async () => {
  const meals = createMealSeries(6);
  let isWriting = true;
  const writes = Promise.all(meals.map((meal) => sendChanges([createPut('meals', meal)]))).finally(
    () => (isWriting = false),
  );
  const receivedIds = [];
  for (let cursor = 0, isLastPull = false; !isLastPull;) {
    isLastPull = !isWriting;
    const response = await sendChanges([], cursor);
    receivedIds.push(...response.changed.map(({ id }) => id));
    ({ cursor } = response);
  }
  await writes;
  expect(receivedIds.sort()).toEqual(meals.map(({ id }) => id));
});

test('an invalid change is rejected alone, and unknown fields are not stored', async () => {
  const response = await sendChanges([
    createPut('attacks', createAttack(1, { pain: 11 })),
    { ...createPut('meals', createMeal(2)), id: createId(3) },
    createPut('meals', createMeal(4, { photoKey: `${account.userId}x/${createId(4)}.jpg` })),
    { ...createPut('meals', createMeal(5)), record: null },
    createPut('meals', { ...createMeal(6), premium: true, userId: 'other' }),
  ]);
  expect(response.rejected.map(({ id }) => id)).toEqual([1, 3, 4, 5].map(createId));
  const { docs } = await user.collection('meals').get();
  expect(docs.map((snapshot) => snapshot.get('record'))).toEqual([createMeal(6)]);
});

test.each([
  ['an unknown collection', [{ ...createPut('meals', createMeal(1)), collection: 'entitlements' }]],
  ['an id with a slash', [{ ...createPut('meals', createMeal(1)), id: 'a/b/c' }]],
  ['one record twice', [createPut('meals', createMeal(1)), createPut('meals', createMeal(1))]],
  ['too many changes', createMealSeries(MAX_SYNC_CHANGE_COUNT + 1).map((meal) => createPut('meals', meal))],
])('a request with %s gets 400 and changes nothing', async (_description, changes) => {
  expect((await postToFunction('syncRecords', { changes, cursor: 0 }, account.idToken)).status).toBe(400);
  expect(await user.listCollections()).toEqual([]);
});

test('half of a surrogate pair, which Firestore cannot store, blocks no record', async () => {
  await sendChanges([
    createPut('meals', createMeal(1, { title: 'Pizza 🍕🍕'.slice(0, -1) })),
    createPut('meals', createMeal(2)),
  ]);
  expect(listRecords((await sendChanges([])).changed)).toMatchObject([
    { title: 'Pizza 🍕\uFFFD' },
    { title: 'Meal 2' },
  ]);
});

test('nothing is written while the account is being deleted', async () => {
  await user.set({ deletionStartedAt: new Date().toISOString() });
  await expect(sendChanges([createPut('meals', createMeal(1))])).rejects.toThrow('accountDeleted');
  expect(await user.listCollections()).toEqual([]);
});

test('one new meal reads three documents and runs no query', async () => {
  const { cursor } = await sendChanges(createMealSeries(50).map((meal) => createPut('meals', meal)));
  const getAll = jest.spyOn(Transaction.prototype, 'getAll');
  const runQuery = jest.spyOn(Query.prototype, 'get');
  const store = createFirestoreRecordStore({ firestore }, account.userId);
  await syncRecords(store, account.userId, { changes: [createPut('meals', createMeal(99))], cursor });
  expect(getAll.mock.calls.flat().map(({ id }) => id)).toEqual([account.userId, 'head', createId(99)]);
  expect(runQuery).not.toHaveBeenCalled();
  jest.restoreAllMocks();
});

test('a restore and an export page through records that share one time', async () => {
  const meals = Array.from({ length: 150 }, (_, index) => createMeal(150 - index));
  await sendChanges(meals.map((meal) => createPut('meals', meal)));

  const { restorePage, cursor } = await sendChanges([], null);
  expect(restorePage).toMatchObject({ totalCount: 150, records: { length: 100 } });
  const next = await callFunction(account, 'syncRecords', {
    changes: [],
    cursor,
    restorePositions: restorePage.nextPositions,
  });
  expect(listRecords([...restorePage.records, ...next.restorePage.records])).toEqual(meals);
  expect(next.restorePage.nextPositions).toBeUndefined();

  const firstPage = await callFunction(account, 'exportData', {});
  const lastPage = await callFunction(account, 'exportData', { positions: firstPage.nextPositions });
  expect(listRecords([...firstPage.records, ...lastPage.records])).toEqual(meals);
});

test("exportData returns the caller's counters and entitlement, and nobody else's records", async () => {
  await sendChanges([createPut('meals', createMeal(1))]);
  const usage = user.collection('usage');
  await usage.doc('barcodeScans').set({ period: { key: '2027-01' }, usedCount: 4 });
  await usage.doc('modifications').set({ period: { key: '2027-01' }, usedCount: 1 });
  expect(await callFunction(account, 'exportData', { positions: {} })).toMatchObject({
    records: [],
    usageCounters: [{ period: '2027-01', photoScans: 0, barcodeScans: 4, modifications: 1 }],
    entitlement: { premium: false },
  });
  expect(await callFunction(await createTestAccount(), 'exportData', {})).toMatchObject({
    records: [],
    usageCounters: [],
  });
});

test('a document with an invalid record is skipped, and the next edit replaces it', async () => {
  await sendChanges([createPut('meals', createMeal(1)), createPut('meals', createMeal(2))]);
  await user.collection('meals').doc(createId(1)).update('record.eatenAt', '2027-02-31T25:00:00Z');
  expect(listRecords((await sendChanges([])).changed)).toEqual([createMeal(2)]);
  await sendChanges([
    { ...createPut('meals', createMeal(1)), edits: [{ id: randomUUID(), kind: 'put', fields: ['title'] }] },
  ]);
  expect(listRecords((await sendChanges([])).changed)).toEqual([createMeal(2), createMeal(1)]);
});

test('a photo is attached from the sync of its meal until its deletion', async () => {
  const photoKey = `${account.userId}/${createId(1)}.jpg`;
  await sendChanges([createPut('meals', createMeal(1, { photoKey }))]);
  expect(await isPhotoAttached(firestore, account.userId, photoKey)).toBe(true);
  await sendChanges([createDeletion('meals', createId(1))]);
  expect(await isPhotoAttached(firestore, account.userId, photoKey)).toBe(false);
});

test('documents of format version 1 are read, and their edits are recognized', async () => {
  for (const [path, data] of Object.entries(firestoreFixture)) await firestore.doc(`${user.path}/${path}`).set(data);
  const { restorePage, cursor } = await sendChanges([], null);
  expect(listRecords(restorePage.records).filter(Boolean)).toEqual(
    COLLECTION_NAMES.flatMap((name) => fixtureRecords[name]),
  );

  const [attack] = fixtureRecords.attacks;
  const edits = [{ id: firestoreFixture[`attacks/${attack.id}`].editIds[0], kind: 'put' }];
  const replay = { ...createPut('attacks', { ...attack, pain: 1 }), edits };
  expect(await sendChanges([replay], cursor)).toMatchObject({ accepted: [{ record: attack }], cursor });
});
