import { indexDiary, type DiaryInput } from '../diary/diaryIndex';
import { findLearnedTriggers, type LearnedTrigger } from '../diary/learnedTriggers';
import { getDelayMinutes } from '../diary/links';
import { summarizeDistribution } from '../diary/statistics';
import { runTask } from '../diary/task';

export type DiaryAnalysis = { learnedTriggers: LearnedTrigger[]; medianDelayMinutes: number | null };

export function analyzeDiary(diary: DiaryInput): DiaryAnalysis {
  const index = runTask(indexDiary(diary));
  const delays = index.attacks.flatMap(({ meals: [meal], startedAtMs }) =>
    meal ? [getDelayMinutes(meal.eatenAtMs, startedAtMs)] : [],
  );
  return {
    learnedTriggers: findLearnedTriggers(index),
    medianDelayMinutes: summarizeDistribution(delays)?.median ?? null,
  };
}
