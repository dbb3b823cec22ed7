import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/theme';
import { FormScrollView } from './FormScrollView';
import { Column } from './Layout';
import { ToastInset } from './Toast';

type ScreenProps = {
  /** Stays above the scrolling content; usually a `ScreenHeader`. */
  header?: ReactNode;
  /** Stays in view below the header. */
  banner?: ReactNode;
  /** Content of the bottom action bar. */
  actions?: ReactNode;
  /** False for content that scrolls itself or fills the screen; it then gets no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
  testID: string;
};

function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  // The crash screen is rendered outside the navigator.
  const isInNavigator = useContext(NavigationContext) !== undefined;
  return (
    <Column
      gap="sm"
      style={styles.actionBar}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      testID="action-bar"
    >
      {children}
      {isInNavigator && <ToastInset height={height} />}
    </Column>
  );
}

/** Frame of every screen: safe areas, keyboard avoidance, scrolling and the bottom action bar. */
export function Screen({
  header,
  banner,
  actions,
  isScrollable = true,
  scrollRef,
  children,
  testID,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }]}
      testID={testID}
    >
      {/* Edge-to-edge Android windows do not resize for the keyboard, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        {banner ? <View style={styles.banner}>{banner}</View> : null}
        {isScrollable ? (
          <FormScrollView ref={scrollRef} contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
        ) : (
          <Column gap="none" fill>
            {children}
          </Column>
        )}
        {actions ? <ActionBar>{actions}</ActionBar> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors, size, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: size.maxContentWidth, alignSelf: 'center' },
  banner: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.section,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  actionBar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
