import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles, type Colour } from '@/theme';
import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const iconColours = { filled: 'text', plain: 'muted', primary: 'onPrimary', overlay: 'onNight' } as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** `overlay` sits on a photo or the camera. */
  variant?: keyof typeof iconColours;
  colour?: Colour;
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  colour,
  count,
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} colour={colour ?? iconColours[variant]} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius, size }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colours.page, borderWidth: 1, borderColor: colours.divider },
  plain: {},
  primary: { backgroundColor: colours.primary },
  overlay: { backgroundColor: colours.scrim },
  count: { position: 'absolute', top: -5, right: -5 },
}));
