import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface ToggleRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

/** The whole row is the switch, so a thumb cannot miss it. */
export function ToggleRow({ label, hint, value, onChange, style, ...props }: ToggleRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {!!hint && (
          <Text variant="caption" colour="muted">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius, shadow, size, space }) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: radius.round, backgroundColor: colours.control },
  on: { alignItems: 'flex-end', backgroundColor: colours.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.round,
    backgroundColor: colours.onPrimary,
    boxShadow: shadow,
  },
}));
