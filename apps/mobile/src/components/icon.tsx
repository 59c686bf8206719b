import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme, type Colour, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
  /** For an icon that sits on that tone's tint. */
  tone?: Tone;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 22, colour = 'text', tone }: IconProps) {
  const { colours, tints } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={tone ? tints[tone].text : colours[colour]} />;
}
