import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, Platform, ScrollView, type ScrollViewProps, type View } from 'react-native';

/** Room below the focused field for its error or hint. */
const FIELD_CLEARANCE = 40;

const RevealFieldContext = createContext<((field: View) => void) | null>(null);

/**
 * Returns the ref of a field, which the nearest `FormScrollView` scrolls above the keyboard while `isFocused`.
 * Android's scroll view does that itself.
 */
export function useScrollAboveKeyboard(isFocused: boolean): Ref<View> {
  const fieldRef = useRef<View>(null);
  const revealField = useContext(RevealFieldContext);
  useEffect(() => {
    if (!isFocused || !revealField || Platform.OS !== 'ios') return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (fieldRef.current) revealField(fieldRef.current);
    });
    return () => subscription.remove();
  }, [isFocused, revealField]);
  return fieldRef;
}

type FormScrollViewProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> & { ref?: Ref<ScrollView> };

export function FormScrollView({ ref, ...props }: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null!);
  const viewportRef = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current!, []);

  const revealField = useCallback((field: View) => {
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = Math.min(top, top + height + FIELD_CLEARANCE - viewportRef.current.height);
      if (offset > viewportRef.current.offset) scrollRef.current?.scrollTo({ y: offset });
    });
  }, []);

  return (
    <RevealFieldContext value={revealField}>
      <ScrollView
        ref={scrollRef}
        innerViewRef={contentRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
        scrollEventThrottle={100}
        {...props}
      />
    </RevealFieldContext>
  );
}
