import { isStillToArrive, openStates, type Vehicle } from '@keystand/shared';
import { useIsFocused } from 'expo-router';
import { memo, useMemo, useState } from 'react';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { View } from '@/components/view';
import { useTranslation } from '@/lib/i18n';
import { useStand } from '@/lib/session';
import { useDebounced } from '@/lib/use-debounced';
import { useHandler } from '@/lib/use-handler';
import { useUnhurried } from '@/lib/use-unhurried';
import { makeStyles } from '@/theme';
import { findVehicles, groupByStage, mostUrgentStage } from './arrange';
import { CardList } from './card-list';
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

const FRAME_MS = 16;

/** The active service's vehicles by stage, under a search of the whole site. */
export function Board({ vehicles, ...props }: BoardProps) {
  return <DrawnBoard {...props} vehicles={useUnhurried(vehicles, useIsFocused())} />;
}

const DrawnBoard = memo(function DrawnBoard({ vehicles, selectedId, onOpen }: BoardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const serviceId = useStand().service.id;
  const stages = useMemo(() => groupByStage(vehicles, serviceId), [vehicles, serviceId]);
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

  const open = useHandler((vehicle: Vehicle) => {
    if (search) setOpenedId(vehicle.id);
    onOpen(vehicle);
  });

  // A letter shows at once, and its cards a frame later. FlashList changes its layouts as it renders, so the
  // interruptible render of `useDeferredValue` would crash it.
  const searched = useDebounced(search, FRAME_MS);
  const found = useMemo(() => findVehicles(vehicles, searched), [vehicles, searched]);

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
          <StillToArrive vehicles={vehicles.filter(isStillToArrive)} onOpen={onOpen} />
        </>
      ) : (
        <Text role="status" variant="caption" colour="muted" style={styles.inset}>
          {t('board.found', { count: found.length })}
        </Text>
      )}
      <View style={styles.lists}>
        {openStates.map((state) => {
          const results = state === stage ? found : undefined;
          return (
            <CardList
              key={state}
              shown={state === stage}
              stage={state}
              vehicles={results ?? stages[state]}
              search={results && searched}
              selectedId={selectedId}
              onOpen={open}
            />
          );
        })}
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ space }) => ({
  board: { flex: 1, gap: space.xs, paddingTop: space.sm },
  lists: { flex: 1 },
  inset: { marginHorizontal: space.md },
}));
