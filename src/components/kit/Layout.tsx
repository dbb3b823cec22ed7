import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme, type SpacingName } from '@/theme';
import { Text } from './Text';

type FlexProps = ViewProps & {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
};

export function Column({ gap = 'md', align, justify, fill, style, ...props }: FlexProps): ReactNode {
  const { spacing } = useTheme();
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...props }: FlexProps & { wrap?: boolean }): ReactNode {
  return (
    <Column align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} {...props} />
  );
}

type SectionProps = { title: string; hint?: string; action?: ReactNode; children: ReactNode; testID?: string };

export function Section({ title, hint, action, children, testID }: SectionProps): ReactNode {
  return (
    <Column testID={testID}>
      <Column gap="xxs">
        <Row justify="space-between" gap="none" wrap>
          <Text variant="subheading" role="heading">
            {title}
          </Text>
          {action}
        </Row>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}
