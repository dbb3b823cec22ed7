import type { Meal } from '@gallwise/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AssessmentPending, AssessmentView } from '@/components/assessment';
import { Button, Column, DateTimeField, FormTextField, Notice, Screen, ScreenHeader, Text } from '@/components/kit';
import { MissingEntryScreen } from '@/components/MissingEntryScreen';
import { useAssessment } from '@/hooks/useAssessment';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSaveEdit } from '@/hooks/useSaveEdit';
import { useMealSavedToast } from '@/hooks/useSaveMeal';
import type { ScreenProps } from '@/navigation/routes';
import { useSession } from '@/stores/hooks';
import { applyMealForm, createMealFormSchema, getMealFormValues, type MealFormValues } from '../mealForm';

function MealEditor({ original }: { original: Meal }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSavedToast = useMealSavedToast();
  const saveEdit = useSaveEdit('meals');
  const [formOptions] = useState(() => ({
    mode: 'onChange' as const,
    defaultValues: getMealFormValues(original),
    resolver: zodResolver(createMealFormSchema(original, Date.now)),
  }));
  const { control, handleSubmit, formState } = useForm<MealFormValues>(formOptions);
  const eatenAt = useController({ control, name: 'eatenAt' });
  const food = useController({ control, name: 'food' });
  const assessment = useAssessment(food.field.value);
  const allowLeave = useLeaveGuard(formState.isDirty);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  async function saveMeal(values: MealFormValues): Promise<void> {
    if (!assessment) return;
    try {
      await saveEdit(original, applyMealForm(original, values, assessment));
    } catch {
      return setHasSaveFailed(true);
    }
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
    showSavedToast(values.eatenAt, t('history.edit.saved'));
  }

  return (
    <Screen
      testID="edit-meal-screen"
      header={<ScreenHeader title={t('history.edit.title')} />}
      scrollRef={scrollRef}
      actions={
        <>
          {hasSaveFailed && <Notice kind="error" message={t('common.saveFailed')} />}
          <Button
            label={t('common.save')}
            isDisabled={!assessment}
            onPress={() => handleSubmit(saveMeal, () => scrollRef.current?.scrollTo({ y: 0 }))()}
          />
        </>
      }
    >
      <Column gap="lg">
        <FormTextField control={control} name="title" label={t('history.edit.name')} enterKeyHint="done" />
        {eatenAt.field.value !== null && (
          <DateTimeField
            label={t('history.edit.eatenAt')}
            value={eatenAt.field.value}
            onChange={eatenAt.field.onChange}
            error={eatenAt.fieldState.error?.message}
            testID="eaten-at"
          />
        )}
        <Text variant="small" color="muted">
          {t('history.edit.rescored')}
        </Text>
        {assessment ? (
          <AssessmentView food={food.field.value} assessment={assessment} onFoodChange={food.field.onChange} />
        ) : (
          <AssessmentPending />
        )}
      </Column>
    </Screen>
  );
}

export function EditMealScreen({ route }: ScreenProps<'EditMeal'>): ReactNode {
  const { t } = useTranslation();
  const { diaryStore } = useSession();
  const [original] = useState(() => diaryStore.getState().meals.find(({ id }) => id === route.params.mealId));
  return original ? <MealEditor original={original} /> : <MissingEntryScreen title={t('history.edit.title')} />;
}
