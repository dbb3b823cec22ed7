import type { SuggestedSwap } from '../../schemas';
import { PLAIN_FOOD, type SwapRule } from '../rule';

/** For a lean food with fat on it: "artichokes in oil", or vegetables that look oily in a photo. */
export const ADDED_FAT_RULE: SwapRule = {
  groups: ['vegetable', 'legume', 'grain', 'fish'],
  reason: 'This is low in fat by itself. The fat is in what it is cooked or dressed with.',
  orderingHint: 'Ask for it plain, with no oil or butter.',
  options: [{ use: { [`plain ${PLAIN_FOOD}`]: 1 }, hint: 'Prepare it without fat, and finish it with fresh herbs.' }],
};

export const SMALLER_AMOUNT_RULE: SwapRule = {
  reason: 'There is no close lower-fat match, so the amount is what you can change.',
  options: [{ keep: 'half', hint: 'Measure it out first, and make up the portion with the leaner parts of the meal.' }],
};

export const OMISSION_RULE: SwapRule = {
  orderingHint: 'Ask for it to be left out.',
  options: [{ hint: 'It is a small part of the dish, which works without it.' }],
};

const PORTION_SWAP = {
  from: 'The whole portion',
  reason: 'The gallbladder responds to the fat in one sitting, and this is still a rich dish.',
};

/** Offered last, largest share first, for a meal that still has too much fat after all other swaps. */
export const PORTION_SWAPS: readonly SuggestedSwap[] = [
  {
    ...PORTION_SWAP,
    to: 'Three quarters of it',
    hint: 'Serve yourself a little less, and fill up on vegetables, fruit, rice or bread.',
    change: { kind: 'portion', share: 0.75 },
  },
  {
    ...PORTION_SWAP,
    to: 'Half of it',
    hint: 'Share it or keep half for another day, and fill up on vegetables, fruit, rice or bread.',
    change: { kind: 'portion', share: 0.5 },
  },
];

export const LOWER_FAT_REASON = 'This does the same job in the dish with less fat.';
export const OMISSION_LABEL = 'Leave it out';

export function formatTriggerReason(triggerName: string): string {
  return `This avoids one of your triggers: ${triggerName.toLowerCase()}.`;
}

export function formatAmountHint(grams: number): string {
  return `Keep it to about ${grams} g a portion.`;
}
