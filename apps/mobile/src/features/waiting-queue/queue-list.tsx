import type { Vehicle } from '@keystand/shared';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ListCell } from '@/components/list-cell';
import type { StartStep } from '@/features/vehicle-steps/use-steps';
import { makeStyles } from '@/theme';
import { BookedLater } from './booked-later';
import { NextStep } from './next-step';
import { QueueRow, VacatedRow } from './queue-row';
import { useSteadyRows } from './use-steady-rows';

interface QueueListProps {
  queue: Vehicle[];
  selectedId?: string;
  onOpen: (vehicle: Vehicle) => unknown;
  start: StartStep;
  empty: ReactElement;
}

const stayAtTop = { disabled: true };

/** The guests who want their cars, each with the desk's next step for them. */
export function QueueList({ queue, selectedId, onOpen, start, empty }: QueueListProps) {
  const styles = useStyles();
  const { rows, touch } = useSteadyRows(queue);
  // A banner that comes or goes above the list moves every row.
  const [height, setHeight] = useState(0);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onTouchStart={touch}
      onPointerMove={touch}
      style={styles.list}
    >
      <FlashList
        data={rows}
        renderItem={({ item: { vehicle, hasLeft }, index }) =>
          hasLeft ? (
            <VacatedRow vehicle={vehicle} />
          ) : (
            <QueueRow vehicle={vehicle} selected={vehicle.id === selectedId} onOpen={onOpen}>
              <NextStep key={vehicle.id} vehicle={vehicle} start={start} place={`${index} ${height}`} />
            </QueueRow>
          )
        }
        CellRendererComponent={ListCell}
        keyExtractor={({ vehicle }) => vehicle.id}
        maintainVisibleContentPosition={stayAtTop}
        keyboardShouldPersistTaps="handled"
        onScroll={touch}
        ListEmptyComponent={empty}
        ListFooterComponent={<BookedLater onOpen={onOpen} />}
      />
    </View>
  );
}

const useStyles = makeStyles(() => ({ list: { flex: 1 } }));
