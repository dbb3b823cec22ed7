import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount, useSession } from '@/stores/hooks';

type CheckStatus = 'pending' | 'succeeded' | 'failed';

/** Checks the plan with the store on mount, and on each return to the app, where the user may come from the store. */
export function usePlanRefresh(): { checkStatus: CheckStatus; refreshPlan: () => Promise<void> } {
  const { billing } = useSession();
  const refreshAccount = useAccount((state) => state.refresh);
  const [checkStatus, setCheckStatus] = useState<CheckStatus>('pending');
  const refreshPlan = useCallback(
    () =>
      billing.getEntitlement().then(
        () => setCheckStatus('succeeded'),
        () => setCheckStatus('failed'),
      ),
    [billing],
  );

  useEffect(() => {
    void refreshAccount();
    void refreshPlan();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPlan();
    });
    return () => subscription.remove();
  }, [refreshAccount, refreshPlan]);
  return { checkStatus, refreshPlan };
}
