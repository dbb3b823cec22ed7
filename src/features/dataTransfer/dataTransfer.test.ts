import { COLLECTION_NAMES, countRecords } from '@gallwise/core';
import {
  createAttack,
  createCompleteRecords,
  createId,
  createMeal,
  createMealSeries,
  createProfile,
  createTrigger,
} from '@gallwise/core/src/sync/testing/records';
import {
  createMemoryRecordStore,
  serveRequest,
  startDevice,
  startSyncedDevice,
  stopDevices,
  syncDevices,
  TEST_ACCOUNT_EXPORT,
} from '@/services/sync/testing/testDevice';
import { exportDiary } from './exportDiary';
import { applyImport, DEFAULT_IMPORT_CHOICES, previewImport } from './importDiary';

const NEW_PROFILE = createProfile({ diagnosisStatus: 'dietManaged', createdAt: '2027-01-06T12:00:00Z' });
const records = createCompleteRecords('user-1');

let server, device;
beforeEach(async () => {
  server = createMemoryRecordStore();
  device = startDevice(server);
  for (const collection of COLLECTION_NAMES) await device.getState().saveRecord(collection, records[collection]);
  await syncDevices(device);
});
afterEach(stopDevices);

const runExport = (source) => exportDiary({ ...source, getDiary: source.getState });
const readExport = async (source) => JSON.parse((await runExport(source)).text);

async function runImport(target, text, choices = {}) {
  const { plan } = await previewImport(text, target.getState);
  await applyImport(plan, { ...DEFAULT_IMPORT_CHOICES, ...choices }, target.getState());
  return plan;
}

async function startNewAccount(newServer = createMemoryRecordStore()) {
  const target = await startSyncedDevice(newServer, { userId: 'user-2' });
  await target.getState().saveRecord('profile', NEW_PROFILE);
  return target;
}

