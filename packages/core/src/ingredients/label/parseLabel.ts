import { MAX_INGREDIENT_NAME_LENGTH } from '../../schemas';
import { PART_OF_SEPARATOR } from '../matchIngredient';
import { memoizeByText } from '../memoize';
import { isOilSource } from '../parseName';
import { tokenizeName } from '../tokenize';
import { matchesTrigger } from '../triggerMatching';
import type { FoodGroup, ResolvedIngredient } from '../types';
import { cleanLabelText, isAllergenList } from './cleanLabelText';
import { estimateShares } from './estimateShares';
import { createLabelFood, type LabelFood } from './labelItem';
import { parseLabelTree } from './parseLabelTree';
import { type LabelItem, splitLabelItems } from './splitLabelItems';

export type LabelIngredient = {
  name: string;
  /** Share of the product's weight. It is 0 if the weight is counted under a related item: the milk in cheese. */
  sharePercent: number;
  isTrace: boolean;
  ingredient: ResolvedIngredient | null;
};

/** Not listed as parts of a compound ingredient. */
const OMITTED_PART_IDS = ['vitamin', 'mineral', 'culture', 'enzyme'];
const GROUP_NAME_IDS = ['fruit', 'meat', 'seafood', 'vegetables'];
const MIN_SHARE_PERCENT = 0.01;
const ANIMAL_PRODUCT_GROUPS: readonly FoodGroup[] = ['dairy', 'egg', 'fish'];
const WHOLE_FOOD_GROUPS: readonly FoodGroup[] = ['fish', 'fruit', 'meat', 'nut', 'poultry', 'vegetable'];
const TREATMENT_GROUPS: readonly FoodGroup[] = ['additive', 'fat', 'seasoning', 'sweet'];

const getAdditiveFood = memoizeByText(createLabelFood);

/** Memoized because a reused string is far cheaper as a cache key than a new one. */
const getPartNamer = memoizeByText((compoundId) =>
  memoizeByText((name) => {
    const partName = `${name}${PART_OF_SEPARATOR}${compoundId})`;
    return partName.length > MAX_INGREDIENT_NAME_LENGTH ? name : partName;
  }),
);

