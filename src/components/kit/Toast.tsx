import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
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
const MIN_BOTTOM_OFFSET = 96;
const ACTION_BAR_GAP = 8;

type Toast = { message: string; action?: { label: string; onPress: () => void }; durationMs?: number };

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('ToastProvider is missing.');
});

const ActionBarHeightContext = createContext<(height: number) => void>(() => undefined);

/** Keeps toasts above an action bar of `height` while its screen is focused. */
export function ToastInset({ height }: { height: number }): ReactNode {
  const setActionBarHeight = useContext(ActionBarHeightContext);
  useFocusEffect(
    useCallback(() => {
      setActionBarHeight(height);
      return () => setActionBarHeight(0);
    }, [height, setActionBarHeight]),
  );
  return null;
}

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [toast, setToast] = useState<Toast | null>(null);
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const bottomOffset = Math.max(MIN_BOTTOM_OFFSET, actionBarHeight + ACTION_BAR_GAP);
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
      <ActionBarHeightContext value={setActionBarHeight}>{children}</ActionBarHeightContext>
      <View role="status" style={[styles.region, { bottom: insets.bottom + keyboardHeight + bottomOffset }]}>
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
