import { createTimestamp, endAttack, type Attack } from '@gallwise/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDiary } from '@/stores/hooks';
import { Button, DateTimeField, Notice, Sheet, useToast } from '../kit';
import { findEndTimeError } from './attackText';

function EndAttackSheet({ attack, onClose }: { attack: Attack; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveRecord = useDiary((state) => state.saveRecord);
  const currentTimeMs = useCurrentTime();
  const [pickedTime, setPickedTime] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const timeError = pickedTime ? findEndTimeError(attack.startedAt, pickedTime, currentTimeMs) : undefined;

  async function saveEnd(endedAt: string | undefined): Promise<void> {
    try {
      await saveRecord('attacks', endAttack(attack, endedAt));
    } catch {
      return setHasSaveFailed(true);
    }
    onClose();
    showToast({ message: t('attack.end.saved') });
  }

  return (
    <Sheet
      title={t('attack.end.title')}
      onClose={onClose}
      testID="end-attack-sheet"
      actions={
        <>
          {hasSaveFailed && <Notice kind="error" message={t('common.saveFailed')} />}
          <Button
            label={t(pickedTime ? 'attack.end.save' : 'attack.end.now')}
            isDisabled={timeError !== undefined}
            onPress={() => saveEnd(pickedTime ?? createTimestamp(Date.now()))}
          />
          <Button variant="ghost" label={t('attack.end.unknown')} onPress={() => saveEnd(undefined)} />
        </>
      }
    >
      <DateTimeField
        label={t('attack.form.endedAt')}
        value={pickedTime ?? createTimestamp(currentTimeMs)}
        onChange={setPickedTime}
        error={timeError}
        testID="attack-ended-at"
      />
    </Sheet>
  );
}

/** "It's over". It asks for the time, since the user may have slept through the end. */
export function EndAttackButton({ attack }: { attack: Attack }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button fill variant="accent" label={t('attack.open.end')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <EndAttackSheet attack={attack} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
