import type { OpenState, Vehicle } from '@keystand/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { ListCell } from '@/components/list-cell';
import type { StartStep } from '@/features/vehicle-steps/use-steps';
import { VehicleCard } from '@/features/vehicle/vehicle-card';
import { NextStep } from '@/features/waiting-queue/next-step';
import { makeStyles } from '@/theme';
import { EmptyBoard } from './empty-board';

interface CardListProps {
  /** A stage's vehicles, or what a search found. */
  vehicles: Vehicle[];
  stage: OpenState;
  search: string | undefined;
  selectedId: string | undefined;
  onOpen: (vehicle: Vehicle) => unknown;
  start: StartStep;
}

/** A search's likeliest results carry their next step, which saves opening the car. */
const WITH_STEP = 3;

const idOf = ({ id }: Vehicle) => id;
/** By default the list would scroll to hide a vehicle that arrives at its top. */
const stayAtTop = { disabled: true };
/** A browser takes every scroll for a drag, also the one to the top as a search changes. */
const dismissKeyboard = Platform.select({ native: 'on-drag' as const });

export function CardList({ vehicles, stage, search, selectedId, onOpen, start }: CardListProps) {
  const styles = useStyles();
  const list = useRef<FlashListRef<Vehicle>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search]);

  return (
    <FlashList
      ref={list}
      data={vehicles}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          <VehicleCard vehicle={item} withStage={!!search} selected={item.id === selectedId} onPress={onOpen}>
            {!!search && index < WITH_STEP && (item.state === 'parked' || !!item.releaseRequestedAt) && (
              <NextStep key={item.id} spread vehicle={item} start={start} place={`${index}`} />
            )}
          </VehicleCard>
        </View>
      )}
      CellRendererComponent={ListCell}
      keyExtractor={idOf}
      maintainVisibleContentPosition={stayAtTop}
      keyboardDismissMode={dismissKeyboard}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={<EmptyBoard stage={search ? undefined : stage} />}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { paddingHorizontal: space.md, paddingTop: 1, paddingBottom: space.xs - 1 },
}));
