import { billAt, type OpenState, searchVehicles, type Vehicle } from '@keystand/shared';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { ScanOut } from '@/features/scan-out/scan-out';
import type { StartStep } from '@/features/vehicle-steps/use-steps';
import { FreeSpaces } from '@/features/vehicle/free-spaces';
import { useIsStranded } from '@/features/vehicle/use-is-stranded';
import { QueueList } from '@/features/waiting-queue/queue-list';
import { serverNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import type { Stages } from './arrange';
import { CarStrip } from './car-strip';
import { CardList } from './card-list';
import { EmptyBoard } from './empty-board';
import { StageTabs } from './stage-tabs';
import { useAnnouncement } from './use-announcement';
import { useOwnClaims } from './use-own-claims';

interface BoardProps {
  /** The whole site's. */
  vehicles: Vehicle[];
  stages: Stages;
  stage: OpenState;
  onStage: (stage: OpenState) => void;
  selectedId: string | undefined;
  onOpen: (vehicle: Vehicle) => unknown;
  start: StartStep;
  /** Stands under a stage's list. */
  children: ReactNode;
}

/** The vehicles by stage, under a search of the whole site. */
export function Board({ vehicles, stages, stage, onStage, selectedId, onOpen, start, children }: BoardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  // The field takes the focus by mounting again, since the scanner holds it until it has closed.
  const [timesFocused, setTimesFocused] = useState(0);

  const stranded = vehicles.filter(useIsStranded());
  const sighted = vehicles.filter(({ sighting }) => sighting);
  useAnnouncement(stranded);
  useOwnClaims(vehicles, () => setSearch(''));

  // The search has done its job once the car that was picked from it is handed over.
  const [pickedId, setPickedId] = useState<string>();
  function type(text: string) {
    setSearch(text);
    setPickedId(undefined);
  }
  if (pickedId && !vehicles.some(({ id, state }) => id === pickedId && state !== 'handed_over')) type('');

  function open(vehicle: Vehicle) {
    if (search) setPickedId(vehicle.id);
    onOpen(vehicle);
  }

  const startFromSearch: StartStep = (step, vehicle, ...seen) => {
    Keyboard.dismiss();
    setPickedId(vehicle.id);
    return start(step, vehicle, ...seen);
  };

  function openAtNextStep(vehicle: Vehicle) {
    const isToPay = vehicle.state === 'release_requested' && billAt(vehicle, serverNow()).owedMinor > 0;
    return isToPay ? start('collect', vehicle) : onOpen(vehicle);
  }

  const found = searchVehicles(vehicles, search);

  return (
    <View style={styles.board}>
      <View style={[styles.finders, styles.inset]}>
        <SearchField
          key={timesFocused}
          autoFocus={timesFocused > 0}
          label={t('board.search')}
          placeholder={t('board.searchHint')}
          maxLength={200}
          value={search}
          onChangeText={type}
          style={styles.search}
        />
        <ScanOut onCar={openAtNextStep} onSearch={() => setTimesFocused(timesFocused + 1)} />
      </View>
      {found ? (
        <Text role="status" variant="caption" colour="muted" style={styles.inset}>
          {t('board.found', { count: found.length })}
        </Text>
      ) : (
        <StageTabs stages={stages} value={stage} onChange={onStage} />
      )}
      {!found && stage !== 'release_requested' && <FreeSpaces />}
      {found || stage !== 'release_requested' ? (
        <CardList
          key={stage}
          stage={stage}
          vehicles={found ?? stages[stage]}
          search={found && search}
          selectedId={selectedId}
          onOpen={open}
          start={startFromSearch}
        />
      ) : (
        <QueueList
          queue={stages[stage]}
          selectedId={selectedId}
          onOpen={onOpen}
          start={start}
          empty={<EmptyBoard stage={stage} />}
        />
      )}
      {/* These come and go, so they stand under the list, where they move no row. */}
      {!found && (
        <>
          <CarStrip title={t('board.toReassign')} vehicles={stranded} onOpen={onOpen} />
          <CarStrip title={t('board.toCheck')} vehicles={sighted} onOpen={onOpen} />
          {children}
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  board: { flex: 1, gap: 6, paddingTop: space.xs },
  inset: { marginHorizontal: space.md },
  finders: { flexDirection: 'row', gap: space.xs },
  search: { flex: 1 },
}));
