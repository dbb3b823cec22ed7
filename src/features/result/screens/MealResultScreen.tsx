import type { Food } from '@gallwise/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssessmentPending, AssessmentView, EatenAtSheet, MealActions } from '@/components/assessment';
import { Button, Column, Notice, Row, Screen, ScreenHeader, Text, useToast } from '@/components/kit';
import { MealHeading } from '@/components/meal';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useFinishMealLogging, useSaveMeal } from '@/hooks/useSaveMeal';
import type { ScreenProps } from '@/navigation/routes';
import { usePhotos } from '@/stores/hooks';
import { ProductSource } from '../components/ProductSource';
import { useExplainedAssessment } from '../hooks/useExplainedAssessment';

export function MealResultScreen(props: ScreenProps<'MealResult'>): ReactNode {
  const { draft } = props.route.params;
  // A label correction replaces the draft in the params. The key drops the previous draft's edits, but for the portions.
  const [portionCount, setPortionCount] = useState(draft.food.portionCount);
  return (
    <DraftResult key={draft.id} {...props} initialPortionCount={portionCount} onPortionCountChange={setPortionCount} />
  );
}

type DraftResultProps = ScreenProps<'MealResult'> & {
  initialPortionCount: number;
  onPortionCountChange: (portionCount: number) => void;
};

function DraftResult({ navigation, route, initialPortionCount, onPortionCountChange }: DraftResultProps): ReactNode {
  const { draft } = route.params;
  const { photoKey, barcode } = draft;
  const { t } = useTranslation();
  const showToast = useToast();
  const saveMeal = useSaveMeal();
  const finishLogging = useFinishMealLogging();
  const isTextLarge = useIsTextLarge();
  const discardPhoto = usePhotos((state) => state.discardPhoto);
  const [food, setFood] = useState(
    initialPortionCount === draft.food.portionCount ? draft.food : { ...draft.food, portionCount: initialPortionCount },
  );
  const [isAskingTime, setIsAskingTime] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const assessment = useExplainedAssessment(draft, food);
  const allowLeave = useLeaveGuard(photoKey !== undefined || food !== draft.food, {
    title: t('result.leave.title'),
    message: t('result.leave.message'),
  });

  // `discardPhoto` keeps a photo that a saved meal uses.
  useEffect(() => () => void (photoKey && discardPhoto(photoKey)), [discardPhoto, photoKey]);

  function changeFood(nextFood: Food): void {
    setFood(nextFood);
    onPortionCountChange(nextFood.portionCount);
  }

  /** Returns to the screen on which this check began, which may be a list or the swaps of another unsaved result. */
  function closeResult(): void {
    if (!navigation.isFocused()) return;
    allowLeave();
    navigation.pop(navigation.getState().routes.at(-2)?.name === 'TypeMeal' ? 2 : 1);
  }

  async function logMeal(eatenAt: string): Promise<void> {
    await saveMeal({ ...draft, food }, eatenAt, assessment ?? undefined);
    setIsAskingTime(false);
    allowLeave();
    finishLogging(eatenAt);
  }

  async function saveForLater(): Promise<void> {
    try {
      await saveMeal({ ...draft, food }, undefined, assessment ?? undefined);
    } catch {
      return setHasSaveFailed(true);
    }
    closeResult();
    showToast({ message: t('result.savedForLater') });
  }

  const secondaryActions = assessment && (
    <Row gap="none" wrap>
      <Button fill isCompact variant="ghost" label={t('result.saveForLater')} onPress={saveForLater} />
      <Button fill isCompact variant="ghostDestructive" label={t('common.discard')} onPress={closeResult} />
    </Row>
  );

  return (
    <Screen
      testID="meal-result-screen"
      header={<ScreenHeader title={t('result.title')} />}
      banner={hasSaveFailed && <Notice kind="error" message={t('common.saveFailed')} />}
      actions={
        assessment && (
          <Column gap="xxs">
            <MealActions
              assessment={assessment}
              eatLabel={t('result.ate')}
              onEat={() => setIsAskingTime(true)}
              onMakeSafer={() => navigation.navigate('Swap', { draft: { ...draft, food } })}
            />
            {!isTextLarge && secondaryActions}
          </Column>
        )
      }
    >
      <Column gap="lg">
        <MealHeading meal={{ ...draft, title: food.title }} isCompact>
          {photoKey && (
            <Text variant="small" color="muted">
              {t('result.photoHint')}
            </Text>
          )}
        </MealHeading>
        {assessment ? (
          <AssessmentView food={food} assessment={assessment} onFoodChange={changeFood}>
            {barcode && <ProductSource barcode={barcode} name={food.title} />}
          </AssessmentView>
        ) : (
          <AssessmentPending />
        )}
      </Column>
      {isTextLarge && secondaryActions}
      {isAskingTime && <EatenAtSheet onConfirm={logMeal} onClose={() => setIsAskingTime(false)} />}
    </Screen>
  );
}
