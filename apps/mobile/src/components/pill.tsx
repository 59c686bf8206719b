import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'neutral', icon, style }: PillProps) {
  const { cramped, tints } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.hug, style]}>
      <View style={[styles.pill, { backgroundColor: tints[tone].background }]}>
        {icon && <Icon name={icon} tone={tone} size={15} />}
        <Text
          variant="tag"
          tone={tone}
          numberOfLines={cramped && label.includes(' ') ? 2 : 1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  // Keeps the pill as wide as its word in a column and as tall as its word in a row.
  hug: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xxs,
    paddingHorizontal: 10,
    paddingVertical: space.xxs,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
}));
