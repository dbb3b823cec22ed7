import { indexDiary, runTask } from '../diary';
import { createAttack, createDinnerDiary, createMeal, getTimestamp, repeatRow } from '../diary/testing/records';
import { countAttacksByDelay, countAttacksByOnset, getTriggerTrend, summarizeTrends } from './trends';

test('weeks end on the last day, and daily fat averages only days with a figure', () => {
  const meals = [
    [8, 10],
    [8.5, 20],
    [9, 40],
    [7, null],
  ].map(([day, fatGrams]) => createMeal(getTimestamp(day), ['rice'], { fatGrams }));
  const attacks = [4, 9].map((pain) => createAttack(getTimestamp(2, pain), { pain }));
  const index = runTask(indexDiary({ meals, attacks, currentTime: getTimestamp(20) }));
  expect(runTask(summarizeTrends(index, { firstDay: '2027-01-01', lastDay: '2027-01-10' })).intervals).toEqual([
    { firstDay: '2027-01-01', lastDay: '2027-01-03', attackCount: 2, maxPain: 9, dailyFatGrams: null },
    { firstDay: '2027-01-04', lastDay: '2027-01-10', attackCount: 0, maxPain: null, dailyFatGrams: 35 },
  ]);
});

test.each([
  ['2026-03-01', 'week', 53],
  ['2025-03-15', 'month', 24],
  ['2017-03-01', 'year', 11],
])('a range from %s is split by %s and loses no attack', (firstDay, unit, intervalCount) => {
  const index = runTask(indexDiary(createDinnerDiary(repeatRow(40, [['egg'], true]))));
  const trends = runTask(summarizeTrends(index, { firstDay, lastDay: '2027-02-28' }));
  expect([trends.unit, trends.intervals.length]).toEqual([unit, intervalCount]);
  expect(trends.intervals.reduce((total, { attackCount }) => total + attackCount, 0)).toBe(40);
});

test('a trigger trend compares the halves of the range', () => {
  const index = runTask(
    indexDiary(createDinnerDiary([...repeatRow(6, [['egg'], true]), ...repeatRow(8, [['egg'], false])])),
  );
  const trends = runTask(summarizeTrends(index, { firstDay: '2027-01-01', lastDay: '2027-01-14' }));
  const [firstHalf, secondHalf] = [6, 0].map((painfulMealCount) => ({ painfulMealCount, mealCount: 7 }));
  expect(getTriggerTrend(index.meals, trends)).toEqual({ intervals: [firstHalf, secondHalf], firstHalf, secondHalf });
});

test('an onset counts in its logged local time, and a 12-hour delay in the last bin', () => {
  const diary = {
    meals: [createMeal('2027-01-01T11:30:00+08:00', ['egg'])],
    attacks: [createAttack('2027-01-01T23:30:00+08:00')],
  };
  const { attacks } = runTask(indexDiary({ ...diary, currentTime: getTimestamp(3) }));
  expect(countAttacksByOnset(attacks)).toEqual([0, 0, 0, 0, 0, 0, 0, 1]);
  expect(countAttacksByDelay(attacks)).toEqual([...new Array(11).fill(0), 1]);
});
