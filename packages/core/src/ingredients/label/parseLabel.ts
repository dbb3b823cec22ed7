import { MAX_INGREDIENT_NAME_LENGTH } from '../../schemas';
import { matchIngredient } from '../matchIngredient';
import { isOilSource } from '../parseName';
import { tokenizeName } from '../tokenize';
import { matchesTrigger } from '../triggerMatching';
import type { ResolvedIngredient } from '../types';
import { cleanLabelText, isAllergenList } from './cleanLabelText';
import { estimateShares } from './estimateShares';
import { type LabelNode, parseLabelTree } from './parseLabelTree';
import { splitLabelItems } from './splitLabelItems';

export type LabelIngredient = {
  name: string;
  /** Share of the product's weight. It is 0 if the weight is counted under a related item: the milk in cheese. */
  sharePercent: number;
  isTrace: boolean;
};

type ListedItem = LabelIngredient & { /** Id of the compound that counts this item's weight. */ compoundId?: string };

const FINAL_ID_PATTERN = /(?:water|flour|vinegar|syrup|juice|starch|glucose)$/;
/** With more unknown words, a name is garbled text in which a food occurs by chance. */
const MAX_UNKNOWN_WORD_COUNT = 3;
/** Not listed as parts of a compound ingredient. */
const OMITTED_PART_PATTERN = /^(?:vitamin|mineral|culture|enzyme)$/;
const MIN_SHARE_PERCENT = 0.01;

/** On a label an unknown qualifier is a variety or an origin, because any added fat is listed separately. */
export function resolveLabelIngredient(name: string): ResolvedIngredient | null {
  const { ingredient, confidence, unknownWordCount } = matchIngredient(name);
  if (unknownWordCount > MAX_UNKNOWN_WORD_COUNT) return null;
  // These words end a name, so an unknown word after them is noise: "balsamic vinegar IGP".
  const isFinalWord = ingredient !== null && FINAL_ID_PATTERN.test(ingredient.id);
  return confidence !== 'partial' || isFinalWord || ingredient?.group === 'additive' ? ingredient : null;
}

/** True for a compound that the lexicon describes better than the order of its parts does, such as cheese. */
function isSelfContained({ group, triggerClass, id, parentIds }: ResolvedIngredient): boolean {
  if (group === 'cheese' || group === 'fat' || [id, ...parentIds].includes('mayonnaise')) return true;
  return triggerClass === 'chocolate' || triggerClass === 'fattyMeat' || (id !== 'ice cream' && id.endsWith('cream'));
}

/** True for a bracketed item that only describes its parent: an allergen, an origin, the source of an oil. */
function isAnnotation(child: LabelNode, parent: LabelNode, parentIngredient: ResolvedIngredient): boolean {
  if (child.children.length > 0) return false;
  const ingredient = resolveLabelIngredient(child.text);
  if (!ingredient) return parent.children.length <= 2 || parentIngredient.group === 'vegetable';
  if (
    parentIngredient.group === 'fat' &&
    (ingredient.group === 'fat' || child.text.split(/ or |\//).every((source) => isOilSource(tokenizeName(source))))
  ) {
    return !ingredient.parentIds.includes('dairy');
  }
  if (parentIngredient.group === 'grain' && ingredient.id === 'mineral salt') return true;
  if (!isAllergenList(child.text) || parentIngredient.id === 'nuts' || parentIngredient.id === 'seeds') return false;
  if (!parent.children.every(({ text }) => isAllergenList(text))) return false;
  const isImplied = matchesTrigger(parent.text, ingredient.id === 'milk' ? 'dairy' : child.text);
  return (
    isImplied ||
    parentIngredient.group === 'additive' ||
    ingredient.group === 'additive' ||
    ingredient.group === 'grain'
  );
}

function collectIngredients(
  nodes: readonly LabelNode[],
  totalPercent: number,
  output: ListedItem[],
  compoundId?: string,
): void {
  const shares = totalPercent > 0 ? estimateShares(nodes, totalPercent) : [];
  nodes.forEach((node, index) => {
    const { text: name, isTrace } = node;
    const sharePercent = totalPercent > 0 ? Math.max(MIN_SHARE_PERCENT, shares[index]!) : 0;
    const ingredient = resolveLabelIngredient(name);
    const children = ingredient
      ? node.children.filter((child) => !isAnnotation(child, node, ingredient))
      : node.children;
    const parts = children.map(({ text }) => resolveLabelIngredient(text));
    const hasAdditivesOnly = parts.every((part) => !part || part.group === 'additive');

    if (children.length === 0) {
      output.push({ name, sharePercent, isTrace, compoundId });
    } else if (
      ingredient?.group === 'additive' &&
      hasAdditivesOnly &&
      children.every((child) => child.children.length === 0)
    ) {
      const fullName = `${name} (${children.map(({ text }) => text).join(', ')})`;
      output.push({
        name: fullName.length > MAX_INGREDIENT_NAME_LENGTH ? name : fullName,
        sharePercent,
        isTrace,
        compoundId,
      });
    } else {
      // Brackets that hold only allergens or additives do not give the composition.
      const hasComposition =
        !hasAdditivesOnly && (ingredient?.group === 'nut' || !children.every(({ text }) => isAllergenList(text)));
      const keepsShare = name !== '' && (!hasComposition || (ingredient !== null && isSelfContained(ingredient)));
      // "Roasted peanuts (peanuts, salt)" adds nothing to its parts; "bread (flour, water)" does.
      const isRestated =
        ingredient?.modifierIds.length === 0 && children.some(({ text }) => matchesTrigger(text, ingredient.id));
      if (keepsShare || (ingredient && !isRestated))
        output.push({ name, sharePercent: keepsShare ? sharePercent : 0, isTrace, compoundId });
      const listedChildren = children.filter(
        (_, childIndex) => !ingredient || !OMITTED_PART_PATTERN.test(parts[childIndex]?.id ?? ''),
      );
      collectIngredients(
        listedChildren,
        keepsShare ? 0 : sharePercent,
        output,
        compoundId ?? (keepsShare ? ingredient?.id : undefined),
      );
    }
  });
}

function formatName(name: string): string {
  const text = name
    .toLowerCase()
    .replace(/(?:^|[ (])(?:[a-ek]|fd&c|bh[at]|tbhq|edta|msg|ins)(?=[\d,)]|$| \d| (?:red|yellow|blue))/g, (code) =>
      code.toUpperCase(),
    );
  return (text.charAt(0).toUpperCase() + text.slice(1)).slice(0, MAX_INGREDIENT_NAME_LENGTH).trim();
}

/** Parses a package's ingredient text into a flat list, in label order, that names each ingredient once. */
export function parseLabel(text: string): LabelIngredient[] {
  const items: ListedItem[] = [];
  collectIngredients(splitLabelItems(parseLabelTree(cleanLabelText(text))), 100, items);

  const itemsByKey = new Map<string, ListedItem>();
  for (const item of items) {
    const key = tokenizeName(item.name).join(' ');
    const firstItem = itemsByKey.get(key);
    if (firstItem) {
      firstItem.sharePercent += item.sharePercent;
      firstItem.isTrace &&= item.isTrace;
    } else {
      itemsByKey.set(key, item);
    }
  }
  return [...itemsByKey.values()].map(({ name, sharePercent, isTrace, compoundId }) => ({
    name: formatName(compoundId && sharePercent === 0 ? `${name} (part of ${compoundId})` : name),
    sharePercent,
    isTrace,
  }));
}
