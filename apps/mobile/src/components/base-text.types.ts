import type { TextProps } from 'react-native';
import type { AriaProp } from './view.types';

export type BaseTextProps = Pick<
  TextProps,
  | 'style'
  | 'children'
  | 'numberOfLines'
  | 'selectable'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
  | AriaProp
>;
