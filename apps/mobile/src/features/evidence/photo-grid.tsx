import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

/** Lays its children out in two columns. */
export function PhotoGrid({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={styles.cell}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xxs },
  cell: { width: '50%', padding: space.xxs },
}));
