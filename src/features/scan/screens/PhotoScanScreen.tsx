import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '@/components/kit';
import type { ScreenProps } from '@/navigation/routes';
import { MEAL_PHOTO_ENCODING } from '@/services/media/reencodePhoto';
import { useServices } from '@/stores/hooks';
import { CaptureStep } from '../components/CaptureStep';
import { PhotoReviewStep } from '../components/PhotoReviewStep';
import type { ScanPhoto } from '../hooks/usePhotoScan';

export function PhotoScanScreen({ route }: ScreenProps<'PhotoScan'>): ReactNode {
  const { t } = useTranslation();
  const { crashReporter, photoFiles } = useServices();
  const [photo, setPhoto] = useState<ScanPhoto | null>(route.params ? { photoKey: route.params.retryPhotoKey } : null);
  const temporaryUri = photo?.uri;

  useEffect(() => {
    if (temporaryUri) return () => void photoFiles.deleteTemporaryImage(temporaryUri).catch(crashReporter.reportError);
  }, [crashReporter, photoFiles, temporaryUri]);

  if (photo) return <PhotoReviewStep photo={photo} onRetake={() => setPhoto(null)} />;
  return (
    <CaptureStep
      testID="photo-scan-screen"
      header={<ScreenHeader title={t('scan.photo.title')} />}
      quotaKind="photoScans"
      caption={t('scan.photo.hint')}
      encoding={MEAL_PHOTO_ENCODING}
      onPhoto={(uri) => setPhoto({ uri })}
    />
  );
}
