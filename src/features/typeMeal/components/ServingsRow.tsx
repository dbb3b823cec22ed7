import { MAX_SERVING_COUNT, type RecipeServings } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Stepper, Text } from '@/components/kit';

const SERVING_STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 18, 20, 24, 30, 36, 48, 60, 100, MAX_SERVING_COUNT];

type ServingsRowProps = { servings: RecipeServings; onChange: (servingCount: number) => void };

export function ServingsRow({ servings: { count, source }, onChange }: ServingsRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row testID="recipe-servings">
      <Column gap="none" fill>
        <Text variant="bodyStrong">{t('typeMeal.servings.label')}</Text>
        <Text variant="small" color={source === 'assumed' ? 'warning' : 'muted'}>
          {t(`typeMeal.servings.${source}`)}
        </Text>
      </Column>
      <Stepper
        accessibilityLabel={t('typeMeal.servings.name')}
        steps={SERVING_STEPS}
        value={count}
        valueText={String(count)}
        onChange={onChange}
      />
    </Row>
  );
}
