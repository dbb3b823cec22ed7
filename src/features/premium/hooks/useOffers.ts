import { useCallback, useEffect, useState } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Offer } from '@/services/billing/BillingService';
import { useSession } from '@/stores/hooks';

/** `offers` is null while loading and empty after a failure. They load again when the connection returns. */
export function useOffers(): { offers: Offer[] | null; loadOffers: () => Promise<void> } {
  const { billing } = useSession();
  const isOnline = useIsOnline();
  const [offers, setOffers] = useState<Offer[] | null>(null);
  const loadOffers = useCallback(
    () => billing.getOffers().then(setOffers, () => setOffers((loaded) => loaded ?? [])),
    [billing],
  );
  useEffect(() => void loadOffers(), [loadOffers, isOnline]);
  return { offers, loadOffers };
}
