import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme, type Colour } from '@/theme';
import { Text } from './text';

interface ValueRowProps {
  label: string;
  value: ReactNode;
  /** For a total: the value in the display face. */
  strong?: boolean;
  colour?: Colour;
}

/** A value this short, such as a count, leaves the rest of the row to its label. */
const SHORT_VALUE = 6;

export function ValueRow({ label, value, strong, colour }: ValueRowProps) {
  const { cramped } = useTheme();
  const styles = useStyles();
  // An amount is never broken across lines: where it does not fit, it goes under its label.
  // With large text on a small phone, so does any value.
  const staysWhole = typeof value === 'string' && (cramped || !value.includes(' '));
  const isShort = typeof value === 'string' && value.length <= SHORT_VALUE;
  const labelWidth = cramped && staysWhole ? styles.wholeLabel : styles.label;
  return (
    <View role="group" aria-label={label} style={[styles.row, staysWhole && styles.wrapping]}>
      <Text
        variant={strong ? 'strong' : 'secondary'}
        colour={strong ? 'text' : 'muted'}
        style={isShort ? styles.value : labelWidth}
      >
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text
          variant={strong ? 'title' : 'label'}
          colour={colour}
          align="right"
          style={!isShort && (staysWhole ? styles.whole : styles.value)}
        >
          {value}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ cramped, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: cramped ? space.xs : space.md,
  },
  wrapping: { flexWrap: 'wrap' },
  label: { maxWidth: '55%' },
  wholeLabel: { maxWidth: '100%' },
  value: { flex: 1, minWidth: 0 },
  whole: { flexGrow: 1, maxWidth: '100%' },
}));
