import {
  createTimestamp,
  findEatenMeals,
  findLearnedTriggers,
  findLinkedMeals,
  findMealLink,
  getLastPainRecordedAtMs,
  indexDiary,
  isTriggerDismissed,
  OUTCOME_WINDOW_MS,
  type Attack,
  type DiaryIndex,
  type LearnedTrigger,
  type LinkedMeal,
  type Meal,
  type MealLink,
  type TriggerWeight,
} from '@gallwise/core';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { runTaskInSlices } from './analysisScheduler';
import type { DiaryState } from './diaryState';

export type AnalysisState = {
  /** True once the whole history has been analysed. Until then, `scoringTriggers` lacks learned triggers. */
  isReady: boolean;
  /** Declared triggers, then `learnedTriggers`. The identity changes only with the content. */
  scoringTriggers: TriggerWeight[];
  /** Learned triggers that are not dismissed. */
  learnedTriggers: LearnedTrigger[];
  /** Valid for loaded records before `isReady`. The identity changes when a result may have changed. */
  getMealLink: (meal: Pick<Meal, 'eatenAt'>) => MealLink;
  /** Nearest meal first. Validity and identity are as for `getMealLink`. */
  getLinkedMeals: (attack: Pick<Attack, 'startedAt'>) => LinkedMeal[];
  /** Hides the learned trigger `name` until its next painful meal. Rejects if the device write fails. */
  dismissTrigger: (name: string) => Promise<void>;
  /** Applies the 24-hour marks that passed while timers were suspended. */
  refresh: () => void;
};

type AnalysisStoreOptions = { diaryStore: StoreApi<DiaryState>; signal: AbortSignal };

function reuseIfEqual<Item>(previous: Item[], next: Item[]): Item[] {
  const isEqual = previous.length === next.length && previous.every((item, index) => shallow(item, next[index]));
  return isEqual ? previous : next;
}

/** Returns the first time after `timeMs` at which one of `meals` is 24 hours old; Infinity if there is none. */
function getNextOutcomeTimeMs(meals: readonly Meal[], timeMs: number): number {
  const oldestPendingMeal = findEatenMeals(meals, timeMs - OUTCOME_WINDOW_MS + 1, Infinity).pop();
  return oldestPendingMeal ? Date.parse(oldestPendingMeal.eatenAt) + OUTCOME_WINDOW_MS : Infinity;
}

function createLinkQueries(
  { meals, attacks }: DiaryState,
  currentTimeMs: number,
): Pick<AnalysisState, 'getMealLink' | 'getLinkedMeals'> {
  return {
    getMealLink: (meal) => findMealLink(meal, attacks, currentTimeMs),
    getLinkedMeals: (attack) => findLinkedMeals(attack, meals),
  };
}

/** Derives links, outcomes and triggers from `diaryStore` until `signal` aborts. */
export function createAnalysisStore({ diaryStore, signal }: AnalysisStoreOptions): StoreApi<AnalysisState> {
  let index: DiaryIndex | null = null;
  let analysisController = new AbortController();
  let outcomeTimer: ReturnType<typeof setTimeout> | undefined;
  let nextOutcomeTimeMs = Infinity;

  const store = createStore<AnalysisState>(() => ({
    isReady: false,
    scoringTriggers: [],
    learnedTriggers: [],
    ...createLinkQueries(diaryStore.getState(), Date.now()),
    dismissTrigger,
    refresh,
  }));

  function selectTriggers(): Pick<AnalysisState, 'scoringTriggers' | 'learnedTriggers'> {
    const { triggers, dismissals } = diaryStore.getState();
    const declared = triggers.map(({ name, weight }): TriggerWeight => ({ name, weight, source: 'user' }));
    const learned = index
      ? findLearnedTriggers(index).filter(({ name }) => !isTriggerDismissed(index!, name, dismissals))
      : [];
    return {
      learnedTriggers: reuseIfEqual(store.getState().learnedTriggers, learned),
      scoringTriggers: reuseIfEqual(store.getState().scoringTriggers, [...declared, ...learned]),
    };
  }

  async function analyzeHistory(currentTimeMs: number, analysisSignal: AbortSignal): Promise<void> {
    const { meals, attacks } = diaryStore.getState();
    const currentTime = new Date(currentTimeMs).toISOString();
    const nextIndex = await runTaskInSlices(indexDiary({ meals, attacks, currentTime }), analysisSignal);
    if (!nextIndex) return;
    index = nextIndex;
    store.setState({ isReady: true, ...selectTriggers() });
  }

  function scheduleOutcomeTimer(): void {
    clearTimeout(outcomeTimer);
    if (nextOutcomeTimeMs === Infinity) return;
    // The cap keeps a meal dated far in the future within the 32-bit range of setTimeout.
    outcomeTimer = setTimeout(refresh, Math.min(nextOutcomeTimeMs - Date.now(), OUTCOME_WINDOW_MS));
  }

  function restartAnalysis(): void {
    const diary = diaryStore.getState();
    const currentTimeMs = Date.now();
    nextOutcomeTimeMs = getNextOutcomeTimeMs(diary.meals, currentTimeMs);
    scheduleOutcomeTimer();
    analysisController.abort();
    analysisController = new AbortController();
    if (diary.loadState === 'complete') void analyzeHistory(currentTimeMs, analysisController.signal);
    store.setState(createLinkQueries(diary, currentTimeMs));
  }

  function refresh(): void {
    if (signal.aborted) return;
    if (getNextOutcomeTimeMs(diaryStore.getState().meals, Date.now()) === nextOutcomeTimeMs) scheduleOutcomeTimer();
    else restartAnalysis();
  }

  async function dismissTrigger(name: string): Promise<void> {
    // A record from a device with a fast clock must not make the dismissal lapse at once.
    const lastPainMs = index ? Math.ceil(getLastPainRecordedAtMs(index, name) / 1000) * 1000 : 0;
    const createdAt = createTimestamp(Math.max(Date.now(), lastPainMs));
    await diaryStore.getState().saveRecord('dismissals', { id: createUuid(), name, createdAt });
  }

  if (signal.aborted) return store;
  const unsubscribe = diaryStore.subscribe((diary, previous) => {
    if (diary.triggers !== previous.triggers || diary.dismissals !== previous.dismissals) {
      store.setState(selectTriggers());
    }
    if (
      diary.meals !== previous.meals ||
      diary.attacks !== previous.attacks ||
      diary.loadState !== previous.loadState
    ) {
      restartAnalysis();
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    analysisController.abort();
    clearTimeout(outcomeTimer);
  });
  store.setState(selectTriggers());
  restartAnalysis();
  return store;
}
