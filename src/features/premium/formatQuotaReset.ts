import { createTimestamp } from '@gallwise/core';
import { formatDuration, formatMonthAndDay } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';

/** A day lasts 25 hours when daylight saving ends. */
const MAX_COUNTDOWN_MINUTES = 25 * 60;

/** Returns "in 3 h 20 min" for a reset within a day, and otherwise "on 1 Feb". */
export function formatQuotaReset(resetsAt: string, currentTimeMs: number): string {
  const resetsAtMs = Date.parse(resetsAt);
  const minutes = Math.ceil((resetsAtMs - currentTimeMs) / 60_000);
  return minutes <= MAX_COUNTDOWN_MINUTES
    ? i18n.t('premium.resetIn', { duration: formatDuration(minutes) })
    : i18n.t('premium.resetOn', { date: formatMonthAndDay(createTimestamp(resetsAtMs)) });
}
