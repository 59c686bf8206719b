import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './text';

/** Shows nothing for zero. */
export function CountBadge({ count, style }: { count?: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tag" colour="onPrimary" align="center">
        {count > 999 ? '999+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, type }) => ({
  badge: {
    minWidth: type.tag.lineHeight + 4,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colours.primary,
  },
}));
