import { isStillToArrive, type Vehicle } from '@keystand/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { useIsStranded } from '@/features/vehicle/use-is-stranded';
import { useTranslation } from '@/lib/i18n';
import { useStand } from '@/lib/session';
import { makeStyles } from '@/theme';
import { findVehicles, groupByStage, mostUrgentStage } from './arrange';
import { CarStrip } from './car-strip';
import { CardList } from './card-list';
import { StageTabs } from './stage-tabs';
import { useAnnouncement } from './use-announcement';
import { useOwnClaims } from './use-own-claims';

interface BoardProps {
  /** The whole site's. */
  vehicles: Vehicle[];
  selectedId: string | undefined;
  onOpen: (vehicle: Vehicle) => unknown;
}

const isGuestCall = ({ state, requestedByGuest }: Vehicle) =>
  state === 'release_requested' && requestedByGuest;

/** The active service's vehicles by stage, under a search of the whole site. */
export function Board({ vehicles, selectedId, onOpen }: BoardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const serviceId = useStand().service.id;
  const stages = groupByStage(vehicles, serviceId);
  const [stage, setStage] = useState(() => mostUrgentStage(stages));
  const [search, setSearch] = useState('');

  const stranded = vehicles.filter(useIsStranded());
  const sighted = vehicles.filter(({ sighting }) => sighting);
  useAnnouncement(vehicles.filter(isGuestCall), 'guestCalled');
  useAnnouncement(stranded, 'driverLeft');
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

  function open(vehicle: Vehicle) {
    if (search) setOpenedId(vehicle.id);
    onOpen(vehicle);
  }

  const found = findVehicles(vehicles, search);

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
      {!found ? (
        <>
          <StageTabs stages={stages} value={stage} onChange={setStage} />
          <CarStrip
            title={t('board.stillToArrive')}
            vehicles={vehicles.filter(isStillToArrive)}
            onOpen={onOpen}
          />
          <CarStrip title={t('board.toReassign')} vehicles={stranded} onOpen={onOpen} />
          <CarStrip title={t('board.toCheck')} vehicles={sighted} onOpen={onOpen} />
        </>
      ) : (
        <Text role="status" variant="caption" colour="muted" style={styles.inset}>
          {t('board.found', { count: found.length })}
        </Text>
      )}
      <CardList
        key={stage}
        stage={stage}
        vehicles={found ?? stages[stage]}
        search={found && search}
        selectedId={selectedId}
        onOpen={open}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  board: { flex: 1, gap: space.xs, paddingTop: space.sm },
  inset: { marginHorizontal: space.md },
}));
