import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { NativeDateTimePicker } from '@/components/NativeDateTimePicker';
import { nativeDocuments } from '@/services/documents/nativeDocuments';
import { nativePhotoFiles } from '@/services/media/nativePhotoFiles';
import { createNetInfoMonitor } from '@/services/network/netInfoMonitor';
import { nativeTextRecognizer } from '@/services/ocr/nativeTextRecognizer';
import type { DeviceServices } from '@/services/Services';

export type PlatformServices = DeviceServices & { authPersistence: Persistence };

export function createPlatformServices(): PlatformServices {
  return {
    authPersistence: getReactNativePersistence(AsyncStorage),
    DateTimePicker: NativeDateTimePicker,
    documents: nativeDocuments,
    network: createNetInfoMonitor(),
    photoFiles: nativePhotoFiles,
    textRecognizer: nativeTextRecognizer,
  };
}
