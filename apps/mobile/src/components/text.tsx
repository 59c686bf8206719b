import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, type Colour, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: Colour;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', colour = 'text', align, style, ...props }: TextProps) {
  const inks = useInks();
  const variants = useVariants();
  return (
    <NativeText {...props} style={[variants[variant], inks[colour], align && alignments[align], style]} />
  );
}

const useVariants = makeStyles(({ type }) => type);
const useInks = makeStyles(({ colours }) =>
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])),
);
const alignments = StyleSheet.create({ center: { textAlign: 'center' }, right: { textAlign: 'right' } });
