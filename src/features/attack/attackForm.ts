import {
  attackSchema,
  endAttack,
  isAttackBackdated,
  isTimestampInFuture,
  MAX_MEDICINE_LENGTH,
  MAX_NOTE_LENGTH,
  type Attack,
  type AttackTimes,
} from '@gallwise/core';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { findEndTimeError } from '@/components/attack/attackText';
import { i18n } from '@/locales/i18n';

export const ATTACK_STATUSES = ['ongoing', 'ended', 'endedAtUnknownTime'] as const;
export type AttackStatus = (typeof ATTACK_STATUSES)[number];

export type AttackFormValues = Required<Omit<Attack, 'pain' | 'location' | 'isOngoing' | 'endedAt'>> & {
  pain: Attack['pain'] | null;
  location: Attack['location'] | null;
  /** Null until the user answers; the attack then counts as ongoing. */
  status: AttackStatus | null;
  /** Null until `status` is first set to `ended`, and ignored for any other status. */
  endedAt: string | null;
};
export type AttackFormControl = Control<AttackFormValues, unknown, Attack>;

export function createEmptyFormValues(id: string, createdAt: string): AttackFormValues {
  return {
    id,
    createdAt,
    startedAt: createdAt,
    status: null,
    endedAt: null,
    pain: null,
    location: null,
    symptoms: [],
    note: '',
    medicine: '',
    impacts: [],
  };
}

export function getFormValues({ isOngoing, endedAt, note = '', medicine = '', ...fields }: Attack): AttackFormValues {
  const status = endedAt ? 'ended' : isOngoing ? 'ongoing' : 'endedAtUnknownTime';
  return { ...fields, status, endedAt: endedAt ?? null, note, medicine };
}

export function getFormTimes({
  startedAt,
  status,
  endedAt,
}: Pick<AttackFormValues, 'startedAt' | 'status' | 'endedAt'>): AttackTimes {
  const times = { startedAt, isOngoing: true };
  if (status === null || status === 'ongoing') return times;
  return endAttack(times, status === 'ended' && endedAt ? endedAt : undefined);
}

type FormErrors = Partial<Record<keyof AttackFormValues, string>>;

function findFormErrors(values: AttackFormValues, original: Attack | undefined, currentTimeMs: number): FormErrors {
  const { startedAt, endedAt, status } = values;
  const errors: FormErrors = {};
  if (values.pain === null) errors.pain = i18n.t('attack.errors.painMissing');
  if (values.location === null) errors.location = i18n.t('attack.errors.locationMissing');
  // A stored time from a device with a fast clock must not block an edit of another field.
  if (startedAt !== original?.startedAt && isTimestampInFuture(startedAt, currentTimeMs))
    errors.startedAt = i18n.t('attack.errors.startInFuture');
  if (status === 'ended' && endedAt)
    errors.endedAt = findEndTimeError(startedAt, endedAt, endedAt === original?.endedAt ? Infinity : currentTimeMs);
  if (status === null && isAttackBackdated(startedAt, values.createdAt))
    errors.status = i18n.t('attack.errors.statusMissing');
  if (values.note.trim().length > MAX_NOTE_LENGTH)
    errors.note = i18n.t('attack.errors.textTooLong', { maxLength: MAX_NOTE_LENGTH });
  if (values.medicine.trim().length > MAX_MEDICINE_LENGTH)
    errors.medicine = i18n.t('attack.errors.textTooLong', { maxLength: MAX_MEDICINE_LENGTH });
  return errors;
}

/** Returns the schema that turns the form's values into an `Attack`. `original` is the attack being edited. */
export function createAttackFormSchema(
  original: Attack | undefined,
  getCurrentTimeMs: () => number,
): z.ZodType<Attack, AttackFormValues> {
  return z
    .custom<AttackFormValues>()
    .superRefine((values, context) => {
      for (const [field, message] of Object.entries(findFormErrors(values, original, getCurrentTimeMs())))
        if (message) context.addIssue({ code: 'custom', path: [field], message });
    })
    .transform(({ status, endedAt, note, medicine, ...fields }) =>
      attackSchema.parse({
        ...fields,
        ...getFormTimes({ startedAt: fields.startedAt, status, endedAt }),
        ...(note.trim() && { note: note.trim() }),
        ...(medicine.trim() && { medicine: medicine.trim() }),
      }),
    );
}
