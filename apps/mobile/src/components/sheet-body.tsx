import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '@/theme';
import { focusedInput } from './focused-input';
import { keyboardScrollable } from './keyboard-scrollable';

/** Room for a field's label above it, and for a warning or an error below. */
const ABOVE = 36;
const BELOW = 140;

/** The part of a sheet that scrolls. It keeps the focused field in view, with what is said under it. */
export function SheetBody({ children }: { children: ReactNode }) {
  const { space } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });

  function revealFocus() {
    if (!content.current || !shown.current.height) return;
    focusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top - ABOVE, top + height + BELOW - shown.current.height);
      if (y > shown.current.top) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      {...keyboardScrollable}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        revealFocus();
      }}
      onContentSizeChange={revealFocus}
    >
      <View
        ref={content}
        collapsable={false}
        onFocus={revealFocus}
        style={{ gap: space.md, padding: space.lg, paddingTop: space.xs }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
