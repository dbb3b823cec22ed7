import type { Assessment } from '@gallwise/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/kit';

/** Names the personal triggers that remain in a swapped food; renders nothing if there are none. */
export function TriggerNotice({ assessment }: { assessment: Assessment }): ReactNode {
  const { t } = useTranslation();
  const names = new Set(
    assessment.ingredients.flatMap(({ name, flagSource }) => (flagSource === 'personal' ? name : [])),
  );
  if (names.size === 0) return null;
  return (
    <Notice
      kind="warning"
      message={t('swaps.stillTrigger', { count: names.size, names: [...names].join(', ') })}
      testID="trigger-notice"
    />
  );
}
