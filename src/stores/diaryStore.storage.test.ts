import deviceFixture from '@gallwise/core/src/sync/testing/formatVersion1/device.json';
import fixtureRecords from '@gallwise/core/src/sync/testing/formatVersion1/records.json';
import {
  createAttack,
  createId,
  createMeal,
  createMealSeries,
  createProfile,
} from '@gallwise/core/src/sync/testing/records';
import { createMemoryStorage } from '@/services/storage/testing/memoryStorage';
import {
  createMemoryRecordStore,
  startDevice,
  startSyncedDevice,
  stopDevices,
  syncDevices,
} from '@/services/sync/testing/testDevice';

const PREFIX = 'gallwise/users/user-1/diary/';
const NOVEMBER_KEY = `${PREFIX}shards/meals/2026-11/0`;
const MEALS = createMealSeries(400);
const UNSENT_MEAL = createMeal(900, { eatenAt: '2026-11-10T08:30:00Z' });

let server, storage;
const listMealIds = (device) =>
  device
    .getState()
    .meals.map(({ id }) => id)
    .sort();
const ALL_MEAL_IDS = [...MEALS, UNSENT_MEAL].map(({ id }) => id).sort();

beforeEach(async () => {
  server = createMemoryRecordStore();
  const device = startDevice(server);
  await device.getState().saveRecord('profile', createProfile());
  await device.getState().saveRecords('meals', MEALS);
  await syncDevices(device);
  device.failureCode = 'offline';
  await device.getState().saveRecord('meals', UNSENT_MEAL);
  device.stop();
  storage = device.storage;
});
afterEach(stopDevices);

function waitForLoadState(device, loadState) {
  return new Promise((resolve) => device.store.subscribe((state) => state.loadState === loadState && resolve(state)));
}

test('the start reads only the newest shards', async () => {
  const getItem = jest.spyOn(storage, 'getItem');
  const state = await waitForLoadState(startDevice(server, { storage }), 'recent');
  expect(getItem.mock.calls.map(([key]) => key.slice(PREFIX.length)).sort()).toEqual([
    'checkpoint',
    'shards/meals/2026-12/0',
    'shards/meals/2027-01/0',
    'shards/profile/0000-00/0',
  ]);
  expect(state.meals).toEqual(MEALS.slice(0, state.meals.length));
});

test('a save is one write that holds the record and its pending flag', async () => {
  const device = await startSyncedDevice(server, { storage, failureCode: 'offline' });
  const setItem = jest.spyOn(storage, 'setItem');
  await device.getState().saveRecord('attacks', createAttack(1));
  expect(setItem).toHaveBeenCalledTimes(1);
  expect(JSON.parse(setItem.mock.calls[0][1].split('\n')[1])).toMatchObject({
    isSyncPending: true,
    record: createAttack(1),
  });
});

test('a back-dated save does not wait for its month to load, and overwrites nothing in it', async () => {
  const device = startDevice(server, { storage, failureCode: 'offline' });
  await waitForLoadState(device, 'recent');
  await device.getState().saveRecord('meals', createMeal(901, { eatenAt: '2026-11-11T08:30:00Z' }));
  expect(device.getState().loadState).toBe('recent');
  await device.getState().syncNow();
  device.stop();
  const restarted = await startSyncedDevice(server, { storage, failureCode: 'offline' });
  expect(listMealIds(restarted)).toEqual([...ALL_MEAL_IDS, createId(901)]);
});

test('an edit to another month moves the meal to that shard', async () => {
  const device = await startSyncedDevice(server, { storage });
  await device.getState().saveRecord('meals', { ...MEALS[0], eatenAt: '2026-11-11T08:30:00Z' });
  await syncDevices(device);
  expect([...storage.values].filter(([, value]) => value.includes(MEALS[0].id)).map(([key]) => key)).toEqual([
    NOVEMBER_KEY,
  ]);
  expect(listMealIds(device)).toEqual(ALL_MEAL_IDS);
});

test('a failed write rejects, changes nothing and can be repeated', async () => {
  const device = await startSyncedDevice(server, { storage });
  const { meals } = device.getState();
  const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await expect(device.getState().saveRecord('attacks', createAttack(1))).rejects.toThrow('Disk full');
  await expect(device.getState().deleteRecord('meals', MEALS[0].id)).rejects.toThrow('Disk full');
  expect(device.getState()).toMatchObject({ attacks: [], syncStatus: { pendingCount: 0 } });
  expect(device.getState().meals).toBe(meals);

  setItem.mockRestore();
  await device.getState().saveRecord('attacks', createAttack(1));
  expect(device.getState().attacks).toEqual([createAttack(1)]);
});

