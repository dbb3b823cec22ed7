import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Attack } from '../schemas';

const BACKDATED_AFTER_MS = 30 * millisecondsInMinute;

export type AttackTimes = Pick<Attack, 'startedAt' | 'endedAt' | 'isOngoing'>;

/** Returns the elapsed time of an ongoing attack, the length of an ended one, or null if its end was not recorded. */
export function getAttackDurationMs(
  { startedAt, endedAt, isOngoing }: AttackTimes,
  currentTimeMs: number,
): number | null {
  if (endedAt === undefined && !isOngoing) return null;
  // `startedAt` can lie ahead of `currentTimeMs` if another device has a fast clock.
  return Math.max(0, (endedAt === undefined ? currentTimeMs : Date.parse(endedAt)) - Date.parse(startedAt));
}

/** Returns `getAttackDurationMs` in whole minutes: elapsed ones while ongoing, the nearest number afterwards. */
export function getAttackDurationMinutes(attack: AttackTimes, currentTimeMs: number): number | null {
  const durationMs = getAttackDurationMs(attack, currentTimeMs);
  if (durationMs === null) return null;
  return (attack.isOngoing ? Math.floor : Math.round)(durationMs / millisecondsInMinute);
}

/** A back-dated attack is not assumed to be ongoing; the user is asked. */
export function isAttackBackdated(startedAt: string, loggedAt: string): boolean {
  return Date.parse(loggedAt) - Date.parse(startedAt) > BACKDATED_AFTER_MS;
}

/** True for an attack that has been open for a day or more, which the user may have forgotten to end. */
export function isAttackStale({ startedAt, isOngoing }: AttackTimes, currentTimeMs: number): boolean {
  return isOngoing && currentTimeMs - Date.parse(startedAt) >= millisecondsInDay;
}

/** Time pickers show no seconds, so two times in one minute are equal to the user. */
function isInLaterMinute(timeMs: number, referenceTimeMs: number): boolean {
  return Math.floor(timeMs / millisecondsInMinute) > Math.floor(referenceTimeMs / millisecondsInMinute);
}

export function isTimestampInFuture(timestamp: string, currentTimeMs: number): boolean {
  return isInLaterMinute(Date.parse(timestamp), currentTimeMs);
}

export function isEndBeforeStart(startedAt: string, endedAt: string): boolean {
  return isInLaterMinute(Date.parse(startedAt), Date.parse(endedAt));
}

/** Returns `attack` as ended. An undefined `endedAt` is not recorded; one before the start becomes the start. */
export function endAttack<Times extends AttackTimes>(attack: Times, endedAt: string | undefined): Times {
  const isBeforeStart = endedAt !== undefined && Date.parse(endedAt) < Date.parse(attack.startedAt);
  return { ...attack, isOngoing: false, endedAt: isBeforeStart ? attack.startedAt : endedAt };
}
