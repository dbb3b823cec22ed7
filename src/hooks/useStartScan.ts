import { useNavigation } from '@react-navigation/native';
import { useQuota } from './usePlan';

/** Returns the actions that open each scanner. With no photo scans left, the Paywall opens before any upload. */
export function useStartScan(): { startPhotoScan: () => void; startBarcodeScan: () => void } {
  const navigation = useNavigation();
  const { isExhausted } = useQuota('photoScans');
  return {
    startPhotoScan: () =>
      isExhausted ? navigation.navigate('Paywall', { reason: 'photoScans' }) : navigation.navigate('PhotoScan'),
    // The scanner opens regardless of the quota, because a product that is on the device can cost nothing.
    startBarcodeScan: () => navigation.navigate('BarcodeScan'),
  };
}