test('no value reaches 2 MB when a month is full of the largest meals, new or edited', async () => {
  const ingredient = { name: '鰻'.repeat(200), fatLevel: 'high', flagged: true, reason: '脂'.repeat(500) };
  const enlargeMeal = (meal) => ({ ...meal, ingredients: Array(300).fill(ingredient) });
  const largeMeals = [...MEALS.slice(0, 12), createMeal(901), createMeal(902)].map(enlargeMeal);
  const device = await startSyncedDevice(server, { storage });
  const second = await startSyncedDevice(server);
  await device.getState().saveRecords('meals', largeMeals);
  await syncDevices(device, second);

  for (const { values } of [storage, second.storage, (await startSyncedDevice(server)).storage]) {
    expect(Math.max(...[...values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(2_000_000);
    const restarted = await startSyncedDevice(server, { storage: createMemoryStorage(values), failureCode: 'offline' });
    expect(listMealIds(restarted)).toHaveLength(ALL_MEAL_IDS.length + 2);
    expect(restarted.getState().meals.filter(({ ingredients }) => ingredients.length === 300)).toHaveLength(14);
  }
});

describe('a corrupt shard', () => {
  test.each([
    ['a damaged line', (text) => text.replace('"title"', '"title'), true],
    ['an invalid value', (text) => text.replace('"score":100', '"score":"high"'), true],
    ['a damaged header', (text) => text.slice(5), true],
    ['a missing line', (text) => text.split('\n').toSpliced(3, 1).join('\n'), true],
    ['half of its text', (text) => text.slice(0, text.length / 2), false],
    ['no text', () => '', false],
  ])('with %s is quarantined and restored', async (_description, damageText, isUnsentMealIntact) => {
    const corruptText = damageText(storage.values.get(NOVEMBER_KEY));
    storage.values.set(NOVEMBER_KEY, corruptText);
    const device = await startSyncedDevice(server, { storage, failureCode: 'offline' });
    const isOutsideNovember = ({ eatenAt }) => !eatenAt.startsWith('2026-11');
    expect(device.getState().meals.filter(isOutsideNovember)).toEqual(MEALS.filter(isOutsideNovember));
    await device.getState().saveRecord('attacks', createAttack(1));
    device.stop();

    const restarted = await startSyncedDevice(server, { storage });
    expect(listMealIds(restarted)).toEqual(ALL_MEAL_IDS.filter((id) => isUnsentMealIntact || id !== UNSENT_MEAL.id));
    expect([...storage.values].filter(([key]) => key.includes('/quarantine/')).map(([, value]) => value)).toEqual([
      corruptText,
    ]);
  });

  test('is not overwritten while it cannot be quarantined', async () => {
    storage.values.set(NOVEMBER_KEY, 'corrupt');
    const setItem = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
    const device = await startSyncedDevice(server, { storage });
    expect(device.getState().loadState).toBe('failed');
    expect(storage.values.get(NOVEMBER_KEY)).toBe('corrupt');

    setItem.mockRestore();
    await syncDevices(device);
    expect(device.getState()).toMatchObject({ loadState: 'complete', meals: MEALS });
  });

  test('of the profile does not lead to onboarding', async () => {
    storage.values.set(`${PREFIX}shards/profile/0000-00/0`, '{');
    const device = startDevice(server, { storage });
    const absenceFlags = new Set();
    device.store.subscribe(({ isProfileAbsent }) => absenceFlags.add(isProfileAbsent));
    await syncDevices(device);
    expect([...absenceFlags]).toEqual([false]);
    expect(device.getState().profile).toEqual(createProfile());
  });
});

test('a corrupt checkpoint leads to a restore that includes deletions', async () => {
  const second = await startSyncedDevice(server);
  await second.getState().deleteRecord('meals', MEALS[0].id);
  await syncDevices(second);
  storage.values.set(`${PREFIX}checkpoint`, '{"cursor":');
  expect(listMealIds(await startSyncedDevice(server, { storage }))).toEqual(ALL_MEAL_IDS.slice(1));
});

test('an unreadable shard stays in place, and gives back its unsent entries once it is readable', async () => {
  const getItem = async (key) => (key === NOVEMBER_KEY ? Promise.reject(new Error('I/O error')) : storage.getItem(key));
  const device = await startSyncedDevice(server, { storage: { ...storage, getItem } });
  expect(device.getState()).toMatchObject({ loadState: 'complete', meals: MEALS });
  const deletedMeal = MEALS.find(({ eatenAt }) => eatenAt.startsWith('2026-11'));
  await device.getState().deleteRecord('meals', deletedMeal.id);
  await syncDevices(device);
  device.stop();

  const restarted = await startSyncedDevice(server, { storage });
  expect(listMealIds(restarted)).toEqual(ALL_MEAL_IDS.filter((id) => id !== deletedMeal.id));
  expect(server.documents.has(`meals/${UNSENT_MEAL.id}`)).toBe(true);
});

test.each([NOVEMBER_KEY, `${PREFIX}checkpoint`])('a newer format version in %s stops all writes', async (key) => {
  storage.values.set(key, '{"formatVersion":2}');
  const storedValues = [...storage.values];
  const device = await startSyncedDevice(server, { storage });
  await expect(device.getState().saveRecord('meals', UNSENT_MEAL)).rejects.toThrow('formatVersion 2');
  expect(device.getState()).toMatchObject({ loadState: 'failed', isAppOutdated: true });
  expect([...storage.values]).toEqual(storedValues);
});

test('storage of format version 1 opens without repair, and its unsent changes are sent', async () => {
  const fixtureStorage = createMemoryStorage(new Map(Object.entries(deviceFixture)));
  const call = jest.fn().mockRejectedValue(new Error('No server'));
  const device = await startSyncedDevice(server, { storage: fixtureStorage, call });
  expect(device.getState()).toMatchObject({ ...fixtureRecords, profile: fixtureRecords.profile[0] });
  expect(Object.fromEntries(fixtureStorage.values)).toEqual(deviceFixture);
  expect(call.mock.calls[0][1]).toMatchObject({
    cursor: 8,
    changes: [
      { collection: 'attacks', record: fixtureRecords.attacks[0], edits: [{ kind: 'put', fields: ['pain'] }] },
      { collection: 'meals', record: null, edits: [{ kind: 'delete' }] },
    ],
  });
});
