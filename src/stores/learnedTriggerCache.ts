import { triggerWeightSchema, type LearnedTrigger } from '@gallwise/core';
import { z } from 'zod';
import { getUserKeyPrefix } from '@/services/storage/KeyValueStorage';
import { createStoredValue } from '@/services/storage/storedValue';
import type { DiaryState } from './diaryState';
import type { UserStoreDependencies } from './userStoreDependencies';

const entrySchema = z.object({
  newestAttackAt: z.string().optional(),
  triggers: z.array(triggerWeightSchema.required().extend({ source: z.literal('learned') })),
});

export type LearnedTriggerCacheOptions = Pick<UserStoreDependencies, 'userId' | 'storage' | 'crashReporter'>;

type LearnedTriggerCache = {
  loadEntry: () => Promise<void>;
  /** Returns null while `diary` starts or downloads, and if its newest attack is not the one that was analysed. */
  getTriggers: (diary: DiaryState) => LearnedTrigger[] | null;
  saveTriggers: (diary: DiaryState, triggers: LearnedTrigger[]) => void;
};

/** Keeps the last analysis of the whole history, so that a score after a start need not wait for a long diary to load. */
export function createLearnedTriggerCache({
  userId,
  storage,
  crashReporter,
}: LearnedTriggerCacheOptions): LearnedTriggerCache {
  const storedEntry = createStoredValue(storage, `${getUserKeyPrefix(userId)}learnedTriggers`, entrySchema);
  let entry: z.infer<typeof entrySchema> | null = null;
  return {
    loadEntry: async () => {
      const loadedEntry = await storedEntry.read();
      entry ??= loadedEntry;
    },
    getTriggers: ({ loadState, attacks, syncStatus }) => {
      const isLoaded = (loadState === 'recent' || loadState === 'complete') && !syncStatus.restoreProgress;
      return isLoaded && entry && entry.newestAttackAt === attacks[0]?.startedAt ? entry.triggers : null;
    },
    saveTriggers: ({ attacks, syncStatus }, triggers) => {
      const nextEntry = { newestAttackAt: attacks[0]?.startedAt, triggers };
      if (syncStatus.restoreProgress || JSON.stringify(nextEntry) === JSON.stringify(entry)) return;
      entry = nextEntry;
      storedEntry.write(entry).catch(crashReporter.reportError);
    },
  };
}
