import {
  findAlternatives,
  getAlternativeKind,
  planSwaps,
  type Food,
  type Product,
  type SuggestedSwap,
  type TriggerWeight,
} from '@gallwise/core';
import type { ProductCatalog } from '../catalog';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../http/handler';
import { logFailure } from '../http/logFailure';
import { proposeSwaps } from './proposeSwaps';

/** Well below the request's time limit, so that the table's answer still arrives when the model is slow. */
const MODEL_TIMEOUT_MS = 8000;

export type SuggestionQuery = {
  food: Food;
  triggers: readonly TriggerWeight[];
  barcode?: string;
  /** Called only if the table leaves an ingredient without a substitute. */
  canUseModel: () => Promise<boolean>;
};

export type Suggestions = { swaps: SuggestedSwap[]; alternatives: Product[] };

async function findSwaps(
  model: Dependencies['model'],
  { food, triggers, canUseModel }: SuggestionQuery,
  caller: Caller,
): Promise<SuggestedSwap[]> {
  const { swaps, unmatchedNames } = planSwaps(food, triggers);
  try {
    if (unmatchedNames.length === 0 || !(await canUseModel())) return swaps;
    const signal = AbortSignal.any([caller.signal, AbortSignal.timeout(MODEL_TIMEOUT_MS)]);
    const proposals = await proposeSwaps(model, food, unmatchedNames, { userId: caller.userId, signal });
    const extendedSwaps = planSwaps(food, triggers, proposals).swaps;
    return extendedSwaps.length > 0 ? extendedSwaps : swaps;
  } catch (error) {
    logFailure('proposeSwaps', error);
    return swaps;
  }
}

async function findProducts(catalog: ProductCatalog, { food, triggers, barcode }: SuggestionQuery): Promise<Product[]> {
  if (!food.label) return [];
  const catalogProduct = barcode === undefined ? null : await catalog.findProduct(barcode);
  const kind = getAlternativeKind({ name: food.title, category: catalogProduct?.category });
  return kind === null
    ? []
    : findAlternatives({ food, kind, barcode, triggers }, await catalog.listProductsOfKind(kind));
}

export async function findSuggestions(
  { model, catalog }: Pick<Dependencies, 'model' | 'catalog'>,
  query: SuggestionQuery,
  caller: Caller,
): Promise<Suggestions> {
  const [swaps, alternatives] = await Promise.all([findSwaps(model, query, caller), findProducts(catalog, query)]);
  return { swaps, alternatives };
}
