import { readLabel, type LabelReading } from '@gallwise/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, ScreenHeader } from '@/components/kit';
import { LABEL_PHOTO_ENCODING } from '@/services/media/reencodePhoto';
import { useServices } from '@/stores/hooks';
import { useCancellableTask } from '../hooks/useCancellableTask';
import type { LabelPart } from '../labelForm';
import { CaptureStep } from './CaptureStep';
import { PhotoFrame, ScanContent } from './ScanFrame';

type LabelCaptureStepProps = {
  part: LabelPart;
  /** Says why the label is needed. */
  explanation: string | undefined;
  skipLabel: string;
  onSkip: () => void;
  onReading: (reading: LabelReading) => void;
};

/** A whole screen that photographs a part of a label and reads it on the device. */
export function LabelCaptureStep({
  part,
  explanation,
  skipLabel,
  onSkip,
  onReading,
}: LabelCaptureStepProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter, photoFiles, textRecognizer } = useServices();
  const { runTask, cancelTask } = useCancellableTask();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const [failure, setFailure] = useState<LabelPart | 'recognizer' | null>(null);
  const header = <ScreenHeader title={t('scan.label.title')} />;

  async function readPhoto(uri: string, signal: AbortSignal): Promise<void> {
    setPhotoUri(uri);
    setFailure(null);
    const textBlocks = await textRecognizer.recognizeText(uri).catch(() => null);
    photoFiles.deleteTemporaryImage(uri).catch(crashReporter.reportError);
    if (signal.aborted) return;
    const reading = textBlocks && readLabel(textBlocks);
    if (reading && (part === 'ingredients' || reading.fat)) return onReading(reading);
    setPhotoUri(null);
    setFailure(textBlocks ? part : 'recognizer');
  }

  function cancelReading(): void {
    cancelTask();
    setPhotoUri(null);
  }

  if (photoUri) {
    return (
      <Screen
        testID="label-scan-screen"
        header={header}
        actions={<Button variant="ghost" label={t('common.cancel')} onPress={cancelReading} />}
      >
        <ScanContent>
          <PhotoFrame uri={photoUri} caption={t('scan.label.reading')} isBusy />
        </ScanContent>
      </Screen>
    );
  }
  const notice = failure ? (
    <Notice
      kind="error"
      title={t('scan.label.failures.title')}
      message={t(`scan.label.failures.${failure}`)}
      testID="scan-failure"
    />
  ) : (
    explanation !== undefined && <Notice kind="info" message={explanation} />
  );
  return (
    <CaptureStep
      testID="label-scan-screen"
      header={header}
      notice={notice}
      caption={t(`scan.label.hints.${part}`)}
      encoding={LABEL_PHOTO_ENCODING}
      onPhoto={(uri) => void runTask((signal) => readPhoto(uri, signal))}
      secondaryAction={
        <Button variant="ghost" isCompact label={skipLabel} onPress={onSkip} testID="skip-label-photo" />
      }
    />
  );
}
