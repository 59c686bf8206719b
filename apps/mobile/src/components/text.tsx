import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, useTheme, type Colour, type TextVariant } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: Colour;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', colour = 'text', align, style, ...props }: TextProps) {
  const { colours } = useTheme();
  const variants = useVariants();
  return (
    <NativeText {...props} style={[variants[variant], { color: colours[colour], textAlign: align }, style]} />
  );
}

const useVariants = makeStyles(({ type }) => type);
