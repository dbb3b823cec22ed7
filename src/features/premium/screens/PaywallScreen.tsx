import type { PlanId } from '@gallwise/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, Column, LoadingState, Notice, Screen, ScreenHeader, Text, useToast } from '@/components/kit';
import { useAnnouncement } from '@/components/kit/useAnnouncement';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useIsPremium } from '@/hooks/usePlan';
import type { ScreenProps } from '@/navigation/routes';
import type { BillingOutcome } from '@/services/billing/BillingService';
import { useAccount, useSession } from '@/stores/hooks';
import { OfferPicker } from '../components/OfferPicker';
import { PaywallHeadline } from '../components/PaywallHeadline';
import { PaywallLinks } from '../components/PaywallLinks';
import { PlanComparison } from '../components/PlanComparison';
import { useOffers } from '../hooks/useOffers';
import { usePlanRefresh } from '../hooks/usePlanRefresh';

const NOTICE_KINDS = {
  active: 'success',
  cancelled: 'info',
  pending: 'info',
  nothingToRestore: 'info',
  onHold: 'warning',
  otherAccount: 'warning',
  unconfirmed: 'warning',
  offline: 'error',
  error: 'error',
} as const satisfies Record<BillingOutcome, string>;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = useSession();
  const showToast = useToast();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const isFooterPinned = !useIsTextLarge();
  const subscriptionStatus = useAccount((state) => state.entitlement?.subscription?.status);
  const { offers, loadOffers } = useOffers();
  const [chosenPlanId, setChosenPlanId] = useState<PlanId>();
  const [lastOutcome, setLastOutcome] = useState<BillingOutcome>();
  const [isBusy, setIsBusy] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  // Since the last check, the subscription may have been renewed, refunded or bought on another phone.
  const { checkStatus } = usePlanRefresh();
  const isPremiumConfirmed = isPremium && (checkStatus !== 'pending' || lastOutcome === 'active');

  useEffect(() => {
    if (!isPremiumConfirmed || !isFocused) return;
    showToast({ message: t('premium.outcomes.active') });
    navigation.goBack();
  }, [isPremiumConfirmed, isFocused, navigation, showToast, t]);

  async function runBillingAction(action: () => Promise<BillingOutcome>): Promise<void> {
    setLastOutcome(undefined);
    setIsBusy(true);
    setLastOutcome(await action());
    setIsBusy(false);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const store = t(`premium.stores.${billing.store}`);
  const offer = offers?.find(({ planId }) => planId === chosenPlanId) ?? offers?.[0];
  const price = offer && t(`premium.plans.${offer.planId}.price`, { price: offer.displayPrice });
  // An unsettled subscription is shown at once, so that nobody buys a second one by mistake.
  const outcome = lastOutcome ?? (['pending', 'onHold'] as const).find((status) => status === subscriptionStatus);
  const notice = outcome && { kind: NOTICE_KINDS[outcome], message: t(`premium.outcomes.${outcome}`, { store }) };
  // An error notice announces itself.
  useAnnouncement(notice?.kind === 'error' ? undefined : notice?.message);

  const footer = (
    <Column gap="xs">
      {offer && price && (
        <Column gap="sm">
          <Text variant="caption" color="muted" align="center">
            {t('premium.renewalTerms', { store })}
          </Text>
          <Button
            label={t('premium.subscribeFor', { price })}
            isLoading={isBusy}
            onPress={() => runBillingAction(() => billing.purchase(offer.planId))}
            testID="subscribe"
          />
        </Column>
      )}
      <PaywallLinks isBusy={isBusy} onRestore={() => void runBillingAction(billing.restore)} />
    </Column>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('premium.title')} isModal />}
      actions={isFooterPinned && footer}
      scrollRef={scrollRef}
      testID="paywall-screen"
    >
      {notice && <Notice {...notice} testID="billing-notice" />}
      <PaywallHeadline reason={route.params.reason} onTypeMeal={() => navigation.replace('TypeMeal')} />
      {!offers && <LoadingState message={t('premium.loadingOffers')} />}
      {offers?.length === 0 && (
        <Notice kind="warning" message={t('premium.offersFailed', { store })} testID="offers-failed">
          <Button variant="secondary" isCompact label={t('common.retry')} onPress={loadOffers} />
        </Notice>
      )}
      {offers && offer && <OfferPicker offers={offers} selectedPlanId={offer.planId} onSelect={setChosenPlanId} />}
      {!isFooterPinned && footer}
      <PlanComparison />
    </Screen>
  );
}
