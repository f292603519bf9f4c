import { type ComponentType, type ReactNode, type RefAttributes, useEffect, useRef } from 'react';
import { type LayoutChangeEvent, Platform, ScrollView, type ScrollViewProps, TextInput, View } from 'react-native';

/** Leaves room for the field's error under it. */
const MARGIN = 40;

interface Props extends ScrollViewProps {
  /** In place of React Native's ScrollView. */
  as?: ComponentType<ScrollViewProps & RefAttributes<ScrollView>>;
  scrollsToTopOn?: unknown;
}

/** Scrolls its content. When the keyboard shrinks it on iOS, it keeps the focused field in view, as Android does itself. */
export function FormScroll({
  as: Scroller = ScrollView,
  scrollsToTopOn,
  className,
  children,
  ...scroll
}: Props): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  useEffect(() => {
    if (scrollsToTopOn) scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [scrollsToTopOn]);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!content.current) return;
    const reveal = (_left: number, top: number, _width: number, height: number): void => {
      const y = Math.min(top, top + height + MARGIN - layout.height);
      if (y > offset.current) scrollView.current?.scrollTo({ y });
    };
    // Measuring fails when the field is on another screen, which is as it should be.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal, () => undefined);
  }

  return (
    <Scroller
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={Platform.OS === 'ios' ? revealFocusedField : undefined}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
      {...scroll}
    >
      <View ref={content} collapsable={false} className={className}>
        {children}
      </View>
    </Scroller>
  );
}