describe('an export', () => {
  test('holds user ids, outcomes, links, learned triggers, counters and the entitlement', async () => {
    const ingredients = [{ name: 'shrimp', fatLevel: 'low', flagged: false }];
    await device
      .getState()
      .saveRecords('meals', [
        createMeal(10, { ingredients, eatenAt: '2027-01-05T14:00:00+01:00' }),
        createMeal(11, { ingredients, eatenAt: '2027-01-05T03:30:00+01:00' }),
        createMeal(12, { eatenAt: '2020-01-01T12:00:00Z' }),
        createMeal(13, { eatenAt: undefined, createdAt: '2019-01-01T12:00:00Z' }),
      ]);
    const archive = await readExport(device);
    const userId = 'user-1';
    expect(archive).toMatchObject({
      profile: { userId, diagnosisStatus: 'new' },
      knownTriggers: [
        { userId, name: 'cheese', source: 'user', weight: 0.8 },
        {
          userId,
          name: 'shrimp',
          source: 'learned',
          weight: 1,
          id: expect.any(String),
          createdAt: records.attacks.startedAt,
        },
      ],
      attacks: [{ userId, linkedMealIds: [createId(10), createId(3), createId(11)] }],
      savedRecipes: [{ userId, mealId: createId(3), newScore: 80 }],
      products: [{ source: 'userLabel' }],
      usageCounters: [{ userId, ...TEST_ACCOUNT_EXPORT.usageCounters[0] }],
      entitlement: { userId, premium: false },
    });
    expect(archive.meals.map(({ outcome }) => outcome)).toEqual(['painful', 'painful', 'painful', 'safe', 'unknown']);
    expect(archive.meals[0].ingredients).toEqual([
      { ...ingredients[0], id: `${createId(10)}/0`, mealId: createId(10) },
    ]);
  });

  test('works offline and includes unsent entries', async () => {
    device.failureCode = 'offline';
    await device.getState().saveRecord('attacks', createAttack(20));
    const { text, isDeviceOnly } = await runExport(device);
    expect(isDeviceOnly).toBe(true);
    expect(JSON.parse(text)).toMatchObject({ attacks: [{ id: createId(4) }, { id: createId(20) }], entitlement: null });
  });

  test("downloads the records if sync fails, and applies the device's unsent changes to them", async () => {
    let isSyncBroken = false;
    const call = (name, request) =>
      isSyncBroken && name === 'syncRecords'
        ? Promise.reject(new Error('Failure'))
        : serveRequest(server, 'user-1', name, request);
    const second = await startSyncedDevice(server, { call });
    isSyncBroken = true;
    await device.getState().saveRecords('meals', createMealSeries(700).slice(10));
    await syncDevices(device);
    await second.getState().deleteRecord('meals', createId(3));
    await second.getState().saveRecord('attacks', { ...records.attacks, pain: 9 });

    const archive = await readExport(second);
    expect(archive.meals).toHaveLength(690);
    expect(archive.attacks).toMatchObject([{ pain: 9 }]);
  });

  test('fails offline while the phone holds only part of the diary', async () => {
    await device.getState().saveRecords('meals', createMealSeries(200).slice(10));
    await syncDevices(device);
    const second = startDevice(server);
    second.store.subscribe(({ profile }) => (second.failureCode = profile && 'offline'));
    await expect(runExport(second)).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('an import', () => {
  test('of ten years into a new account gives an equal diary', async () => {
    const meals = createMealSeries(15_009).slice(10);
    await device.getState().saveRecords('meals', meals);
    const attackTimes = meals.filter((_, index) => index % 50 === 0).map(({ eatenAt }) => eatenAt);
    await device.getState().saveRecords(
      'attacks',
      attackTimes.map((startedAt, index) => createAttack(index, { startedAt })),
    );
    const { text } = await runExport(device);

    const newServer = createMemoryRecordStore();
    const target = await startNewAccount(newServer);
    await runImport(target, text);
    await syncDevices(target);
    const copy = await runExport(await startSyncedDevice(newServer, { userId: 'user-2' }));

    const excludedFields = ['userId', 'photoKey', 'aiConsentAt', 'usageCounters', 'entitlement', 'exportedAt'];
    const parseComparable = (json) =>
      JSON.parse(json, (key, value) => (excludedFields.includes(key) ? undefined : value));
    const original = parseComparable(text);
    expect([original.meals.length, original.attacks.length]).toEqual([15_000, 300]);
    expect(parseComparable(copy.text)).toEqual(original);
    expect(copy.text).not.toContain('user-1');
  });

  test('changes nothing the second time, and nothing in the account that made the file', async () => {
    const { text } = await runExport(device);
    const target = await startNewAccount();
    await runImport(target, text);
    await syncDevices(target);
    for (const repeatedTarget of [target, device]) {
      const setItem = jest.spyOn(repeatedTarget.storage, 'setItem');
      const plan = await runImport(repeatedTarget, text, { replacesChanged: true, restoresDeleted: true });
      expect(countRecords(plan.unchanged)).toBe(6);
      expect(setItem).not.toHaveBeenCalled();
    }
  });

  test('stores no entitlement, counter, consent or unknown field', async () => {
    const archive = await readExport(device);
    archive.entitlement.premium = archive.profile.premium = archive.meals[0].ingredients[0].premium = true;
    const target = await startNewAccount();
    await runImport(target, JSON.stringify(archive));
    expect(target.getState().profile).toEqual(createProfile());
    expect([...target.storage.values.values()].join()).not.toMatch(/premium|photoScans|aiConsentAt|photoKey/);
  });

  test('keeps later edits and deletions, unless the user chooses the file', async () => {
    const { text } = await runExport(device);
    const editedMeal = { ...records.meals, title: 'Edited' };
    await device.getState().saveRecord('meals', editedMeal);
    await device.getState().saveRecord('profile', { ...records.profile, diagnosisStatus: 'awaitingSurgery' });
    await device.getState().deleteRecord('attacks', records.attacks.id);
    await syncDevices(device);

    const newPhone = await startSyncedDevice(server);
    const plan = await runImport(newPhone, text);
    expect([plan.added, plan.changed, plan.deleted].map(countRecords)).toEqual([0, 1, 1]);
    expect(newPhone.getState()).toMatchObject({
      meals: [editedMeal],
      attacks: [],
      profile: { diagnosisStatus: 'awaitingSurgery' },
    });

    await runImport(newPhone, text, { replacesChanged: true, restoresDeleted: true });
    await syncDevices(newPhone, device);
    expect(device.getState()).toMatchObject({ meals: [records.meals], attacks: [records.attacks] });
  });

  test('does not double a trigger that was picked again in onboarding', async () => {
    const target = await startNewAccount();
    await target.getState().saveRecord('triggers', createTrigger(50, { name: 'Cheese' }));
    const plan = await runImport(target, (await runExport(device)).text);
    expect(plan.unchanged.triggers).toHaveLength(1);
    expect(target.getState().triggers).toEqual([createTrigger(50, { name: 'Cheese' })]);
  });

  test('that a failed write interrupted is completed by a second attempt', async () => {
    await device.getState().saveRecords('meals', createMealSeries(400).slice(10));
    const target = await startNewAccount();
    await syncDevices(target);
    target.failureCode = 'offline';
    const { plan } = await previewImport((await runExport(device)).text, target.getState);
    const { setItem } = target.storage;
    target.storage.setItem = (key, value) =>
      key.includes('2026-11') ? Promise.reject(new Error('Disk full')) : setItem(key, value);
    await expect(applyImport(plan, DEFAULT_IMPORT_CHOICES, target.getState())).rejects.toThrow('Disk full');
    target.storage.setItem = setItem;
    await applyImport(plan, DEFAULT_IMPORT_CHOICES, target.getState());
    expect(target.getState().meals).toHaveLength(391);
  });
});
