import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, useTheme, type Colour, type TextVariant, type Tone } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: Colour;
  /** For words that sit on that tone's tint. */
  tone?: Tone;
  align?: 'center' | 'right';
}

/** React Native's `Text` in the theme's type and colours. */
export function Text({ variant = 'body', colour = 'text', tone, align, style, ...props }: TextProps) {
  const { colours, tints } = useTheme();
  const variants = useVariants();
  const color = tone ? tints[tone].text : colours[colour];
  return <NativeText {...props} style={[variants[variant], { color, textAlign: align }, style]} />;
}

const useVariants = makeStyles(({ type }) => type);
