import type { CameraView } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, Icon, IconButton, Notice, Row, Screen, Touchable } from '@/components/kit';
import type { PhotoEncoding } from '@/services/media/reencodePhoto';
import { createStyles, useTheme } from '@/theme';
import { useCamera } from '../hooks/useCamera';
import { usePhotoCapture } from '../hooks/usePhotoCapture';
import { CameraFrame } from './CameraFrame';
import { ScanContent, type ScanFrameProps } from './ScanFrame';
import { TorchButton } from './TorchButton';

const SHUTTER_SIZE = 74;

type CaptureStepProps = Pick<ScanFrameProps, 'quotaKind' | 'caption'> & {
  header: ReactNode;
  notice?: ReactNode;
  /** Shown below the shutter. */
  secondaryAction?: ReactNode;
  encoding: PhotoEncoding;
  /** Receives a temporary image, which it must delete. */
  onPhoto: (uri: string) => void;
  testID: string;
};

/** A whole screen that takes a photo with the camera or from the library. */
export function CaptureStep({
  header,
  notice,
  secondaryAction,
  encoding,
  onPhoto,
  testID,
  ...frameProps
}: CaptureStepProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const camera = useCamera();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const { capturePhoto, isBusy, isLibraryAllowed, failedSource } = usePhotoCapture(cameraRef, encoding, onPhoto);
  const libraryProps = { icon: Images, onPress: () => capturePhoto('library'), testID: 'pick-photo' };

  const cameraControls = (
    <Row justify="space-evenly">
      <View style={styles.sideControl}>
        {isLibraryAllowed && <IconButton accessibilityLabel={t('scan.camera.library')} {...libraryProps} />}
      </View>
      <Touchable
        role="button"
        aria-label={t('scan.camera.shutter')}
        aria-busy={isBusy}
        disabled={!isCameraReady}
        onPress={() => capturePhoto('camera')}
        style={styles.shutterRing}
        testID="shutter"
      >
        <View style={styles.shutter}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.onSolid} />
          ) : (
            <Icon icon={Camera} size={26} color="onSolid" />
          )}
        </View>
      </Touchable>
      <TorchButton camera={camera} />
    </Row>
  );
  const libraryButton = isLibraryAllowed && (
    <Button label={t('scan.camera.library')} isLoading={isBusy} {...libraryProps} />
  );
  const controls = camera.status === 'denied' || camera.status === 'unavailable' ? libraryButton : cameraControls;

  return (
    <Screen
      testID={testID}
      header={header}
      actions={
        (controls || secondaryAction) && (
          <>
            {controls}
            {secondaryAction}
          </>
        )
      }
    >
      <ScanContent>
        {failedSource ? <Notice kind="error" message={t(`scan.camera.errors.${failedSource}`)} /> : notice}
        <CameraFrame
          camera={camera}
          cameraRef={cameraRef}
          cameraProps={{ onCameraReady: () => setIsCameraReady(true) }}
          alternative={isLibraryAllowed ? t('scan.camera.useLibrary') : undefined}
          {...frameProps}
        />
      </ScanContent>
    </Screen>
  );
}

const useStyles = createStyles(({ radius, size, tones }) => ({
  sideControl: { minWidth: size.touchTarget },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: tones.primary.solid,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: tones.primary.solid,
  },
}));
