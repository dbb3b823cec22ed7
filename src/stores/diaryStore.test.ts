import { createMeal, createProfile } from '@/services/sync/testing/records';
import { createMemoryRecordStore, startDevice } from '@/services/sync/testing/testDevice';

test('a second device receives what the first saved', async () => {
  const server = createMemoryRecordStore();
  const first = startDevice(server);
  await first.getState().syncNow();
  expect(first.getState().isProfileAbsent).toBe(true);
  await first.getState().saveRecord('profile', createProfile());
  await first.getState().saveRecord('meals', createMeal(1));
  await first.getState().syncNow();

  const second = startDevice(server);
  await second.getState().syncNow();
  expect(second.getState()).toMatchObject({ profile: createProfile(), meals: [createMeal(1)], loadState: 'complete' });

  const restarted = startDevice(server, { storage: first.storage, failureCode: 'offline' });
  await restarted.getState().syncNow();
  restarted.stop();
  expect(restarted.getState().meals).toEqual([createMeal(1)]);
});
