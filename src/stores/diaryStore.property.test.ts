import assert from 'node:assert/strict';
import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { createAttack, createMeal } from '@gallwise/core/src/sync/testing/records';
import { createSimulation } from '@/services/sync/testing/simulation';
import { createMemoryRecordStore, startDevice } from '@/services/sync/testing/testDevice';

const SCHEDULE_COUNT = 1000;
const TRUE_TIME_MS = Date.parse('2027-01-20T12:00:00Z');
/** Meals that no step touches. They fill the first load, so that older months load in the background. */
const FILLER_MEALS = Array.from({ length: 20 }, (_, index) => createMeal(1000 + index));
const INITIAL_RECORDS = {
  meals: [createMeal(1), createMeal(2, { eatenAt: '2026-10-05T12:00:00Z' })],
  attacks: [createAttack(3)],
};
const EDITABLE_FIELDS = { meals: ['title', 'eatenAt'], attacks: ['note', 'medicine', 'startedAt'] };

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['create', 'edit', 'edit', 'edit', 'edit', 'delete', 'sync', 'restart', 'replay', 'replay'],
    ...['kill', 'kill', 'failWrite', 'loseRequest', 'loseReply'],
  ),
  deviceIndex: fc.nat(1),
  collection: fc.constantFrom('meals', 'attacks'),
  selector: fc.nat(9999),
  clockErrorDays: fc.constantFrom(0, 0, -40, -100, -3650, 40, 3650),
  releaseCount: fc.constantFrom(0, 1, 2, 3, 5, 8, 13, 40),
});

const listRecords = (state) => [...state.meals, ...state.attacks];

/** What the users were told. It knows nothing of revisions, edit ids or shards. */
function createOracle() {
  const savedIds = new Set(
    listRecords(INITIAL_RECORDS)
      .concat(FILLER_MEALS)
      .map(({ id }) => id),
  );
  const deletionAttemptIds = new Set();
  const deletedIds = new Set();
  const overwrittenValues = new Set();
  const histories = new Map();
  const violations: string[] = [];
  const getValueKey = (record, field) => `${record.id}.${field}=${record[field]}`;

  function observeState(device, state) {
    if (!histories.has(device)) histories.set(device, { shownIds: new Set(), removedIds: new Set() });
    const { shownIds, removedIds } = histories.get(device);
    const records = listRecords(state);
    const ids = new Set(records.map(({ id }) => id));
    if (ids.size !== records.length) violations.push('A record is shown twice');
    for (const id of ids) {
      if (removedIds.has(id)) violations.push(`${id} returned after its deletion`);
      shownIds.add(id);
    }
    if (state.loadState !== 'complete') return;
    for (const id of shownIds) {
      if (ids.has(id)) continue;
      if (!deletionAttemptIds.has(id)) violations.push(`${id} disappeared without a deletion`);
      removedIds.add(id);
    }
  }

  return {
    observeState,
    confirmCreation: (record) => savedIds.add(record.id),
    confirmEdit: (previous, field) => overwrittenValues.add(getValueKey(previous, field)),
    attemptDeletion: (id) => deletionAttemptIds.add(id),
    confirmDeletion(device, id) {
      deletedIds.add(id);
      histories.get(device).removedIds.add(id);
    },
    verifyFinalState(state) {
      assert.deepEqual(violations, []);
      const ids = new Set(listRecords(state).map(({ id }) => id));
      for (const id of savedIds) assert(ids.has(id) || deletionAttemptIds.has(id), `${id} was lost`);
      for (const id of deletedIds) assert(!ids.has(id), `${id} survived its deletion`);
      for (const [collection, fields] of Object.entries(EDITABLE_FIELDS)) {
        for (const valueKey of state[collection].flatMap((record) =>
          fields.map((field) => getValueKey(record, field)),
        )) {
          assert(!overwrittenValues.has(valueKey), `The edit that replaced ${valueKey} was lost`);
        }
      }
    },
  };
}

