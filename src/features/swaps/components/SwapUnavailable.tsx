import { createTimestamp } from '@gallwise/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/kit';
import { useIsPremium, useQuota } from '@/hooks/usePlan';
import { formatMonthAndDay } from '@/locales/formatters';
import type { ApiFailureCode } from '@/services/api/ApiClient';

export function IdeasButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button variant="ghost" isCompact label={t('swaps.seeIdeas')} onPress={() => navigation.navigate('MealIdeas')} />
  );
}

export function NoSwapsState({ isProduct }: { isProduct: boolean }): ReactNode {
  const { t } = useTranslation();
  const sentences = [t('swaps.empty.message'), !useIsPremium() && t('swaps.empty.notCounted')];
  return (
    <EmptyState
      icon={SearchX}
      title={t(isProduct ? 'swaps.empty.productTitle' : 'swaps.empty.title')}
      message={sentences.filter(Boolean).join(' ')}
      testID="no-swaps"
    >
      <IdeasButton />
    </EmptyState>
  );
}

/** Opens the Paywall, and retries when the user comes back with Premium. */
function QuotaState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { resetsAt } = useQuota('modifications');
  const isPremium = useIsPremium();
  // A stale mirror can say Premium while the server does not; retrying then would loop.
  const [wasFree, setWasFree] = useState(false);
  if (!isPremium && !wasFree) setWasFree(true);

  const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'modifications' });
  const onShown = useEffectEvent(() => isFocused && openPaywall());
  const onUpgraded = useEffectEvent(onRetry);
  useEffect(() => void onShown(), []);
  useEffect(() => {
    if (isPremium && wasFree) onUpgraded();
  }, [isPremium, wasFree]);

  const sentences = [
    resetsAt && t('swaps.quota.resets', { date: formatMonthAndDay(createTimestamp(Date.parse(resetsAt))) }),
    t('swaps.quota.message'),
  ];
  return (
    <EmptyState
      icon={Hourglass}
      title={t('swaps.quota.title')}
      message={sentences.filter(Boolean).join(' ')}
      testID="swap-quota"
    >
      <Button label={t('swaps.quota.upgrade')} onPress={openPaywall} />
      <IdeasButton />
    </EmptyState>
  );
}

export function SwapFailureState({ code, onRetry }: { code: ApiFailureCode; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  if (code === 'quotaExceeded') return <QuotaState onRetry={onRetry} />;
  const isOffline = code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone="warning"
      title={t(isOffline ? 'swaps.offline.title' : 'swaps.failedTitle')}
      message={t(isOffline ? 'swaps.offline.message' : `common.apiErrors.${code}`)}
      testID="swap-failure"
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      <IdeasButton />
    </EmptyState>
  );
}
