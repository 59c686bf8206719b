import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { makeStyles, useInk, type Colour, type TextVariant, type Tone } from '@/theme';
import { drawText } from './base-text';
import type { BaseTextProps } from './base-text.types';

interface TextProps extends BaseTextProps {
  variant?: TextVariant;
  colour?: Colour;
  /** For words that sit on that tone's tint. */
  tone?: Tone;
  align?: 'center' | 'right';
  style?: StyleProp<TextStyle>;
}

export function Text({ variant = 'body', colour = 'text', tone, align, style, ...props }: TextProps) {
  const ink = useInk(colour, tone);
  return drawText(props, [useVariants()[variant], ink, align && alignments[align], style]);
}

const useVariants = makeStyles(({ type }) => type);
const alignments = StyleSheet.create({ center: { textAlign: 'center' }, right: { textAlign: 'right' } });
