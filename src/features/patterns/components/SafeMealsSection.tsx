import type { SafeMeal } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListGroup, Section, Text } from '@/components/kit';
import { MealRow } from '@/components/meal';
import { useAssessment } from '@/hooks/useAssessment';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 12;

/** Shows today's score: a trigger learned since the meal was saved may have lowered it. */
function SafeMealRow({ meal, mealCount }: SafeMeal): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assessment = useAssessment(meal);
  const { score, band } = assessment?.status === 'scored' ? assessment : { score: null, band: null };
  return (
    <MealRow
      meal={{ ...meal, score, band }}
      hint={t('patterns.safe.count', { count: mealCount })}
      onPress={() => navigation.navigate('MealDetail', { mealId: meal.id })}
    />
  );
}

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
          {safeMeals.slice(0, rowLimit).map((safeMeal) => (
            <SafeMealRow key={safeMeal.meal.id} {...safeMeal} />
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
