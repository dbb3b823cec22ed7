import {
  getTriggerNames,
  HIGH_FAT_PER_100G,
  LOW_FAT_PER_100G,
  type ResolvedIngredient,
  type TriggerClass,
} from '../../ingredients';
import { getFatLevelForAmount, getHigherFatLevel } from '../../ingredients/fatLevel';
import type { Food, FoodLabel } from '../../schemas';
import { measureMealIngredient, sumFatGrams } from '../measureMeal';
import { type MeasuredFood, type MeasuredIngredient, roundToTenth } from '../measurement';
import { FAT_SAFETY_FACTOR } from '../scoreRules';
import {
  findMainFatSourceIndex,
  getMixtureFat,
  getPartFat,
  listProductParts,
  type ProductPart,
  sumSharePercent,
} from './productParts';
import { estimateFatPer100g } from './estimateFat';
import { findProductKind } from './productKind';
import { getUsualServingGrams } from './usualServing';

const MIN_MAIN_SHARE_PERCENT = 10;
const MAX_KIND_FAT_FACTOR = 2;
const MIN_RECOGNIZED_COUNT_RATIO = 0.35;
const MIN_RECOGNIZED_SHARE_RATIO = 0.5;
/** A label figure is ruled out if the ingredients indicate a high-fat food even after this multiple of it is taken off. */
const IMPLAUSIBLE_FAT_MULTIPLE = 4;

type ProductFat = { fatPer100g: number; maxFatPer100g: number; isEstimated: boolean; isLabelFatRejected: boolean };

function hasRecognizedMajority(parts: readonly ProductPart[]): boolean {
  const recognizedParts = parts.filter(({ ingredient }) => ingredient);
  const recognizedPercent = sumSharePercent(recognizedParts);
  return (
    recognizedPercent > 0 &&
    recognizedParts.length >= parts.length * MIN_RECOGNIZED_COUNT_RATIO &&
    recognizedPercent >= sumSharePercent(parts) * MIN_RECOGNIZED_SHARE_RATIO
  );
}

function isRuledOut(labelFat: number, title: string, parts: readonly ProductPart[]): boolean {
  const maxPlausibleFat = HIGH_FAT_PER_100G + labelFat * IMPLAUSIBLE_FAT_MULTIPLE;
  return (
    maxPlausibleFat < 100 &&
    getMixtureFat(parts) > maxPlausibleFat &&
    estimateFatPer100g(title, parts) > maxPlausibleFat
  );
}

function determineFat(title: string, parts: readonly ProductPart[], labelFat: number | undefined): ProductFat {
  if (labelFat !== undefined && !isRuledOut(labelFat, title, parts)) {
    return { fatPer100g: labelFat, maxFatPer100g: labelFat, isEstimated: false, isLabelFatRejected: false };
  }
  const fatPer100g = estimateFatPer100g(title, parts);
  const maxFatPer100g = Math.min(100, fatPer100g * FAT_SAFETY_FACTOR);
  return { fatPer100g, maxFatPer100g, isEstimated: true, isLabelFatRejected: labelFat !== undefined };
}

/** A product named "Cookies" may be as fatty as cookies usually are, even if its estimate is somewhat lower. */
function getKindFatLimit(title: string, estimatedFat: number): number {
  return Math.min(findProductKind(title)?.fatPer100g ?? 0, estimatedFat * MAX_KIND_FAT_FACTOR);
}

/** True for a label that lists cheese only as milk and cheese cultures. */
function hasUnnamedCheese(parts: readonly ProductPart[]): boolean {
  return (
    parts.some(({ input, ingredient }) => ingredient?.id === 'culture' && /cheese/i.test(input.name)) &&
    parts.every(({ ingredient }) => ingredient?.group !== 'cheese')
  );
}

/** `kind` is the product's kind if `ingredient` is its main source of fat. */
function getTriggerClass(
  ingredient: ResolvedIngredient,
  kind: ResolvedIngredient | null,
  addsMuchFat: boolean,
): TriggerClass | null {
  // The label of potato chips lists oil, and only their name says that they are fried.
  if (kind?.triggerClass === 'fried' && ingredient.group === 'fat') return 'fried';
  return ingredient.triggerClass ?? (addsMuchFat && ingredient.fatPer100g > LOW_FAT_PER_100G ? 'highFat' : null);
}

