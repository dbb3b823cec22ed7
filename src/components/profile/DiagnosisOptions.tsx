import { diagnosisStatusSchema, type DiagnosisStatus } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, RadioCard } from '../kit';

type DiagnosisOptionsProps = { value: DiagnosisStatus | undefined; onChange: (value: DiagnosisStatus) => void };

export function DiagnosisOptions({ value, onChange }: DiagnosisOptionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t('onboarding.diagnosis.title')}>
      {diagnosisStatusSchema.options.map((status) => (
        <RadioCard
          key={status}
          title={t(`onboarding.diagnosis.${status}.title`)}
          hint={t(`onboarding.diagnosis.${status}.hint`)}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </Column>
  );
}
