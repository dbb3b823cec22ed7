import { createTimestamp, getDayKey, getWallClockDate } from '@gallwise/core';
import { subDays } from 'date-fns/subDays';
import { getApiFailureCode } from '@/services/api/ApiClient';
import { i18n } from './i18n';

/** Returns a formatter for the device's locale that shows a timestamp in the UTC offset it was logged in. */
export function createTimestampFormatter(options: Intl.DateTimeFormatOptions): (timestamp: string) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (timestamp) =>
    (formatter ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' })).format(
      getWallClockDate(timestamp),
    );
}

const formatPaddedTime = createTimestampFormatter({ hour: '2-digit', minute: '2-digit' });
const formatUnpaddedTime = createTimestampFormatter({ hour: 'numeric', minute: '2-digit' });

/** Returns "03:00" or "3:00 AM". A bare "3:00" could be read as the afternoon. */
export function formatTime(timestamp: string): string {
  const time = formatUnpaddedTime(timestamp);
  return /^\d\D\d\d$/.test(time) ? formatPaddedTime(timestamp) : time;
}

export const formatDate = createTimestampFormatter({ year: 'numeric', month: 'short', day: 'numeric' });
export const formatMonthAndDay = createTimestampFormatter({ month: 'short', day: 'numeric' });
const formatWeekdayAndDate = createTimestampFormatter({ weekday: 'short', month: 'short', day: 'numeric' });

/** Returns "Today", "Yesterday", or the date, with its year only if that is not the current one. */
export function formatDay(timestamp: string, currentTimeMs: number): string {
  const dayKey = getDayKey(timestamp);
  if (dayKey === getDayKey(createTimestamp(currentTimeMs))) return i18n.t('common.today');
  if (dayKey === getDayKey(createTimestamp(subDays(currentTimeMs, 1)))) return i18n.t('common.yesterday');
  return dayKey.startsWith(String(new Date(currentTimeMs).getFullYear()))
    ? formatWeekdayAndDate(timestamp)
    : formatDate(timestamp);
}

export function formatDayAndTime(timestamp: string, currentTimeMs: number): string {
  return `${formatDay(timestamp, currentTimeMs)}, ${formatTime(timestamp)}`;
}

/** Returns a duration such as "3 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / 60);
  const minutes = Math.round(totalMinutes) % 60;
  if (hours === 0) return i18n.t('common.units.minutes', { minutes });
  return minutes === 0
    ? i18n.t('common.units.hours', { hours })
    : i18n.t('common.units.hoursAndMinutes', { hours, minutes });
}

const decimalFormatter = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 1,
  useGrouping: false,
  numberingSystem: 'latn',
});

/** Returns `value` with at most one decimal, in a form that `parseGrams` reads back. */
export function formatDecimal(value: number): string {
  return decimalFormatter.format(value);
}

/** Returns an amount such as "1.5 g". From 20 g on, it has no decimal. */
export function formatGrams(grams: number): string {
  return i18n.t('common.units.grams', { value: formatDecimal(grams < 20 ? grams : Math.round(grams)) });
}

const weightFormatter = new Intl.NumberFormat(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 2 });

/** Returns a trigger weight such as "1.0" or "0.67". */
export function formatWeight(weight: number): string {
  return weightFormatter.format(weight);
}

export function formatApiError(error: unknown): string {
  return i18n.t(`common.apiErrors.${getApiFailureCode(error)}`);
}