/** Divides the product's fat among its parts, in proportion to what the lexicon expects of each. */
function measureParts(
  title: string,
  parts: readonly ProductPart[],
  fat: ProductFat,
  eatenGrams: number,
): MeasuredIngredient[] {
  const productFatGrams = (fat.fatPer100g * eatenGrams) / 100;
  const isLowFat = Math.max(fat.maxFatPer100g, (fat.maxFatPer100g * eatenGrams) / 100) <= LOW_FAT_PER_100G;
  const expectedFats = parts.map(getPartFat);
  const expectedTotal = expectedFats.reduce((total, value) => total + value, 0);
  const mainSourceIndex = findMainFatSourceIndex(parts, expectedFats);
  const kind = findProductKind(title);
  // Tea, juice and soft drinks are nearly all their first ingredient, whatever follows it.
  const isFatFreeDrink = kind?.group === 'drink' && Math.max(kind.fatPer100g, fat.fatPer100g) < 1;
  const impliedNames = kind ? [kind.name] : [];
  if (hasUnnamedCheese(parts)) impliedNames.push('cheese');

  return parts.map(({ input, ingredient, sharePercent }, index) => {
    const isTrace = input.isLabelTrace === true;
    const isMainSource = index === mainSourceIndex;
    const fatGrams = expectedTotal > 0 ? (productFatGrams * expectedFats[index]!) / expectedTotal : 0;
    const isMainSourceOfHighFat = isMainSource && fat.maxFatPer100g > HIGH_FAT_PER_100G;
    const amountLevel = isTrace ? 'low' : getFatLevelForAmount(fatGrams);
    const fatLevel = isMainSourceOfHighFat && !isTrace ? getHigherFatLevel(amountLevel, 'medium') : amountLevel;
    const canBeFlagged = ingredient !== null && !isLowFat && fatLevel !== 'low';
    return {
      input,
      identity: ingredient?.id ?? getTriggerNames(input.name)[0] ?? input.name,
      isRecognized: ingredient !== null,
      isMain: sharePercent >= MIN_MAIN_SHARE_PERCENT && (index === 0 || !isFatFreeDrink),
      isTrace,
      fatLevel,
      triggerClass: canBeFlagged
        ? getTriggerClass(ingredient, isMainSource ? kind : null, fatLevel === 'high' || isMainSourceOfHighFat)
        : null,
      matchNames: isMainSource ? [input.name, ingredient?.name ?? input.name, ...impliedNames] : [input.name],
      eatenGrams: sharePercent > 0 ? Math.max(fatGrams, (eatenGrams * sharePercent) / 100) : null,
      fatGrams: sharePercent > 0 && ingredient ? fatGrams : null,
    };
  });
}

export function measureProduct({ title, ingredients: inputs, portionCount }: Food, label: FoodLabel): MeasuredFood {
  const parts = listProductParts(title, inputs);
  const fat = determineFat(title, parts, label.fatPer100g);
  const servingGrams = label.servingGrams ?? getUsualServingGrams(title, parts, fat.fatPer100g);
  const eatenGrams = servingGrams * portionCount;
  const measuredParts = measureParts(title, parts, fat, eatenGrams);

  let partIndex = 0;
  const additions: MeasuredIngredient[] = [];
  const ingredients = inputs.map((input) => {
    if (input.sharePercent !== undefined) return measuredParts[partIndex++]!;
    const addition = measureMealIngredient(input, portionCount);
    additions.push(addition);
    return addition;
  });
  const addedFatGrams = sumFatGrams(additions);
  return {
    ingredients,
    hasSufficientData: !fat.isEstimated || hasRecognizedMajority(parts),
    fatGrams: (fat.fatPer100g * eatenGrams) / 100 + addedFatGrams,
    maxFatGrams: (fat.maxFatPer100g * eatenGrams) / 100 + addedFatGrams * FAT_SAFETY_FACTOR,
    isFatEstimated: fat.isEstimated || additions.length > 0,
    maxFatPer100g: fat.isEstimated
      ? Math.max(fat.maxFatPer100g, getKindFatLimit(title, fat.fatPer100g))
      : fat.maxFatPer100g,
    label: {
      fatPer100g: roundToTenth(fat.fatPer100g),
      servingGrams,
      isServingAssumed: label.servingGrams === undefined,
      isLabelFatRejected: fat.isLabelFatRejected,
    },
  };
}
