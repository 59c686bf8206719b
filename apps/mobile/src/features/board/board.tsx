import { isStillToArrive, type Vehicle } from '@keystand/shared';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { useStand } from '@/lib/session';
import { makeStyles } from '@/theme';
import { createSearch, groupByStage, mostUrgentStage } from './arrange';
import { CardList, type Listing } from './card-list';
import { StageTabs } from './stage-tabs';
import { StillToArrive } from './still-to-arrive';
import { useGuestCalls } from './use-guest-calls';
import { useOwnClaims } from './use-own-claims';

interface BoardProps {
  /** The whole site's. */
  vehicles: Vehicle[];
  selectedId: string | undefined;
  onOpen: (vehicle: Vehicle) => unknown;
}

/** The active service's vehicles by stage, under a search of the whole site. */
export function Board({ vehicles, selectedId, onOpen }: BoardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const serviceId = useStand().service.id;
  const stages = useMemo(() => groupByStage(vehicles, serviceId), [vehicles, serviceId]);
  const find = useMemo(() => createSearch(vehicles), [vehicles]);
  const [stage, setStage] = useState(() => mostUrgentStage(stages));
  const [search, setSearch] = useState('');

  useGuestCalls(vehicles);
  useOwnClaims(vehicles, ({ state }) => {
    setSearch('');
    if (state !== 'handed_over') setStage(state);
  });

  // The search has done its job once the car that was opened from it is handed over.
  const [openedId, setOpenedId] = useState<string>();
  function type(text: string) {
    setSearch(text);
    setOpenedId(undefined);
  }
  if (openedId && !vehicles.some(({ id, state }) => id === openedId && state !== 'handed_over')) type('');

  const open = useCallback(
    (vehicle: Vehicle) => {
      setOpenedId(vehicle.id);
      onOpen(vehicle);
    },
    [onOpen],
  );

  const listing = useMemo((): Listing => {
    const found = find(search);
    return found ? { vehicles: found, search } : { vehicles: stages[stage], stage };
  }, [find, search, stages, stage]);

  return (
    <View style={styles.board}>
      <SearchField
        label={t('board.search')}
        placeholder={t('board.searchHint')}
        maxLength={100}
        value={search}
        onChangeText={type}
        style={styles.inset}
      />
      {listing.stage ? (
        <>
          <StageTabs stages={stages} value={stage} onChange={setStage} />
          <StillToArrive vehicles={vehicles.filter(isStillToArrive)} onOpen={onOpen} />
        </>
      ) : (
        <Text role="status" variant="caption" colour="muted" style={styles.inset}>
          {t('board.found', { count: listing.vehicles.length })}
        </Text>
      )}
      <CardList listing={listing} selectedId={selectedId} onOpen={open} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  board: { flex: 1, gap: space.xs, paddingTop: space.sm },
  inset: { marginHorizontal: space.md },
}));
