import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { useInk, type Colour, type Tone } from '@/theme';
import { drawText } from './base-text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
  /** For an icon that sits on that tone's tint. */
  tone?: Tone;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ name, size = 22, colour = 'text', tone }: IconProps) {
  const children = String.fromCodePoint(Number(Ionicons.glyphMap[name]));
  const ink = useInk(colour, tone);
  return drawText({ 'aria-hidden': true, allowFontScaling: false, children }, [glyphAt(size), ink]);
});

const glyphs: Record<number, TextStyle> = {};
const glyphAt = (fontSize: number) =>
  (glyphs[fontSize] ??= StyleSheet.create({
    glyph: { fontSize, fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  }).glyph);
