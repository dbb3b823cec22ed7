import { getRecentRange, indexDiary, runTask } from '../diary';
import { createAttack, createMeal } from '../diary/testing/records';
import { summarizePeriod } from './periodSummary';

function createIndex(records, currentTime = '2027-12-01T00:00:00Z') {
  return runTask(indexDiary({ meals: [], attacks: [], currentTime, ...records }));
}

test('a meal at 00:30 in UTC+8 is counted on that local day', () => {
  const index = createIndex({ meals: [createMeal('2027-03-02T00:30:00+08:00', ['rice'])] });
  const countMealsOn = (day) => runTask(summarizePeriod(index, { firstDay: day, lastDay: day })).meals.length;
  expect(['2027-03-01', '2027-03-02'].map(countMealsOn)).toEqual([0, 1]);
});

test('durations are true across a daylight-saving change, and a missing end adds none', () => {
  const attacks = [
    createAttack('2027-10-31T00:30:00+01:00', { endedAt: '2027-10-31T05:00:00Z', pain: 8, symptoms: ['fever'] }),
    createAttack('2027-10-20T20:00:00+01:00', { pain: 3, impacts: ['lostSleep'] }),
    createAttack('2027-10-10T20:00:00+01:00', { pain: 4, isOngoing: true }),
    createAttack('2027-09-30T23:59:00+01:00', { pain: 10 }),
  ];
  expect(
    runTask(summarizePeriod(createIndex({ attacks }), { firstDay: '2027-10-01', lastDay: '2027-10-31' })),
  ).toMatchObject({
    dayCount: 31,
    durationMinutes: { count: 1, median: 330 },
    pain: { count: 3, min: 3, median: 4, max: 8 },
    warningSignCounts: { fever: 1, severePain: 1, prolongedPain: 1, shivering: 0 },
    impactCounts: { lostSleep: 1, missedWork: 0 },
    delayMinutes: null,
  });
});

test("a recent range includes a record that bears tomorrow's date in another time zone", () => {
  const meals = ['2027-03-31T06:00:00+09:00', '2026-05-05T12:00:00Z'].map((time) => createMeal(time, ['rice']));
  const index = createIndex({ meals }, '2027-03-30T20:00:00-10:00');
  expect(getRecentRange(index, '2027-03-30', 30)).toEqual({ firstDay: '2027-03-01', lastDay: '2027-03-31' });
  expect(getRecentRange(index, '2027-03-30', null).firstDay).toBe('2026-05-05');
  expect(getRecentRange(createIndex({}), '2027-03-30', null)).toEqual({
    firstDay: '2027-03-30',
    lastDay: '2027-03-30',
  });
});
