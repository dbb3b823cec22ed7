import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme, type Tone } from '@/theme';

type ProgressBarProps = { accessibilityLabel: string; /** From 0 to 1. */ fraction: number; tone?: Tone };

export function ProgressBar({ accessibilityLabel, fraction, tone = 'primary' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].solid;
  const percent = Math.round(100 * Math.min(1, fraction || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: { height: 6, alignSelf: 'stretch', borderRadius: radius.full, backgroundColor: colors.border },
}));
