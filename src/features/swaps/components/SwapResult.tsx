import { createTimestamp, swapSchema, type ScoredAssessment, type SuggestedSwap } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Button, Column, Notice, Pill, Row, Screen, ScreenHeader, Section, Text, useToast } from '@/components/kit';
import { DisclaimerFooter } from '@/components/meal';
import { useAssessment } from '@/hooks/useAssessment';
import { useQuota } from '@/hooks/usePlan';
import type { MealDraft } from '@/navigation/routes';
import { useDiary } from '@/stores/hooks';
import { createStyles } from '@/theme';
import { useRecipes } from '../hooks/useRecipes';
import type { Suggestions } from '../hooks/useSuggestions';
import { createSwappedFood, listRecipeLines } from '../recipeText';
import { LogVersionButton } from './LogVersionButton';
import { ProductOptions } from './ProductOptions';
import { ScoreComparison } from './ScoreComparison';
import { SwapChoice } from './SwapChoice';
import { IdeasButton } from './SwapUnavailable';
import { TriggerNotice } from './TriggerNotice';

/** Least window height, in points at normal text size, at which the scores stay in view above the list. */
const MIN_PINNING_HEIGHT = 600;

type SwapResultProps = Suggestions & { draft: MealDraft; original: ScoredAssessment };

export function SwapResult({ draft, original, swaps, alternatives }: SwapResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const { usedCount, limit } = useQuota('modifications');
  const saveRecord = useDiary((state) => state.saveRecord);
  const [chosenSwaps, setChosenSwaps] = useState(swaps);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const food = useMemo(() => createSwappedFood(draft.food, chosenSwaps), [draft.food, chosenSwaps]);
  const assessment = useAssessment(food) ?? original;
  const linesJson = JSON.stringify(listRecipeLines(food));
  const savedRecipe = useRecipes().find(
    (recipe) => recipe.mealId === draft.id && JSON.stringify(listRecipeLines(recipe.food)) === linesJson,
  );

  const toggleSwap = useCallback(
    (swap: SuggestedSwap, isOn: boolean) =>
      setChosenSwaps((chosen) => swaps.filter((other) => (other === swap ? isOn : chosen.includes(other)))),
    [swaps],
  );

  async function saveRecipe(): Promise<void> {
    if (assessment.status !== 'scored') return;
    try {
      await saveRecord('recipes', {
        id: createUuid(),
        mealId: draft.id,
        food,
        swaps: chosenSwaps.map((swap) => swapSchema.parse(swap)),
        newScore: assessment.score,
        createdAt: createTimestamp(Date.now()),
      });
      setHasSaveFailed(false);
      showToast({ message: t('swaps.saved') });
    } catch {
      setHasSaveFailed(true);
    }
  }

  const isDisabled = chosenSwaps.length === 0 || assessment.status !== 'scored';
  const isProduct = draft.food.label !== undefined;
  const isPinned = !isProduct && height / fontScale >= MIN_PINNING_HEIGHT;
  const comparison = <ScoreComparison before={original} after={assessment} />;
  const actions = (
    <Column gap="sm">
      {hasSaveFailed && <Notice kind="error" message={t('common.saveFailed')} />}
      <Row gap="sm" wrap>
        <LogVersionButton fill food={food} variant="secondary" isDisabled={isDisabled} />
        <Button
          fill
          variant={savedRecipe || isProduct ? 'secondary' : 'primary'}
          label={t(savedRecipe ? 'swaps.view' : 'swaps.save')}
          isDisabled={isDisabled}
          onPress={savedRecipe ? () => navigation.navigate('SavedRecipe', { recipeId: savedRecipe.id }) : saveRecipe}
        />
      </Row>
    </Column>
  );
  const swapList = (
    <Column>
      {!isPinned && comparison}
      <TriggerNotice assessment={assessment} />
      {swaps.map((swap, index) => (
        <SwapChoice
          key={index}
          food={draft.food}
          original={original}
          swap={swap}
          isOn={chosenSwaps.includes(swap)}
          onChange={toggleSwap}
        />
      ))}
    </Column>
  );

  return (
    <Screen
      testID="swap-screen"
      header={<ScreenHeader title={t('swaps.title')} />}
      banner={isPinned && comparison}
      actions={!isProduct && actions}
    >
      <Column>
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="bodyStrong" role="heading" style={styles.title}>
            {draft.food.title}
          </Text>
          {limit !== null && <Pill label={t('swaps.used', { usedCount, limit })} testID="swap-count" />}
        </Row>
        {!isProduct && swapList}
      </Column>
      <ProductOptions original={original} alternatives={alternatives} />
      {isProduct && swaps.length > 0 && (
        <Section title={t('swaps.product.otherFood')}>
          {swapList}
          {actions}
        </Section>
      )}
      {!isProduct &&
        chosenSwaps.length === swaps.length &&
        assessment.status === 'scored' &&
        assessment.band !== 'safe' && (
          <Notice kind="info" message={t('swaps.stillRich')}>
            <IdeasButton />
          </Notice>
        )}
      {!isProduct && (
        <Text variant="small" color="muted">
          {t('swaps.estimateNote')}
        </Text>
      )}
      <DisclaimerFooter />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ title: { flexGrow: 1, flexBasis: 170 } }));
