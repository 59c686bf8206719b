import type { OpenState, Vehicle } from '@keystand/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { memo, useCallback, useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { ListCell } from '@/components/list-cell';
import { useDebounced } from '@/lib/use-debounced';
import { makeStyles } from '@/theme';
import { EmptyBoard } from './empty-board';
import { VehicleCard } from './vehicle-card';

/** A stage's vehicles, or what a search found. */
export type Listing = { vehicles: Vehicle[]; stage?: OpenState; search?: string };

interface CardListProps {
  listing: Listing;
  selectedId: string | undefined;
  onOpen: (vehicle: Vehicle) => unknown;
}

const idOf = ({ id }: Vehicle) => id;
/** By default the list would scroll to hide a vehicle that arrives at its top. */
const stayAtTop = { disabled: true };
/** A browser takes every scroll for a drag, also the one to the top as a search changes. */
const dismissKeyboard = Platform.select({ native: 'on-drag' as const });

const FRAME_MS = 16;
const COVERED_MS = 300;

/**
 * A tab or a letter shows at once, and the cards a frame later. Under another screen they wait until it has
 * drawn its own news. FlashList changes its layouts as it renders, so the interruptible render of
 * `useDeferredValue` would crash it.
 */
export function CardList({ listing, ...props }: CardListProps) {
  const drawn = useDebounced(listing, useIsFocused() ? FRAME_MS : COVERED_MS);
  return <Cards listing={drawn} {...props} />;
}

const Cards = memo(function Cards({ listing, selectedId, onOpen }: CardListProps) {
  const { vehicles, stage, search } = listing;
  const styles = useStyles();
  const list = useRef<FlashListRef<Vehicle>>(null);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [stage, search]);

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
      ref={list}
      data={vehicles}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={idOf}
      drawDistance={150}
      maintainVisibleContentPosition={stayAtTop}
      keyboardDismissMode={dismissKeyboard}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={<EmptyBoard stage={stage} />}
    />
  );
});

const useStyles = makeStyles(({ space }) => ({
  row: { paddingHorizontal: space.md, paddingTop: 1, paddingBottom: space.xs - 1 },
}));
