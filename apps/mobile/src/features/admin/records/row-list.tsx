import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Platform } from 'react-native';
import { ListCell } from '@/components/list-cell';
import { makeStyles } from '@/theme';
import { type RecordRow, RowCard } from './row-card';

interface RowListProps<Item> extends Omit<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'contentContainerStyle'
> {
  toRow: (item: Item) => RecordRow;
}

/** A list of any length, each row on a card. */
export function RowList<Item>({ toRow, ...list }: RowListProps<Item>) {
  return (
    <FlashList
      {...list}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => toRow(item).id}
      renderItem={({ item }) => <RowCard {...toRow(item)} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      contentContainerStyle={useStyles().list}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ list: { paddingTop: space.md, paddingBottom: space.xs } }));
