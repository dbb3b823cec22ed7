import { analyzeDiary, attackSchema, mealSchema } from '@gallwise/core';
import { createSampleDiary, TEN_YEAR_DAY_COUNT } from './createSampleDiary';
import { SAMPLE_TRIGGER_NAME } from './sampleMenu';

const currentTime = '2027-01-05T13:00:00Z';
const endTimeMs = Date.parse(currentTime);

test('ten years hold 15,000 meals and 300 attacks with distinct ids, newest first', () => {
  const { meals, attacks } = createSampleDiary({ dayCount: TEN_YEAR_DAY_COUNT, endTimeMs });
  expect([meals.length, attacks.length]).toEqual([15_000, 300]);
  expect(new Set([...meals, ...attacks].map(({ id }) => id)).size).toBe(15_300);
  const timesMs = [endTimeMs, ...meals.map(({ eatenAt }) => Date.parse(eatenAt))];
  expect(timesMs).toEqual([...timesMs].sort((left, right) => right - left));
});

test('a seed determines the diary, and its records are valid', () => {
  const diary = createSampleDiary({ dayCount: 30, endTimeMs, seed: 7 });
  expect(createSampleDiary({ dayCount: 30, endTimeMs, seed: 7 })).toEqual(diary);
  expect(createSampleDiary({ dayCount: 30, endTimeMs, seed: 8 })).not.toEqual(diary);
  expect(mealSchema.array().parse(diary.meals)).toEqual(diary.meals);
  expect(attackSchema.array().parse(diary.attacks)).toEqual(diary.attacks);
});

test.each([30, 365])('the trigger ranks first after %i days', (dayCount) => {
  const { triggerRanking } = analyzeDiary({ ...createSampleDiary({ dayCount, endTimeMs }), currentTime });
  expect(triggerRanking[0].name).toBe(SAMPLE_TRIGGER_NAME);
});
