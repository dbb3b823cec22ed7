import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './kit';

/** With `isAnotherInProgress`, the label says that the form starts a second attack and does not update the first. */
export function AttackButton({ isAnotherInProgress }: { isAnotherInProgress?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openAttackForm(): void {
    navigation.navigate('LogAttack');
    // Rejects on a device without haptics.
    impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined);
  }

  return (
    <Button
      variant={isAnotherInProgress ? 'secondary' : 'accent'}
      icon={HeartPulse}
      label={t(isAnotherInProgress ? 'attack.logAnother' : 'common.havingAttack')}
      onPress={openAttackForm}
      testID="attack-button"
    />
  );
}
