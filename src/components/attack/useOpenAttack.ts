import { findOpenAttack, type OpenAttack } from '@gallwise/core';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useVisibleRecords } from '@/hooks/useVisibleRecords';

/** The warning signs of the result follow the clock. */
export function useOpenAttack(): OpenAttack | null {
  return findOpenAttack(useVisibleRecords('attacks'), useCurrentTime());
}
