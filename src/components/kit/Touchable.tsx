import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '@/theme';

type TouchableProps = Omit<PressableProps, 'style'> & { role: Role; style?: StyleProp<ViewStyle> };

/** Base of every control: a required role, a 44-point target and pressed feedback. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ size }) => ({
  target: { minWidth: size.touchTarget, minHeight: size.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
