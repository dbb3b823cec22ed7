import { matchesTrigger, type AssessedIngredient } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnalysis } from '@/stores/hooks';
import { Notice } from '../kit';

/** Warns of foods that the diary's evidence points to but that are no triggers, and so do not lower the score. */
export function SuspectNotice({ ingredients }: { ingredients: AssessedIngredient[] }): ReactNode {
  const { t } = useTranslation();
  const suspects = useAnalysis((state) => state.suspects);
  const isInMeal = (name: string): boolean =>
    ingredients.some((ingredient) => ingredient.flagSource !== 'personal' && matchesTrigger(ingredient.name, name));
  return suspects.map(({ names, painfulMealCount, mealCount }) => {
    const name = names.find(isInMeal);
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
