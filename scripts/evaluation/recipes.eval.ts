import { assessRecipe, type Band } from '@gallwise/core';
import { getMedian } from '../../bench/support/timing';
import { readLabelledPhrases, readRecipes, type RecipeSample } from './recipes/recipeSamples';
import { importTool } from './support/dataFiles';
import { formatShare } from './support/formatShare';

const HIGH_FAT_GRAMS = 21;
const LOW_FAT_GRAMS = 10;
/** Every third row is held out: tune the parser on the others only. */
const isHeldOut = (_row: unknown, index: number): boolean => index % 3 === 0;

function measureRecipes(recipes: RecipeSample[], assess: typeof assessRecipe): Record<string, string> {
  const rows = recipes.map(({ ingredientLines, servingCount, fatGramsPerServing }) => {
    const assessment = assess({ text: ingredientLines.join('\n'), servingCount }, []);
    return { publishedGrams: fatGramsPerServing, scored: assessment.status === 'scored' ? assessment : null };
  });
  const formatBandShare = (band: Band, isIncluded: (grams: number) => boolean): string => {
    const includedRows = rows.filter(({ publishedGrams }) => isIncluded(publishedGrams));
    return formatShare(includedRows.filter(({ scored }) => scored?.band === band).length, includedRows.length);
  };
  const errors = rows.flatMap(({ scored, publishedGrams }) =>
    typeof scored?.fatGrams === 'number' ? Math.abs(scored.fatGrams - publishedGrams) : [],
  );
  return {
    'over 21 g called lower risk': formatBandShare('safe', (grams) => grams > HIGH_FAT_GRAMS),
    'at most 10 g called risky': formatBandShare('risky', (grams) => grams <= LOW_FAT_GRAMS),
    'median fat error': errors.length > 0 ? `${getMedian(errors).toFixed(1)} g` : 'no estimate',
    unscored: formatShare(rows.filter(({ scored }) => !scored).length, rows.length),
  };
}

export async function evaluate(dataDirectory: string): Promise<void> {
  const baseline = await importTool<{ assessRecipe: typeof assessRecipe }>(dataDirectory, 'keyword-baseline.mjs');
  const recipes = readRecipes(dataDirectory);
  const titledRecipes = recipes.map((recipe) => ({
    ...recipe,
    ingredientLines: [recipe.title, ...recipe.ingredientLines],
  }));
  console.table({
    'keyword baseline': measureRecipes(recipes, baseline.assessRecipe),
    Gallwise: measureRecipes(recipes, assessRecipe),
    'Gallwise, held-out third': measureRecipes(recipes.filter(isHeldOut), assessRecipe),
    'Gallwise, pasted with title': measureRecipes(titledRecipes, assessRecipe),
  });

  const phrases = readLabelledPhrases(dataDirectory).filter(isHeldOut);
  const recognizedCount = phrases.filter(({ sentence }) => {
    const { ingredients } = assessRecipe({ text: `Ingredients\n${sentence}`, servingCount: 1 }, []);
    return ingredients.length > 0 && ingredients.every(({ recognized }) => recognized);
  }).length;
  console.log(`Held-out recipe lines fully recognized: ${formatShare(recognizedCount, phrases.length)}`);
}
