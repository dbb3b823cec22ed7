import { getMealFood, type Meal } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { AssessmentPending, AssessmentView, EatenAtSheet, MealActions } from '@/components/assessment';
import { EntryActions } from '@/components/EntryActions';
import { Column, Screen, ScreenHeader, Text } from '@/components/kit';
import { MealHeading } from '@/components/meal';
import { MissingEntryScreen } from '@/components/MissingEntryScreen';
import { useAssessment } from '@/hooks/useAssessment';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useMealSavedToast } from '@/hooks/useSaveMeal';
import { useVisibleRecord } from '@/hooks/useVisibleRecords';
import { formatDayAndTime } from '@/locales/formatters';
import type { ScreenProps } from '@/navigation/routes';
import { useDiary } from '@/stores/hooks';
import { MealOutcome } from '../components/MealOutcome';
import { ScoreChange } from '../components/ScoreChange';
import { useLogRepeat } from '../hooks/useLogRepeat';
import { createRepeatDraft } from '../repeatMeals';

function MealDetail({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSavedToast = useMealSavedToast();
  const isTextLarge = useIsTextLarge();
  const currentTimeMs = useCurrentTime();
  const saveRecord = useDiary((state) => state.saveRecord);
  const logRepeat = useLogRepeat();
  const food = useMemo(() => getMealFood(meal), [meal]);
  const assessment = useAssessment(food);
  const [isAskingTime, setIsAskingTime] = useState(false);

  async function logMeal(eatenAt: string): Promise<void> {
    if (meal.eatenAt) await logRepeat(createRepeatDraft(meal, createUuid()), eatenAt);
    else {
      await saveRecord('meals', { ...meal, eatenAt });
      showSavedToast(eatenAt, t('result.logged'));
    }
    setIsAskingTime(false);
  }

  const entryActions = (
    <EntryActions collection="meals" id={meal.id} onEdit={() => navigation.navigate('EditMeal', { mealId: meal.id })} />
  );

  return (
    <Screen
      testID="meal-detail-screen"
      header={<ScreenHeader title={t('history.meal.title')} />}
      actions={
        <Column gap="xxs">
          <MealActions
            assessment={assessment}
            eatLabel={t(meal.eatenAt ? 'history.repeat.title' : 'result.ate')}
            onEat={() => setIsAskingTime(true)}
            onMakeSafer={() => navigation.navigate('Swap', { draft: createRepeatDraft(meal, meal.id) })}
          />
          {!isTextLarge && entryActions}
        </Column>
      }
    >
      <Column>
        <MealHeading meal={meal}>
          {meal.eatenAt && (
            <Text color="muted" testID="meal-time">
              {formatDayAndTime(meal.eatenAt, currentTimeMs)}
            </Text>
          )}
        </MealHeading>
        <MealOutcome meal={meal} currentTimeMs={currentTimeMs} />
        <ScoreChange meal={meal} assessment={assessment} />
        {assessment ? <AssessmentView food={food} assessment={assessment} /> : <AssessmentPending />}
      </Column>
      {isTextLarge && entryActions}
      {isAskingTime && <EatenAtSheet onConfirm={logMeal} onClose={() => setIsAskingTime(false)} />}
    </Screen>
  );
}

export function MealDetailScreen({ route }: ScreenProps<'MealDetail'>): ReactNode {
  const { t } = useTranslation();
  const meal = useVisibleRecord('meals', route.params.mealId);
  return meal ? <MealDetail meal={meal} /> : <MissingEntryScreen title={t('history.meal.title')} />;
}
