import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, type Tone } from '@/theme';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** From this font scale on, a row gives the width of its icon or thumbnail to its text. */
const LARGE_FONT_SCALE = 1.5;
/** Truncates a name that the user typed; the app's own titles fit. */
const MAX_TITLE_LINE_COUNTS = { regular: 3, large: 5 };

/** A card of rows with dividers. */
export function ListGroup({ children, testID }: { children: ReactNode; testID?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Card gap="none" style={styles.group} testID={testID}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

type ListRowProps = {
  title: string;
  hint?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile; hidden with large text. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  /** Shown below the hint. */
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
};

export function ListRow({
  title,
  hint,
  icon,
  tone,
  leading,
  trailing,
  children,
  onPress,
  testID,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isTextLarge = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const content = (
    <>
      {isTextLarge ? null : (leading ?? (icon && <IconTile icon={icon} tone={tone} />))}
      <Column gap="xxs" fill>
        <Text
          variant="bodyStrong"
          color={tone === 'danger' ? 'danger' : 'default'}
          numberOfLines={MAX_TITLE_LINE_COUNTS[isTextLarge ? 'large' : 'regular']}
        >
          {title}
        </Text>
        {hint ? (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="muted" />)}
    </>
  );
  return onPress ? (
    <Touchable role="button" onPress={onPress} style={styles.row} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  group: { paddingVertical: spacing.xxs, borderRadius: radius.notice },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    minHeight: size.row,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));
