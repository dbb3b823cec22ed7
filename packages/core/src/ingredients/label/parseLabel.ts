import { MAX_INGREDIENT_NAME_LENGTH } from '../../schemas';
import { matchIngredient, PART_OF_SEPARATOR } from '../matchIngredient';
import { memoizeByText } from '../memoize';
import { isOilSource } from '../parseName';
import { tokenizeName } from '../tokenize';
import { matchesTrigger } from '../triggerMatching';
import type { ResolvedIngredient } from '../types';
import { cleanLabelText, isAllergenList } from './cleanLabelText';
import { estimateShares } from './estimateShares';
import { formatLabelName } from './labelItem';
import { parseLabelTree } from './parseLabelTree';
import { type LabelItem, splitLabelItems } from './splitLabelItems';

export type LabelIngredient = {
  name: string;
  /** Share of the product's weight. It is 0 if the weight is counted under a related item: the milk in cheese. */
  sharePercent: number;
  isTrace: boolean;
  /** Id of the compound ingredient that counts this one's weight. */
  compoundId: string | undefined;
};

/** Not listed as parts of a compound ingredient. */
const OMITTED_PART_IDS = ['vitamin', 'mineral', 'culture', 'enzyme'];
const MIN_SHARE_PERCENT = 0.01;

const isOilSourceList = memoizeByText((text) =>
  text.split(/ or |\//).every((source) => isOilSource(tokenizeName(source))),
);

/** True for a compound that the lexicon describes better than the order of its parts does, such as cheese. */
function isSelfContained({ group, triggerClass, id, parentIds }: ResolvedIngredient): boolean {
  if (id === 'stock' || id === 'plant milk' || parentIds.includes('plant milk')) return true;
  if (group === 'cheese' || group === 'fat' || id.endsWith('mayonnaise')) return true;
  return triggerClass === 'chocolate' || triggerClass === 'fattyMeat' || (id !== 'ice cream' && id.endsWith('cream'));
}

/** Drops the bracketed items that only describe `parent`: allergens, origins, fortification, the sources of an oil. */
function listParts({ name, ingredient: parent, children }: LabelItem): LabelItem[] {
  if (!parent || children.length === 0) return children;
  const isAllergenNote = parent.group !== 'nut' && children.every((child) => isAllergenList(child.name));
  return children.filter((child) => {
    const { ingredient } = child;
    if (!ingredient) return child.children.length > 0 || (children.length > 2 && parent.group !== 'vegetable');
    if (parent.group !== 'additive' && OMITTED_PART_IDS.includes(ingredient.id)) return false;
    if (child.children.length > 0) return true;
    if (parent.group === 'grain' && ingredient.id === 'mineral salt') return false;
    if (parent.group === 'fat' && (ingredient.group === 'fat' || isOilSourceList(child.name))) {
      return ingredient.parentIds.includes('dairy');
    }
    if (!isAllergenNote) return true;
    if (parent.group === 'additive' || ingredient.group === 'additive' || ingredient.group === 'grain') return false;
    return !matchesTrigger(name, ingredient.id === 'milk' ? 'dairy' : child.name);
  });
}

type IngredientSink = (name: string, sharePercent: number, isTrace: boolean, compoundId: string | undefined) => void;

function flattenItem(
  item: LabelItem,
  sharePercent: number,
  compoundId: string | undefined,
  addIngredient: IngredientSink,
): void {
  const { name, ingredient, isTrace } = item;
  if (compoundId && (ingredient?.id === 'water' || ingredient?.id === 'salt')) return;
  const parts = listParts(item);
  if (parts.length === 0) return addIngredient(name, sharePercent, isTrace, compoundId);

  const hasAdditivesOnly = parts.every(
    (part) => part.name !== '' && (part.ingredient?.group ?? 'additive') === 'additive',
  );
  if (ingredient?.group === 'additive' && hasAdditivesOnly && parts.every((part) => listParts(part).length === 0)) {
    const fullName = `${name} (${parts.map((part) => part.name).join(', ')})`;
    return addIngredient(
      fullName.length > MAX_INGREDIENT_NAME_LENGTH ? name : fullName,
      sharePercent,
      isTrace,
      compoundId,
    );
  }

  // Brackets that hold only allergens or additives do not give the composition.
  const hasComposition =
    parts.some((part) => !part.ingredient && part.children.length > 0) ||
    (!hasAdditivesOnly && (ingredient?.group === 'nut' || !parts.every((part) => isAllergenList(part.name))));
  if (name !== '' && (!hasComposition || (ingredient !== null && isSelfContained(ingredient)))) {
    addIngredient(name, sharePercent, isTrace, compoundId);
    return flattenList(
      parts,
      0,
      compoundId ?? (ingredient && isSelfContained(ingredient) ? ingredient.id : undefined),
      addIngredient,
    );
  }
  // "Roasted peanuts (peanuts, salt)" adds nothing to its parts; "bread (flour, water)" does.
  const isRestated =
    ingredient?.modifierIds.length === 0 && parts.some((part) => matchesTrigger(part.name, ingredient.id));
  if (ingredient && !isRestated) addIngredient(name, 0, isTrace, compoundId);
  flattenList(parts, sharePercent, compoundId, addIngredient);
}

function flattenList(
  items: readonly LabelItem[],
  totalPercent: number,
  compoundId: string | undefined,
  addIngredient: IngredientSink,
): void {
  const shares = totalPercent > 0 ? estimateShares(items, totalPercent) : null;
  items.forEach((item, index) =>
    flattenItem(item, shares ? Math.max(MIN_SHARE_PERCENT, shares[index]!) : 0, compoundId, addIngredient),
  );
}

/** Parses a package's ingredient text into a flat list, in label order, that names each ingredient once. */
export function parseLabel(text: string): LabelIngredient[] {
  const ingredientsByKey = new Map<string, LabelIngredient>();
  flattenList(
    splitLabelItems(parseLabelTree(cleanLabelText(text))),
    100,
    undefined,
    (name, sharePercent, isTrace, compoundId) => {
      const { normalizedName } = matchIngredient(name);
      const ingredient = ingredientsByKey.get(normalizedName);
      if (ingredient) {
        ingredient.sharePercent += sharePercent;
        ingredient.isTrace &&= isTrace;
      } else {
        ingredientsByKey.set(normalizedName, { name, sharePercent, isTrace, compoundId });
      }
    },
  );
  return [...ingredientsByKey.values()].map((ingredient) => {
    const name = formatLabelName(ingredient.name);
    const partName =
      ingredient.compoundId && ingredient.sharePercent === 0
        ? `${name}${PART_OF_SEPARATOR}${ingredient.compoundId})`
        : name;
    ingredient.name = partName.length > MAX_INGREDIENT_NAME_LENGTH ? name : partName;
    return ingredient;
  });
}
