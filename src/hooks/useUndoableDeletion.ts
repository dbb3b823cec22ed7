import type { CollectionName } from '@gallwise/core';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/kit';
import { UNDO_PERIOD_MS } from '@/stores/deletionStore';
import { useDeletions } from '@/stores/hooks';

/** Returns a function that hides a record, shows `message` with Undo, and deletes the record when the toast ends. */
export function useUndoableDeletion(): (collection: CollectionName, id: string, message: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const scheduleDeletion = useDeletions((state) => state.scheduleDeletion);
  return (collection, id, message) => {
    const undoDeletion = scheduleDeletion(collection, id, (operation) =>
      showToast({ message: t(`common.${operation}Failed`) }),
    );
    showToast({ message, durationMs: UNDO_PERIOD_MS, action: { label: t('common.undo'), onPress: undoDeletion } });
  };
}
