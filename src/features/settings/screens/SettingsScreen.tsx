import { createTimestamp } from '@gallwise/core';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  IconTile,
  ListGroup,
  ListRow,
  Pill,
  Row,
  Screen,
  Section,
  SegmentedControl,
  Switch,
  TabHeader,
  Text,
  useConfirmation,
} from '@/components/kit';
import { useIsPremium } from '@/hooks/usePlan';
import { useRestorePurchases } from '@/hooks/useRestorePurchases';
import { useDiary, usePreferences, useSession, useSessionState } from '@/stores/hooks';
import { appearanceSchema } from '@/stores/preferenceStore';
import { useUpdateProfile } from '../hooks/useUpdateProfile';

const LEGAL_DOCUMENTS = [
  { name: 'disclaimer', icon: Stethoscope },
  { name: 'sources', icon: BookOpen },
  { name: 'privacy', icon: ShieldCheck },
  { name: 'terms', icon: FileText },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const updateProfile = useUpdateProfile();
  const { restorePurchases, isRestoring } = useRestorePurchases();
  const { user, diaryStore } = useSession();
  const signOut = useSessionState((state) => state.signOut);
  const { appearance, setAppearance } = usePreferences((state) => state);
  const profile = useDiary((state) => state.profile);
  const triggerCount = useDiary((state) => state.triggers.length);
  const plan = useIsPremium() ? 'premium' : 'free';

  async function confirmSignOut(): Promise<void> {
    const { pendingCount: count } = diaryStore.getState().syncStatus;
    const message = count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.message');
    if (await requestConfirmation({ title: t('settings.signOut.title'), message, confirmLabel: t('common.signOut') }))
      await signOut();
  }

  return (
    <Screen testID="settings-screen" header={<TabHeader title={t('settings.title')} />}>
      <Card>
        <Row>
          <IconTile icon={UserRound} size={56} />
          <Column gap="xs" fill>
            <Text variant="bodyStrong">{user.email}</Text>
            <Pill
              label={t(`settings.plans.${plan}`)}
              tone={plan === 'premium' ? 'primary' : 'neutral'}
              icon={plan === 'premium' ? Crown : undefined}
              testID="plan"
            />
          </Column>
        </Row>
      </Card>
      <Section title={t('settings.sections.health')}>
        <ListGroup>
          <ListRow
            icon={UserRound}
            title={t('settings.profile')}
            hint={profile ? t(`onboarding.diagnosis.${profile.diagnosisStatus}.title`) : undefined}
            onPress={() => navigation.navigate('EditProfile')}
            testID="settings-profile"
          />
          <ListRow
            icon={Flag}
            title={t('settings.triggers.title')}
            hint={
              triggerCount > 0 ? t('settings.triggers.count', { count: triggerCount }) : t('settings.triggers.none')
            }
            onPress={() => navigation.navigate('TriggerEditor')}
            testID="settings-triggers"
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.sections.plan')}>
        <ListGroup>
          <ListRow
            icon={Crown}
            title={t('settings.subscription.title')}
            hint={t(`settings.subscription.${plan}`)}
            onPress={() => navigation.navigate('Subscription')}
            testID="settings-subscription"
          />
          <ListRow
            icon={RotateCcw}
            title={t(isRestoring ? 'settings.restoring' : 'settings.restore')}
            onPress={() => void restorePurchases()}
            testID="settings-restore"
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.sections.appearance')}>
        <SegmentedControl
          accessibilityLabel={t('settings.sections.appearance')}
          options={appearanceSchema.options.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
          value={appearance}
          onChange={setAppearance}
        />
      </Section>
      <Section title={t('settings.sections.data')}>
        <ListGroup>
          <ListRow
            title={t('settings.aiConsent.title')}
            hint={t('settings.aiConsent.hint')}
            trailing={
              <Switch
                accessibilityLabel={t('settings.aiConsent.title')}
                isOn={profile?.aiConsentAt !== undefined}
                onChange={(isOn) => updateProfile({ aiConsentAt: isOn ? createTimestamp(Date.now()) : undefined })}
                testID="ai-consent"
              />
            }
          />
          <ListRow
            icon={Upload}
            title={t('settings.export.title')}
            hint={t('settings.export.hint')}
            onPress={() => navigation.navigate('ExportData')}
            testID="settings-export"
          />
          <ListRow
            icon={Download}
            title={t('settings.import.title')}
            hint={t('settings.import.hint')}
            onPress={() => navigation.navigate('ImportData')}
            testID="settings-import"
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.sections.about')}>
        <ListGroup>
          <ListRow
            icon={LifeBuoy}
            tone="accent"
            title={t('common.whenToGetHelp')}
            onPress={() => navigation.navigate('GetHelp')}
          />
          {LEGAL_DOCUMENTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`legal.${name}.title`)}
              onPress={() => navigation.navigate('LegalDocument', { name })}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('settings.sections.account')}>
        <ListGroup>
          <ListRow
            icon={LogOut}
            tone="neutral"
            title={t('common.signOut')}
            onPress={() => void confirmSignOut()}
            testID="settings-sign-out"
          />
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
            testID="settings-delete-account"
          />
        </ListGroup>
      </Section>
      <Text variant="caption" color="muted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
