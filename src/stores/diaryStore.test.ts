import { MAX_PENDING_EDIT_COUNT, MAX_SYNC_CHANGE_COUNT } from '@gallwise/core';
import {
  createAttack,
  createId,
  createMeal,
  createMealSeries,
  createProfile,
  createTrigger,
} from '@gallwise/core/src/sync/testing/records';
import {
  createMemoryRecordStore,
  startDevice,
  startSyncedDevice,
  stopDevices,
  syncDevices,
} from '@/services/sync/testing/testDevice';

let server;
beforeEach(() => {
  server = createMemoryRecordStore();
});
afterEach(() => {
  stopDevices();
  jest.useRealTimers();
});

/** Returns two devices that hold `record` and are offline. */
async function startOfflinePair(collection, record) {
  const devices = [startDevice(server), startDevice(server)];
  await devices[0].getState().saveRecord(collection, record);
  await syncDevices(...devices);
  for (const device of devices) device.failureCode = 'offline';
  return devices;
}

describe('the profile', () => {
  test('is absent only after the server has said so', async () => {
    const device = await startSyncedDevice(server, { failureCode: 'offline' });
    expect(device.getState()).toMatchObject({ isProfileAbsent: false, syncStatus: { phase: 'offline' } });
    await syncDevices(device);
    expect(device.getState().isProfileAbsent).toBe(true);
    await device.getState().saveRecord('profile', createProfile());
    expect(device.getState()).toMatchObject({ isProfileAbsent: false, profile: createProfile() });
  });
});

