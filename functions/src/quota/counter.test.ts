import { millisecondsInDay } from 'date-fns/constants';
import { ATTEMPT_LIMITS } from './abuseLimits';
import {
  addReservation,
  advanceCounter,
  releaseReservation,
  RESERVATION_LIFETIME_MS,
  settleReservation,
} from './counter';

const NOON_MS = Date.parse('2027-03-10T12:00Z');

const createAttempt = (chargeKey, attemptId = chargeKey) => ({ chargeKey, attemptId });

function reserveUnit(stored, attempt, { currentTimeMs = NOON_MS, isPremium = false, kind = 'photoScans' } = {}) {
  return addReservation(advanceCounter(stored, kind, 'UTC', currentTimeMs), attempt, {
    kind,
    isPremium,
    currentTimeMs,
  });
}

function chargeUnits(count, options = {}) {
  let counter;
  for (let index = 0; index < count; index++) {
    counter = reserveUnit(counter, createAttempt(`${index}`), options);
    counter = settleReservation(counter, createAttempt(`${index}`), counter.period.key);
  }
  return counter;
}

test.each([
  ['photoScans', 3, 1],
  ['barcodeScans', 30, 22],
  ['modifications', 3, 22],
])('a free user gets %s %d times, and again after %d days', (kind, limit, dayCount) => {
  const counter = chargeUnits(limit, { kind });
  const reserveAfter = (days) =>
    reserveUnit(counter, createAttempt('next'), { kind, currentTimeMs: NOON_MS + days * millisecondsInDay });
  expect(() => reserveAfter(dayCount - 1)).toThrow(expect.objectContaining({ code: 'quotaExceeded' }));
  expect(reserveAfter(dayCount).usedCount).toBe(0);
});

test('the reservation of a crashed request expires uncharged, and does not block its own retry', () => {
  const counter = reserveUnit(chargeUnits(2), createAttempt('crashed'));
  expect(() => reserveUnit(counter, createAttempt('next'))).toThrow(expect.objectContaining({ code: 'rateLimited' }));
  expect(reserveUnit(counter, createAttempt('crashed', 'retry')).usedCount).toBe(2);
  const later = reserveUnit(counter, createAttempt('next'), { currentTimeMs: NOON_MS + RESERVATION_LIFETIME_MS });
  expect(later).toMatchObject({ usedCount: 2, reservations: [createAttempt('next')] });
});

test('a failed duplicate does not release the unit that its twin still holds', () => {
  let counter = reserveUnit(reserveUnit(chargeUnits(2), createAttempt('key', 'first')), createAttempt('key', 'second'));
  counter = releaseReservation(counter, createAttempt('key', 'second'));
  expect(() => reserveUnit(counter, createAttempt('other'))).toThrow(expect.objectContaining({ code: 'rateLimited' }));
});

test('a result that arrives after midnight does not count against the new day', () => {
  const counter = reserveUnit(undefined, createAttempt('late'), { currentTimeMs: Date.parse('2027-03-10T23:59:58Z') });
  const nextDay = advanceCounter(counter, 'photoScans', 'UTC', Date.parse('2027-03-11T00:00:03Z'));
  expect(settleReservation(nextDay, createAttempt('late'), counter.period.key).usedCount).toBe(0);
});

test('Premium is limited only by the abuse limit, for 24 hours', () => {
  const counter = chargeUnits(ATTEMPT_LIMITS.premium.photoScans, { isPremium: true });
  expect(() => reserveUnit(counter, createAttempt('next'), { isPremium: true })).toThrow(
    expect.objectContaining({ code: 'rateLimited', status: 429, message: expect.stringContaining('2027-03-11T12:00') }),
  );
  expect(
    reserveUnit(counter, createAttempt('next'), { isPremium: true, currentTimeMs: NOON_MS + millisecondsInDay })
      .usedCount,
  ).toBe(0);
});

test('free replays count against the abuse limit', () => {
  let counter = chargeUnits(1);
  for (let index = 1; index < ATTEMPT_LIMITS.free.photoScans; index++) {
    counter = releaseReservation(reserveUnit(counter, createAttempt('0')), createAttempt('0'));
  }
  expect(() => reserveUnit(counter, createAttempt('0'))).toThrow(expect.objectContaining({ code: 'rateLimited' }));
});
