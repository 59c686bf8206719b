import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { makeStyles } from '@/theme';

interface FieldRowProps {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

/** One row of a list in a form: its fields side by side, and a button that removes it. */
export function FieldRow({ removeLabel, onRemove, children }: FieldRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={styles.field}>{field}</View>
      ))}
      <IconButton icon="close" variant="plain" label={removeLabel} onPress={onRemove} style={styles.remove} />
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  row: { flexDirection: 'row', gap: space.xs },
  field: { flex: 1 },
  remove: { height: size.control, marginHorizontal: -space.xs },
}));
