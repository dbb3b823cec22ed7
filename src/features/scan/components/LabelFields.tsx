import type { ProductInput } from '@gallwise/core';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, FormTextField, Row, Section, SegmentedControl } from '@/components/kit';
import type { LabelFormValues, LabelPart } from '../labelForm';

const FAT_BASES = ['per100g', 'perServing'] as const;

export type FatOrigin = 'fatRead' | 'fatOnFile' | 'fatMissing';

type LabelFieldsProps = {
  control: Control<LabelFormValues, unknown, ProductInput>;
  fatOrigin: FatOrigin;
  onPhotograph: (part: LabelPart) => void;
};

export function LabelFields({ control, fatOrigin, onPhotograph }: LabelFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value: fatBasis, onChange: setFatBasis } = useController({ control, name: 'fatBasis' }).field;
  const hasIngredients = useWatch({ control, name: 'ingredientsText', compute: (text) => text !== '' });
  return (
    <>
      <Column gap="xs">
        <FormTextField
          control={control}
          name="ingredientsText"
          label={t('scan.label.form.ingredients')}
          hint={hasIngredients ? undefined : t('scan.label.form.ingredientsMissing')}
          multiline
          testID="label-ingredients"
        />
        <Button
          variant="ghost"
          isCompact
          icon={Camera}
          label={t(hasIngredients ? 'scan.label.form.retakeIngredients' : 'scan.label.form.photographIngredients')}
          onPress={() => onPhotograph('ingredients')}
        />
      </Column>
      <Section title={t('scan.label.form.fatTitle')} hint={t(`scan.label.form.${fatOrigin}`)}>
        <SegmentedControl
          accessibilityLabel={t('scan.label.form.basisLabel')}
          options={FAT_BASES.map((value) => ({ value, label: t(`scan.label.form.bases.${value}`) }))}
          value={fatBasis}
          onChange={setFatBasis}
        />
        <Row align="flex-start">
          <Column fill>
            <FormTextField
              control={control}
              name="fatGrams"
              label={t(`scan.label.form.fat.${fatBasis}`)}
              inputMode="decimal"
              testID="label-fat"
            />
          </Column>
          <Column fill>
            <FormTextField
              control={control}
              name="servingGrams"
              label={t('scan.label.form.serving')}
              inputMode="decimal"
              testID="label-serving"
            />
          </Column>
        </Row>
        <Button
          variant="ghost"
          isCompact
          icon={Camera}
          label={t('scan.label.form.photographNutrition')}
          onPress={() => onPhotograph('nutrition')}
        />
      </Section>
      <FormTextField control={control} name="name" label={t('scan.label.form.name')} testID="label-name" />
    </>
  );
}
