import { domElement } from './dom-element';
import type { TouchableProps } from './touchable.types';

const button = domElement('button', 'touchable');

export const Touchable = ({ style, onPress, disabled, accessibilityState, ...props }: TouchableProps) =>
  button({ role: 'button', ...props, 'aria-disabled': disabled, onClick: () => onPress() }, style);