describe('an unsent entry', () => {
  test.each(['offline', 'unauthenticated', 'internal'])('survives %s replies and a restart', async (failureCode) => {
    const device = startDevice(server, { failureCode });
    await device.getState().saveRecord('attacks', createAttack(1));
    await device.getState().syncNow();
    expect(device.getState().isSyncPending('attacks', createId(1))).toBe(true);
    device.stop();

    const restarted = await startSyncedDevice(server, { storage: device.storage });
    expect(restarted.getState()).toMatchObject({ attacks: [createAttack(1)], syncStatus: { pendingCount: 0 } });
    expect(server.documents.size).toBe(1);
  });

  test('never appears in another account on the same phone', async () => {
    const device = startDevice(server, { userId: 'user-1', failureCode: 'offline' });
    await device.getState().saveRecord('attacks', createAttack(1));
    device.stop();

    const other = await startSyncedDevice(server, { userId: 'user-', storage: device.storage });
    expect(other.getState().attacks).toEqual([]);
    expect(server.documents.size).toBe(0);
  });

  test('is saved while a request hangs', async () => {
    const device = startDevice(createMemoryRecordStore(() => new Promise(() => undefined)));
    await new Promise((resolve) => setTimeout(resolve, 20));
    await device.getState().saveRecord('attacks', createAttack(1));
    expect(device.getState().attacks).toHaveLength(1);
  });

  test('is retried with growing delays, and at once when the network returns', async () => {
    jest.useFakeTimers();
    const device = startDevice(server, { failureCode: 'offline' });
    device.notifyNetwork(false);
    await device.getState().saveRecord('attacks', createAttack(1));
    await jest.advanceTimersByTimeAsync(35_000);
    expect(device.requestCount).toBe(5);

    device.failureCode = null;
    device.notifyNetwork(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(device.getState().syncStatus).toMatchObject({ phase: 'idle', pendingCount: 0 });
  });
});

test('a stopped store starts no write and no request', async () => {
  const device = await startSyncedDevice(server);
  const storedValues = [...device.storage.values];
  const { requestCount } = device;
  device.stop();
  await expect(device.getState().saveRecord('meals', createMeal(1))).rejects.toThrow('closed');
  await device.getState().syncNow();
  expect([...device.storage.values]).toEqual(storedValues);
  expect(device.requestCount).toBe(requestCount);
});

test('an invalid record is refused without its values in the error', async () => {
  const device = startDevice(server);
  await expect(device.getState().saveRecord('attacks', createAttack(1, { pain: 11 }))).rejects.toThrow(
    /^Record of attacks has invalid fields: pain$/,
  );
});

test('a rejected record blocks no other, stays on the device and is sent again after an edit', async () => {
  const device = startDevice(server);
  const foreignMeal = createMeal(1, { photoKey: `other/${createId(1)}.jpg` });
  await device.getState().saveRecords('meals', [foreignMeal, createMeal(2)]);
  await syncDevices(device);
  expect(device.getState().syncStatus).toMatchObject({ phase: 'idle', pendingCount: 1, rejectedCount: 1 });
  expect(device.getState().meals).toHaveLength(2);
  expect([...server.documents.keys()]).toEqual([`meals/${createId(2)}`]);

  await device.getState().saveRecord('meals', createMeal(1));
  await device.waitUntilIdle();
  expect(device.getState().syncStatus).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
});

describe('two phones', () => {
  test('each with unsent entries both end with all of them', async () => {
    const [first, second] = await startOfflinePair('profile', createProfile());
    await first.getState().saveRecord('meals', createMeal(1));
    await second.getState().saveRecord('meals', createMeal(2));
    await syncDevices(first, second, first);
    for (const device of [first, second]) expect(device.getState().meals).toEqual([createMeal(2), createMeal(1)]);
  });

  test('keep both edits of different fields', async () => {
    const [first, second] = await startOfflinePair('attacks', createAttack(1, { medicine: 'Ibuprofen' }));
    const ending = { isOngoing: false, endedAt: '2027-01-05T14:00:00+01:00' };
    await first.getState().saveRecord('attacks', createAttack(1, ending));
    await second.getState().saveRecord('attacks', createAttack(1, { medicine: 'Ibuprofen', note: 'After lunch' }));
    await syncDevices(first, second, first);
    for (const device of [first, second]) {
      expect(device.getState().attacks).toEqual([createAttack(1, { ...ending, note: 'After lunch' })]);
    }
  });

  test('never mix the score of one edit with the ingredients of another', async () => {
    const [first, second] = await startOfflinePair('meals', createMeal(1));
    const ingredients = [{ name: 'butter', fatLevel: 'high', flagged: true }];
    await first.getState().saveRecord('meals', createMeal(1, { ingredients, score: 30, band: 'risky' }));
    await second.getState().saveRecord('meals', createMeal(1, { portionCount: 2, fatGrams: 2 }));
    await syncDevices(first, second, first);
    expect(first.getState().meals).toEqual([createMeal(1, { portionCount: 2, fatGrams: 2 })]);
  });

  test('take the later upload whole when a merge would be invalid', async () => {
    const [first, second] = await startOfflinePair('attacks', createAttack(1));
    await first
      .getState()
      .saveRecord('attacks', createAttack(1, { isOngoing: false, endedAt: '2027-01-05T13:00:00Z' }));
    const movedAttack = createAttack(1, { startedAt: '2027-01-05T18:00:00Z' });
    await second.getState().saveRecord('attacks', movedAttack);
    await syncDevices(first, second, first);
    expect(first.getState().attacks).toEqual([movedAttack]);
  });

  test('keep the first of many offline edits to one record', async () => {
    const [first, second] = await startOfflinePair('attacks', createAttack(1));
    await first.getState().saveRecord('attacks', createAttack(1, { pain: 9 }));
    for (let index = 0; index <= 2 * MAX_PENDING_EDIT_COUNT; index += 1) {
      await first.getState().saveRecord('attacks', createAttack(1, { pain: 9, note: `Version ${index}` }));
    }
    await second.getState().saveRecord('attacks', createAttack(1, { location: 'back' }));
    await syncDevices(second, first, second);
    expect(second.getState().attacks).toEqual([createAttack(1, { pain: 9, note: 'Version 100', location: 'back' })]);
  });

  test.each(['before', 'after'])('delete a record whose edit arrives %s the deletion', async (order) => {
    const [first, second] = await startOfflinePair('meals', createMeal(1));
    await first.getState().deleteRecord('meals', createId(1));
    await second.getState().saveRecord('meals', createMeal(1, { title: 'Edited' }));
    await syncDevices(...(order === 'before' ? [second, first, second] : [first, second, first]));
    for (const device of [first, second]) expect(device.getState().meals).toEqual([]);
  });

  test('restore a record that is saved again after its deletion was visible', async () => {
    const [first, second] = await startOfflinePair('meals', createMeal(1));
    await first.getState().deleteRecord('meals', createId(1));
    await syncDevices(first, second);
    expect(second.getState().isDeleted('meals', createId(1))).toBe(true);
    await second.getState().saveRecord('meals', createMeal(1));
    await syncDevices(second, first);
    expect(first.getState().meals).toEqual([createMeal(1)]);
  });

  test('let no offline insert overwrite or undelete a record', async () => {
    const [first, second] = await startOfflinePair('profile', createProfile());
    await first.getState().saveRecords('meals', [createMeal(1, { title: 'Edited' }), createMeal(2)]);
    await first.getState().deleteRecord('meals', createId(2));
    await second.getState().insertRecords('meals', [createMeal(1), createMeal(2), createMeal(3)]);
    await syncDevices(first, second);
    expect(second.getState().meals).toEqual([createMeal(3), createMeal(1, { title: 'Edited' })]);
  });

  describe('that each declare the same trigger', () => {
    let first, second;
    beforeEach(async () => {
      [first, second] = await startOfflinePair('profile', createProfile());
      await first.getState().saveRecord('triggers', createTrigger(1, { name: 'Fried food', weight: 0.9 }));
      await second.getState().saveRecord('triggers', createTrigger(2, { name: 'fried  food' }));
      await syncDevices(first, second, first);
    });

    test('show it once, with the higher weight', () => {
      for (const device of [first, second]) expect(device.getState().triggers).toMatchObject([{ weight: 0.9 }]);
    });

    test.each([{ name: 'Fried food', weight: 0.3 }, { name: 'Onion' }])('apply the edit %j to it', async (edit) => {
      await second.getState().saveRecord('triggers', createTrigger(1, edit));
      await syncDevices(second, first);
      expect(first.getState().triggers).toEqual([createTrigger(1, edit)]);
    });

    test('remove it with one deletion', async () => {
      await second.getState().deleteRecord('triggers', createId(1));
      await syncDevices(second, first);
      expect(first.getState().triggers).toEqual([]);
    });
  });
});

describe('with a large diary', () => {
  const meals = createMealSeries(1300);
  let first;
  beforeEach(async () => {
    first = startDevice(server);
    await first.getState().saveRecord('profile', createProfile());
    await first.getState().saveRecord('triggers', createTrigger(1));
    await syncDevices(first);
    first.requestCount = 0;
    await first.getState().insertRecords('meals', meals);
    await first.waitUntilIdle();
  });

  test('the upload runs in full batches', () => {
    expect(first.requestCount).toBe(Math.ceil(meals.length / MAX_SYNC_CHANGE_COUNT));
  });

  test('a new phone gets profile and triggers first, then the diary newest first, with progress', async () => {
    const second = startDevice(server);
    const states = [];
    second.store.subscribe((state) => state.syncStatus.restoreProgress && states.push(state));
    await syncDevices(second);

    expect(states.map(({ syncStatus }) => syncStatus.restoreProgress)).toEqual(
      [102, 1102].map((loadedCount) => ({ loadedCount, totalCount: 1302 })),
    );
    expect(states[0]).toMatchObject({ profile: createProfile(), triggers: [createTrigger(1)], isProfileAbsent: false });
    expect(states[0].meals).toEqual(meals.slice(0, 100));
    expect(second.getState().meals).toEqual(meals);
  });

  test('one new meal is one request with two reads, and other meals keep their identity', async () => {
    const previousMeals = first.getState().meals;
    first.requestCount = server.readCount = 0;
    await first.getState().saveRecord('meals', createMeal(5000, { eatenAt: '2027-01-06T12:00:00Z' }));
    const savedMeals = first.getState().meals;
    await first.waitUntilIdle();
    expect([first.requestCount, server.readCount]).toEqual([1, 2]);
    expect(first.getState().meals).toBe(savedMeals);
    expect(savedMeals.slice(1).every((meal, index) => meal === previousMeals[index])).toBe(true);
  });

  test('a server that lost revisions gets the records again', async () => {
    server.documents.clear();
    server.headRevision = 0;
    await syncDevices(first);
    expect((await startSyncedDevice(server)).getState().meals).toEqual(meals);
  });
});
