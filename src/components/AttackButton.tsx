import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './kit';

export function AttackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openAttackForm(): void {
    navigation.navigate('LogAttack');
    // Rejects on a device without haptics.
    impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined);
  }

  return (
    <Button
      variant="accent"
      icon={HeartPulse}
      label={t('common.havingAttack')}
      onPress={openAttackForm}
      testID="attack-button"
    />
  );
}
