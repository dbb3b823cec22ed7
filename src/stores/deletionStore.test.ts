import { createMeal } from '@gallwise/core/src/sync/testing/records';
import {
  createMemoryRecordStore,
  startSyncedDevice,
  stopDevices,
  syncDevices,
} from '@/services/sync/testing/testDevice';
import { createDeletionStore, UNDO_PERIOD_MS } from './deletionStore';

beforeEach(() => jest.useFakeTimers());
afterEach(stopDevices);

function scheduleMealDeletion(deleteRecord = jest.fn(async () => undefined)) {
  const store = createDeletionStore({ getState: () => ({ meals: [], deleteRecord }) });
  const onError = jest.fn();
  return { store, deleteRecord, onError, undoDeletion: store.getState().scheduleDeletion('meals', 'meal-1', onError) };
}

test('a record is hidden at once and deleted when the undo period ends', async () => {
  const { store, deleteRecord } = scheduleMealDeletion();
  await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS - 1);
  expect([...store.getState().pendingIds]).toEqual(['meal-1']);
  expect(deleteRecord).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(deleteRecord.mock.calls).toEqual([['meals', 'meal-1']]);
});

test('undo keeps the record', async () => {
  const { store, deleteRecord, undoDeletion } = scheduleMealDeletion();
  undoDeletion();
  await jest.runAllTimersAsync();
  expect(deleteRecord).not.toHaveBeenCalled();
  expect(store.getState().pendingIds.size).toBe(0);
});

test('a flush deletes once', async () => {
  const { store, deleteRecord } = scheduleMealDeletion();
  await store.getState().flushDeletions();
  await jest.runAllTimersAsync();
  expect(deleteRecord).toHaveBeenCalledTimes(1);
});

test('a failed deletion is reported and shows the record again', async () => {
  const { store, onError } = scheduleMealDeletion(jest.fn().mockRejectedValue(new Error('Disk full')));
  await jest.runAllTimersAsync();
  expect(onError).toHaveBeenCalledTimes(1);
  expect(store.getState().pendingIds.size).toBe(0);
});

test('one undo cancels a deletion that was scheduled twice', async () => {
  const { store, deleteRecord, onError } = scheduleMealDeletion();
  store.getState().scheduleDeletion('meals', 'meal-1', onError)();
  await jest.runAllTimersAsync();
  expect(deleteRecord).not.toHaveBeenCalled();
});

test('undo after a flush restores the record, also on the server', async () => {
  jest.useRealTimers();
  const server = createMemoryRecordStore();
  const device = await startSyncedDevice(server);
  const meal = createMeal(1);
  await device.getState().saveRecord('meals', meal);
  const { scheduleDeletion, flushDeletions } = createDeletionStore(device.store).getState();
  const undoDeletion = scheduleDeletion('meals', meal.id, jest.fn());
  await flushDeletions();
  await syncDevices(device);
  expect(device.getState().meals).toEqual([]);

  const restored = new Promise((resolve) => device.store.subscribe(({ meals }) => meals.length > 0 && resolve(meals)));
  undoDeletion();
  expect(await restored).toEqual([meal]);
  await syncDevices(device);
  expect((await startSyncedDevice(server)).getState().meals).toEqual([meal]);
});
