import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyles, useTheme } from '@/theme';
import { useScrollAboveKeyboard } from './FormScrollView';
import { Icon } from './Icon';
import { Column } from './Layout';
import { MAX_FONT_SCALE, Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  return message ? (
    <Text variant="small" color="danger" role="alert" aria-live="polite">
      {message}
    </Text>
  ) : null;
}

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, tones, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useScrollAboveKeyboard(isFocused);
  return (
    <Column gap="xs">
      {isLabelHidden ? null : <Text variant="label">{label}</Text>}
      <View ref={frameRef} style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon icon={icon} color="muted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={tones.primary.solid}
          keyboardAppearance={colorScheme}
          style={[styles.input, props.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createStyles(({ colors, tones, radius, size, spacing, typography }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: tones.primary.solid, boxShadow: `0 0 0 1px ${tones.primary.solid}` },
  invalid: { borderColor: tones.danger.solid, boxShadow: `0 0 0 1px ${tones.danger.solid}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
}));
