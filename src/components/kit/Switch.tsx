import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type SwitchProps = { accessibilityLabel: string; isOn: boolean; onChange: (isOn: boolean) => void; testID?: string };

/** React Native's own switch is less than 44 points high on both platforms. */
export function Switch({ accessibilityLabel, isOn, onChange, testID }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
      testID={testID}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb}>{isOn && <Icon icon={Check} size={14} color="primary" />}</View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, radius }) => ({
  target: { justifyContent: 'center' },
  track: { width: 52, padding: 3, borderRadius: radius.full, backgroundColor: colors.borderStrong },
  activeTrack: { alignItems: 'flex-end', backgroundColor: tones.primary.solid },
  thumb: {
    width: 25,
    height: 25,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
