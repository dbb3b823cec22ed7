import { getFatLimitedPortionGrams, MAX_SERVING_GRAMS, type FoodLabel, type ScoredAssessment } from '@gallwise/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatGrams } from '@/locales/formatters';
import { Button, FormTextField, ListRow, Sheet, Text } from '../kit';
import { createGramsFieldSchema, formatGramsField } from './gramsField';

/** Above this, a portion limit is no practical advice. */
const MAX_SHOWN_PORTION_LIMIT_GRAMS = 500;

const formSchema = z.object({
  servingGrams: createGramsFieldSchema({ max: MAX_SERVING_GRAMS }),
  fatPer100g: createGramsFieldSchema({ max: 100, isZeroAllowed: true }),
});

type LabelSheetProps = { label: FoodLabel; onChange: (label: FoodLabel) => void; onClose: () => void };

function LabelSheet({ label, onChange, onClose }: LabelSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      servingGrams: formatGramsField(label.servingGrams),
      fatPer100g: formatGramsField(label.fatPer100g),
    },
    mode: 'onTouched',
  });
  const submitForm = handleSubmit((figures) => {
    onChange({ ...label, ...figures });
    onClose();
  });
  const fieldProps = { control, hint: t('assessment.label.optional'), inputMode: 'decimal' } as const;
  return (
    <Sheet
      title={t('assessment.label.title')}
      onClose={onClose}
      actions={<Button label={t('common.save')} onPress={submitForm} />}
      testID="label-sheet"
    >
      <FormTextField {...fieldProps} name="servingGrams" label={t('assessment.label.servingField')} />
      <FormTextField {...fieldProps} name="fatPer100g" label={t('assessment.label.fatField')} />
    </Sheet>
  );
}

type LabelFiguresProps = {
  label: FoodLabel;
  assessment: ScoredAssessment | null;
  onChange?: (label: FoodLabel) => void;
};

/** Serving size and fat per 100 g of a packaged food, with their editor. */
export function LabelFigures({ label, assessment, onChange }: LabelFiguresProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const figures = assessment?.label;
  const fatPer100g = figures?.fatPer100g ?? null;
  const isFatLimiting =
    assessment?.band !== 'safe' && assessment?.ingredients.every(({ flagSource }) => flagSource !== 'personal');
  const limitGrams = (isFatLimiting && fatPer100g && getFatLimitedPortionGrams(fatPer100g)) || Infinity;
  return (
    <>
      <ListRow
        testID="label-figures"
        onPress={onChange && (() => setIsEditing(true))}
        title={
          figures
            ? t(`assessment.label.${figures.isServingAssumed ? 'assumedServing' : 'serving'}`, {
                grams: formatGrams(figures.servingGrams),
              })
            : t('assessment.label.unknownServing')
        }
        hint={
          fatPer100g === null
            ? undefined
            : t(`assessment.label.${assessment?.isFatEstimated ? 'estimatedFatPer100g' : 'fatPer100g'}`, {
                grams: formatGrams(fatPer100g),
              })
        }
      >
        {limitGrams <= MAX_SHOWN_PORTION_LIMIT_GRAMS && (
          <Text variant="small" color="muted">
            {t('assessment.label.portionLimit', { grams: formatGrams(limitGrams) })}
          </Text>
        )}
      </ListRow>
      {isEditing && onChange && <LabelSheet label={label} onChange={onChange} onClose={() => setIsEditing(false)} />}
    </>
  );
}
