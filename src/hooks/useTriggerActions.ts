import { capitalizeFirstLetter } from '@gallwise/core';
import { useTranslation } from 'react-i18next';
import { useConfirmation, useToast } from '@/components/kit';
import { createDeclaredTrigger } from '@/components/profile/triggerNames';
import { useAnalysis, useDiary } from '@/stores/hooks';

/** Reports its outcome in a toast, and resolves to whether the change was saved. */
type TriggerAction = (name: string) => Promise<boolean>;

export function useTriggerActions(): Record<'declareTrigger' | 'dismissTrigger' | 'restoreTrigger', TriggerAction> {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const suspects = useAnalysis((state) => state.suspects);
  const saveRecord = useDiary((state) => state.saveRecord);
  const saveDismissal = useAnalysis((state) => state.dismissTrigger);
  const deleteDismissal = useAnalysis((state) => state.restoreTrigger);

  function createAction(
    saveChange: (name: string) => Promise<void>,
    outcome: 'counted' | 'dismissed',
    undoAction?: TriggerAction,
  ): TriggerAction {
    return async (name) => {
      try {
        await saveChange(name);
      } catch {
        showToast({ message: t('patterns.trigger.saveFailed') });
        return false;
      }
      showToast({
        message: t(`patterns.trigger.${outcome}`, { name: capitalizeFirstLetter(name) }),
        action: undoAction && { label: t('common.undo'), onPress: () => void undoAction(name) },
      });
      return true;
    };
  }

  const restoreTrigger = createAction(deleteDismissal, 'counted');

  /** Asks first if the evidence for `name` is moderate or strong. */
  async function dismissTrigger(name: string): Promise<boolean> {
    const isConfirmed =
      !suspects.some(({ names }) => names.includes(name)) ||
      (await requestConfirmation({
        title: t('patterns.trigger.confirmTitle', { name }),
        message: t('patterns.trigger.confirmMessage'),
        confirmLabel: t('patterns.trigger.confirmLabel'),
      }));
    return isConfirmed && createAction(saveDismissal, 'dismissed', restoreTrigger)(name);
  }

  return {
    restoreTrigger,
    dismissTrigger,
    declareTrigger: createAction((name) => saveRecord('triggers', createDeclaredTrigger(name)), 'counted'),
  };
}