const isOilSourceList = memoizeByText((text) =>
  text.split(/ or |\//).every((source) => isOilSource(tokenizeName(source))),
);

/** True for a compound that the lexicon describes better than the order of its parts does, such as cheese. */
function isSelfContained({ group, triggerClass, id, parentIds }: ResolvedIngredient): boolean {
  if (id === 'stock' || id === 'plant milk' || parentIds.includes('plant milk')) return true;
  if (group === 'cheese' || group === 'fat' || id.endsWith('mayonnaise')) return true;
  return triggerClass === 'chocolate' || triggerClass === 'fattyMeat' || (id !== 'ice cream' && id.endsWith('cream'));
}

function hasFood({ food: { ingredient }, children }: LabelItem): boolean {
  return (ingredient !== null && ingredient.group !== 'additive') || children.some(hasFood);
}

function isKindOf({ ingredient }: LabelFood, { id, group }: ResolvedIngredient): boolean {
  if (GROUP_NAME_IDS.includes(id)) return ingredient?.group === group;
  return (
    ingredient !== null &&
    (ingredient.id === id || ingredient.parentIds.includes(id) || ingredient.componentIds.includes(id))
  );
}

/** Drops the bracketed items that only describe `parent`: allergens, origins, fortification, the sources of an oil. */
function listParts({ food: { name, ingredient: parent }, children }: LabelItem): readonly LabelItem[] {
  if (!parent || children.length === 0) return children;
  const isAllergenNote = parent.group !== 'nut' && children.every(({ food }) => isAllergenList(food.name));
  return children.filter((child) => {
    const { ingredient, name: childName } = child.food;
    if (!ingredient) return child.children.length > 0 || (children.length > 2 && parent.group !== 'vegetable');
    if (parent.group !== 'additive' && OMITTED_PART_IDS.includes(ingredient.id)) return child.children.some(hasFood);
    if (child.children.length > 0) return true;
    if (parent.group === 'grain' && ingredient.id === 'mineral salt') return false;
    if (parent.group === 'fat' && (ingredient.group === 'fat' || isOilSourceList(childName))) {
      return ingredient.parentIds.includes('dairy') || ingredient.id === 'lard' || ingredient.id === 'tallow';
    }
    if (!isAllergenNote) return true;
    // The milk of "flavoring (milk)" stays, because it may be a personal trigger.
    if (parent.group === 'additive' && !ANIMAL_PRODUCT_GROUPS.includes(ingredient.group)) return false;
    if (ingredient.group === 'additive' || ingredient.group === 'grain') return false;
    return !matchesTrigger(name, ingredient.id === 'milk' ? 'dairy' : childName);
  });
}

/** True if `parts` lists only what was added to a whole food: "cranberries (sugar, sunflower oil)". */
function isTreatmentList({ group }: ResolvedIngredient, parts: readonly LabelItem[]): boolean {
  return (
    WHOLE_FOOD_GROUPS.includes(group) &&
    parts.every(
      ({ food: { ingredient }, children }) =>
        ingredient &&
        children.length === 0 &&
        (ingredient.id === 'water' || TREATMENT_GROUPS.includes(ingredient.group)),
    )
  );
}

/** `compoundId` is the id of the compound ingredient that counts the weight of `food`. */
type IngredientSink = (food: LabelFood, sharePercent: number, isTrace: boolean, compoundId: string | undefined) => void;

function flattenItem(
  item: LabelItem,
  sharePercent: number,
  compoundId: string | undefined,
  addIngredient: IngredientSink,
): void {
  const { food, isTrace, children } = item;
  const { name, ingredient } = food;
  if (compoundId && (ingredient?.id === 'water' || ingredient?.id === 'salt')) return;
  const parts = children.length > 0 ? listParts(item) : children;
  if (parts.length === 0) return addIngredient(food, sharePercent, isTrace, compoundId);

  const hasAdditivesOnly = parts.every(
    (part) => part.food.name !== '' && (part.food.ingredient?.group ?? 'additive') === 'additive',
  );
  if (ingredient?.group === 'additive' && hasAdditivesOnly && parts.every((part) => listParts(part).length === 0)) {
    const fullName = `${name} (${parts.map((part) => part.food.name).join(', ')})`;
    if (fullName.length <= MAX_INGREDIENT_NAME_LENGTH) {
      return addIngredient(getAdditiveFood(fullName), sharePercent, isTrace, compoundId);
    }
  }

  // Brackets that hold only allergens or additives do not give the composition.
  const hasComposition =
    parts.some((part) => !part.food.ingredient && part.children.length > 0) ||
    (!hasAdditivesOnly && (ingredient?.group === 'nut' || !parts.every((part) => isAllergenList(part.food.name))));
  if (name !== '' && (!hasComposition || (ingredient !== null && isSelfContained(ingredient)))) {
    addIngredient(food, sharePercent, isTrace, compoundId);
    return flattenList(
      parts,
      0,
      compoundId ?? (ingredient && isSelfContained(ingredient) ? ingredient.id : undefined),
      addIngredient,
    );
  }
  if (ingredient && isTreatmentList(ingredient, parts)) {
    return flattenList([{ food, isTrace, children: [] }, ...parts], sharePercent, compoundId, addIngredient);
  }
  // "Roasted peanuts (peanuts, salt)" adds nothing to its parts; "bread (flour, water)" does.
  const isRestated = ingredient?.modifierIds.length === 0 && parts.some((part) => isKindOf(part.food, ingredient));
  if (ingredient && !isRestated) addIngredient(food, 0, isTrace, compoundId);
  flattenList(parts, sharePercent, compoundId, addIngredient);
}

function flattenList(
  items: readonly LabelItem[],
  totalPercent: number,
  compoundId: string | undefined,
  addIngredient: IngredientSink,
): void {
  const shares = totalPercent > 0 ? estimateShares(items, totalPercent) : null;
  for (let index = 0; index < items.length; index++) {
    flattenItem(items[index]!, shares ? Math.max(MIN_SHARE_PERCENT, shares[index]!) : 0, compoundId, addIngredient);
  }
}

/** Parses a package's ingredient text into a flat list, in label order, that names each ingredient once. */
export function parseLabel(text: string): LabelIngredient[] {
  const ingredientsByKey = new Map<string, LabelIngredient>();
  const addIngredient: IngredientSink = (
    { displayName, normalizedName, ingredient },
    sharePercent,
    isTrace,
    compoundId,
  ) => {
    const previous = ingredientsByKey.get(normalizedName);
    if (previous) {
      if (previous.sharePercent === 0 && sharePercent > 0) previous.name = displayName;
      previous.sharePercent += sharePercent;
      previous.isTrace &&= isTrace;
      return;
    }
    const name = compoundId ? getPartNamer(compoundId)(displayName) : displayName;
    ingredientsByKey.set(normalizedName, { name, sharePercent, isTrace, ingredient });
  };
  flattenList(splitLabelItems(parseLabelTree(cleanLabelText(text))), 100, undefined, addIngredient);
  return [...ingredientsByKey.values()];
}
