import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/kit';
import type { PhotoFailure } from '../hooks/usePhotoScan';

export function PhotoFailureNotice({ failure }: { failure: PhotoFailure }): ReactNode {
  const { t } = useTranslation();

  function getContent(): Omit<ComponentProps<typeof Notice>, 'kind'> {
    switch (failure) {
      case 'offline':
        return { icon: WifiOff, title: t('scan.needsInternet'), message: t('scan.photo.failures.kept') };
      case 'quotaExceeded':
        return { title: t('scan.photo.failures.quota'), message: t('scan.photo.failures.keptUntilReset') };
      case 'empty':
      case 'timeout':
        return { title: t('scan.photo.failures.unrecognized'), message: t(`scan.photo.failures.${failure}`) };
      case 'internal':
      case 'notFound':
      case 'upstreamFailure':
        return { title: t('scan.photo.failures.unrecognized'), message: t('scan.photo.failures.error') };
      case 'storage':
        return { title: t('scan.photo.failures.refused'), message: t('scan.photo.failures.storage') };
      default:
        return { title: t('scan.photo.failures.refused'), message: t(`common.apiErrors.${failure}`) };
    }
  }

  return <Notice kind="error" {...getContent()} testID="scan-failure" />;
}
