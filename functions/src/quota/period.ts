import { TZDate } from '@date-fns/tz';

export type PeriodUnit = 'day' | 'month';

/** `key` is `yyyy-MM-dd` or `yyyy-MM`. */
export type Period = { key: string; endsAtMs: number };

const KEY_LENGTHS: Record<PeriodUnit, number> = { day: 'yyyy-MM-dd'.length, month: 'yyyy-MM'.length };

/** Returns the canonical IANA name, or UTC for anything else, so that a misconfigured phone can still scan. */
function resolveTimeZone(timeZone: string): string {
  try {
    const name = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    // Intl also accepts offsets up to 24 hours, which no zone has.
    return /^[+-]/.test(name) ? 'UTC' : name;
  } catch {
    return 'UTC';
  }
}

/** Returns a `Date` whose UTC fields are the first calendar day after the period `key`. */
function getFollowingDate(key: string, unit: PeriodUnit): Date {
  const date = new Date(key);
  if (unit === 'day') date.setUTCDate(date.getUTCDate() + 1);
  else date.setUTCMonth(date.getUTCMonth() + 1);
  return date;
}

/**
 * Returns the period that applies at `currentTimeMs`. `previous` lasts until its end, whatever `timeZone` is now. The
 * next period has a later key even if `timeZone` is still on the old date, so no date or month has two allowances.
 */
export function getCurrentPeriod(
  unit: PeriodUnit,
  previous: Period | undefined,
  timeZone: string,
  currentTimeMs: number,
): Period {
  if (previous && currentTimeMs < previous.endsAtMs) return previous;
  const zoneName = resolveTimeZone(timeZone);
  const formatKey = (date: Date): string => date.toISOString().slice(0, KEY_LENGTHS[unit]);
  const localKey = formatKey(new TZDate(currentTimeMs, zoneName));
  const key = previous && localKey <= previous.key ? formatKey(getFollowingDate(previous.key, unit)) : localKey;
  const end = getFollowingDate(key, unit);
  return { key, endsAtMs: new TZDate(end.getUTCFullYear(), end.getUTCMonth(), end.getUTCDate(), zoneName).getTime() };
}
