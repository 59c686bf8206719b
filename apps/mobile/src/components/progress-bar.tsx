import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './text';

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({ label, done, total }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.bar}
    >
      <Text variant="label">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, space }) => ({
  bar: { gap: space.xs },
  track: { height: 8, borderRadius: radius.round, backgroundColor: colours.border },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colours.accent },
}));
