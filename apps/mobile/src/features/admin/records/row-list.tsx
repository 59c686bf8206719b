import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import { Card } from '@/components/card';
import { ListCell } from '@/components/list-cell';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { View } from '@/components/view';
import { joined } from '@/features/vehicle/describe';
import { makeStyles, useWidth } from '@/theme';

export type Row = ComponentProps<typeof ListRow> & {
  id: string;
  /** Something about the record that needs the manager's eye. */
  warning?: string | false;
};

interface RowListProps<Item> extends Omit<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'contentContainerStyle'
> {
  toRow: (item: Item) => Row;
}

/** A list of any length, each row on a card. */
export function RowList<Item>({ toRow, ...list }: RowListProps<Item>) {
  const styles = useStyles();
  const { medium } = useWidth();

  /** A phone has no room for a pill beside a long name. */
  const marked = (row: Omit<Row, 'id'>, warning: string) =>
    medium
      ? { trailing: <Pill tone="warning" label={warning} /> }
      : ({ icon: 'alert-outline', tone: 'warning', subtitle: joined([warning, row.subtitle]) } as const);

  return (
    <FlashList
      {...list}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => toRow(item).id}
      renderItem={({ item }) => {
        const { id, warning, ...row } = toRow(item);
        return (
          <View style={styles.row}>
            <Card divided>
              <ListRow {...row} {...(warning ? marked(row, warning) : null)} />
            </Card>
          </View>
        );
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { paddingTop: space.md, paddingBottom: space.xs },
  row: { paddingHorizontal: space.md, paddingBottom: space.xs },
}));
