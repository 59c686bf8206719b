import type { OpenState, Vehicle } from '@keystand/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type Ref } from 'react';
import { Platform } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { ListCell } from '@/components/list-cell';
import { Pane } from '@/components/pane';
import { View } from '@/components/view';
import { useUnhurried } from '@/lib/use-unhurried';
import { makeStyles } from '@/theme';
import { EmptyBoard } from './empty-board';
import { VehicleCard } from './vehicle-card';

interface CardListProps {
  /** A stage's vehicles, or what a search found. */
  vehicles: Vehicle[];
  stage: OpenState;
  search: string | undefined;
  selectedId: string | undefined;
  onOpen: (vehicle: Vehicle) => unknown;
}

const idOf = ({ id }: Vehicle) => id;
/** By default the list would scroll to hide a vehicle that arrives at its top. */
const stayAtTop = { disabled: true };
/** A browser takes every scroll for a drag, also the one to the top as a search changes. */
const dismissKeyboard = Platform.select({ native: 'on-drag' as const });

/** Each stage's list stays drawn behind its tab, so that switching tabs draws no card. It opens at its top. */
export function CardList({ shown, vehicles, ...props }: CardListProps & { shown: boolean }) {
  const unlessSame = useShallow((listed: Vehicle[]) => listed);
  const drawn = useUnhurried<Vehicle[] | null>(unlessSame(vehicles), shown, null);
  const list = useRef<FlashListRef<Vehicle>>(null);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [shown, props.search]);

  return (
    <Pane shown={shown}>
      {drawn && (shown || drawn.length > 0) && <Cards {...props} ref={list} vehicles={drawn} />}
    </Pane>
  );
}

const Cards = memo(function Cards({
  vehicles,
  stage,
  search,
  selectedId,
  onOpen,
  ref,
}: CardListProps & { ref: Ref<FlashListRef<Vehicle>> }) {
  const styles = useStyles();

  const renderItem = useCallback(
    ({ item }: { item: Vehicle }) => (
      <View style={styles.row}>
        <VehicleCard vehicle={item} selected={item.id === selectedId} onPress={onOpen} />
      </View>
    ),
    [styles, selectedId, onOpen],
  );

  return (
    <FlashList
      ref={ref}
      data={vehicles}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={idOf}
      drawDistance={150}
      maintainVisibleContentPosition={stayAtTop}
      keyboardDismissMode={dismissKeyboard}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={<EmptyBoard stage={search ? undefined : stage} />}
    />
  );
});

const useStyles = makeStyles(({ space }) => ({
  row: { paddingHorizontal: space.md, paddingTop: 1, paddingBottom: space.xs - 1 },
}));
