import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from './useIsOnline';
import { useQuota } from './usePlan';

/** Returns the actions that open each scanner, or the Paywall when its quota is used up. */
export function useStartScan(): { startPhotoScan: () => void; startBarcodeScan: () => void } {
  const navigation = useNavigation();
  const photoQuota = useQuota('photoScans');
  const barcodeQuota = useQuota('barcodeScans');
  const isOnline = useIsOnline();
  return {
    startPhotoScan: () =>
      photoQuota.isExhausted
        ? navigation.navigate('Paywall', { reason: 'photoScans' })
        : navigation.navigate('PhotoScan'),
    // Offline, a product that was scanned before opens at no cost.
    startBarcodeScan: () =>
      barcodeQuota.isExhausted && isOnline
        ? navigation.navigate('Paywall', { reason: 'barcodeScans' })
        : navigation.navigate('BarcodeScan'),
  };
}
