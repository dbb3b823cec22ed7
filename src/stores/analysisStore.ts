import {
  createTimestamp,
  createTriggerRows,
  findEatenMeals,
  findFatTolerance,
  findLearnedTriggers,
  findLinkedMeals,
  findMealLink,
  getFoodId,
  getLastPainRecordedAtMs,
  indexDiary,
  isTriggerDismissed,
  OUTCOME_WINDOW_MS,
  weighEvidence,
  type Attack,
  type Evidence,
  type FatTolerance,
  type LearnedTrigger,
  type LinkedMeal,
  type Meal,
  type MealLink,
  type StoredDiaryIndex,
  type Task,
  type TriggerRows,
  type TriggerWeight,
} from '@gallwise/core';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { runTaskInSlices } from './analysisScheduler';
import type { DiaryState } from './diaryState';
import { createAnalysisCache, type AnalysisCacheOptions, type Suspect } from './analysisCache';

/** All fields derive from the diary snapshot `index`. */
export type Patterns = TriggerRows & { index: StoredDiaryIndex; fatTolerance: FatTolerance | null };

export type AnalysisState = {
  /** True once `scoringTriggers` reflects the whole history: from its analysis, or from the cached last one. */
  isReady: boolean;
  /** Declared triggers, then `learnedTriggers`. The identity changes only with the content. */
  scoringTriggers: TriggerWeight[];
  /** Learned triggers that are not dismissed. */
  learnedTriggers: LearnedTrigger[];
  /** Foods with moderate or strong evidence. One that is not also a trigger does not lower a score. */
  suspects: Suspect[];
  /** The last completed result of the evidence model, which runs after `learnedTriggers` is published. */
  patterns: Patterns | null;
  /** True from a diary change until `patterns` reflects it. */
  arePatternsStale: boolean;
  /** Valid for loaded records before `isReady`. The identity changes when a result may have changed. */
  getMealLink: (meal: Pick<Meal, 'eatenAt'>) => MealLink;
  /** Nearest meal first. Validity and identity are as for `getMealLink`. */
  getLinkedMeals: (attack: Pick<Attack, 'startedAt'>) => LinkedMeal[];
  /** Hides the learned trigger `name` until its next painful meal. Rejects if the device write fails. */
  dismissTrigger: (name: string) => Promise<void>;
  /** Deletes the dismissals of `name`. Rejects if a device write fails. */
  restoreTrigger: (name: string) => Promise<void>;
  /** Applies the 24-hour marks that passed while timers were suspended. */
  refresh: () => void;
};

type AnalysisStoreOptions = AnalysisCacheOptions & { diaryStore: StoreApi<DiaryState>; signal: AbortSignal };

function reuseIfEqual<Item>(previous: Item[], next: Item[]): Item[] {
  const isEqual = previous.length === next.length && previous.every((item, index) => shallow(item, next[index]));
  return isEqual ? previous : next;
}

/** Returns the first time after `timeMs` at which one of `meals` is 24 hours old; Infinity if there is none. */
function getNextOutcomeTimeMs(meals: readonly Meal[], timeMs: number): number {
  const oldestPendingMeal = findEatenMeals(meals, timeMs - OUTCOME_WINDOW_MS + 1, Infinity).pop();
  return oldestPendingMeal ? Date.parse(oldestPendingMeal.eatenAt) + OUTCOME_WINDOW_MS : Infinity;
}

/** A stalled download counts as available, so that a user who is offline still gets scores from the records at hand. */
function isHistoryAvailable({ loadState, syncStatus }: DiaryState): boolean {
  return loadState === 'complete' && !(syncStatus.restoreProgress && syncStatus.phase === 'syncing');
}

