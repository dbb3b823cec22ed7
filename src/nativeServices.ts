import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { NativeDateTimePicker } from '@/components/NativeDateTimePicker';
import { nativeDocuments } from '@/services/documents/nativeDocuments';
import { nativePhotoFiles } from '@/services/media/nativePhotoFiles';
import { createNetInfoMonitor } from '@/services/network/netInfoMonitor';
import { nativeTextRecognizer } from '@/services/ocr/nativeTextRecognizer';
import type { DeviceServices } from '@/services/Services';

export const authPersistence = getReactNativePersistence(AsyncStorage);

export const deviceServices: DeviceServices = {
  DateTimePicker: NativeDateTimePicker,
  documents: nativeDocuments,
  network: createNetInfoMonitor(),
  photoFiles: nativePhotoFiles,
  textRecognizer: nativeTextRecognizer,
};
