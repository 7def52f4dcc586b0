import { spacing } from '@tercet/tokens/layout';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type HostInstance, type StyleProp, type ViewStyle } from 'react-native';

interface FieldScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A scroll view for fields, inside a `KeyboardAvoidingView`. When the keyboard shrinks it, it scrolls
 * the focused field back into view, which Android does by itself and iOS does not.
 */
export function FieldScrollView({ contentStyle, children }: FieldScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<HostInstance>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedField(viewportHeight: number): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.sm - viewportHeight;
      if (minOffset > scrollOffsetRef.current) {
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => revealFocusedField(nativeEvent.layout.height)}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
    >
      <View
        ref={contentRef}
        onFocus={({ target }) => (focusedFieldRef.current = target)}
        onBlur={() => (focusedFieldRef.current = null)}
        style={contentStyle}
      >
        {children}
      </View>
    </ScrollView>
  );
}
