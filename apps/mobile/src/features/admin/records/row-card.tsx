import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { joined } from '@/lib/joined';
import { makeStyles, useWidth } from '@/theme';

export type RecordRow = ComponentProps<typeof ListRow> & {
  id: string;
  /** Something about the record that needs the manager's eye. */
  warning?: string | false;
};

export function RowCard({ id, warning, ...row }: RecordRow) {
  const styles = useStyles();
  const { medium } = useWidth();

  /** A phone has no room for a pill beside a long name. */
  const marked = (label: string) =>
    medium
      ? { trailing: <Pill tone="warning" label={label} /> }
      : ({ icon: 'alert-outline', tone: 'warning', subtitle: joined([label, row.subtitle]) } as const);

  return (
    <View style={styles.row}>
      <Card divided>
        <ListRow {...row} {...(warning ? marked(warning) : null)} />
      </Card>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { paddingHorizontal: space.md, paddingBottom: space.xs },
}));
