import fc from 'fast-check';
import { indexDiary } from './diaryIndex';
import { findLinkedMeals, findMealLink } from './links';
import { runTask } from './task';
import { createAttack, createMeal, getTimestamp } from './testing/records';

const LATER_MS = Date.parse('2028-01-01T00:00:00Z');

test.each([
  ['19:00 and 22:30', '2027-03-01T19:00:00Z', '2027-03-01T22:30:00Z', 210],
  ['the same instant', '2027-03-01T19:00:00Z', '2027-03-01T19:00:00Z', 0],
  ['exactly 12 hours', '2027-03-01T19:00:00Z', '2027-03-02T07:00:00Z', 720],
  ['the start of daylight saving time', '2027-03-13T20:00:00-05:00', '2027-03-14T09:00:00-04:00', 720],
  ['the repeated hour', '2027-11-07T01:45:00-04:00', '2027-11-07T01:15:00-05:00', 30],
  ['a change of time zone', '2027-03-02T00:30:00+08:00', '2027-03-01T20:30:00+01:00', 180],
])('links a meal and an attack across %s', (_, eatenAt, startedAt, delayMinutes) => {
  const meal = createMeal(eatenAt, ['rice']);
  const attack = createAttack(startedAt);
  expect(findMealLink(meal, [attack], LATER_MS)).toEqual({
    outcome: 'painful',
    attacks: [{ attackId: attack.id, delayMinutes }],
  });
  expect(findLinkedMeals(attack, [meal])).toEqual([{ meal, delayMinutes }]);
});

test.each([
  ['1 second before the meal', '2027-03-01T19:00:00Z', '2027-03-01T18:59:59Z'],
  ['12 hours and 1 second after it', '2027-03-01T19:00:00Z', '2027-03-02T07:00:01Z'],
  ['13 hours after it, which the wall clock shows as 12', '2027-11-06T20:00:00-04:00', '2027-11-07T08:00:00-05:00'],
])('does not link an attack %s', (_, eatenAt, startedAt) => {
  const meal = createMeal(eatenAt, ['rice']);
  const attack = createAttack(startedAt);
  expect(findMealLink(meal, [attack], LATER_MS)).toEqual({ outcome: 'safe', attacks: [] });
  expect(findLinkedMeals(attack, [meal])).toEqual([]);
});

test('a meal becomes safe at the 24-hour mark', () => {
  const meal = createMeal(getTimestamp(0, 19), ['rice']);
  const markMs = Date.parse(getTimestamp(1, 19));
  expect(findMealLink(meal, [], markMs - 1).outcome).toBe('unknown');
  expect(findMealLink(meal, [], markMs).outcome).toBe('safe');
});

test('a meal saved for later is never linked', () => {
  const meal = createMeal(undefined, ['rice'], { createdAt: getTimestamp(0, 19) });
  const attack = createAttack(getTimestamp(0, 20));
  expect(findMealLink(meal, [attack], LATER_MS)).toEqual({ outcome: 'unknown', attacks: [] });
  expect(findLinkedMeals(attack, [meal])).toEqual([]);
});

test('the index of an unsorted diary agrees with a pairwise comparison', () => {
  const hours = fc.array(fc.integer({ min: 0, max: 96 }), { maxLength: 15 });
  fc.assert(
    fc.property(hours, hours, (mealHours, attackHours) => {
      const meals = mealHours.map((hour) => createMeal(getTimestamp(0, hour), ['rice'], { hour }));
      const attacks = attackHours.map((hour) => createAttack(getTimestamp(0, hour)));
      for (const meal of runTask(indexDiary({ meals, attacks, currentTime: getTimestamp(4) })).meals) {
        const delays = attackHours.map((hour) => hour - meal.record.hour);
        expect(meal.attacks).toHaveLength(delays.filter((delay) => delay >= 0 && delay <= 12).length);
      }
    }),
    { seed: 1 },
  );
});
