import type { Vehicle } from '@keystand/shared';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { TicketOffer } from '@/features/guest-ticket/ticket-offer';
import { useSteps } from '@/features/vehicle-steps/use-steps';
import { TICK_MS } from '@/features/vehicle/waiting';
import { QueueBars } from '@/features/waiting-queue/queue-bars';
import { useNow } from '@/lib/api';
import { currentBoard } from '@/lib/board';
import { useStand } from '@/lib/session';
import { makeStyles, useWidth } from '@/theme';
import { groupByStage, openingStage } from './arrange';
import { Board } from './board';
import { DetailPane } from './detail-pane';
import { OverviewPane } from './overview-pane';
import { useOwnClaims } from './use-own-claims';

const unlessHandedOver = (vehicleId: string | undefined) =>
  currentBoard().find(({ id, state }) => id === vehicleId && state !== 'handed_over')?.id;

/** Home's list and, in a wide window, the open car or the overview beside it. */
export function Panes({ vehicles, listWidth }: { vehicles: Vehicle[]; listWidth: number }) {
  const styles = useStyles();
  const { wide, width } = useWidth();
  const { start, sheet } = useSteps();
  const stages = groupByStage(vehicles, useStand().service.id, useNow(TICK_MS));
  const [stage, setStage] = useState(() => openingStage(stages, wide));
  const [openedId, setOpenedId] = useState<string>();
  const selectedId = wide ? openedId : undefined;
  const isQueueInSight = stage === 'release_requested' || (wide && !selectedId);

  useOwnClaims(vehicles, ({ state }) => state !== 'handed_over' && setStage(state));
  // Back from a payment, the pane returns to the queue.
  useFocusEffect(useCallback(() => setOpenedId(unlessHandedOver), []));

  function open({ id }: Vehicle) {
    Keyboard.dismiss();
    if (wide) setOpenedId(id);
    else router.navigate(`/vehicle/${id}`);
  }

  return (
    <View style={styles.panes}>
      <View style={wide ? { width: listWidth } : styles.alone}>
        <Board
          vehicles={vehicles}
          stages={stages}
          stage={stage}
          onStage={setStage}
          selectedId={selectedId}
          onOpen={open}
          start={start}
        >
          {!isQueueInSight && <QueueBars queue={stages.release_requested} start={start} />}
        </Board>
        <TicketOffer style={styles.offer} />
      </View>
      {wide && (
        <View style={styles.second}>
          {selectedId ? (
            <DetailPane vehicleId={selectedId} onClose={() => setOpenedId(undefined)} />
          ) : (
            <OverviewPane
              width={width - listWidth}
              withQueue={stage !== 'release_requested'}
              onOpen={open}
              start={start}
            />
          )}
        </View>
      )}
      {sheet}
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  offer: { marginHorizontal: space.md, marginVertical: space.xs },
  panes: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1 },
  second: { flex: 1, borderLeftWidth: 1, borderColor: colours.divider },
}));
