import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { createStyles, useTheme, type Tone } from '@/theme';
import { IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  /** Actions. */
  children?: ReactNode;
  testID?: string;
};

/** Also serves offline and error states. */
export function EmptyState({ icon, title, message, tone, children, testID }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" justify="center" gap="lg" style={useStyles().container} testID={testID}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={{ alignSelf: 'stretch' }}>
        <Text variant="subheading" align="center" role="heading">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function LoadingState({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  return (
    <Column align="center" justify="center" gap="lg" style={useStyles().container} testID="loading-state">
      <ActivityIndicator aria-hidden size="large" color={useTheme().tones.primary.solid} />
      <Text color="muted" align="center" aria-live="polite">
        {message}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1, paddingVertical: spacing.section, paddingHorizontal: spacing.md },
}));
