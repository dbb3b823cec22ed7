import { matchesTrigger, type Attack, type AttackImpact, type Meal, type Symptom } from '@gallwise/core';
import { i18n } from '@/locales/i18n';

/** Each term is one bit of a mask. */
const MAX_TERM_COUNT = 30;
const SPECIAL_CHARACTER_PATTERN = /['\u0080-\uffff]/;
/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!SPECIAL_CHARACTER_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter]!);
}

/** A diary repeats few distinct texts, so each is searched once. */
function memoizeMask<Key>(computeMask: (key: Key) => number): (key: Key) => number {
  const masks = new Map<Key, number>();
  return (key) => masks.get(key) ?? masks.set(key, computeMask(key)).get(key)!;
}

export type SearchMatcher = { matchesMeal: (meal: Meal) => boolean; matchesAttack: (attack: Attack) => boolean };

/**
 * A record matches if each word of `searchText` occurs in one of its texts, ignoring case and accents. An ingredient
 * also matches by its identity, as a trigger does: "cheese" finds cheddar, and "prawns" finds shrimp.
 */
export function createSearchMatcher(searchText: string): SearchMatcher {
  const terms = normalizeSearchText(searchText)
    .split(/[\s,;]+/)
    .filter(Boolean)
    .slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) return { matchesMeal: () => true, matchesAttack: () => true };

  const completeMask = 2 ** terms.length - 1;
  const foodName = terms.join(' ');
  const getTextMask = memoizeMask((text: string) => {
    const normalizedText = normalizeSearchText(text);
    return terms.reduce((mask, term, index) => (normalizedText.includes(term) ? mask | (1 << index) : mask), 0);
  });
  const getIngredientMask = memoizeMask((name: string) =>
    matchesTrigger(name, foodName) ? completeMask : getTextMask(name),
  );
  const attackNameMask = getTextMask(i18n.t('attack.name'));
  const getLocationMask = memoizeMask((name: Attack['location']) => getTextMask(i18n.t(`attack.locations.${name}`)));
  const getSymptomMask = memoizeMask((name: Symptom) => getTextMask(i18n.t(`attack.symptoms.${name}`)));
  const getImpactMask = memoizeMask((name: AttackImpact) => getTextMask(i18n.t(`attack.impacts.${name}`)));

  return {
    matchesMeal: ({ title, ingredients }) => {
      let mask = getTextMask(title);
      for (let index = 0; index < ingredients.length && mask !== completeMask; index++)
        mask |= getIngredientMask(ingredients[index]!.name);
      return mask === completeMask;
    },
    matchesAttack: ({ location, symptoms, impacts, note = '', medicine = '' }) =>
      [
        getLocationMask(location),
        getTextMask(note),
        getTextMask(medicine),
        ...symptoms.map(getSymptomMask),
        ...impacts.map(getImpactMask),
      ].reduce((mask, fieldMask) => mask | fieldMask, attackNameMask) === completeMask,
  };
}
