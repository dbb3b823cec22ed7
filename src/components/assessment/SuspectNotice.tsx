import { matchesTrigger, type AssessedIngredient } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnalysis } from '@/stores/hooks';
import { Notice } from '../kit';

/** Warns of foods that the diary's evidence points to but that are no triggers, and so do not lower the score. */
export function SuspectNotice({ ingredients }: { ingredients: AssessedIngredient[] }): ReactNode {
  const { t } = useTranslation();
  const rows = useAnalysis((state) => state.patterns?.rows) ?? [];
  const isInMeal = (name: string): boolean =>
    ingredients.some((ingredient) => ingredient.flagSource !== 'personal' && matchesTrigger(ingredient.name, name));
  return rows.map(({ foods, evidenceGrade, painfulMealCount, mealCount }) => {
    const name = evidenceGrade === 'weak' ? undefined : foods.map((food) => food.name).find(isInMeal);
    return name ? (
      <Notice
        key={name}
        kind="warning"
        title={t('assessment.suspect.title', { name })}
        message={t('assessment.suspect.message', { painfulMealCount, mealCount })}
        testID="suspect-notice"
      />
    ) : null;
  });
}
