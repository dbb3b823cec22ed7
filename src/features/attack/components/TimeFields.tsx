import { createTimestamp, isAttackBackdated } from '@gallwise/core';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField, FieldError, Section } from '@/components/kit';
import { formatDuration } from '@/locales/formatters';
import { ATTACK_STATUSES, type AttackFormControl, type AttackStatus } from '../attackForm';
import { ErrorScrollTarget } from './ErrorScrollTarget';
import { OptionGrid } from './OptionGrid';

const START_SHORTCUT_MINUTES = [0, 30, 60, 120];

/** Returns a time near the start, so that the user need not pick the day of a back-dated attack twice. */
function getInitialEndTime(startedAt: string): string {
  return createTimestamp(min([addHours(startedAt, 1), Date.now()]));
}

export function TimeFields({ control, isNew }: { control: AttackFormControl; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const createdAt = useWatch({ control, name: 'createdAt' });
  const start = useController({ control, name: 'startedAt', rules: { deps: ['status', 'endedAt'] } });
  const status = useController({ control, name: 'status', rules: { deps: ['endedAt'] } });
  const end = useController({ control, name: 'endedAt' });

  function selectStatus(value: AttackStatus): void {
    if (value === 'ended' && end.field.value === null) end.field.onChange(getInitialEndTime(start.field.value));
    status.field.onChange(value);
  }

  return (
    <>
      <ErrorScrollTarget fieldNames={['startedAt']}>
        <Section title={t('attack.form.start')}>
          {isNew && (
            <OptionGrid
              accessibilityLabel={t('attack.form.start')}
              options={START_SHORTCUT_MINUTES.map((minutes) => ({
                value: createTimestamp(subMinutes(createdAt, minutes)),
                label:
                  minutes === 0
                    ? t('attack.form.justNow')
                    : t('attack.form.timeAgo', { duration: formatDuration(minutes) }),
              }))}
              value={start.field.value}
              onChange={start.field.onChange}
              columnCount={2}
            />
          )}
          <DateTimeField
            label={t('attack.form.startedAt')}
            value={start.field.value}
            onChange={start.field.onChange}
            error={start.fieldState.error?.message}
            testID="attack-started-at"
          />
        </Section>
      </ErrorScrollTarget>
      {(status.field.value !== null || isAttackBackdated(start.field.value, createdAt)) && (
        <ErrorScrollTarget fieldNames={['status', 'endedAt']}>
          <Section title={t('attack.form.status')}>
            <FieldError message={status.fieldState.error?.message} />
            <OptionGrid
              accessibilityLabel={t('attack.form.status')}
              options={ATTACK_STATUSES.map((value) => ({ value, label: t(`attack.form.statuses.${value}`) }))}
              value={status.field.value}
              onChange={selectStatus}
              columnCount={1}
            />
            {status.field.value === 'ended' && end.field.value !== null && (
              <DateTimeField
                label={t('attack.form.endedAt')}
                value={end.field.value}
                onChange={end.field.onChange}
                error={end.fieldState.error?.message}
                testID="attack-ended-at"
              />
            )}
          </Section>
        </ErrorScrollTarget>
      )}
    </>
  );
}
