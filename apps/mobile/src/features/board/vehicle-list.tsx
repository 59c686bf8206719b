import { isStillToArrive, type Vehicle } from '@keystand/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { useStand } from '@/lib/session';
import { makeStyles } from '@/theme';
import { createSearch, groupByStage } from './arrange';
import { EmptyBoard } from './empty-board';
import { StageTabs } from './stage-tabs';
import { StillToArrive } from './still-to-arrive';
import { useGuestCalls } from './use-guest-calls';
import { useStage } from './use-stage';
import { VehicleCard } from './vehicle-card';

interface VehicleListProps {
  /** The whole site's. */
  vehicles: Vehicle[];
  selectedId: string | undefined;
  onOpen: (vehicle: Vehicle) => unknown;
}

const idOf = ({ id }: Vehicle) => id;
/** By default the list would scroll to hide a vehicle that arrives at its top. */
const stayAtTop = { disabled: true };

export function VehicleList({ vehicles, selectedId, onOpen }: VehicleListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const serviceId = useStand().service.id;
  const stages = useMemo(() => groupByStage(vehicles, serviceId), [vehicles, serviceId]);
  const [stage, setStage] = useStage(vehicles, stages);
  useGuestCalls(vehicles);

  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const search = useMemo(() => createSearch(vehicles), [vehicles]);
  const found = useMemo(() => search(query), [search, query]);

  const list = useRef<FlashListRef<Vehicle>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [stage, query]);

  const renderItem = useCallback(
    ({ item }: { item: Vehicle }) => (
      <View style={styles.row}>
        <VehicleCard vehicle={item} selected={item.id === selectedId} onPress={onOpen} />
      </View>
    ),
    [styles, selectedId, onOpen],
  );

  return (
    <View style={styles.board}>
      <SearchField
        label={t('board.search')}
        placeholder={t('board.searchHint')}
        maxLength={100}
        value={typed}
        onChangeText={setTyped}
        style={styles.inset}
      />
      {found ? (
        <Text role="status" variant="caption" colour="muted" style={styles.inset}>
          {t('board.found', { count: found.length })}
        </Text>
      ) : (
        <>
          <StageTabs stages={stages} value={stage} onChange={setStage} />
          <StillToArrive vehicles={vehicles.filter(isStillToArrive)} onOpen={onOpen} />
        </>
      )}
      <FlashList
        ref={list}
        data={found ?? stages[stage]}
        renderItem={renderItem}
        keyExtractor={idOf}
        maintainVisibleContentPosition={stayAtTop}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyBoard vehicles={vehicles} stage={found ? undefined : stage} />}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  board: { flex: 1, gap: space.xs, paddingTop: space.sm },
  inset: { marginHorizontal: space.md },
  row: { paddingHorizontal: space.md, paddingTop: 1, paddingBottom: space.xs - 1 },
}));
