import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

type HeaderProps = { title: string; trailing?: ReactNode };

/** Header of a stack screen, with a back button, or a close button if `isModal`. */
export function ScreenHeader({ title, trailing, isModal }: HeaderProps & { isModal?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={isModal ? X : ArrowLeft}
        accessibilityLabel={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
        testID="header-back"
      />
      <Text variant="subheading" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

/** Large title of a tab screen. */
export function TabHeader({ title, trailing }: HeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const useStyles = createStyles(({ size, spacing }) => ({
  header: { minHeight: size.row, paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  title: { flex: 1 },
}));
