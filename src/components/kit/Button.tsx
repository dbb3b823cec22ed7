import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme } from '@/theme';
import { Icon } from './Icon';
import { getForegroundColor, Text, type ForegroundColor } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onSolid',
  accent: 'onSolid',
  destructive: 'onSolid',
  secondary: 'primary',
  ghost: 'primary',
  ghostDestructive: 'danger',
} satisfies Record<string, ForegroundColor>;

export type ButtonProps = {
  label: string;
  /** While a returned promise is pending, the button shows its loading state and ignores taps. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row`. */
  fill?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  fill,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const [isPending, setIsPending] = useState(false);
  // State alone would let a second tap through before the next render.
  const isPendingRef = useRef(false);
  const color = LABEL_COLORS[variant];
  const isBusy = isLoading || isPending;

  function handlePress(): void {
    if (isLoading || isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      testID={testID}
      style={[styles.button, styles[variant], isCompact && styles.compact, fill && styles.fill, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />
      ) : (
        icon && <Icon icon={icon} color={color} size={isCompact ? 18 : 20} />
      )}
      <Text variant={isCompact ? 'label' : 'bodyStrong'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, radius, size, spacing }) => ({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    // Yoga gives a row's only flexible child a basis of 0, so a `fill` button beside a rigid one would never wrap.
    flexShrink: 1,
    borderRadius: radius.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: size.touchTarget, borderRadius: radius.field, paddingHorizontal: spacing.md },
  fill: { flexGrow: 1 },
  primary: { backgroundColor: tones.primary.solid },
  accent: { backgroundColor: tones.accent.solid },
  destructive: { backgroundColor: tones.danger.solid },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: tones.primary.solid },
  ghost: {},
  ghostDestructive: {},
}));
