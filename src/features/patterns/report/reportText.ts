import { WARNING_SIGNS, type Symptom } from '@gallwise/core';
import { i18n } from '@/locales/i18n';

const { t } = i18n;

export function isOrdinarySymptom(symptom: Symptom): boolean {
  return !WARNING_SIGNS.some((sign) => sign === symptom);
}

export function formatNameList(items: readonly { name: string }[], maxCount: number): string {
  const names = items
    .slice(0, maxCount)
    .map(({ name }) => name)
    .join(', ');
  return items.length > maxCount
    ? t('patterns.report.pdf.moreFoods', { names, count: items.length - maxCount })
    : names;
}
