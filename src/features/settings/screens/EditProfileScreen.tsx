import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScreenHeader, Text } from '@/components/kit';
import { DiagnosisOptions } from '@/components/profile/DiagnosisOptions';
import type { ScreenProps } from '@/navigation/routes';
import { useDiary } from '@/stores/hooks';
import { useUpdateProfile } from '../hooks/useUpdateProfile';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const status = useDiary((state) => state.profile?.diagnosisStatus);
  return (
    <Screen
      testID="edit-profile-screen"
      header={<ScreenHeader title={t('settings.profile')} />}
      actions={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Text variant="headline" role="heading">
        {t('onboarding.diagnosis.title')}
      </Text>
      <DiagnosisOptions value={status} onChange={(diagnosisStatus) => updateProfile({ diagnosisStatus })} />
    </Screen>
  );
}
