import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createStyles } from '@/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'surface' | 'plain' | 'camera';
  isDisabled?: boolean;
  testID?: string;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  isDisabled,
  testID,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
      testID={testID}
    >
      <Icon icon={icon} size={22} color={variant === 'camera' ? 'onCamera' : 'default'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  button: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  camera: { backgroundColor: colors.cameraControl },
  plain: {},
}));
