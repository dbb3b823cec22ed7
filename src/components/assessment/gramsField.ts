import { parseGrams } from '@gallwise/core';
import { z } from 'zod';
import { formatDecimal } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';

/** Returns the schema of an optional text field that holds grams. */
export function createGramsFieldSchema({
  max,
  isZeroAllowed,
}: {
  max: number;
  isZeroAllowed?: boolean;
}): z.ZodType<number | undefined, string> {
  return z.string().transform((text, context) => {
    const result = parseGrams(text);
    if (result.status === 'empty') return undefined;
    if (result.status !== 'parsed') context.addIssue(i18n.t(`assessment.gramsErrors.${result.status}`));
    else if (result.grams > max) context.addIssue(i18n.t('assessment.gramsErrors.tooLarge', { max }));
    else if (result.grams === 0 && !isZeroAllowed) context.addIssue(i18n.t('assessment.gramsErrors.zero'));
    else return result.grams;
    return z.NEVER;
  });
}

export function formatGramsField(grams: number | undefined): string {
  if (grams === undefined) return '';
  // A pinch must not read back as zero.
  return formatDecimal(grams === 0 ? 0 : Math.max(grams, 0.1));
}
