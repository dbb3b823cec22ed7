import {
  getAttackDurationMinutes,
  isEndBeforeStart,
  isTimestampInFuture,
  PROLONGED_PAIN_HOURS,
  SEVERE_PAIN_LEVEL,
  type AttackTimes,
  type WarningSign,
} from '@gallwise/core';
import { formatDuration } from '@/locales/formatters';
import { i18n } from '@/locales/i18n';

export function formatWarningSign(sign: WarningSign): string {
  return sign === 'severePain' || sign === 'prolongedPain'
    ? i18n.t(`attack.painSigns.${sign}`, { level: SEVERE_PAIN_LEVEL, hours: PROLONGED_PAIN_HOURS })
    : i18n.t(`attack.symptoms.${sign}`);
}

/** Returns "45 min so far", "Lasted 2 h" or "End not recorded". */
export function formatAttackDuration(attack: AttackTimes, currentTimeMs: number): string {
  const minutes = getAttackDurationMinutes(attack, currentTimeMs);
  if (minutes === null) return i18n.t('attack.duration.unknown');
  if (minutes === 0 && attack.isOngoing) return i18n.t('attack.open.justStarted');
  return i18n.t(`attack.duration.${attack.isOngoing ? 'ongoing' : 'ended'}`, { duration: formatDuration(minutes) });
}

/** Returns the message that refuses `endedAt`, if any. */
export function findEndTimeError(startedAt: string, endedAt: string, currentTimeMs: number): string | undefined {
  if (isEndBeforeStart(startedAt, endedAt)) return i18n.t('attack.errors.endBeforeStart');
  return isTimestampInFuture(endedAt, currentTimeMs) ? i18n.t('attack.errors.endInFuture') : undefined;
}