function listSuspects({ rows }: TriggerRows): Suspect[] {
  return rows
    .filter(({ evidenceGrade }) => evidenceGrade !== 'weak')
    .map(({ foods, painfulMealCount, mealCount }) => ({
      names: foods.map(({ name }) => name),
      painfulMealCount,
      mealCount,
    }));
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
export function createAnalysisStore({
  diaryStore,
  signal,
  ...cacheOptions
}: AnalysisStoreOptions): StoreApi<AnalysisState> {
  const cache = createAnalysisCache(cacheOptions);
  let index: StoredDiaryIndex | null = null;
  /** Null while `index` is outdated or its evidence is not yet weighed. */
  let evidence: Evidence | null = null;
  let analysisController = new AbortController();
  let outcomeTimer: ReturnType<typeof setTimeout> | undefined;
  let nextOutcomeTimeMs = Infinity;

  const store = createStore<AnalysisState>(() => ({
    isReady: false,
    scoringTriggers: [],
    learnedTriggers: [],
    suspects: [],
    patterns: null,
    arePatternsStale: true,
    ...createLinkQueries(diaryStore.getState(), Date.now()),
    dismissTrigger,
    restoreTrigger,
    refresh: refreshOutcomes,
  }));

  function selectTriggers(): Pick<AnalysisState, 'scoringTriggers' | 'learnedTriggers'> {
    const { triggers, dismissals } = diaryStore.getState();
    const declared = triggers.map(({ name, weight }): TriggerWeight => ({ name, weight, source: 'user' }));
    const learned = index
      ? findLearnedTriggers(index).filter(({ name }) => !isTriggerDismissed(index!, name, dismissals))
      : (cache.getEntry(diaryStore.getState())?.learnedTriggers ?? []);
    return {
      learnedTriggers: reuseIfEqual(store.getState().learnedTriggers, learned),
      scoringTriggers: reuseIfEqual(store.getState().scoringTriggers, [...declared, ...learned]),
    };
  }

  function* analyzeHistory(diary: DiaryState): Task<void> {
    if (!index || !evidence) {
      index = yield* indexDiary({ meals: diary.meals, attacks: diary.attacks, currentTime: new Date().toISOString() });
      store.setState({ isReady: true, ...selectTriggers() });
      yield;
      evidence = yield* weighEvidence(index);
    }
    const rows = yield* createTriggerRows(index, evidence, diary);
    store.setState({
      patterns: { ...rows, index, fatTolerance: findFatTolerance(index, evidence) },
      suspects: listSuspects(rows),
      arePatternsStale: false,
    });
    cache.saveEntry(diary, store.getState());
  }

  function applyCachedAnalysis(): void {
    if (index || signal.aborted) return;
    const entry = cache.getEntry(diaryStore.getState());
    store.setState({
      isReady: entry !== null,
      suspects: entry?.suspects ?? [],
      patterns: null,
      ...selectTriggers(),
    });
  }

  function restartAnalysis(): void {
    const diary = diaryStore.getState();
    analysisController.abort();
    analysisController = new AbortController();
    if (isHistoryAvailable(diary)) void runTaskInSlices(analyzeHistory(diary), analysisController.signal);
    else index = null;
    applyCachedAnalysis();
  }

  function scheduleOutcomeTimer(): void {
    clearTimeout(outcomeTimer);
    if (nextOutcomeTimeMs === Infinity) return;
    // The cap keeps a meal dated far in the future within the 32-bit range of setTimeout.
    outcomeTimer = setTimeout(refreshOutcomes, Math.min(nextOutcomeTimeMs - Date.now(), OUTCOME_WINDOW_MS));
  }

  function updateOutcomes(): void {
    const diary = diaryStore.getState();
    const currentTimeMs = Date.now();
    nextOutcomeTimeMs = getNextOutcomeTimeMs(diary.meals, currentTimeMs);
    scheduleOutcomeTimer();
    evidence = null;
    restartAnalysis();
    store.setState({ ...createLinkQueries(diary, currentTimeMs), arePatternsStale: true });
  }

  function updateTriggers(): void {
    restartAnalysis();
    store.setState({ ...selectTriggers(), arePatternsStale: true });
  }

  function refreshOutcomes(): void {
    if (signal.aborted) return;
    if (getNextOutcomeTimeMs(diaryStore.getState().meals, Date.now()) === nextOutcomeTimeMs) scheduleOutcomeTimer();
    else updateOutcomes();
  }

  async function dismissTrigger(name: string): Promise<void> {
    // A record from a device with a fast clock must not make the dismissal lapse at once.
    const lastPainMs = index ? Math.ceil(getLastPainRecordedAtMs(index, name) / 1000) * 1000 : 0;
    const createdAt = createTimestamp(Math.max(Date.now(), lastPainMs));
    await diaryStore.getState().saveRecord('dismissals', { id: createUuid(), name, createdAt });
  }

  async function restoreTrigger(name: string): Promise<void> {
    const { dismissals, deleteRecord } = diaryStore.getState();
    for (const dismissal of dismissals)
      if (getFoodId(dismissal.name) === getFoodId(name)) await deleteRecord('dismissals', dismissal.id);
  }

  if (signal.aborted) return store;
  const unsubscribe = diaryStore.subscribe((diary, previous) => {
    if (diary.triggers !== previous.triggers || diary.dismissals !== previous.dismissals) {
      updateTriggers();
    }
    if (
      diary.meals !== previous.meals ||
      diary.attacks !== previous.attacks ||
      isHistoryAvailable(diary) !== isHistoryAvailable(previous)
    ) {
      updateOutcomes();
    }
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    analysisController.abort();
    clearTimeout(outcomeTimer);
  });
  updateTriggers();
  updateOutcomes();
  void cache.loadEntry().then(applyCachedAnalysis);
  return store;
}
