import type { Assessment, SavedRecipe } from '@gallwise/core';
import BookX from 'lucide-react-native/icons/book-x';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryActions } from '@/components/EntryActions';
import {
  Card,
  Column,
  EmptyState,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
  Section,
  Stepper,
  Text,
  useToast,
} from '@/components/kit';
import { BAND_APPEARANCES, DisclaimerFooter, ScoreBadge } from '@/components/meal';
import { useAssessment } from '@/hooks/useAssessment';
import { formatDate, formatGrams } from '@/locales/formatters';
import type { ScreenProps } from '@/navigation/routes';
import { useDiary, useServices } from '@/stores/hooks';
import { LogVersionButton } from '../components/LogVersionButton';
import { RenameSheet } from '../components/RenameSheet';
import { SwapCard } from '../components/SwapCard';
import { TriggerNotice } from '../components/TriggerNotice';
import { formatRecipeText, listRecipeLines } from '../recipeText';

const SERVING_COUNTS = [1, 2, 3, 4, 5, 6, 8, 10, 12, 16, 24];

export function SavedRecipeScreen({ route }: ScreenProps<'SavedRecipe'>): ReactNode {
  const { t } = useTranslation();
  const recipe = useDiary((state) => state.recipes.find(({ id }) => id === route.params.recipeId));
  if (recipe) return <RecipeDetail recipe={recipe} />;
  return (
    <Screen testID="saved-recipe-screen" header={<ScreenHeader title={t('swaps.recipes.detailTitle')} />}>
      <EmptyState icon={BookX} title={t('swaps.recipes.missing.title')} message={t('swaps.recipes.missing.message')} />
    </Screen>
  );
}

/** A recipe is for a meal that is still to come, so today's score leads and the saved one is a note. */
function RecipeScore({ assessment, savedScore }: { assessment: Assessment; savedScore: number }): ReactNode {
  const { t } = useTranslation();
  const scored = assessment.status === 'scored' ? assessment : null;
  return (
    <Card testID="recipe-score">
      <Row>
        <ScoreBadge score={scored?.score ?? null} band={scored?.band ?? null} />
        <Column gap="none" fill>
          <Text variant="bodyStrong">{t(BAND_APPEARANCES[scored?.band ?? 'unscored'].labelKey)}</Text>
          {scored && (
            <Text variant="small" color="muted">
              {t('swaps.recipes.fatPerPortion', { grams: formatGrams(scored.fatGrams ?? 0) })}
            </Text>
          )}
        </Column>
      </Row>
      {scored?.score !== savedScore && (
        <Text variant="small" color="muted">
          {t('swaps.recipes.scoreChanged', { score: savedScore })}
        </Text>
      )}
    </Card>
  );
}

function RecipeDetail({ recipe }: { recipe: SavedRecipe }): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices();
  const showToast = useToast();
  const assessment = useAssessment(recipe.food);
  const [servingCount, setServingCount] = useState(1);
  const [isRenaming, setIsRenaming] = useState(false);

  function shareRecipe(): void {
    documents
      .shareText(formatRecipeText(recipe, servingCount))
      .catch(() => showToast({ message: t('swaps.recipes.shareFailed') }));
  }

  return (
    <Screen
      testID="saved-recipe-screen"
      header={
        <ScreenHeader
          title={t('swaps.recipes.detailTitle')}
          trailing={<IconButton icon={Share2} accessibilityLabel={t('swaps.recipes.share')} onPress={shareRecipe} />}
        />
      }
      actions={
        <Column gap="xxs">
          <LogVersionButton food={recipe.food} isDisabled={assessment === null} />
          <EntryActions
            collection="recipes"
            id={recipe.id}
            editLabel={t('swaps.recipes.rename')}
            onEdit={() => setIsRenaming(true)}
          />
        </Column>
      }
    >
      <Column>
        <Column gap="xxs">
          <Text variant="heading" role="heading" testID="recipe-title">
            {recipe.food.title}
          </Text>
          <Text variant="small" color="muted">
            {t('swaps.recipes.savedOn', { date: formatDate(recipe.createdAt) })}
          </Text>
        </Column>
        {assessment && <RecipeScore assessment={assessment} savedScore={recipe.newScore} />}
        {assessment && <TriggerNotice assessment={assessment} />}
      </Column>
      <Section title={t('swaps.recipes.ingredients')}>
        <Card gap="sm" testID="recipe-ingredients">
          <Row justify="space-between" wrap>
            <Text variant="bodyStrong">{t('assessment.fat.portions')}</Text>
            <Stepper
              accessibilityLabel={t('assessment.fat.portionsName')}
              steps={SERVING_COUNTS}
              value={servingCount}
              valueText={String(servingCount)}
              onChange={setServingCount}
            />
          </Row>
          {listRecipeLines(recipe.food, servingCount).map(({ name, grams }) => (
            <Row key={name} align="flex-start">
              <Column fill>
                <Text>{name}</Text>
              </Column>
              {grams !== undefined && <Text color="muted">{formatGrams(grams)}</Text>}
            </Row>
          ))}
        </Card>
      </Section>
      <Section title={t('swaps.recipes.changes')}>
        {recipe.swaps.map((swap, index) => (
          <SwapCard key={index} swap={swap} />
        ))}
      </Section>
      <DisclaimerFooter />
      {isRenaming && <RenameSheet recipe={recipe} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
