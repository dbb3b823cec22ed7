import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createStyles, useTheme, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type PillProps = { label: string; tone?: Tone; icon?: LucideIcon; isLarge?: boolean; testID?: string };

/** A status label that is as wide as its text in any parent. */
export function Pill({ label, tone = 'neutral', icon, isLarge, testID }: PillProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].surface;
  return (
    <Row style={styles.container}>
      <Row
        gap={isLarge ? 'sm' : 'xs'}
        style={[styles.pill, isLarge && styles.large, { backgroundColor }]}
        testID={testID}
      >
        {icon && <Icon icon={icon} size={isLarge ? 20 : 14} color={tone} />}
        <Text variant={isLarge ? 'bodyStrong' : 'caption'} color={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  container: { maxWidth: '100%', flexShrink: 1 },
  pill: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.notice },
  large: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
