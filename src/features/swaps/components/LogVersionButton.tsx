import type { Food } from '@gallwise/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { EatenAtSheet } from '@/components/assessment';
import { Button, type ButtonProps } from '@/components/kit';
import { useFinishMealLogging, useSaveMeal } from '@/hooks/useSaveMeal';

type LogVersionButtonProps = Omit<ButtonProps, 'label' | 'onPress'> & { food: Food };

/** "I ate this version": asks for the time and logs `food` as a new meal. */
export function LogVersionButton({ food, ...buttonProps }: LogVersionButtonProps): ReactNode {
  const { t } = useTranslation();
  const saveMeal = useSaveMeal();
  const finishLogging = useFinishMealLogging();
  const [mealId, setMealId] = useState<string | null>(null);

  async function logMeal(id: string, eatenAt: string): Promise<void> {
    await saveMeal({ id, kind: 'typed', food }, eatenAt);
    setMealId(null);
    finishLogging(eatenAt);
  }

  return (
    <>
      <Button {...buttonProps} label={t('swaps.ate')} onPress={() => setMealId(createUuid())} />
      {mealId !== null && (
        <EatenAtSheet onConfirm={(eatenAt) => logMeal(mealId, eatenAt)} onClose={() => setMealId(null)} />
      )}
    </>
  );
}
