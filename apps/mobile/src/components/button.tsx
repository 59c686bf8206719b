import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const labelColours = { primary: 'onPrimary', secondary: 'text', danger: 'onPrimary', quiet: 'link' } as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof labelColours;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** 44 high instead of 56, for actions inside cards and rows. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  style,
  ...aria
}: ButtonProps) {
  const { colours, cramped } = useTheme();
  const styles = useStyles();
  const colour = labelColours[variant];
  return (
    <Touchable
      aria-label={aria['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[colour]} />
      ) : (
        icon && !cramped && <Icon name={icon} colour={colour} size={compact ? 20 : 24} />
      )}
      <Text variant={compact ? 'label' : 'button'} colour={colour} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, cramped, dark, radius, size, space }) => ({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: cramped ? space.sm : space.md,
    paddingVertical: space.xxs,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colours.primary },
  secondary: {
    backgroundColor: dark ? colours.well : colours.card,
    borderWidth: 1.5,
    borderColor: colours.border,
  },
  danger: { backgroundColor: colours.dangerFill },
  quiet: {},
}));
