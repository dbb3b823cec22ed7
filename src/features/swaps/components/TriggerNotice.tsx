import type { Assessment } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartialHistoryNotice, SuspectNotice } from '@/components/assessment';
import { Notice } from '@/components/kit';

/** Warns of what the score of a swapped food does not show: remaining triggers, suspects and a partial history. */
export function TriggerNotice({ assessment }: { assessment: Assessment }): ReactNode {
  const { t } = useTranslation();
  const names = new Set(
    assessment.ingredients.flatMap(({ name, flagSource }) => (flagSource === 'personal' ? name : [])),
  );
  return (
    <>
      {names.size > 0 && (
        <Notice
          kind="warning"
          message={t('swaps.stillTrigger', { count: names.size, names: [...names].join(', ') })}
          testID="trigger-notice"
        />
      )}
      <SuspectNotice ingredients={assessment.ingredients} />
      <PartialHistoryNotice />
    </>
  );
}
