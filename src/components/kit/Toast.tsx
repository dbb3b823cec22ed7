import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/theme';
import { useKeyboardHeight } from './keyboard';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_DURATION_MS = 3500;
/** Clears the tab bar and its raised button. */
const BOTTOM_OFFSET = 96;

type Toast = { message: string; action?: { label: string; onPress: () => void }; durationMs?: number };

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('ToastProvider is missing.');
});

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" style={[styles.region, { bottom: insets.bottom + keyboardHeight + BOTTOM_OFFSET }]}>
        {toast && (
          <Row style={[styles.toast, !toast.action && styles.passive]} testID="toast">
            <Text variant="small" color="onSolid" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable role="button" onPress={handleActionPress} style={styles.action}>
                <Text variant="label" color="onSolid" style={styles.actionLabel}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </Row>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  region: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: 14 },
  action: { justifyContent: 'center', alignItems: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
