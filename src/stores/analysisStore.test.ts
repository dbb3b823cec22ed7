import { millisecondsInHour } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from '@/services/storage/testing/memoryStorage';
import {
  createAttack,
  createDinnerDiary,
  createMeal,
  getTimestamp,
  repeatRow,
} from '../../packages/core/src/diary/testing/records';
import { createAnalysisStore } from './analysisStore';

const SHRIMP = { name: 'shrimp', weight: 1, source: 'learned', painfulMealCount: 2, mealCount: 2 };

let controller;
let storage;

function createStores(overrides = {}) {
  const { meals, attacks } = createDinnerDiary(repeatRow(2, [['shrimp'], true]));
  const diaryStore = createStore((set) => ({
    loadState: 'complete',
    syncStatus: { phase: 'idle', restoreProgress: null },
    triggers: [],
    dismissals: [],
    meals,
    attacks,
    saveRecord: async (collection, record) => set((state) => ({ [collection]: [record, ...state[collection]] })),
    deleteRecord: async (collection, id) =>
      set((state) => ({ [collection]: state[collection].filter((record) => record.id !== id) })),
    ...overrides,
  }));
  return {
    diaryStore,
    store: createAnalysisStore({ diaryStore, signal: controller.signal, storage, userId: 'user-1', crashReporter: {} }),
  };
}

const waitForAnalysis = () => jest.advanceTimersByTimeAsync(5000);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(getTimestamp(3, 20)) });
  controller = new AbortController();
  storage = createMemoryStorage();
});

afterEach(() => {
  controller.abort();
  jest.useRealTimers();
});

test('links and declared triggers are available before the history has loaded', async () => {
  const { diaryStore, store } = createStores({ loadState: 'recent', triggers: [{ name: 'cream', weight: 0.8 }] });
  const declared = { name: 'cream', weight: 0.8, source: 'user' };
  const { meals, attacks } = diaryStore.getState();
  await waitForAnalysis();
  expect(store.getState()).toMatchObject({ isReady: false, scoringTriggers: [declared] });
  expect(store.getState().getMealLink(meals[0]).outcome).toBe('painful');
  expect(store.getState().getLinkedMeals(attacks[0])).toEqual([{ meal: meals[0], delayMinutes: 180 }]);

  diaryStore.setState({ loadState: 'complete' });
  expect(store.getState().isReady).toBe(false);
  await waitForAnalysis();
  expect(store.getState()).toMatchObject({ isReady: true, scoringTriggers: [declared, SHRIMP] });
});

test.each([
  ['ends', { phase: 'idle', restoreProgress: null }],
  ['stalls', { phase: 'offline', restoreProgress: { loadedCount: 4, totalCount: 9 } }],
])('scores wait until a download of the diary %s', async (_, syncStatus) => {
  const { diaryStore, store } = createStores();
  await waitForAnalysis();
  diaryStore.setState({ syncStatus: { phase: 'syncing', restoreProgress: { loadedCount: 4, totalCount: 9 } } });
  await waitForAnalysis();
  expect(store.getState().isReady).toBe(false);
  diaryStore.setState({ syncStatus });
  await waitForAnalysis();
  expect(store.getState().isReady).toBe(true);
});

test('a save resolves before the analysis runs, and the previous patterns stay until it ends', async () => {
  const { diaryStore, store } = createStores();
  await waitForAnalysis();
  const { patterns } = store.getState();
  await diaryStore.getState().saveRecord('attacks', createAttack(getTimestamp(3, 19)));
  expect(store.getState().patterns).toBe(patterns);
  expect(store.getState().arePatternsStale).toBe(true);
  await waitForAnalysis();
  expect(store.getState().patterns.index.attacks).toHaveLength(3);
  expect(store.getState().arePatternsStale).toBe(false);
});

test('scoringTriggers keeps its identity through an unrelated change, and the link queries do not', async () => {
  const { diaryStore, store } = createStores();
  await waitForAnalysis();
  const previous = store.getState();
  await diaryStore.getState().saveRecord('meals', createMeal(getTimestamp(3, 19), ['rice']));
  await waitForAnalysis();
  expect(store.getState().scoringTriggers).toBe(previous.scoringTriggers);
  expect(store.getState().getMealLink).not.toBe(previous.getMealLink);
});

