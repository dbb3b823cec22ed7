import type { DayRange, Trends, TrendUnit } from '@gallwise/core';
import { createTimestampFormatter, formatDate, formatMonthAndDay } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';
import { formatDayRange, getDayTimestamp } from './formatters';

const DAY_FORMATTERS: Record<TrendUnit, (timestamp: string) => string> = {
  week: formatMonthAndDay,
  month: createTimestampFormatter({ year: 'numeric', month: 'short' }),
  year: createTimestampFormatter({ year: 'numeric' }),
};

export function formatInterval(interval: DayRange, unit: TrendUnit): string {
  return formatDayRange(interval, DAY_FORMATTERS[unit]);
}

/** Returns the horizontal axis of a `BarChart` with one bar per interval. */
export function getTrendAxis({ unit, intervals }: Trends): { categoryAxisLabel: string; categoryTicks: string[] } {
  return {
    categoryAxisLabel: i18n.t(`patterns.trends.units.${unit}`),
    categoryTicks: [intervals[0]!.firstDay, intervals.at(-1)!.lastDay].map((day) => formatDate(getDayTimestamp(day))),
  };
}
