import { millisecondsInHour } from 'date-fns/constants';
import type { Symptom } from '../schemas';
import { getAttackDurationMs, type AttackTimes } from './attackTimes';

export const SEVERE_PAIN_LEVEL = 8;
export const PROLONGED_PAIN_HOURS = 5;

/** Reasons to get urgent care, after NHS and NIDDK advice on gallstones. A banner names the first that applies. */
export const WARNING_SIGNS = [
  'chestPainOrBreathlessness',
  'yellowingSkin',
  'fever',
  'shivering',
  'persistentVomiting',
  'darkUrineOrPaleStool',
  'severePain',
  'prolongedPain',
] as const;
export type WarningSign = (typeof WARNING_SIGNS)[number];

/** `pain` is null on a form where no level is selected yet. */
type AttackObservation = AttackTimes & { pain: number | null; symptoms: readonly Symptom[] };

/** Returns the warning signs of `attack`, in the order of `WARNING_SIGNS`. */
export function findWarningSigns(attack: AttackObservation, currentTimeMs: number): WarningSign[] {
  const durationMs = getAttackDurationMs(attack, currentTimeMs) ?? 0;
  return WARNING_SIGNS.filter((sign) => {
    if (sign === 'severePain') return (attack.pain ?? 0) >= SEVERE_PAIN_LEVEL;
    if (sign === 'prolongedPain') return durationMs > PROLONGED_PAIN_HOURS * millisecondsInHour;
    return attack.symptoms.includes(sign);
  });
}
