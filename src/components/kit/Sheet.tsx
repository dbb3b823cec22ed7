import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '@/theme';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { useKeyboardDismissal } from './keyboard';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ENTRY_OFFSET = 80;
const DISMISS_DISTANCE = 80;
const REST_ANIMATION = { toValue: 0, duration: 160, useNativeDriver: false };

type SheetProps = { title: string; onClose: () => void; actions?: ReactNode; children: ReactNode; testID?: string };

/** A bottom sheet that is open while it is mounted. Dragging its header down closes it. */
export function Sheet({ title, onClose, actions, children, testID }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));
  useEffect(() => Animated.timing(translateY, REST_ANIMATION).start(), [translateY]);
  useKeyboardDismissal();

  // iOS number pads have no return key, so users tap outside to close them and must not lose their input.
  const handleScrimPress = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => translateY.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onClose() : Animated.timing(translateY, REST_ANIMATION).start(),
    );

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + 24 }]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={handleScrimPress}
            testID="sheet-scrim"
          />
          <Animated.View
            style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
            onAccessibilityEscape={onClose}
            testID={testID}
          >
            <View style={styles.handle} />
            <Row style={styles.header}>
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} style={styles.dragArea}>
                  <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
                    {title}
                  </Text>
                </View>
              </GestureDetector>
              <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
            </Row>
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
            {actions ? (
              <Column gap="sm" style={styles.actions}>
                {actions}
              </Column>
            ) : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radius, size, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxContentWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  dragArea: { flex: 1, paddingVertical: spacing.gutter },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
  actions: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.md },
}));
