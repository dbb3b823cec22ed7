import { getEmergencyNumber } from '@gallwise/core';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../kit';

type EmergencyCall = { label: string; accessibilityLabel: string; onPress: () => void };

/** Returns the props of a button that opens the dialler on the emergency number of the device's region. */
export function useEmergencyCall(): EmergencyCall {
  const { t } = useTranslation();
  const showToast = useToast();
  const number = getEmergencyNumber(useLocales()[0].regionCode);
  return {
    label: t('attack.call.label', { number }),
    accessibilityLabel: t('attack.call.accessibilityLabel', { number }),
    onPress: () => {
      Linking.openURL(`tel:${number}`).catch(() => showToast({ message: t('attack.call.failed', { number }) }));
    },
  };
}
