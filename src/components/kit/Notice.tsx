import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { createStyles, useTheme, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const APPEARANCES = {
  info: { tone: 'info', icon: Info },
  success: { tone: 'success', icon: CircleCheck },
  warning: { tone: 'warning', icon: TriangleAlert },
  error: { tone: 'danger', icon: CircleAlert },
  urgent: { tone: 'danger', icon: Siren },
} satisfies Record<string, { tone: Tone; icon: LucideIcon }>;

type NoticeProps = {
  kind: keyof typeof APPEARANCES;
  title?: string;
  message: string;
  icon?: LucideIcon;
  /** Actions, shown below the message. */
  children?: ReactNode;
  testID?: string;
};

export function Notice({ kind, title, message, icon, children, testID }: NoticeProps): ReactNode {
  const { tone, icon: defaultIcon } = APPEARANCES[kind];
  const { solid, surface } = useTheme().tones[tone];
  const isAlert = tone === 'danger';
  const color = kind === 'urgent' ? 'onSolid' : tone;
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Column
      role={isAlert ? 'alert' : undefined}
      style={[useStyles().notice, { backgroundColor: kind === 'urgent' ? solid : surface }]}
      testID={testID}
    >
      <Row align="flex-start">
        <Icon icon={icon ?? defaultIcon} color={color} />
        <Column gap="xxs" fill>
          {title ? (
            <Text variant={kind === 'urgent' ? 'bodyStrong' : 'label'} color={color}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" color={color}>
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: 14, borderRadius: radius.notice },
}));
