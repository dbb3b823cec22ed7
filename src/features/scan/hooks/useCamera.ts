import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type CameraControl = {
  status: 'pending' | 'denied' | 'unavailable' | 'available';
  isTorchOn: boolean;
  toggleTorch: () => void;
  setHasFailed: (hasFailed: boolean) => void;
};

/** Requests the camera permission, and reads it again whenever the user returns from the system settings. */
export function useCamera(): CameraControl {
  const [permission, , readPermission] = useCameraPermissions({ request: true });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isDenied = permission?.granted === false;

  useEffect(() => {
    if (!isDenied) return;
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void readPermission());
    return () => subscription.remove();
  }, [isDenied, readPermission]);

  function getStatus(): CameraControl['status'] {
    if (!permission) return 'pending';
    if (isDenied) return 'denied';
    return hasFailed ? 'unavailable' : 'available';
  }

  return { status: getStatus(), isTorchOn, toggleTorch: () => setIsTorchOn(!isTorchOn), setHasFailed };
}
