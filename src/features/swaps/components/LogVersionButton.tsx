import type { Food } from '@gallwise/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { EatenAtSheet } from '@/components/assessment';
import { Button, useToast, type ButtonProps } from '@/components/kit';
import { useSaveMeal } from '@/hooks/useSaveMeal';

type LogVersionButtonProps = Omit<ButtonProps, 'label' | 'onPress'> & { food: Food };

/** "I ate this version": asks for the time, logs `food` as a new meal and returns to the tabs. */
export function LogVersionButton({ food, ...buttonProps }: LogVersionButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveMeal = useSaveMeal();
  const showToast = useToast();
  const [mealId, setMealId] = useState<string | null>(null);

  async function logMeal(id: string, eatenAt: string): Promise<void> {
    await saveMeal({ id, kind: 'typed', food }, eatenAt);
    setMealId(null);
    navigation.dispatch(StackActions.popToTop());
    showToast({ message: t('result.logged') });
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
