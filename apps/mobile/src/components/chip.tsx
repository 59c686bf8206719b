import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  /** A `button` is a one-tap suggestion; the others are options. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  icon,
  leading,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'accent' : undefined;
  return (
    <Touchable
      aria-label={label}
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon ? <Icon name={icon} size={20} colour="muted" tone={tone} /> : leading}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius, size, space, tints }) => ({
  chip: {
    minHeight: size.touch,
    minWidth: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm + 1,
    paddingVertical: space.xxs + 1,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  selected: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderWidth: 2,
    borderColor: colours.accent,
    backgroundColor: tints.accent.background,
  },
  label: { flexShrink: 1 },
}));
