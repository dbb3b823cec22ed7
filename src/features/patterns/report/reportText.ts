import { WARNING_SIGNS, type Symptom } from '@gallwise/core';
import { i18n } from '@/locales/i18n';

const { t } = i18n;

export function isOrdinarySymptom(symptom: Symptom): boolean {
  return !WARNING_SIGNS.some((sign) => sign === symptom);
}

/** Lists the first name and as many more as fit in `maxLength` characters, then counts the rest. */
export function formatNameList(items: readonly { name: string }[], maxLength: number): string {
  const listedNames = items.map(({ name }) => name);
  while (listedNames.length > 1 && listedNames.join(', ').length > maxLength) listedNames.pop();
  const names = listedNames.join(', ');
  const count = items.length - listedNames.length;
  return count > 0 ? t('patterns.report.pdf.moreFoods', { names, count }) : names;
}
