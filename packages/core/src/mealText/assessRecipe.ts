import type { TriggerWeight } from '../schemas';
import { assessFood, type Assessment } from '../scoring';
import { parseMealText } from './parseMealText';

/** Scores one serving of a recipe or a typed meal. Text that `parseMealText` refuses has insufficient data. */
export function assessRecipe(
  { text, servingCount }: { text: string; servingCount?: number },
  triggers: readonly TriggerWeight[],
): Assessment {
  const result = parseMealText(text, { servingCount });
  return result.status === 'parsed'
    ? assessFood(result.food, triggers)
    : { status: 'insufficientData', ingredients: [] };
}
