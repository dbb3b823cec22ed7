import {
  endAttack,
  getAttackDurationMinutes,
  isAttackBackdated,
  isAttackStale,
  isEndBeforeStart,
  isTimestampInFuture,
} from './attackTimes';

const startedAt = '2027-01-05T03:10:45Z';
const openAttack = { startedAt, isOngoing: true };

test.each([
  ['into summer time', '2026-03-29T00:30:00Z', '2026-03-29T03:00:00+01:00', 90],
  ['out of summer time', '2026-10-25T00:30:00+01:00', '2026-10-25T03:00:00Z', 210],
])('an attack across the change %s has its true duration', (_name, startedAt, endedAt, expectedMinutes) => {
  expect(getAttackDurationMinutes({ startedAt, endedAt, isOngoing: false }, 0)).toBe(expectedMinutes);
});

test('an ongoing attack counts elapsed minutes, and none before its start', () => {
  expect(getAttackDurationMinutes(openAttack, Date.parse('2027-01-05T03:12:44Z'))).toBe(1);
  expect(getAttackDurationMinutes(openAttack, Date.parse('2027-01-05T03:00:00Z'))).toBe(0);
});

test('an attack that ended at an unrecorded time has no duration', () => {
  expect(getAttackDurationMinutes(endAttack(openAttack, undefined), Date.parse('2027-01-06T00:00:00Z'))).toBeNull();
});

test('times are compared by the minute', () => {
  const currentTimeMs = Date.parse('2027-01-05T03:10:05Z');
  expect(isTimestampInFuture(startedAt, currentTimeMs)).toBe(false);
  expect(isTimestampInFuture('2027-01-05T03:11:00Z', currentTimeMs)).toBe(true);
  expect(isEndBeforeStart(startedAt, '2027-01-05T03:10:00Z')).toBe(false);
  expect(isEndBeforeStart(startedAt, '2027-01-05T04:09:59+01:00')).toBe(true);
});

test('an end in the minute of the start is stored as the start', () => {
  expect(endAttack(openAttack, '2027-01-05T03:10:00Z')).toEqual({ startedAt, endedAt: startedAt, isOngoing: false });
});

test('an attack is back-dated if it is logged more than 30 minutes after its start', () => {
  expect(isAttackBackdated(startedAt, '2027-01-05T03:40:45Z')).toBe(false);
  expect(isAttackBackdated(startedAt, '2027-01-05T03:40:46Z')).toBe(true);
});

test('only an ongoing attack becomes stale, after 24 hours', () => {
  const nextDayMs = Date.parse('2027-01-06T03:10:45Z');
  expect(isAttackStale(openAttack, nextDayMs - 1)).toBe(false);
  expect(isAttackStale(openAttack, nextDayMs)).toBe(true);
  expect(isAttackStale(endAttack(openAttack, undefined), nextDayMs)).toBe(false);
});
