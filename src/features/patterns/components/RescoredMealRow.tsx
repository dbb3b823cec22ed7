import type { Meal } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MealRow } from '@/components/meal';
import { useAssessment } from '@/hooks/useAssessment';

/** A meal with today's score. Its saved score may say "lower risk" for a food that has since become a trigger. */
export function RescoredMealRow({
  meal,
  hint,
  children,
}: {
  meal: Meal;
  hint: string;
  children?: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const assessment = useAssessment(meal);
  const { score, band } = assessment?.status === 'scored' ? assessment : { score: null, band: null };
  return (
    <MealRow
      meal={{ ...meal, score, band }}
      hint={hint}
      onPress={() => navigation.navigate('MealDetail', { mealId: meal.id })}
    >
      {children}
    </MealRow>
  );
}
