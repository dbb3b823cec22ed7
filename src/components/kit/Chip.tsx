import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { createStyles, useTheme, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `radio` chips belong in a parent with the `radiogroup` role. */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  tone?: Tone;
  testID?: string;
};

export function Chip({
  label,
  onPress,
  role = 'checkbox',
  isSelected = false,
  tone = 'primary',
  testID,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { surface, solid } = useTheme().tones[tone];
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      testID={testID}
      style={[styles.chip, isSelected && { backgroundColor: surface, borderColor: solid }]}
    >
      {isSelected && <Icon icon={Check} size={16} color={tone} />}
      <Text variant="label" color={isSelected ? tone : 'default'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
