import type { TriggerWeight } from '../../schemas';

export function formatPersonalReason({ name, source, painfulMealCount, mealCount }: TriggerWeight): string {
  const food = name.toLowerCase();
  if (source !== 'learned') return `You listed ${food} as one of your triggers.`;
  return painfulMealCount === undefined || mealCount === undefined
    ? `You have logged pain after meals with ${food}.`
    : `You logged pain after ${painfulMealCount} of your ${mealCount} meals with ${food}.`;
}
