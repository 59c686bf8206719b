import type { ElementType, HTMLAttributes } from 'react';
// @ts-expect-error The package ships no types.
import { unstable_createElement as createElement } from 'react-native-web';
import './elements.css';

/** One list of styles: the attributes that it comes to, and the lists that add one style to it. */
interface Mix {
  attributes?: HTMLAttributes<HTMLElement>;
  longer?: WeakMap<object, Mix>;
}

function mixIn(mix: Mix, style: unknown): Mix {
  if (!style) return mix;
  if (Array.isArray(style)) return style.reduce(mixIn, mix);
  const longer = (mix.longer ??= new WeakMap());
  let next = longer.get(style);
  if (!next) longer.set(style, (next = {}));
  return next;
}

/**
 * Draws an element with React Native's styles over a class from `elements.css`, and works out each list of styles
 * once. React Native for Web's own components add touch, hover and layout hooks to each element, and few need them.
 */
export function domElement(Tag: ElementType, className: string) {
  const base = { $$css: true, className };
  const unstyled: Mix = {};
  return function draw(props: object, style: unknown) {
    const mix = mixIn(unstyled, style);
    mix.attributes ??= createElement('div', { style: [base, style] }).props;
    return <Tag {...props} {...mix.attributes} />;
  };
}
