import { useRef, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useTheme } from '@/theme';
import { keyboardScrollable } from './keyboard-scrollable';

/** The part of a sheet that scrolls. When the keyboard shrinks it, it keeps the focused field in view. */
export function SheetBody({ children }: { children: ReactNode }) {
  const { space } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function revealFocus({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!KeyboardController.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) =>
      scroller.current?.scrollTo({ y: Math.max(0, top + height + space.lg - layout.height) }),
    );
  }

  return (
    <ScrollView
      {...keyboardScrollable}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocus}
    >
      <View
        ref={content}
        collapsable={false}
        style={{ gap: space.md, padding: space.lg, paddingTop: space.xs }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
