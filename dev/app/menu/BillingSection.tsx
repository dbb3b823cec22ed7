import type { ReactNode } from 'react';
import { useIsPremium } from '@/hooks/usePlan';
import { useSession } from '@/stores/hooks';
import { OptionChips } from './OptionChips';
import { useFakeControls } from './useFakeControls';

export function BillingSection(): ReactNode {
  const { billing } = useSession();
  const isPremium = useIsPremium();
  const { state, updateFakes } = useFakeControls();

  const updateAndRefresh: typeof updateFakes = async (change) => {
    await updateFakes(change);
    await billing.getEntitlement().catch(console.warn);
  };

  return (
    <>
      <OptionChips
        title="Entitlement"
        hint="Sets the plan without a purchase."
        labels={{ free: 'Free', premium: 'Premium' }}
        value={isPremium ? 'premium' : 'free'}
        onChange={(plan) =>
          updateAndRefresh({
            entitlement: { premium: plan === 'premium' },
            subscription: { status: plan === 'premium' ? 'active' : 'expired' },
          })
        }
      />
      <OptionChips
        title="Store answer"
        hint="How the fake store answers a purchase."
        labels={{ success: 'Success', cancelled: 'Cancelled', pending: 'Pending', error: 'Error' }}
        value={state?.storeAnswer}
        onChange={(storeAnswer) => updateFakes({ storeAnswer })}
      />
      {state?.subscriptionStatus && (
        <OptionChips
          title="Subscription"
          hint="Its status in the fake store."
          labels={{
            active: 'Active',
            gracePeriod: 'Grace period',
            pending: 'Pending',
            onHold: 'On hold',
            expired: 'Expired',
            refunded: 'Refunded',
          }}
          value={state.subscriptionStatus}
          onChange={(status) => updateAndRefresh({ subscription: { status } })}
        />
      )}
    </>
  );
}
