import { matchesTrigger } from '../ingredients';
import { memoizeByText } from '../ingredients/memoize';
import { tokenizeName } from '../ingredients/tokenize';

const getPhrase = memoizeByText((name) => ` ${tokenizeName(name).join(' ')} `);

/** Wider than scoring's match: a user whose trigger is "eggs" is not offered egg whites. */
export function isAvoidedFood(name: string, avoidedName: string): boolean {
  const [phrase, avoidedPhrase] = [getPhrase(name), getPhrase(avoidedName)];
  return (
    matchesTrigger(name, avoidedName) || (phrase.includes(avoidedPhrase) && !phrase.includes(`${avoidedPhrase}free `))
  );
}
