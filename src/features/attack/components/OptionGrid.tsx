import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Row, Text, Touchable } from '@/components/kit';
import { createStyles, type TextVariant } from '@/theme';

type OptionGridProps<Value> = {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  columnCount: number;
  textVariant?: TextVariant;
};

/** A radio group of large buttons. The selected one is filled, and no option changes its size. */
export function OptionGrid<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  columnCount,
  textVariant = 'bodyStrong',
}: OptionGridProps<Value>): ReactNode {
  const styles = useStyles();
  // With the gaps, one more option of this width does not fit in a row.
  const flexBasis = `${100 / (columnCount + 1)}%` as const;

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    // Rejects on a device without haptics.
    selectionAsync().catch(() => undefined);
  }

  return (
    <Row role="radiogroup" aria-label={accessibilityLabel} gap="sm" align="stretch" wrap>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => selectValue(option.value)}
            style={[styles.option, { flexBasis }, isSelected && styles.selectedOption]}
          >
            <Text variant={textVariant} color={isSelected ? 'onSolid' : 'default'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, tones, radius, spacing }) => ({
  option: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: tones.primary.solid, backgroundColor: tones.primary.solid },
}));
