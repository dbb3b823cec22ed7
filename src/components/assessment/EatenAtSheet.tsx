import { createTimestamp } from '@gallwise/core';
import { subMinutes } from 'date-fns/subMinutes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '@/locales/formatters';
import { Button, Chip, DateTimeField, Notice, Row, Sheet } from '../kit';

const PRESET_MINUTES = [0, 30, 60, 120, 180];

/** `minutesAgo` is null for a time from the picker. */
type Selection = { eatenAt: string; minutesAgo: number | null; failure?: 'future' | 'storage' };

function createPresetSelection(minutesAgo: number): Selection {
  return { eatenAt: createTimestamp(subMinutes(Date.now(), minutesAgo)), minutesAgo };
}

type EatenAtSheetProps = {
  /** Saves the meal and closes the sheet. If it rejects, the sheet stays open and says so. */
  onConfirm: (eatenAt: string) => Promise<void>;
  onClose: () => void;
};

export function EatenAtSheet({ onConfirm, onClose }: EatenAtSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(() => createPresetSelection(0));

  async function confirmSelection(): Promise<void> {
    const { eatenAt } = selection.minutesAgo === null ? selection : createPresetSelection(selection.minutesAgo);
    if (Date.parse(eatenAt) > Date.now()) return setSelection({ ...selection, failure: 'future' });
    await onConfirm(eatenAt).catch(() => setSelection({ ...selection, failure: 'storage' }));
  }

  return (
    <Sheet
      title={t('assessment.eatenAt.title')}
      onClose={onClose}
      testID="eaten-at-sheet"
      actions={
        <>
          {selection.failure === 'storage' && <Notice kind="error" message={t('common.saveFailed')} />}
          <Button label={t('assessment.eatenAt.confirm')} onPress={confirmSelection} testID="confirm-eaten-at" />
        </>
      }
    >
      <Row gap="sm" wrap role="radiogroup" aria-label={t('assessment.eatenAt.title')}>
        {PRESET_MINUTES.map((minutesAgo) => (
          <Chip
            key={minutesAgo}
            role="radio"
            label={
              minutesAgo === 0
                ? t('assessment.eatenAt.now')
                : t('assessment.eatenAt.ago', { duration: formatDuration(minutesAgo) })
            }
            isSelected={minutesAgo === selection.minutesAgo}
            onPress={() => setSelection(createPresetSelection(minutesAgo))}
          />
        ))}
      </Row>
      <DateTimeField
        label={t('assessment.eatenAt.field')}
        value={selection.eatenAt}
        error={selection.failure === 'future' ? t('assessment.eatenAt.future') : undefined}
        onChange={(eatenAt) => setSelection({ eatenAt, minutesAgo: null })}
        testID="eaten-at"
      />
    </Sheet>
  );
}
