import { FREE_QUOTA_LIMITS, type QuotaKind, type QuotaUsage } from '@gallwise/core';
import { HttpError } from '../http/HttpError';
import { ATTEMPT_LIMITS, countRequest, type RequestWindow } from './abuseLimits';
import { getCurrentPeriod, type Period, type PeriodUnit } from './period';

const PERIOD_UNITS: Record<QuotaKind, PeriodUnit> = {
  photoScans: 'day',
  barcodeScans: 'month',
  modifications: 'month',
};

/** Longer than any request may run, so only a crashed request's reservation expires. */
export const RESERVATION_LIFETIME_MS = 60_000;
const MAX_CHARGE_KEY_COUNT = 30;

/** `chargeKey` identifies a request id with its input; each attempt at it has its own `attemptId`. */
export type Attempt = { attemptId: string; chargeKey: string };

/** The document `users/{uid}/usage/{kind}`. */
export type Counter = {
  period: Period;
  usedCount: number;
  reservations: (Attempt & { expiresAtMs: number })[];
  /** Keys of the latest charges. Repeating one of them is free. */
  chargeKeys: string[];
  attempts?: RequestWindow;
};

/** Returns `stored` as of `currentTimeMs`: in the current period and without expired reservations. */
export function advanceCounter(
  stored: Counter | undefined,
  kind: QuotaKind,
  timeZone: string,
  currentTimeMs: number,
): Counter {
  const period = getCurrentPeriod(PERIOD_UNITS[kind], stored?.period, timeZone, currentTimeMs);
  if (period.key !== stored?.period.key) return { chargeKeys: [], ...stored, period, usedCount: 0, reservations: [] };
  return { ...stored, reservations: stored.reservations.filter(({ expiresAtMs }) => expiresAtMs > currentTimeMs) };
}

function assertFreeAllowance({ usedCount, reservations, chargeKeys }: Counter, kind: QuotaKind, key: string): void {
  if (chargeKeys.includes(key)) return;
  const limit = FREE_QUOTA_LIMITS[kind];
  if (usedCount >= limit) throw new HttpError('quotaExceeded', `The free quota of ${limit} ${kind} is used up.`);
  const pendingKeys = new Set(reservations.map(({ chargeKey }) => chargeKey));
  for (const excludedKey of [key, ...chargeKeys]) pendingKeys.delete(excludedKey);
  // Not `quotaExceeded`: the pending requests may yet fail.
  if (usedCount + pendingKeys.size >= limit) {
    throw new HttpError('rateLimited', `The remaining ${kind} are reserved by requests in progress.`);
  }
}

export function addReservation(
  counter: Counter,
  attempt: Attempt,
  { kind, isPremium, currentTimeMs }: { kind: QuotaKind; isPremium: boolean; currentTimeMs: number },
): Counter {
  if (!isPremium) assertFreeAllowance(counter, kind, attempt.chargeKey);
  return {
    ...counter,
    attempts: countRequest(counter.attempts, ATTEMPT_LIMITS[isPremium ? 'premium' : 'free'][kind], currentTimeMs),
    reservations: [...counter.reservations, { ...attempt, expiresAtMs: currentTimeMs + RESERVATION_LIFETIME_MS }],
  };
}

export function releaseReservation(counter: Counter, attempt: Attempt): Counter {
  return { ...counter, reservations: counter.reservations.filter(({ attemptId }) => attemptId !== attempt.attemptId) };
}

/** Charges `attempt` once. A result that arrives after its period has ended does not count against the next one. */
export function settleReservation(counter: Counter, attempt: Attempt, reservedPeriodKey: string): Counter {
  const released = releaseReservation(counter, attempt);
  if (counter.chargeKeys.includes(attempt.chargeKey)) return released;
  return {
    ...released,
    usedCount: counter.usedCount + (counter.period.key === reservedPeriodKey ? 1 : 0),
    chargeKeys: [...counter.chargeKeys, attempt.chargeKey].slice(-MAX_CHARGE_KEY_COUNT),
  };
}

export function getQuotaUsage({ period, usedCount }: Counter): QuotaUsage {
  return { period: period.key, usedCount, resetsAt: new Date(period.endsAtMs).toISOString() };
}
