import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CheckboxRow } from '@/components/kit';
import { createStyles } from '@/theme';

type CheckboxGroupProps<Value> = {
  accessibilityLabel: string;
  options: readonly Value[];
  getLabel: (value: Value) => string;
  values: readonly Value[];
  /** Receives the checked values in the order of `options`. */
  onChange: (values: Value[]) => void;
};

/** Short labels share a row in pairs; long ones take a row each. */
export function CheckboxGroup<Value extends string>({
  accessibilityLabel,
  options,
  getLabel,
  values,
  onChange,
}: CheckboxGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={accessibilityLabel} style={styles.group}>
      {/* Yoga resolves a percentage against the parent's padded width when it wraps, so the row has no padding. */}
      <View style={styles.options}>
        {options.map((option) => (
          <View key={option} style={styles.option}>
            <CheckboxRow
              label={getLabel(option)}
              isChecked={values.includes(option)}
              onChange={(isChecked) =>
                onChange(options.filter((value) => (value === option ? isChecked : values.includes(value))))
              }
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  group: { paddingVertical: spacing.sm, borderRadius: radius.notice },
  option: { flexGrow: 1, minWidth: '50%', maxWidth: '100%' },
}));
