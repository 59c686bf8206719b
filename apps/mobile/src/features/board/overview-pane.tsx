import { fetchQueue, isInHand, isUnassignedJob, type Vehicle } from '@keystand/shared';
import { ScrollView, View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { keyboardScrollable } from '@/components/keyboard-scrollable';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { dutyStatus, dutyTones, jobsOf, taskOf } from '@/features/drivers/duty';
import { SiteLoad, useWatchedSites } from '@/features/sites/site-load';
import type { StartStep } from '@/features/vehicle-steps/use-steps';
import { QueueList } from '@/features/waiting-queue/queue-list';
import { useBoard, useDrivers } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { selectService, useStand } from '@/lib/session';
import { makeStyles, useTheme } from '@/theme';
import { deskQueue } from './arrange';

const QUEUE_WIDTH = 400;
const SIDE_WIDTH = 320;

interface OverviewPaneProps {
  width: number;
  /** False while the list beside it shows the queue. */
  withQueue: boolean;
  onOpen: (vehicle: Vehicle) => unknown;
  start: StartStep;
}

/** What a wide window shows while no car is open: the queue, the drivers and, for a manager, every site. */
export function OverviewPane({ width, withQueue, onOpen, start }: OverviewPaneProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { vehicles, status } = useBoard();
  const isBeside = width >= (QUEUE_WIDTH + SIDE_WIDTH) * useTheme().textScale;
  const waiting = fetchQueue(vehicles);
  const unassigned = waiting.filter(isUnassignedJob).length;

  return (
    <View style={[styles.fill, isBeside && styles.beside]}>
      {withQueue && status === 'ready' && (
        <View role="region" aria-label={t('checkOut.queue.title')} style={styles.queue}>
          <View style={styles.heading}>
            <Text role="heading" aria-level={2} variant="heading">
              {t('checkOut.queue.title')}
            </Text>
            <Text variant="secondary" colour="muted">
              {joined([
                t('checkOut.queue.waiting', { count: waiting.length }),
                unassigned > 0 && t('checkOut.queue.unassigned', { count: unassigned }),
              ])}
            </Text>
          </View>
          <QueueList
            queue={deskQueue(vehicles)}
            onOpen={onOpen}
            start={start}
            empty={
              <EmptyState
                icon="notifications-outline"
                tone="neutral"
                title={t('board.emptyStage.release_requested')}
                hint={t('board.emptyStageHint.release_requested')}
              />
            }
          />
        </View>
      )}
      <View style={withQueue && isBeside ? styles.side : styles.fill}>
        <ScrollView {...keyboardScrollable} contentContainerStyle={styles.sections}>
          <DriversOnDuty vehicles={vehicles} />
          <Sites />
        </ScrollView>
      </View>
    </View>
  );
}

function DriversOnDuty({ vehicles }: { vehicles: Vehicle[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { drivers, status } = useDrivers();
  const onDuty = drivers.filter((driver) => driver.onDuty);
  if (status !== 'ready') return null;

  function workOf(driverId: string) {
    const jobs = jobsOf(driverId, vehicles).filter(isInHand);
    return (['fetch', 'park'] as const).map((task) => {
      const tokens = jobs.filter((job) => taskOf(job) === task).map(({ token }) => token);
      return tokens.length > 0 && `${t(`drivers.task.${task}`)}: ${tokens.join(', ')}`;
    });
  }

  return (
    <Section
      title={t('drivers.onDuty')}
      hint={onDuty.length === 0 ? t('drivers.noneAvailable') : undefined}
      style={styles.section}
    >
      {onDuty.length > 0 && (
        <Card divided>
          {onDuty.map((driver) => (
            <View key={driver.id} role="group" aria-label={driver.name} style={[styles.row, styles.driver]}>
              <Avatar name={driver.name} presence={dutyTones[dutyStatus(driver)]} />
              <View style={styles.fill}>
                <Text variant="label">{driver.name}</Text>
                <Text variant="caption" colour="muted">
                  {joined([!driver.available && t('drivers.status.unavailable'), ...workOf(driver.id)]) ||
                    t('drivers.jobs', { count: 0 })}
                </Text>
              </View>
            </View>
          ))}
        </Card>
      )}
    </Section>
  );
}

function Sites() {
  const { t } = useTranslation();
  const styles = useStyles();
  const here = useStand().site.id;
  const sites = useWatchedSites();
  if (sites.length === 0) return null;
  return (
    <Section title={t('checkOut.queue.sites')} style={styles.section}>
      <Card divided>
        {sites.map(({ id, name, services: [service] }) => {
          const line = (
            <View role="group" aria-label={name} style={styles.row}>
              <Text variant="label" colour={id === here ? 'text' : 'link'}>
                {name}
              </Text>
              <SiteLoad siteId={id} />
            </View>
          );
          return service && id !== here ? (
            <Touchable key={id} onPress={() => selectService(id, service.id)}>
              {line}
            </Touchable>
          ) : (
            <View key={id}>{line}</View>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ colours, space, textScale }) => ({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  queue: { flex: 2, borderRightWidth: 1, borderBottomWidth: 1, borderColor: colours.divider },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  side: { width: SIDE_WIDTH * textScale },
  sections: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, padding: space.sm },
  section: { flexGrow: 1, flexShrink: 1, flexBasis: SIDE_WIDTH },
  row: { paddingVertical: space.sm },
  driver: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
