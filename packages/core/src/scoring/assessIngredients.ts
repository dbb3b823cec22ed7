import { createTriggerMatcher, matchesDishTrigger } from '../ingredients/triggerMatching';
import type { TriggerWeight } from '../schemas';
import type { AssessedIngredient } from './assessment';
import { type MeasuredIngredient, roundToTenth } from './measurement';
import { GENERAL_REASONS } from './text/generalReasons';
import { formatPersonalReason } from './text/personalReasons';

type TriggerMatcher = { key: string; listMatchedNames: (ingredientName: string) => readonly string[] };

let lastMatcher: TriggerMatcher | undefined;

/** A user's triggers seldom change, so the matches for the latest list of names are cached. */
function getTriggerMatcher(triggers: readonly TriggerWeight[]): TriggerMatcher {
  const triggerNames = triggers.map(({ name }) => name);
  const key = JSON.stringify(triggerNames);
  if (lastMatcher?.key !== key) {
    lastMatcher = {
      key,
      listMatchedNames: createTriggerMatcher(triggerNames),
    };
  }
  return lastMatcher;
}

function addFlag(assessed: AssessedIngredient, { triggerClass }: MeasuredIngredient): void {
  const triggers = assessed.matchedTriggers.sort((first, second) => second.weight - first.weight);
  const sentences = [
    triggers.find(({ source }) => source !== 'learned'),
    triggers.find(({ source }) => source === 'learned'),
  ].flatMap((trigger) => (trigger ? formatPersonalReason(trigger) : []));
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
  return ingredients.map((measured) => {
    const { matchNames, dishTitle } = measured;
    const matchedNames =
      matchNames.length === 1 ? listMatchedNames(matchNames[0]!) : matchNames.flatMap(listMatchedNames);
    if (matchedNames.length === 0 && dishTitle === undefined) return assessIngredient(measured, []);
    return assessIngredient(
      measured,
      triggers.filter(
        ({ name }) => matchedNames.includes(name) || (dishTitle !== undefined && matchesDishTrigger(dishTitle, name)),
      ),
    );
  });
}
