import type { Attack } from '../schemas';
import { isAttackStale } from './attackTimes';
import { findWarningSigns, type WarningSign } from './warningSigns';

export type OpenAttack = { attack: Attack; warningSigns: WarningSign[]; isStale: boolean };

/**
 * Returns the ongoing attack to show: one of the last day with a warning sign, so that logging the same pain twice
 * hides no warning, or else the newest. `attacks` is sorted newest first.
 */
export function findOpenAttack(attacks: readonly Attack[], currentTimeMs: number): OpenAttack | null {
  const openAttacks = attacks
    .filter(({ isOngoing }) => isOngoing)
    .map((attack) => ({
      attack,
      warningSigns: findWarningSigns(attack, currentTimeMs),
      isStale: isAttackStale(attack, currentTimeMs),
    }));
  return openAttacks.find(({ warningSigns, isStale }) => warningSigns.length > 0 && !isStale) ?? openAttacks[0] ?? null;
}
