import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiary } from '@/stores/hooks';
import { Notice } from '../kit';

/** Belongs above every score that is computed now: during a restore, a learned trigger may be missing. */
export function PartialHistoryNotice(): ReactNode {
  const { t } = useTranslation();
  const isHistoryPartial = useDiary((state) => state.syncStatus.restoreProgress !== null);
  return (
    isHistoryPartial && <Notice kind="warning" message={t('assessment.partialHistory')} testID="partial-history" />
  );
}