function runUserAction(oracle, device, { action, collection, selector, clockErrorDays }, stepIndex) {
  const clockTimeMs = TRUE_TIME_MS + clockErrorDays * millisecondsInDay + stepIndex * 1000;
  jest.setSystemTime(clockTimeMs);
  const timestamp = new Date(clockTimeMs).toISOString();
  const state = device.store.getState();
  const candidates = state[collection].filter(({ id }) => !FILLER_MEALS.some((meal) => meal.id === id));
  const target = candidates[selector % candidates.length];
  const ignoreFailure = () => undefined;

  if (action === 'create') {
    const record =
      collection === 'meals'
        ? createMeal(100 + stepIndex, { eatenAt: timestamp, createdAt: timestamp })
        : createAttack(100 + stepIndex, { startedAt: timestamp, createdAt: timestamp });
    state.saveRecord(collection, record).then(() => oracle.confirmCreation(record), ignoreFailure);
  } else if (action === 'edit' && target) {
    const fields = EDITABLE_FIELDS[collection];
    const field = fields[Math.floor(selector / 7) % fields.length];
    const edited = { ...target, [field]: field.endsWith('At') ? timestamp : `Step ${stepIndex}` };
    state.saveRecord(collection, edited).then(() => oracle.confirmEdit(target, field), ignoreFailure);
  } else if (action === 'delete' && target) {
    oracle.attemptDeletion(target.id);
    state.deleteRecord(collection, target.id).then(() => oracle.confirmDeletion(device, target.id), ignoreFailure);
  }
}

async function createInitialState() {
  const server = createMemoryRecordStore();
  const device = startDevice(server);
  await device.getState().saveRecords('meals', [...INITIAL_RECORDS.meals, ...FILLER_MEALS]);
  await device.getState().saveRecords('attacks', INITIAL_RECORDS.attacks);
  await device.getState().syncNow();
  return { server, values: device.storage.values };
}

async function runSchedule(initialState, isSecondDeviceNew, steps) {
  const oracle = createOracle();
  const simulation = createSimulation(oracle.observeState);
  initialState.server.documents.forEach((document, key) => simulation.server.documents.set(key, document));
  simulation.server.headRevision = initialState.server.headRevision;
  const devices = [false, isSecondDeviceNew].map((isNew) =>
    simulation.addDevice(new Map(isNew ? [] : initialState.values)),
  );

  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    if (step.action === 'sync') void device.store.getState().syncNow();
    else if (step.action === 'restart') simulation.restartDevice(device);
    else if (step.action === 'replay') simulation.replayRequest(step.selector);
    else if (step.action in simulation.faultCounts) device.faultCountdowns[step.action] = step.selector % 4;
    else runUserAction(oracle, device, step, stepIndex);
    await simulation.releaseTasks(step.releaseCount, step.selector);
  }

  for (const device of devices) device.faultCountdowns = {};
  await simulation.releaseTasks(Infinity);
  for (const device of devices) void device.store.getState().syncNow();
  await simulation.releaseTasks(Infinity);
  // The running first device, the second device's storage and a restore from the server must all agree.
  void devices[0].store.getState().syncNow();
  simulation.restartDevice(devices[1]);
  devices.push(simulation.addDevice());
  await simulation.releaseTasks(Infinity);

  const states = devices.map(({ store }) => store.getState());
  for (const device of devices) device.controller.abort();
  for (const state of states) {
    assert.deepEqual(state.syncStatus, { phase: 'idle', pendingCount: 0, rejectedCount: 0, restoreProgress: null });
    assert.equal(JSON.stringify(listRecords(state)), JSON.stringify(listRecords(states[0])), 'The devices differ');
  }
  oracle.verifyFinalState(states[0]);
  return simulation.faultCounts;
}

afterEach(() => jest.useRealTimers());

test('two devices lose nothing, double nothing, restore nothing deleted and converge under random faults', async () => {
  const initialState = await createInitialState();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const totalFaultCounts = {};

  await fc.assert(
    fc.asyncProperty(fc.boolean(), fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), async (isNew, steps) => {
      for (const [fault, count] of Object.entries(await runSchedule(initialState, isNew, steps))) {
        totalFaultCounts[fault] = (totalFaultCounts[fault] ?? 0) + count;
      }
    }),
    { numRuns: SCHEDULE_COUNT, seed: 20270107 },
  );

  for (const count of Object.values(totalFaultCounts)) expect(count).toBeGreaterThan(SCHEDULE_COUNT / 2);
}, 300_000);
