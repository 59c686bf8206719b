import type { DrawText } from './base-text.types';
import { domElement } from './dom-element';

const text = domElement('span', 'text');
const oneLine = domElement('span', 'text one-line');
const fewLines = domElement('span', 'text few-lines');

export const drawText: DrawText = (allProps, style) => {
  const { numberOfLines, selectable, allowFontScaling, maxFontSizeMultiplier, ...props } = allProps;
  if (!numberOfLines) return text(props, style);
  if (numberOfLines === 1) return oneLine(props, style);
  return fewLines(props, [style, { WebkitLineClamp: numberOfLines }]);
};
