import { BARCODE_SYMBOLOGIES, normalizeBarcode } from '@gallwise/core';
import type { BarcodeScanningResult } from 'expo-camera';
import { selectionAsync } from 'expo-haptics';
import Keyboard from 'lucide-react-native/icons/keyboard';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, LoadingState, Notice, Row, Screen, ScreenHeader } from '@/components/kit';
import { useQuota } from '@/hooks/usePlan';
import type { ScreenProps } from '@/navigation/routes';
import type { ApiFailureCode } from '@/services/api/ApiClient';
import { createStyles } from '@/theme';
import { BarcodeEntrySheet } from '../components/BarcodeEntrySheet';
import { CameraFrame } from '../components/CameraFrame';
import { ScanContent } from '../components/ScanFrame';
import { TorchButton } from '../components/TorchButton';
import { useBarcodeLookup } from '../hooks/useBarcodeLookup';
import { useCamera } from '../hooks/useCamera';

const SCANNER_SETTINGS = { barcodeTypes: [...BARCODE_SYMBOLOGIES] };

function LookupFailureNotice({ failure }: { failure: ApiFailureCode }): ReactNode {
  const { t } = useTranslation();
  const props = { kind: 'error', testID: 'scan-failure' } as const;
  if (failure === 'offline') {
    return (
      <Notice {...props} icon={WifiOff} title={t('scan.needsInternet')} message={t('scan.barcode.failures.offline')} />
    );
  }
  if (failure === 'quotaExceeded') {
    return (
      <Notice {...props} title={t('scan.barcode.failures.quota')} message={t('scan.barcode.failures.quotaMessage')} />
    );
  }
  return <Notice {...props} title={t('scan.barcode.failures.other')} message={t(`common.apiErrors.${failure}`)} />;
}

export function BarcodeScanScreen({ navigation }: ScreenProps<'BarcodeScan'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const camera = useCamera();
  const { isExhausted } = useQuota('barcodeScans');
  const { state, lookUpBarcode, resumeScanning } = useBarcodeLookup();
  const [isTyping, setIsTyping] = useState(false);
  const [hasMisread, setHasMisread] = useState(false);
  const isLookingUp = state.step === 'lookingUp';
  const isQuotaFailure = state.step === 'failed' && state.failure === 'quotaExceeded';

  useEffect(() => {
    if (isLookingUp) selectionAsync().catch(() => undefined);
  }, [isLookingUp]);

  // The web camera keeps calling the handler of its first render, which would see that render's state.
  const isScanningRef = useRef(true);
  useLayoutEffect(() => {
    isScanningRef.current = state.step === 'scanning' && !isTyping;
  }, [state.step, isTyping]);

  function handleScannedCode({ data, type }: BarcodeScanningResult): void {
    // Removing the handler instead would restart the camera on Android.
    if (!isScanningRef.current) return;
    const barcode = normalizeBarcode(
      data,
      BARCODE_SYMBOLOGIES.find((symbology) => symbology === type),
    );
    setHasMisread(barcode === null);
    if (barcode !== null) lookUpBarcode(barcode);
  }

  function getCaption(): string | undefined {
    if (isLookingUp) return t('scan.barcode.lookingUp');
    return state.step === 'failed' ? undefined : t(hasMisread ? 'scan.barcode.misread' : 'scan.barcode.hint');
  }

  const actions = (
    <Row gap="sm" wrap={state.step === 'failed'}>
      {state.step === 'scanning' && (
        <>
          <Button
            fill
            variant={camera.status === 'denied' || camera.status === 'unavailable' ? 'primary' : 'secondary'}
            icon={Keyboard}
            label={t('scan.barcode.typeNumber')}
            onPress={() => setIsTyping(true)}
            testID="type-barcode"
          />
          {camera.status === 'available' && <TorchButton camera={camera} />}
        </>
      )}
      {isLookingUp && <Button fill variant="ghost" label={t('common.cancel')} onPress={() => navigation.goBack()} />}
      {state.step === 'failed' && (
        <>
          <Button fill variant="secondary" label={t('scan.barcode.scanAnother')} onPress={resumeScanning} />
          <Button
            fill
            label={t(isQuotaFailure && isExhausted ? 'scan.seePremium' : 'common.retry')}
            onPress={() => lookUpBarcode(state.barcode)}
          />
        </>
      )}
    </Row>
  );

  return (
    <Screen testID="barcode-scan-screen" header={<ScreenHeader title={t('scan.barcode.title')} />} actions={actions}>
      <ScanContent>
        {state.step === 'failed' && (!isQuotaFailure || isExhausted) && <LookupFailureNotice failure={state.failure} />}
        {isLookingUp && camera.status !== 'available' ? (
          <LoadingState message={t('scan.barcode.lookingUp')} />
        ) : (
          <CameraFrame
            camera={camera}
            cameraProps={{
              barcodeScannerSettings: SCANNER_SETTINGS,
              onBarcodeScanned: handleScannedCode,
            }}
            alternative={t('scan.camera.useManualEntry')}
            quotaKind="barcodeScans"
            guide={state.step === 'scanning' && <View style={styles.guide} />}
            caption={getCaption()}
            isBusy={isLookingUp}
          />
        )}
      </ScanContent>
      {isTyping && (
        <BarcodeEntrySheet
          onClose={() => setIsTyping(false)}
          onSubmit={(barcode) => {
            setIsTyping(false);
            lookUpBarcode(barcode);
          }}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  guide: {
    width: '88%',
    aspectRatio: 1.7,
    borderRadius: radius.notice,
    borderWidth: 3,
    borderColor: colors.onCamera,
    // The outline keeps the box visible on a white package.
    boxShadow: `0 0 0 2px ${colors.cameraControl}`,
  },
}));
