import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, Notice, Screen, ScreenHeader, Section, Text } from '@/components/kit';
import { formatApiError } from '@/locales/formatters';
import { ApiError } from '@/services/api/ApiClient';
import { useDiary, useServices, useSession } from '@/stores/hooks';
import { RecordCounts } from '../components/RecordCounts';
import { exportDiary } from '../exportDiary';

export function ExportDataScreen(): ReactNode {
  const { t } = useTranslation();
  const { documents, crashReporter } = useServices();
  const { user, api, diaryStore, deletionStore } = useSession();
  const diary = useDiary((state) => state);
  const [outcome, setOutcome] = useState<ComponentProps<typeof Notice> | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const controllerRef = useRef<AbortController>(null);
  // The share sheet must not open over another screen.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareExport(): Promise<void> {
    const { signal } = (controllerRef.current = new AbortController());
    setOutcome(null);
    try {
      await deletionStore.getState().flushDeletions();
      const file = await exportDiary({ userId: user.id, api, getDiary: diaryStore.getState, signal });
      if (!file) return;
      const { fileName, text, isDeviceOnly } = file;
      await documents.shareFile({ name: fileName, mimeType: 'application/json', text });
      setOutcome({
        kind: isDeviceOnly ? 'warning' : 'success',
        title: t('dataTransfer.export.doneTitle'),
        message: t(isDeviceOnly ? 'dataTransfer.export.deviceOnly' : 'dataTransfer.export.done', { fileName }),
      });
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.reportError(error);
      const message = error instanceof ApiError ? formatApiError(error) : t('dataTransfer.export.fileFailed');
      setOutcome({ kind: 'error', title: t('dataTransfer.export.failedTitle'), message });
    }
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      testID="export-data-screen"
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('dataTransfer.export.title')} />}
      actions={<Button icon={Share} label={t('dataTransfer.export.action')} onPress={shareExport} />}
    >
      {outcome ? (
        <Notice {...outcome} testID="export-outcome" />
      ) : (
        <Text color="muted">{t('dataTransfer.export.intro')}</Text>
      )}
      <Section title={t('dataTransfer.export.contents')} hint={t('dataTransfer.export.contentsHint')}>
        <RecordCounts records={diary} />
      </Section>
      <Notice kind="info" message={t('dataTransfer.export.privacy')} />
    </Screen>
  );
}
