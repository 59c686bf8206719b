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
  // An amount is never broken across lines: where it does not fit, it goes under its label.
  const isOneWord = typeof value === 'string' && !value.includes(' ');
  return (
    <View role="group" aria-label={label} style={[styles.row, isOneWord && styles.wrapping]}>
      <Text variant={strong ? 'strong' : 'secondary'} colour={strong ? 'text' : 'muted'} style={styles.label}>
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text
          variant={strong ? 'title' : 'label'}
          colour={colour}
          align="right"
          style={isOneWord ? styles.word : styles.value}
        >
          {value}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: space.md },
  wrapping: { flexWrap: 'wrap' },
  label: { maxWidth: '55%' },
  value: { flex: 1, minWidth: 0 },
  word: { flexGrow: 1, maxWidth: '100%' },
}));
