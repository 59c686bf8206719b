import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Colour } from '@/theme';
import { Text } from './text';

interface ValueRowProps {
  label: string;
  value: ReactNode;
  /** For a total: the value in the display face. */
  strong?: boolean;
  colour?: Colour;
}

export function ValueRow({ label, value, strong, colour }: ValueRowProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant={strong ? 'strong' : 'secondary'} colour={strong ? 'text' : 'muted'} style={styles.label}>
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text variant={strong ? 'title' : 'label'} colour={colour} align="right" style={styles.value}>
          {value}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
  label: { maxWidth: '55%' },
  value: { flex: 1, minWidth: 0 },
}));
