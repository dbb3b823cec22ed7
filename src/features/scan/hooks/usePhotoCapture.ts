import type { CameraView } from 'expo-camera';
import { launchImageLibraryAsync, PermissionStatus, useMediaLibraryPermissions } from 'expo-image-picker';
import { useState, type RefObject } from 'react';
import { reencodePhoto, type PhotoEncoding } from '@/services/media/reencodePhoto';
import { useServices } from '@/stores/hooks';
import { useCancellableTask } from './useCancellableTask';

export type PhotoSource = 'camera' | 'library';

type PhotoCapture = {
  capturePhoto: (source: PhotoSource) => void;
  isBusy: boolean;
  isLibraryAllowed: boolean;
  failedSource: PhotoSource | null;
};

/** Takes or picks a photo and re-encodes it. `onPhoto` receives a temporary image, which it must delete. */
export function usePhotoCapture(
  cameraRef: RefObject<CameraView | null>,
  encoding: PhotoEncoding,
  onPhoto: (uri: string) => void,
): PhotoCapture {
  const { crashReporter, photoFiles } = useServices();
  const { runTask } = useCancellableTask();
  // The system picker needs no permission, so none is requested. A refusal in the system settings is still honoured.
  const [libraryPermission] = useMediaLibraryPermissions();
  const [isBusy, setIsBusy] = useState(false);
  const [failedSource, setFailedSource] = useState<PhotoSource | null>(null);

  async function getOriginalUri(source: PhotoSource): Promise<string | undefined> {
    if (source === 'camera') return (await cameraRef.current?.takePictureAsync())?.uri;
    return (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0]?.uri;
  }

  async function runCapture(source: PhotoSource, signal: AbortSignal): Promise<void> {
    const deleteImage = (uri: string): void =>
      void photoFiles.deleteTemporaryImage(uri).catch(crashReporter.reportError);
    setIsBusy(true);
    setFailedSource(null);
    try {
      const originalUri = await getOriginalUri(source);
      if (!originalUri) return;
      const uri = await reencodePhoto(originalUri, encoding).finally(() => deleteImage(originalUri));
      if (signal.aborted) deleteImage(uri);
      else onPhoto(uri);
    } catch {
      setFailedSource(source);
    } finally {
      setIsBusy(false);
    }
  }

  return {
    capturePhoto: (source) => void runTask((signal) => runCapture(source, signal)),
    isBusy,
    isLibraryAllowed: libraryPermission?.status !== PermissionStatus.DENIED,
    failedSource,
  };
}
