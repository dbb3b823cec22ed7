import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttackButton } from '@/components/AttackButton';
import { Button, EmptyState, LoadingState, Screen } from '@/components/kit';
import { useDiary, useSessionState } from '@/stores/hooks';

/** Shown while it is unknown whether the account has a profile. */
export function ProfileLoadingScreen(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSessionState((state) => state.signOut);
  const syncNow = useDiary((state) => state.syncNow);
  const failureSource = useDiary(({ loadState, isAppOutdated, syncStatus: { phase } }) => {
    if (loadState === 'failed') return isAppOutdated ? 'outdatedApp' : 'device';
    return phase === 'offline' || phase === 'failed' ? 'server' : null;
  });
  return (
    <Screen testID="profile-loading-screen" actions={<AttackButton />}>
      {failureSource ? (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('onboarding.loadFailed.title')}
          message={t(`onboarding.loadFailed.${failureSource}`)}
        >
          <Button label={t('common.retry')} onPress={syncNow} />
          <Button variant="ghost" label={t('common.signOut')} onPress={signOut} />
        </EmptyState>
      ) : (
        <LoadingState message={t('onboarding.loading')} />
      )}
    </Screen>
  );
}
