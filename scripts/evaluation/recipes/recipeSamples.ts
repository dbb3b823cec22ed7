import { readJsonLines } from '../support/dataFiles';

export type RecipeSample = {
  title: string;
  ingredientLines: string[];
  servingCount: number;
  fatGramsPerServing: number;
};
export type LabelledPhrase = { id: number; sentence: string; tokens: string[]; labels: string[]; fdcIds: number[] };

export const readRecipes = (dataDirectory: string): RecipeSample[] =>
  readJsonLines(dataDirectory, 'recipes/recipes.jsonl.gz');

export const readLabelledPhrases = (dataDirectory: string): LabelledPhrase[] =>
  readJsonLines(dataDirectory, 'recipes/labelled-ingredient-phrases.jsonl.gz');
