// A browser makes room for its keyboard itself, and scrolls to the focused field.
import type { ScrollViewProps } from 'react-native';
import { domElement } from './dom-element';
import { View } from './view';
import type { ViewProps } from './view.types';

const scroller = domElement('div', 'view scroller');

export function KeyboardAwareScrollView({ style, contentContainerStyle, children }: ScrollViewProps) {
  const content = <View style={contentContainerStyle}>{children}</View>;
  // The keyboard can then scroll it even when it holds no control.
  return scroller({ tabIndex: 0, children: content }, style);
}

export const KeyboardStickyView = ({ style, children }: ViewProps) => <View style={style}>{children}</View>;
