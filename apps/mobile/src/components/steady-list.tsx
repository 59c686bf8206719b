import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { ListCell } from './list-cell';

/** Up to this offset, the reader is still at the top. */
const TOP = 24;

export interface SteadyListProps<Row> extends Omit<
  FlashListProps<Row>,
  'data' | 'keyExtractor' | 'onScroll'
> {
  data: Row[];
  keyExtractor: (row: Row) => string;
}

/** A list that reloads while it is read. New rows that would push the others down wait until the reader is at the top. */
export function SteadyList<Row>({ data, ...list }: SteadyListProps<Row>) {
  const [known, setKnown] = useState<Set<string>>();
  const isKnown = data.map((row) => known?.has(list.keyExtractor(row)));
  const lastKnown = isKnown.lastIndexOf(true);

  return (
    <FlashList
      {...list}
      data={data.filter((_, index) => isKnown[index] || index > lastKnown)}
      CellRendererComponent={ListCell}
      // FlashList's own way would hide new rows above a reader who is at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={({ nativeEvent }) =>
        setKnown(
          nativeEvent.contentOffset.y > TOP ? (known ?? new Set(data.map(list.keyExtractor))) : undefined,
        )
      }
    />
  );
}
