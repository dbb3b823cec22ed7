/** Formats `count / totalCount` as in `12.5% (1/8)`. */
export function formatShare(count: number, totalCount: number, fractionDigitCount = 1): string {
  return totalCount === 0
    ? 'n/a'
    : `${((100 * count) / totalCount).toFixed(fractionDigitCount)}% (${count}/${totalCount})`;
}

export function formatTrueShare(outcomes: readonly boolean[], fractionDigitCount?: number): string {
  return formatShare(outcomes.filter(Boolean).length, outcomes.length, fractionDigitCount);
}
