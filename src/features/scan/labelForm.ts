import {
  canScoreProduct,
  MAX_INGREDIENTS_TEXT_LENGTH,
  MAX_SERVING_GRAMS,
  MAX_TITLE_LENGTH,
  type FatBasis,
  type LabelReading,
  type ProductInput,
} from '@gallwise/core';
import { z } from 'zod';
import { createGramsFieldSchema, formatGramsField } from '@/components/assessment/gramsField';
import { i18n } from '@/locales/i18n';

export type LabelFormValues = {
  name: string;
  ingredientsText: string;
  fatBasis: FatBasis;
  fatGrams: string;
  servingGrams: string;
};

/** The part of a package that a photo is meant to show. An ingredient photo may show the nutrition table too. */
export type LabelPart = 'ingredients' | 'nutrition';

export const labelFormSchema: z.ZodType<ProductInput, LabelFormValues> = z
  .object({
    name: z
      .string()
      .trim()
      .max(MAX_TITLE_LENGTH, { error: () => i18n.t('scan.label.form.errors.nameTooLong', { max: MAX_TITLE_LENGTH }) }),
    ingredientsText: z
      .string()
      .trim()
      .max(MAX_INGREDIENTS_TEXT_LENGTH, { error: () => i18n.t('scan.label.form.errors.textTooLong') }),
    fatBasis: z.enum(['per100g', 'perServing']),
    fatGrams: createGramsFieldSchema({ max: MAX_SERVING_GRAMS, isZeroAllowed: true }),
    servingGrams: createGramsFieldSchema({ max: MAX_SERVING_GRAMS }),
  })
  .transform(({ fatBasis, fatGrams, ...fields }, context) => {
    function rejectField(
      field: keyof LabelFormValues,
      error: 'servingRequired' | 'fatOver100' | 'fatOverServing' | 'insufficient',
    ): never {
      context.addIssue({ code: 'custom', path: [field], message: i18n.t(`scan.label.form.errors.${error}`) });
      return z.NEVER;
    }

    const product: ProductInput = fields;
    if (fatGrams !== undefined) {
      const basisGrams = fatBasis === 'per100g' ? 100 : fields.servingGrams;
      if (basisGrams === undefined) return rejectField('servingGrams', 'servingRequired');
      if (fatGrams > basisGrams)
        return rejectField('fatGrams', fatBasis === 'per100g' ? 'fatOver100' : 'fatOverServing');
      product.fatPer100g = Math.round((fatGrams / basisGrams) * 10_000) / 100;
    }
    return canScoreProduct(product) ? product : rejectField('ingredientsText', 'insufficient');
  });

/** Returns `values` with what a photo of `part` showed. A field that the photo did not show keeps its text. */
export function applyLabelReading(values: LabelFormValues, reading: LabelReading, part: LabelPart): LabelFormValues {
  const { fat, ingredientsText, servingGrams } = reading;
  return {
    ...values,
    ...(part === 'ingredients' && ingredientsText !== undefined && { ingredientsText }),
    ...(fat && { fatBasis: fat.basis, fatGrams: formatGramsField(fat.grams) }),
    ...(servingGrams !== undefined && { servingGrams: formatGramsField(servingGrams) }),
  };
}
