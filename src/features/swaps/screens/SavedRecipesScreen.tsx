import type { SavedRecipe } from '@gallwise/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssessmentPending, PartialHistoryNotice } from '@/components/assessment';
import { Button, EmptyState, ListGroup, ListRow, Screen, ScreenHeader, Text, TextField } from '@/components/kit';
import { DisclaimerFooter, ScoreBadge } from '@/components/meal';
import { useAssessment } from '@/hooks/useAssessment';
import { formatGrams } from '@/locales/formatters';
import type { ScreenProps } from '@/navigation/routes';
import { useAnalysis } from '@/stores/hooks';
import { useRecipes } from '../hooks/useRecipes';

const PAGE_SIZE = 30;
const MIN_SEARCHABLE_COUNT = 8;

function RecipeRow({ recipe, onPress }: { recipe: SavedRecipe; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const assessment = useAssessment(recipe.food);
  const scored = assessment?.status === 'scored' ? assessment : null;
  const facts = [
    t('swaps.swapCount', { count: recipe.swaps.length }),
    scored && t('assessment.fat.estimated', { grams: formatGrams(scored.fatGrams ?? 0) }),
  ];
  return (
    <ListRow
      title={recipe.food.title}
      hint={facts.filter(Boolean).join(' · ')}
      trailing={<ScoreBadge score={scored?.score ?? null} band={scored?.band ?? null} />}
      onPress={onPress}
      testID="recipe-row"
    />
  );
}

function matchesQuery({ food }: SavedRecipe, query: string): boolean {
  const text = [food.title, ...food.ingredients.map(({ name }) => name)].join(' ').toLowerCase();
  return query
    .toLowerCase()
    .split(' ')
    .every((word) => text.includes(word));
}

export function SavedRecipesScreen({ navigation }: ScreenProps<'SavedRecipes'>): ReactNode {
  const { t } = useTranslation();
  const isReady = useAnalysis((state) => state.isReady);
  const recipes = useRecipes();
  const [query, setQuery] = useState('');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const matches = query === '' ? recipes : recipes.filter((recipe) => matchesQuery(recipe, query));

  return (
    <Screen testID="saved-recipes-screen" header={<ScreenHeader title={t('swaps.recipes.title')} />}>
      {!isReady && <AssessmentPending />}
      {isReady && recipes.length === 0 && (
        <EmptyState icon={BookOpen} title={t('swaps.recipes.empty.title')} message={t('swaps.recipes.empty.message')}>
          <Button label={t('swaps.recipes.empty.action')} onPress={() => navigation.navigate('TypeMeal')} />
        </EmptyState>
      )}
      {isReady && recipes.length > 0 && (
        <>
          <PartialHistoryNotice />
          {(recipes.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
            <TextField label={t('swaps.recipes.search')} inputMode="search" value={query} onChangeText={setQuery} />
          )}
          {matches.length === 0 ? (
            <Text color="muted">{t('swaps.recipes.noMatch')}</Text>
          ) : (
            <ListGroup>
              {matches.slice(0, shownCount).map((recipe) => (
                <RecipeRow
                  key={recipe.id}
                  recipe={recipe}
                  onPress={() => navigation.navigate('SavedRecipe', { recipeId: recipe.id })}
                />
              ))}
            </ListGroup>
          )}
          {matches.length > shownCount && (
            <Button
              variant="ghost"
              label={t('swaps.recipes.showMore')}
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
          <DisclaimerFooter />
        </>
      )}
    </Screen>
  );
}
