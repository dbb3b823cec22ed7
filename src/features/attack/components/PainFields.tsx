import { painLocationSchema, symptomSchema } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError, Section, Text } from '@/components/kit';
import type { AttackFormControl } from '../attackForm';
import { CheckboxGroup } from './CheckboxGroup';
import { ErrorScrollTarget } from './ErrorScrollTarget';
import { OptionGrid } from './OptionGrid';

const PAIN_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

/** Pain level, location and symptoms. The first two fit a 360 x 640 screen without scrolling. */
export function PainFields({ control }: { control: AttackFormControl }): ReactNode {
  const { t } = useTranslation();
  const pain = useController({ control, name: 'pain' });
  const location = useController({ control, name: 'location' });
  const symptoms = useController({ control, name: 'symptoms' });
  return (
    <>
      <ErrorScrollTarget fieldNames={['pain']}>
        <Section
          title={t('attack.form.pain')}
          action={
            <Text variant="small" color="muted">
              {t('attack.form.painScale')}
            </Text>
          }
        >
          <FieldError message={pain.fieldState.error?.message} />
          <OptionGrid
            accessibilityLabel={t('attack.form.pain')}
            options={PAIN_LEVELS.map((value) => ({
              value,
              label: String(value),
              accessibilityLabel: t('attack.form.painLevel', { pain: value }),
            }))}
            value={pain.field.value}
            onChange={pain.field.onChange}
            columnCount={5}
            textVariant="heading"
          />
        </Section>
      </ErrorScrollTarget>
      <ErrorScrollTarget fieldNames={['location']}>
        <Section title={t('attack.form.location')}>
          <FieldError message={location.fieldState.error?.message} />
          <OptionGrid
            accessibilityLabel={t('attack.form.location')}
            options={painLocationSchema.options.map((value) => ({ value, label: t(`attack.locations.${value}`) }))}
            value={location.field.value}
            onChange={location.field.onChange}
            columnCount={2}
          />
        </Section>
      </ErrorScrollTarget>
      <Section title={t('attack.form.symptoms')}>
        <CheckboxGroup
          accessibilityLabel={t('attack.detail.symptoms')}
          options={symptomSchema.options}
          getLabel={(symptom) => t(`attack.symptoms.${symptom}`)}
          values={symptoms.field.value}
          onChange={symptoms.field.onChange}
        />
      </Section>
    </>
  );
}
