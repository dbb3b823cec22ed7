import type { SafeMeal } from '@gallwise/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListGroup, Section, Text } from '@/components/kit';
import { RescoredMealRow } from './RescoredMealRow';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 12;

export function SafeMealsSection({ safeMeals }: { safeMeals: SafeMeal[] }): ReactNode {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  return (
    <Section
      title={t('patterns.safe.title')}
      hint={safeMeals.length > 0 ? t('patterns.safe.hint') : undefined}
      testID="safe-meals"
    >
      {safeMeals.length === 0 ? (
        <Card>
          <Text variant="small" color="muted">
            {t('patterns.safe.empty')}
          </Text>
        </Card>
      ) : (
        <ListGroup>
          {safeMeals.slice(0, rowLimit).map(({ meal, mealCount }) => (
            <RescoredMealRow key={meal.id} meal={meal} hint={t('patterns.safe.count', { count: mealCount })} />
          ))}
        </ListGroup>
      )}
      {safeMeals.length > rowLimit && (
        <Button
          label={t('patterns.safe.showMore')}
          variant="ghost"
          isCompact
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
