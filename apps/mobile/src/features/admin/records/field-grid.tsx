import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

/** Short fields two abreast, or one under another where they would not fit. */
export function FieldGrid({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Children.map(children, (field) => (
        <View style={styles.cell}>{field}</View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space, textScale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.md },
  cell: { flexGrow: 1, flexBasis: '40%', minWidth: 150 * textScale },
}));
