import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/kit';
import type { CameraControl } from '../hooks/useCamera';

export function TorchButton({ camera }: { camera: CameraControl }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={camera.isTorchOn ? FlashlightOff : Flashlight}
      accessibilityLabel={t(camera.isTorchOn ? 'scan.camera.torchOff' : 'scan.camera.torchOn')}
      variant={camera.isTorchOn ? 'camera' : 'surface'}
      isDisabled={camera.status !== 'available'}
      onPress={camera.toggleTorch}
      testID="torch"
    />
  );
}
