import { countRecords } from '@gallwise/core';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, ListGroup, ListRow, Notice, Section, Text } from '@/components/kit';
import { formatDate } from '@/locales/formatters';
import { useDiary } from '@/stores/hooks';
import type { ImportChoices, ImportPreview } from '../importDiary';
import { RecordCounts } from './RecordCounts';

type ImportPreviewViewProps = {
  fileName: string;
  preview: ImportPreview;
  choices: ImportChoices;
  onChoicesChange: (choices: ImportChoices) => void;
};

export function ImportPreviewView({ fileName, preview, choices, onChoicesChange }: ImportPreviewViewProps): ReactNode {
  const { t } = useTranslation();
  const currentStatus = useDiary((state) => state.profile?.diagnosisStatus);
  const { plan, exportedAt } = preview;
  const deletedCount = countRecords(plan.deleted);
  const changedCount = countRecords(plan.changed);
  const unchangedCount = countRecords(plan.unchanged);

  const options: [keyof ImportChoices, string][] = [];
  if (deletedCount > 0) {
    options.push(['restoresDeleted', t('dataTransfer.import.restoreDeleted', { count: deletedCount })]);
  }
  if (changedCount > 0) {
    options.push(['replacesChanged', t('dataTransfer.import.replaceChanged', { count: changedCount })]);
  }
  if (plan.profile && plan.profile.diagnosisStatus !== currentStatus) {
    const status = t(`onboarding.diagnosis.${plan.profile.diagnosisStatus}.title`);
    options.push(['replacesProfile', t('dataTransfer.import.replaceProfile', { status })]);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={FileText}
          title={fileName}
          hint={t('dataTransfer.import.exportedOn', { date: formatDate(exportedAt) })}
        />
      </ListGroup>
      {options.length > 0 && (
        <Section title={t('dataTransfer.import.choices')} hint={t('dataTransfer.import.choicesHint')}>
          {options.map(([choice, label]) => (
            <CheckboxRow
              key={choice}
              label={label}
              isChecked={choices[choice]}
              onChange={(isChecked) => onChoicesChange({ ...choices, [choice]: isChecked })}
            />
          ))}
        </Section>
      )}
      {countRecords(plan.added) > 0 ? (
        <Section title={t('dataTransfer.import.added')}>
          <RecordCounts records={plan.added} />
        </Section>
      ) : (
        <Notice kind="info" message={t('dataTransfer.import.nothingNew')} />
      )}
      <Text variant="small" color="muted">
        {unchangedCount > 0 && `${t('dataTransfer.import.unchanged', { count: unchangedCount })} `}
        {t('dataTransfer.import.notImported')}
      </Text>
    </>
  );
}
