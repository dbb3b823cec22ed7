import { createDeletionStore, UNDO_PERIOD_MS } from './deletionStore';

jest.useFakeTimers();

function scheduleMealDeletion(deleteRecord = jest.fn(async () => undefined)) {
  const store = createDeletionStore({ getState: () => ({ deleteRecord }) });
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
