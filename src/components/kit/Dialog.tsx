import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { createStyles } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { useKeyboardDismissal } from './keyboard';
import { Column } from './Layout';
import { Text } from './Text';

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type DialogProps = Confirmation & { onAnswer: (isConfirmed: boolean) => void };

function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive, onAnswer }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useKeyboardDismissal();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container}>
        <Card gap="gutter" style={styles.dialog} testID="dialog">
          <Column gap="sm">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text color="muted">{message}</Text>
          </Column>
          <Column gap="xs">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
              testID="dialog-confirm"
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="ghost"
              onPress={() => onAnswer(false)}
              testID="dialog-cancel"
            />
          </Column>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const DialogContext = createContext<RequestConfirmation>(() => Promise.reject(new Error('DialogProvider is missing.')));

/** Returns a function that asks a question in a dialog. iOS cannot show it over an open `Sheet`. */
export function useConfirmation(): RequestConfirmation {
  return useContext(DialogContext);
}

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialogProps, setDialogProps] = useState<DialogProps | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) =>
      new Promise((resolve) => {
        const onAnswer = (isConfirmed: boolean): void => {
          setDialogProps(null);
          resolve(isConfirmed);
        };
        setDialogProps({ ...confirmation, onAnswer });
      }),
    [],
  );
  return (
    <DialogContext value={requestConfirmation}>
      {children}
      {dialogProps && <Dialog {...dialogProps} />}
    </DialogContext>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: spacing.section,
    paddingVertical: 64,
  },
  dialog: { width: '100%', maxWidth: 400, padding: spacing.section, paddingBottom: spacing.md },
}));
