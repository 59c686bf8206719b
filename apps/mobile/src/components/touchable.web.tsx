import { domElement } from './dom-element';
import type { TouchableProps } from './touchable.types';

const button = domElement('button', 'touchable');

/** A field's caret outlives its focus, and at each layout the browser would search the hidden screens for its place. */
const dropCaret = () => getSelection()?.removeAllRanges();

export const Touchable = ({ style, onPress, accessible, accessibilityState, ...props }: TouchableProps) =>
  button({ role: 'button', ...props, onFocus: dropCaret, onClick: () => onPress() }, style);
