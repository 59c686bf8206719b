import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { makeStyles } from '@/theme';

export type Row = ComponentProps<typeof ListRow> & { id: string };

interface RowListProps<Item> extends Omit<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'contentContainerStyle'
> {
  toRow: (item: Item) => Row;
}

/** A list of any length, each row on a card. */
export function RowList<Item>({ toRow, ...list }: RowListProps<Item>) {
  const styles = useStyles();
  return (
    <FlashList
      {...list}
      keyExtractor={(item) => toRow(item).id}
      renderItem={({ item }) => {
        const { id, ...row } = toRow(item);
        return (
          <View style={styles.row}>
            <Card divided>
              <ListRow {...row} />
            </Card>
          </View>
        );
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { paddingTop: space.md, paddingBottom: space.xs },
  row: { paddingHorizontal: space.md, paddingBottom: space.xs },
}));
