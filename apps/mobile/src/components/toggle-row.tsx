import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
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
  const { cramped } = useTheme();
  const styles = useStyles();
  const note = !!hint && (
    <Text variant="caption" colour="muted" style={cramped && styles.hint}>
      {hint}
    </Text>
  );
  return (
    <Touchable
      aria-label={label}
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, cramped && !!hint && styles.overHint, style]}
    >
      <View style={styles.words}>
        <Text variant="label">{label}</Text>
        {!cramped && note}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
      {cramped && note}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius, shadow, size, space }) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  overHint: { flexWrap: 'wrap', rowGap: space.xxs },
  hint: { width: '100%' },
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
