import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Text } from './text';

interface AvatarProps {
  name: string;
  size?: number;
  /** The dot's tone. Say what it means in words nearby. */
  presence?: Tone;
}

function initials(name: string) {
  const [first, ...rest] = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return [first, rest.at(-1)]
    .map((word = '') => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 44, presence }: AvatarProps) {
  const { tints } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant="heading"
        colour="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: Math.max(13, size * 0.4), lineHeight: size * 0.6 }}
      >
        {initials(name)}
      </Text>
      {presence && <View style={[styles.dot, { backgroundColor: tints[presence].solid }]} />}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colours.primary,
  },
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 16,
    height: 16,
    borderRadius: radius.round,
    borderWidth: 2.5,
    borderColor: colours.card,
  },
}));
