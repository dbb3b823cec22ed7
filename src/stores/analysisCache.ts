import { triggerWeightSchema } from '@gallwise/core';
import { z } from 'zod';
import { getUserKeyPrefix } from '@/services/storage/KeyValueStorage';
import { createStoredValue } from '@/services/storage/storedValue';
import type { DiaryState } from './diaryState';
import type { UserStoreDependencies } from './userStoreDependencies';

const suspectSchema = z.object({ names: z.array(z.string()), painfulMealCount: z.int(), mealCount: z.int() });
/** `names` are foods that the diary cannot tell apart. */
export type Suspect = z.infer<typeof suspectSchema>;

const entrySchema = z.object({
  newestAttackAt: z.string().optional(),
  learnedTriggers: z.array(triggerWeightSchema.required().extend({ source: z.literal('learned') })),
  suspects: z.array(suspectSchema),
});
type Entry = z.infer<typeof entrySchema>;

export type AnalysisCacheOptions = Pick<UserStoreDependencies, 'userId' | 'storage' | 'crashReporter'>;

type AnalysisCache = {
  loadEntry: () => Promise<void>;
  /** Returns null while `diary` starts or downloads, and if its newest attack is not the one that was analysed. */
  getEntry: (diary: DiaryState) => Entry | null;
  saveEntry: (diary: DiaryState, results: Omit<Entry, 'newestAttackAt'>) => void;
};

/** Keeps the last analysis of the whole history, so that a score after a start need not wait for a long diary to load. */
export function createAnalysisCache({ userId, storage, crashReporter }: AnalysisCacheOptions): AnalysisCache {
  const storedEntry = createStoredValue(storage, `${getUserKeyPrefix(userId)}analysis`, entrySchema);
  let entry: Entry | null = null;
  return {
    loadEntry: async () => {
      const loadedEntry = await storedEntry.read();
      entry ??= loadedEntry;
    },
    getEntry: ({ loadState, attacks, syncStatus }) => {
      const isLoaded = (loadState === 'recent' || loadState === 'complete') && !syncStatus.restoreProgress;
      return isLoaded && entry?.newestAttackAt === attacks[0]?.startedAt ? entry : null;
    },
    saveEntry: ({ attacks, syncStatus }, { learnedTriggers, suspects }) => {
      const nextEntry = { newestAttackAt: attacks[0]?.startedAt, learnedTriggers, suspects };
      if (syncStatus.restoreProgress || JSON.stringify(nextEntry) === JSON.stringify(entry)) return;
      entry = nextEntry;
      storedEntry.write(entry).catch(crashReporter.reportError);
    },
  };
}
