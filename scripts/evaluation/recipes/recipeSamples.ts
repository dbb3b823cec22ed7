import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

export type RecipeSample = {
  title: string;
  ingredientLines: string[];
  servingCount: number;
  fatGramsPerServing: number;
};
export type LabelledPhrase = { id: number; sentence: string; tokens: string[]; labels: string[]; fdcIds: number[] };

function readJsonLines<Row>(dataDirectory: string, fileName: string): Row[] {
  const text = gunzipSync(readFileSync(path.join(dataDirectory, 'recipes', fileName))).toString();
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as Row);
}

export const readRecipes = (dataDirectory: string): RecipeSample[] => readJsonLines(dataDirectory, 'recipes.jsonl.gz');

export const readLabelledPhrases = (dataDirectory: string): LabelledPhrase[] =>
  readJsonLines(dataDirectory, 'labelled-ingredient-phrases.jsonl.gz');
