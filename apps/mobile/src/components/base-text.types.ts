import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import type { AriaProp } from './view.types';

export type BaseTextProps = Pick<
  TextProps,
  'children' | 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier' | AriaProp
>;

/** The platform's own text element. It is a function, since a screen has too many of them to wrap each twice. */
export type DrawText = (props: BaseTextProps, style: TextProps['style']) => ReactElement;
