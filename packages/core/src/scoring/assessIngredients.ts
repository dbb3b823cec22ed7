import { createTriggerMatcher, matchesDishTrigger } from '../ingredients/triggerMatching';
import type { TriggerWeight } from '../schemas';
import type { AssessedIngredient } from './assessment';
import { type MeasuredIngredient, roundToTenth } from './measurement';
import { GENERAL_REASONS } from './text/generalReasons';
import { formatPersonalReason } from './text/personalReasons';

type TriggerMatcher = { triggerNames: string[]; listMatchedNames: (ingredientName: string) => readonly string[] };

let lastMatcher: TriggerMatcher | undefined;

/** A user's triggers seldom change, so the matches for the latest list of names are cached. */
function getTriggerMatcher(triggers: readonly TriggerWeight[]): TriggerMatcher {
  if (
    lastMatcher?.triggerNames.length !== triggers.length ||
    lastMatcher.triggerNames.some((name, index) => name !== triggers[index]!.name)
  ) {
    const triggerNames = triggers.map(({ name }) => name);
    lastMatcher = { triggerNames, listMatchedNames: createTriggerMatcher(triggerNames) };
  }
  return lastMatcher;
}

function addFlag(assessed: AssessedIngredient, { triggerClass }: MeasuredIngredient): void {
  const triggers = assessed.matchedTriggers.sort((first, second) => second.weight - first.weight);
  const declaredTrigger = triggers.find(({ source }) => source !== 'learned');
  const learnedTrigger = triggers.find(({ source }) => source === 'learned');
  const sentences: string[] = [];
  if (declaredTrigger) sentences.push(formatPersonalReason(declaredTrigger));
  if (learnedTrigger) sentences.push(formatPersonalReason(learnedTrigger));
  if (triggerClass) {
    assessed.triggerClass = triggerClass;
    sentences.push(GENERAL_REASONS[triggerClass].text);
  }
  assessed.flagSource = triggers.length > 0 ? 'personal' : 'general';
  assessed.reason = sentences.join(' ');
}

function assessIngredient(measured: MeasuredIngredient, matchedTriggers: TriggerWeight[]): AssessedIngredient {
  const { input, eatenGrams, fatGrams } = measured;
  const assessed: AssessedIngredient = {
    name: input.name,
    fatLevel: measured.fatLevel,
    recognized: measured.isRecognized,
    flagged: matchedTriggers.length > 0 || measured.triggerClass !== null,
    matchedTriggers,
    eatenGrams: eatenGrams && roundToTenth(eatenGrams),
    fatGrams: fatGrams && roundToTenth(fatGrams),
    isTrace: measured.isTrace,
  };
  // Copied by name, because the ingredient of a saved meal also carries the flag of an earlier assessment.
  if (input.portionGrams !== undefined) assessed.portionGrams = input.portionGrams;
  if (input.sharePercent !== undefined) assessed.sharePercent = input.sharePercent;
  if (input.isFatLevelDerived) assessed.isFatLevelDerived = true;
  if (input.isLabelTrace) assessed.isLabelTrace = true;
  if (assessed.flagged) addFlag(assessed, measured);
  return assessed;
}

/** Flags the ingredients that are personal or general triggers, and gives each flag its reason. */
export function assessIngredients(
  ingredients: readonly MeasuredIngredient[],
  triggers: readonly TriggerWeight[],
): AssessedIngredient[] {
  const { listMatchedNames } = getTriggerMatcher(triggers);
  const isMatched = (matchName: string): boolean => listMatchedNames(matchName).length > 0;
  const filterTriggers = ({ matchNames, dishTitle }: MeasuredIngredient): TriggerWeight[] =>
    triggers.filter(
      ({ name }) =>
        matchNames.some((matchName) => listMatchedNames(matchName).includes(name)) ||
        (dishTitle !== undefined && matchesDishTrigger(dishTitle, name)),
    );
  return ingredients.map((measured) => {
    const { matchNames, dishTitle } = measured;
    const canMatch = dishTitle !== undefined || matchNames.some(isMatched);
    return assessIngredient(measured, canMatch ? filterTriggers(measured) : []);
  });
}
