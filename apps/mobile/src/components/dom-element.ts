import type { ReactElement } from 'react';
// @ts-expect-error The package ships no types.
import { unstable_createElement as createElement } from 'react-native-web';
import './elements.css';

/**
 * Draws an element with React Native's styles and roles over a class from `elements.css`. React Native for Web's own
 * components add touch, hover and layout hooks to each element, and few elements need them.
 */
export function domElement(tag: string, className: string) {
  const base = { $$css: true, className };
  return (props: object, style: unknown): ReactElement =>
    createElement(tag, { ...props, style: [base, style] });
}
