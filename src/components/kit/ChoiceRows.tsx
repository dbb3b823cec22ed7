import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, type TextVariant } from '@/theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

function SelectionIndicator({ isSelected, isRound }: { isSelected: boolean; isRound?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.indicator, isRound && styles.round, isSelected && styles.selectedIndicator]}>
      {isSelected && <Icon icon={Check} size={16} color="onSolid" />}
    </View>
  );
}

type CheckboxRowProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  variant?: TextVariant;
  testID?: string;
};

export function CheckboxRow({ label, isChecked, onChange, variant, testID }: CheckboxRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={useStyles().row}
      testID={testID}
    >
      <SelectionIndicator isSelected={isChecked} />
      <Text variant={variant}>{label}</Text>
    </Touchable>
  );
}

type RadioCardProps = {
  title: string;
  hint?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  testID?: string;
};

/** Belongs in a parent with the `radiogroup` role. */
export function RadioCard({ title, hint, trailing, isSelected, onPress, testID }: RadioCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, styles.card, isSelected && styles.selectedCard]}
      testID={testID}
    >
      <SelectionIndicator isSelected={isSelected} isRound />
      <Column gap="xxs" fill>
        <Text variant="bodyStrong">{title}</Text>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  card: {
    minHeight: 72,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.notice,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: tones.primary.solid, backgroundColor: tones.primary.surface },
  indicator: {
    width: 24,
    height: 24,
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.full },
  selectedIndicator: { borderColor: tones.primary.solid, backgroundColor: tones.primary.solid },
}));
