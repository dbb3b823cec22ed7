import type { ScreenMap } from '@/navigation/routes';
import { BarcodeScanScreen } from './screens/BarcodeScanScreen';
import { LabelScanScreen } from './screens/LabelScanScreen';
import { PhotoScanScreen } from './screens/PhotoScanScreen';

export const scanScreens = {
  BarcodeScan: BarcodeScanScreen,
  LabelScan: LabelScanScreen,
  PhotoScan: PhotoScanScreen,
} satisfies ScreenMap;
