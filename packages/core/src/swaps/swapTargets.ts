import { getTriggerNames, resolveIngredient, type ResolvedIngredient } from '../ingredients';
import { getFatLevelPer100g, getHigherFatLevel } from '../ingredients/fatLevel';
import { sumValues } from '../numbers';
import type { Food, IngredientInput, TriggerWeight } from '../schemas';
import { assessFood, type AssessedIngredient, type ScoredAssessment } from '../scoring';
import { listProductParts } from '../scoring/product/productParts';
import { findTypicalKind } from './products/alternativeKind';
import { createRoleFinder, type Role } from './roles';

/** What one swap replaces: all ingredients of one identity, or a packaged food as a whole. */
export type SwapTarget = {
  /** Indexes in `Food.ingredients`; null for a packaged food. */
  indexes: number[] | null;
  /** The member with the most fat. */
  input: IngredientInput;
  ingredient: ResolvedIngredient | null;
  /** Grams and fat grams per portion. */
  grams: number;
  fatGrams: number;
  isFlagged: boolean;
  /** Name of the strongest personal trigger that the target matches. */
  triggerName: string | undefined;
  /** True when the source proposed a higher fat level than the name explains. */
  hasHiddenFat: boolean;
  roles: ReadonlySet<Role>;
};

function findTriggerName(members: readonly AssessedIngredient[]): string | undefined {
  return members
    .flatMap(({ matchedTriggers }) => matchedTriggers)
    .sort((first, second) => second.weight - first.weight)[0]?.name;
}

/** The score deducts each identity once, so replacing only one of two lines of butter could lower it. */
function groupIndexesByIdentity(food: Food): number[][] {
  const indexesByIdentity = new Map<string, number[]>();
  food.ingredients.forEach(({ name, sharePercent }, index) => {
    if (food.label && sharePercent !== undefined) return;
    const identity = resolveIngredient(name)?.id ?? getTriggerNames(name)[0] ?? name;
    indexesByIdentity.set(identity, [...(indexesByIdentity.get(identity) ?? []), index]);
  });
  return [...indexesByIdentity.values()];
}

function createProductTarget(food: Food, { label, ingredients }: ScoredAssessment): SwapTarget[] {
  const fatPer100g = label?.fatPer100g ?? 0;
  const kind = label && findTypicalKind(food.title, fatPer100g, listProductParts(food.title, food.ingredients));
  if (!kind) return [];
  const parts = ingredients.filter(({ sharePercent }) => sharePercent !== undefined);
  return [
    {
      indexes: null,
      input: { name: food.title, fatLevel: getFatLevelPer100g(fatPer100g) },
      ingredient: kind,
      grams: label.servingGrams,
      fatGrams: (fatPer100g * label.servingGrams) / 100,
      isFlagged: parts.some(({ flagged }) => flagged),
      triggerName: findTriggerName(parts),
      hasHiddenFat: false,
      roles: new Set(['alone', 'snack']),
    },
  ];
}

/** Lists the parts of `food` that have a known amount: personal triggers first, then by fat. */
export function listSwapTargets(food: Food, triggers: readonly TriggerWeight[]): SwapTarget[] {
  const assessment = assessFood(food, triggers);
  if (assessment.status !== 'scored') return [];
  const { ingredients } = food.portionCount === 1 ? assessment : assessFood({ ...food, portionCount: 1 }, triggers);
  const findRoles = createRoleFinder(food.title, ingredients);
  const targets = groupIndexesByIdentity(food).map((indexes): SwapTarget => {
    const members = indexes.map((index) => ingredients[index]!);
    const memberFats = members.map(({ fatGrams }) => fatGrams ?? 0);
    const input = food.ingredients[indexes[memberFats.indexOf(Math.max(...memberFats))]!]!;
    const ingredient = resolveIngredient(input.name);
    const densityLevel = getFatLevelPer100g(ingredient?.fatPer100g ?? 0);
    const grams = sumValues(members.map(({ eatenGrams }) => eatenGrams ?? 0));
    const fatGrams = sumValues(memberFats);
    return {
      indexes,
      input,
      ingredient,
      grams,
      fatGrams,
      isFlagged: indexes.some((index) => assessment.ingredients[index]!.flagged),
      triggerName: findTriggerName(members),
      hasHiddenFat: !input.isFatLevelDerived && getHigherFatLevel(densityLevel, input.fatLevel) !== densityLevel,
      roles: findRoles(input.name, grams, fatGrams),
    };
  });
  return [...createProductTarget(food, assessment), ...targets]
    .filter(({ grams }) => grams > 0)
    .sort(
      (first, second) => Number(!first.triggerName) - Number(!second.triggerName) || second.fatGrams - first.fatGrams,
    );
}
