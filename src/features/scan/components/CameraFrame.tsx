import { useIsFocused } from '@react-navigation/native';
import { CameraView, type CameraViewProps } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button, EmptyState, useToast } from '@/components/kit';
import type { CameraControl } from '../hooks/useCamera';
import { ScanFrame, type ScanFrameProps } from './ScanFrame';

type CameraFrameProps = ScanFrameProps & {
  camera: CameraControl;
  cameraRef?: Ref<CameraView>;
  cameraProps: Pick<CameraViewProps, 'barcodeScannerSettings' | 'onBarcodeScanned' | 'onCameraReady'>;
  /** Says how to go on without the camera. */
  alternative?: string;
};

/** The live preview, or the reason why there is none and the way on. */
export function CameraFrame({
  camera,
  cameraRef,
  cameraProps,
  alternative,
  ...frameProps
}: CameraFrameProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const { status } = camera;

  async function openSettings(): Promise<void> {
    try {
      await Linking.openSettings();
    } catch {
      showToast({ message: t('scan.camera.settingsFailed') });
    }
  }

  if (status === 'denied' || status === 'unavailable') {
    return (
      <EmptyState
        icon={CameraOff}
        tone="neutral"
        title={t(`scan.camera.${status}.title`)}
        message={[t(`scan.camera.${status}.message`), alternative].join(' ').trim()}
        testID="camera-blocked"
      >
        {status === 'denied' ? (
          <Button variant="secondary" label={t('scan.camera.openSettings')} onPress={openSettings} />
        ) : (
          <Button variant="secondary" label={t('common.retry')} onPress={() => camera.setHasFailed(false)} />
        )}
      </EmptyState>
    );
  }
  return (
    <ScanFrame {...frameProps}>
      {/* Only one preview can be active, so a covered screen must release the camera. */}
      {status === 'available' && isFocused && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <CameraView
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            enableTorch={camera.isTorchOn}
            onMountError={() => camera.setHasFailed(true)}
            {...cameraProps}
          />
        </View>
      )}
    </ScanFrame>
  );
}
