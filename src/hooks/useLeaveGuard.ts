import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@/components/kit';

/**
 * Asks before the user leaves a screen that `hasUnsavedInput`.
 * Returns a function that lifts the guard; call it before navigating away after a save.
 */
export function useLeaveGuard(hasUnsavedInput: boolean, question?: { title: string; message: string }): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    // A screen that is not focused is being closed by a later step of its own flow.
    if (isLeaveAllowedRef.current || !navigation.isFocused()) return navigation.dispatch(action);
    void requestConfirmation({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.leave.stay'),
      isDestructive: true,
      ...question,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  return () => {
    isLeaveAllowedRef.current = true;
  };
}
