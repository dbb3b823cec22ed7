import { findWarningSigns, isAttackStale, type Attack, type WarningSign } from '@gallwise/core';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useVisibleRecords } from '@/hooks/useVisibleRecords';

export type OpenAttack = { attack: Attack; warningSigns: WarningSign[]; isStale: boolean };

/** Returns the newest attack that has not ended. Its warning signs follow the clock. */
export function useOpenAttack(): OpenAttack | null {
  const currentTimeMs = useCurrentTime();
  const attack = useVisibleRecords('attacks').find(({ isOngoing }) => isOngoing);
  if (!attack) return null;
  return {
    attack,
    warningSigns: findWarningSigns(attack, currentTimeMs),
    isStale: isAttackStale(attack, currentTimeMs),
  };
}
