import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/kit';
import { useSession } from '@/stores/hooks';

const OUTCOME_DURATION_MS = 7000;

/** Restores the store's purchases and shows the outcome in a toast. */
export function useRestorePurchases(): { restorePurchases: () => Promise<void>; isRestoring: boolean } {
  const { t } = useTranslation();
  const { billing } = useSession();
  const showToast = useToast();
  const [isRestoring, setIsRestoring] = useState(false);
  const isRestoringRef = useRef(false);

  async function restorePurchases(): Promise<void> {
    if (isRestoringRef.current) return;
    isRestoringRef.current = true;
    setIsRestoring(true);
    const outcome = await billing.restore();
    isRestoringRef.current = false;
    setIsRestoring(false);
    const message = t(`premium.outcomes.${outcome}`, { store: t(`premium.stores.${billing.store}`) });
    showToast({ message, durationMs: OUTCOME_DURATION_MS });
  }

  return { restorePurchases, isRestoring };
}
