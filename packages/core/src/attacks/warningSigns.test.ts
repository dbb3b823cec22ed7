import { millisecondsInHour } from 'date-fns/constants';
import { findWarningSigns } from './warningSigns';

const startedAt = '2027-01-05T03:00:00+01:00';
const mildAttack = { startedAt, isOngoing: true, pain: 3, symptoms: [] };
const findSigns = (overrides, elapsedMs = 0) =>
  findWarningSigns({ ...mildAttack, ...overrides }, Date.parse(startedAt) + elapsedMs);

test.each([
  'fever',
  'yellowingSkin',
  'chestPainOrBreathlessness',
  'shivering',
  'persistentVomiting',
  'darkUrineOrPaleStool',
])('%s is a warning sign, also before a pain level is selected', (symptom) => {
  expect(findSigns({ pain: null, symptoms: [symptom] })).toEqual([symptom]);
});

test('nausea, vomiting and bloating with pain of 7 are no warning signs', () => {
  expect(findSigns({ pain: 7, symptoms: ['nausea', 'vomiting', 'bloating'] })).toEqual([]);
});

test.each([8, 9, 10])('pain of %i is a warning sign at once', (pain) => {
  expect(findSigns({ pain })).toEqual(['severePain']);
});

test('any pain becomes a warning sign after more than 5 hours', () => {
  expect(findSigns({ pain: 1 }, 5 * millisecondsInHour)).toEqual([]);
  expect(findSigns({ pain: 1 }, 5 * millisecondsInHour + 1)).toEqual(['prolongedPain']);
});

test('pain of 8 for more than 5 hours gives both signs', () => {
  expect(findSigns({ pain: 8 }, 6 * millisecondsInHour)).toEqual(['severePain', 'prolongedPain']);
});

test('an ended attack is judged by its length, not by its age', () => {
  expect(findSigns({ isOngoing: false, endedAt: '2027-01-05T04:00:00+01:00' }, 48 * millisecondsInHour)).toEqual([]);
  expect(findSigns({ isOngoing: false, endedAt: '2027-01-05T08:01:00+01:00' }, 48 * millisecondsInHour)).toEqual([
    'prolongedPain',
  ]);
  expect(findSigns({ isOngoing: false }, 48 * millisecondsInHour)).toEqual([]);
});

test('the 5 hours are elapsed time across a daylight-saving change', () => {
  const attack = { ...mildAttack, startedAt: '2026-10-24T23:00:00+01:00' };
  expect(findWarningSigns(attack, Date.parse('2026-10-25T03:30:00Z'))).toEqual(['prolongedPain']);
});

test('chest pain is named first', () => {
  expect(findSigns({ pain: 9, symptoms: ['fever', 'chestPainOrBreathlessness'] })).toEqual([
    'chestPainOrBreathlessness',
    'fever',
    'severePain',
  ]);
});
