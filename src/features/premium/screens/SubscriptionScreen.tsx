import { createTimestamp, quotaKindSchema } from '@gallwise/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListGroup, ListRow, Notice, Screen, ScreenHeader, Section, useToast } from '@/components/kit';
import { useIsPremium } from '@/hooks/usePlan';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { formatDate } from '@/locales/formatters';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount, useSession } from '@/stores/hooks';
import { PlanCard } from '../components/PlanCard';
import { QuotaMeter } from '../components/QuotaMeter';
import { usePlanRefresh } from '../hooks/usePlanRefresh';

export function SubscriptionScreen({ navigation }: ScreenProps<'Subscription'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = useSession();
  const showToast = useToast();
  const isPremium = useIsPremium();
  const entitlement = useAccount((state) => state.entitlement);
  const { checkStatus, refreshPlan } = usePlanRefresh();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const status = entitlement?.subscription?.status;
  const sellingStore = entitlement?.subscription?.store ?? billing.store;
  const isSoldHere = sellingStore === billing.store;
  const store = t(`premium.stores.${sellingStore}`);

  function openManagement(): void {
    billing
      .openManagement()
      .then(refreshPlan, () => showToast({ message: t('premium.subscription.manageFailed', { store }) }));
  }

  return (
    <Screen
      header={<ScreenHeader title={t('premium.subscription.title')} />}
      actions={
        !isPremium && (
          <Button
            label={t('premium.subscription.upgrade')}
            onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
            testID="open-paywall"
          />
        )
      }
      testID="subscription-screen"
    >
      <PlanCard entitlement={entitlement} isPremium={isPremium} />
      {status === 'gracePeriod' && <Notice kind="warning" message={t('premium.subscription.gracePeriod', { store })} />}
      {status === 'onHold' && <Notice kind="warning" message={t('premium.outcomes.onHold', { store })} />}
      {status === 'pending' && <Notice kind="info" message={t('premium.outcomes.pending')} />}
      {checkStatus === 'failed' && entitlement && (
        <Notice
          kind="info"
          message={t('premium.subscription.stale', {
            date: formatDate(createTimestamp(Date.parse(entitlement.checkedAt))),
          })}
        />
      )}
      {!isPremium && (
        <Section title={t('premium.subscription.usage')}>
          <Card gap="lg">
            {quotaKindSchema.options.map((kind) => (
              <QuotaMeter key={kind} kind={kind} />
            ))}
          </Card>
        </Section>
      )}
      <ListGroup>
        {(isPremium || status) && (
          <ListRow
            icon={CreditCard}
            title={t('premium.subscription.manage')}
            hint={t(isSoldHere ? 'premium.subscription.manageHint' : 'premium.subscription.manageElsewhere', { store })}
            onPress={isSoldHere ? openManagement : undefined}
            testID="manage-subscription"
          />
        )}
        <ListRow
          icon={RotateCcw}
          title={t('premium.restore')}
          hint={t(isRestoring ? 'premium.restoring' : 'premium.restoreHint')}
          onPress={() => void restorePurchases()}
          testID="subscription-restore"
        />
      </ListGroup>
    </Screen>
  );
}
