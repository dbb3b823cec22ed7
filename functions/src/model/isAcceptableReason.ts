import { reasonSchema } from '@gallwise/core';

const REASSURANCE_PATTERN =
  /\b(safe(r|st|ly)?|harmless|healthy|fine|ok(ay)?|risk[- ]free|(no|zero|without|little|low) (risk|danger|problem|concern)|not (a )?(risk|risky|problem|concern|trigger)|friendly|enjoy|well[- ]tolerated|guarantee\w*|cures?|dissolves?|prevents?|worry|(won.?t|will not|(does|do|should|can) ?not|(doesn|don|shouldn|can).t|never|unlikely to|not likely to) (\w+ )?(cause|trigger|hurt|harm|upset|bother|affect|lead|bring|set)s?)\b/i;
const MARKUP_PATTERN = /https?:|www\.|[<>{}`]/i;

/** Returns whether a model's sentence fits `reasonSchema`, promises no safety or cure and holds no link or markup. */
export function isAcceptableReason(reason: string): boolean {
  return (
    reason.trim() !== '' &&
    reasonSchema.safeParse(reason).success &&
    !REASSURANCE_PATTERN.test(reason) &&
    !MARKUP_PATTERN.test(reason)
  );
}
