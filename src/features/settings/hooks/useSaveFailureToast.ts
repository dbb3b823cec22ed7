import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/kit';

export function useSaveFailureToast(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => showToast({ message: t('settings.saveFailed') });
}
