import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssessmentPending, AssessmentView, EatenAtSheet } from '@/components/assessment';
import { Column, Notice, Row, Screen, ScreenHeader, Text, useToast } from '@/components/kit';
import { MealPhoto } from '@/components/meal';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSaveMeal } from '@/hooks/useSaveMeal';
import type { ScreenProps } from '@/navigation/routes';
import { usePhotos } from '@/stores/hooks';
import { ProductSource } from '../components/ProductSource';
import { ResultActions } from '../components/ResultActions';
import { useExplainedAssessment } from '../hooks/useExplainedAssessment';

export function MealResultScreen(props: ScreenProps<'MealResult'>): ReactNode {
  // Navigating to an open Meal Result only changes its params; the key drops the previous draft's edits.
  return <DraftResult key={props.route.params.draft.id} {...props} />;
}

function DraftResult({ navigation, route }: ScreenProps<'MealResult'>): ReactNode {
  const { draft } = route.params;
  const { photoKey, barcode } = draft;
  const { t } = useTranslation();
  const showToast = useToast();
  const saveMeal = useSaveMeal();
  const discardPhoto = usePhotos((state) => state.discardPhoto);
  const [food, setFood] = useState(draft.food);
  const [isAskingTime, setIsAskingTime] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const assessment = useExplainedAssessment(draft, food);
  const allowLeave = useLeaveGuard(photoKey !== undefined || food !== draft.food, {
    title: t('result.leave.title'),
    message: t('result.leave.message'),
  });

  // `discardPhoto` keeps a photo that a saved meal uses.
  useEffect(() => () => void (photoKey && discardPhoto(photoKey)), [discardPhoto, photoKey]);

  async function saveDraft(eatenAt: string | undefined): Promise<void> {
    await saveMeal({ ...draft, food }, eatenAt, assessment ?? undefined);
    setIsAskingTime(false);
    allowLeave();
    navigation.popToTop();
    showToast({ message: t(eatenAt ? 'result.logged' : 'result.savedForLater') });
  }

  function discardDraft(): void {
    allowLeave();
    navigation.popToTop();
  }

  return (
    <Screen
      testID="meal-result-screen"
      header={<ScreenHeader title={t('result.title')} />}
      banner={hasSaveFailed && <Notice kind="error" message={t('common.saveFailed')} />}
      actions={
        assessment && (
          <ResultActions
            assessment={assessment}
            onEat={() => setIsAskingTime(true)}
            onMakeSafer={() => navigation.navigate('Swap', { draft: { ...draft, food } })}
            onSaveForLater={() => saveDraft(undefined).catch(() => setHasSaveFailed(true))}
            onDiscard={discardDraft}
          />
        )
      }
    >
      <Column gap="lg">
        <Row>
          {photoKey && <MealPhoto meal={draft} size={72} />}
          <Column gap="xxs" fill>
            <Text variant="heading" role="heading" testID="meal-title">
              {food.title}
            </Text>
            {photoKey && (
              <Text variant="small" color="muted">
                {t('result.photoHint')}
              </Text>
            )}
          </Column>
        </Row>
        {assessment ? (
          <AssessmentView food={food} assessment={assessment} onFoodChange={setFood}>
            {barcode && <ProductSource barcode={barcode} name={food.title} />}
          </AssessmentView>
        ) : (
          <AssessmentPending />
        )}
      </Column>
      {isAskingTime && <EatenAtSheet onConfirm={saveDraft} onClose={() => setIsAskingTime(false)} />}
    </Screen>
  );
}
