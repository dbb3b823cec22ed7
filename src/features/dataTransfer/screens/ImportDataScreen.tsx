import { MAX_ARCHIVE_BYTE_COUNT, type ArchiveFailure } from '@gallwise/core';
import type { TFunction } from 'i18next';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, LoadingState, Notice, Screen, ScreenHeader } from '@/components/kit';
import type { ScreenProps } from '@/navigation/routes';
import { useDiary, useServices, useSession } from '@/stores/hooks';
import { ImportPreviewView } from '../components/ImportPreviewView';
import { ImportSummary } from '../components/ImportSummary';
import {
  applyImport,
  countImportedRecords,
  DEFAULT_IMPORT_CHOICES,
  previewImport,
  type ImportPreview,
} from '../importDiary';

type FileFailure = ArchiveFailure | { cause: 'unreadable' };
type PreviewStep = { name: 'preview'; fileName: string; preview: ImportPreview; saveStatus?: 'saving' | 'failed' };
type ImportStep =
  | { name: 'choose'; failure?: FileFailure }
  | { name: 'reading' }
  | PreviewStep
  | { name: 'done'; importedCount: number };

function formatFailure(t: TFunction, failure: FileFailure): string {
  if (failure.cause === 'invalidRecord') {
    const { collection, recordNumber, field } = failure;
    const recordName = t(`dataTransfer.import.recordNames.${collection}`);
    return t(`dataTransfer.import.failures.${field ? 'invalidField' : 'invalidRecord'}`, {
      recordName,
      recordNumber,
      field,
    });
  }
  if (failure.cause === 'invalidSection') return t('dataTransfer.import.failures.invalidSection', failure);
  return t(`dataTransfer.import.failures.${failure.cause}`, { maxMegabytes: MAX_ARCHIVE_BYTE_COUNT / 1e6 });
}

export function ImportDataScreen({ navigation }: ScreenProps<'ImportData'>): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { diaryStore, deletionStore, signal } = useSession();
  const syncNow = useDiary((state) => state.syncNow);
  const isDiaryComplete = useDiary((state) => state.loadState === 'complete' && !state.syncStatus.restoreProgress);
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const [choices, setChoices] = useState(DEFAULT_IMPORT_CHOICES);
  const selectedCount = step.name === 'preview' ? countImportedRecords(step.preview.plan, choices) : 0;

  async function chooseFile(): Promise<void> {
    try {
      const file = await documents.pickFile();
      if (!file) return;
      if (file.byteCount > MAX_ARCHIVE_BYTE_COUNT) return setStep({ name: 'choose', failure: { cause: 'tooLarge' } });
      setStep({ name: 'reading' });
      await deletionStore.getState().flushDeletions();
      const result = await previewImport(await file.readText(), diaryStore.getState, signal);
      if (!result) return;
      setChoices(DEFAULT_IMPORT_CHOICES);
      setStep(
        'cause' in result
          ? { name: 'choose', failure: result }
          : { name: 'preview', fileName: file.name ?? t('dataTransfer.import.unnamedFile'), preview: result },
      );
    } catch {
      setStep({ name: 'choose', failure: { cause: 'unreadable' } });
    }
  }

  async function confirmImport(previewStep: PreviewStep): Promise<void> {
    setStep({ ...previewStep, saveStatus: 'saving' });
    try {
      await applyImport(previewStep.preview.plan, choices, diaryStore.getState());
      setStep({ name: 'done', importedCount: selectedCount });
    } catch {
      setStep({ ...previewStep, saveStatus: 'failed' });
    }
  }

  function renderActions(): ReactNode {
    if (step.name === 'done') return <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
    if (step.name !== 'preview') {
      return (
        <Button
          label={t('dataTransfer.import.choose')}
          isDisabled={!isDiaryComplete}
          isLoading={step.name === 'reading'}
          onPress={chooseFile}
        />
      );
    }
    return (
      <>
        <Button
          label={t('dataTransfer.import.action', { count: selectedCount })}
          isDisabled={selectedCount === 0 && !(step.preview.plan.profile && choices.replacesProfile)}
          onPress={() => confirmImport(step)}
          testID="confirm-import"
        />
        <Button
          variant="ghost"
          isCompact
          label={t('dataTransfer.import.chooseAnother')}
          isDisabled={step.saveStatus === 'saving'}
          onPress={chooseFile}
        />
      </>
    );
  }

  return (
    <Screen
      testID="import-data-screen"
      header={<ScreenHeader title={t('dataTransfer.import.title')} />}
      banner={
        step.name === 'preview' &&
        step.saveStatus === 'failed' && <Notice kind="error" message={t('dataTransfer.import.saveFailed')} />
      }
      actions={renderActions()}
    >
      {step.name === 'choose' && (
        <>
          {step.failure && (
            <Notice
              kind="error"
              title={t('dataTransfer.import.refusedTitle')}
              message={formatFailure(t, step.failure)}
            />
          )}
          {!isDiaryComplete && (
            <Notice kind="info" message={t('dataTransfer.import.notReady')}>
              <Button variant="secondary" isCompact label={t('common.retry')} onPress={syncNow} />
            </Notice>
          )}
          <EmptyState
            icon={FileUp}
            title={t('dataTransfer.import.introTitle')}
            message={t('dataTransfer.import.intro')}
          />
        </>
      )}
      {step.name === 'reading' && <LoadingState message={t('dataTransfer.import.reading')} />}
      {step.name === 'preview' && (
        <ImportPreviewView
          fileName={step.fileName}
          preview={step.preview}
          choices={choices}
          onChoicesChange={setChoices}
        />
      )}
      {step.name === 'done' && <ImportSummary importedCount={step.importedCount} />}
    </Screen>
  );
}
