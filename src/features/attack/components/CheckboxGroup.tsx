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
    <Card role="group" aria-label={accessibilityLabel} gap="none" style={styles.group}>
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
    </Card>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.notice,
  },
  option: { flexGrow: 1, minWidth: '50%', maxWidth: '100%' },
}));