test('the 24-hour mark updates outcomes and weights', async () => {
  const { diaryStore, store } = createStores();
  const meal = createMeal(getTimestamp(3, 20), ['shrimp']);
  await diaryStore.getState().saveRecord('meals', meal);
  await jest.advanceTimersByTimeAsync(24 * millisecondsInHour - 1);
  expect(store.getState().getMealLink(meal).outcome).toBe('unknown');
  expect(store.getState().learnedTriggers).toEqual([SHRIMP]);
  await waitForAnalysis();
  expect(store.getState().getMealLink(meal).outcome).toBe('safe');
  expect(store.getState().learnedTriggers).toEqual([{ ...SHRIMP, weight: 2 / 3, mealCount: 3 }]);
});

test('refresh applies a 24-hour mark that passed while timers were suspended', async () => {
  const { diaryStore, store } = createStores();
  const meal = createMeal(getTimestamp(3, 20), ['rice']);
  await diaryStore.getState().saveRecord('meals', meal);
  jest.setSystemTime(Date.parse(getTimestamp(5)));
  store.getState().refresh();
  expect(store.getState().getMealLink(meal).outcome).toBe('safe');
});

test('a dismissed trigger leaves the score and returns with its next painful meal', async () => {
  const { diaryStore, store } = createStores();
  await waitForAnalysis();
  await store.getState().dismissTrigger('shrimp');
  expect(store.getState().scoringTriggers).toEqual([]);

  await jest.advanceTimersByTimeAsync(30 * millisecondsInHour);
  await diaryStore.getState().saveRecord('meals', createMeal(getTimestamp(4, 19), ['shrimp']));
  await diaryStore.getState().saveRecord('attacks', createAttack(getTimestamp(4, 22)));
  await waitForAnalysis();
  expect(store.getState().scoringTriggers).toEqual([{ ...SHRIMP, painfulMealCount: 3, mealCount: 3 }]);
});

test('a dismissal takes effect when the clock is behind the newest attack', async () => {
  jest.setSystemTime(Date.parse(getTimestamp(0)));
  const { store } = createStores();
  await waitForAnalysis();
  await store.getState().dismissTrigger('shrimp');
  expect(store.getState().learnedTriggers).toEqual([]);
});

test('nothing is published or scheduled after the signal aborts', async () => {
  const { diaryStore, store } = createStores({ meals: [createMeal(getTimestamp(3, 19), ['rice'])] });
  controller.abort();
  const listener = jest.fn();
  store.subscribe(listener);
  diaryStore.setState({ meals: [] });
  await waitForAnalysis();
  expect(listener).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test('after a restart, the last analysis serves until the history has loaded or a newer attack appears', async () => {
  createStores();
  await waitForAnalysis();
  const { diaryStore, store } = createStores({ loadState: 'recent', meals: [] });
  await waitForAnalysis();
  expect(store.getState()).toMatchObject({ isReady: true, scoringTriggers: [SHRIMP] });

  diaryStore.setState(({ attacks }) => ({ attacks: [createAttack(getTimestamp(3, 19)), ...attacks] }));
  expect(store.getState().isReady).toBe(false);
});

test('the analysis of a partly downloaded diary is not cached', async () => {
  createStores({ syncStatus: { phase: 'offline', restoreProgress: { loadedCount: 4, totalCount: 900 } } });
  await waitForAnalysis();
  expect(storage.values.size).toBe(0);
});

test('the foods that the evidence points to are known right after a restart', async () => {
  const rows = Array.from({ length: 40 }, (_, index) => (index % 8 === 0 ? [['shrimp'], true] : [['rice'], false]));
  const { meals, attacks } = createDinnerDiary(rows);
  jest.setSystemTime(Date.parse(getTimestamp(45, 12)));
  createStores({ meals, attacks });
  await waitForAnalysis();
  const { store } = createStores({ loadState: 'recent', meals: [], attacks });
  await waitForAnalysis();
  expect(store.getState().suspects).toEqual([{ names: ['shrimp'], painfulMealCount: 5, mealCount: 5 }]);
});
