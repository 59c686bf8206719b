import { Platform } from 'react-native';
import { SteadyList, type SteadyListProps } from '@/components/steady-list';
import { makeStyles } from '@/theme';
import { type RecordRow, RowCard } from './row-card';

interface RowListProps<Item> extends Omit<
  SteadyListProps<Item>,
  'renderItem' | 'keyExtractor' | 'contentContainerStyle'
> {
  toRow: (item: Item) => RecordRow;
}

/** A list of any length, each row on a card. */
export function RowList<Item>({ toRow, ...list }: RowListProps<Item>) {
  return (
    <SteadyList
      {...list}
      keyExtractor={(item) => toRow(item).id}
      renderItem={({ item }) => <RowCard {...toRow(item)} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      contentContainerStyle={useStyles().list}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({ list: { paddingTop: space.md, paddingBottom: space.xs } }));
