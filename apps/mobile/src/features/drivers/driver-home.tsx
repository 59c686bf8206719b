import { isAssignable, isInHand, isUnassignedJob, keeperOf, type Vehicle } from '@keystand/shared';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { CountBadge } from '@/components/count-badge';
import { EmptyState } from '@/components/empty-state';
import { HomeHeader } from '@/components/home-header';
import { ListCell } from '@/components/list-cell';
import { LoadedBoard } from '@/components/loaded-board';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { TapShield } from '@/components/tap-shield';
import { Text } from '@/components/text';
import type { VehicleStep } from '@/features/vehicle-steps/steps';
import { useSteps } from '@/features/vehicle-steps/use-steps';
import { FreeSpaces } from '@/features/vehicle/free-spaces';
import { ReportShown } from '@/features/vehicle/shown-jobs';
import { usePlaces } from '@/features/vehicle/use-places';
import { VehicleCard } from '@/features/vehicle/vehicle-card';
import { useOwnDuty } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useTheme, useWidth } from '@/theme';
import { dutyStatus, dutyTones, jobsOf } from './duty';
import { DutyToggles } from './duty-toggles';
import { JobCard } from './job-card';
import { JobsElsewhere, useOtherJobs } from './other-jobs';
import { freeJobs, TakeNext } from './take-next';
import { useNewJobs } from './use-new-jobs';

type Group = 'myJobs' | 'leftByMe' | 'unassigned' | 'parkedByMe';
type JobListRow =
  { kind: 'duty' } | { kind: 'heading'; group: Group; count: number } | { kind: Group; vehicle: Vehicle };

const DUTY: JobListRow = { kind: 'duty' };

const rowsOf = (group: Group, vehicles: Vehicle[]): JobListRow[] =>
  vehicles.length === 0 && group !== 'myJobs'
    ? []
    : [
        { kind: 'heading', group, count: vehicles.length },
        ...vehicles.map((vehicle) => ({ kind: group, vehicle })),
      ];

function keyOf(row: JobListRow) {
  if (row.kind === 'duty') return row.kind;
  return row.kind === 'heading' ? row.group : `${row.kind} ${row.vehicle.id}`;
}
const kindOf = (row: JobListRow) => row.kind;
const isDelivered = ({ fetchStatus }: Vehicle) => Number(fetchStatus === 'at_desk');
/** Enough of a card to read its token or its button. */
const IN_VIEW = { itemVisiblePercentThreshold: 40 };
const openVehicle = ({ id }: Vehicle) => router.navigate(`/vehicle/${id}`);

export function DriverHome() {
  const { t } = useTranslation();
  return (
    <Screen title={t('drivers.myJobs')} header={<HomeHeader />} scroll={false}>
      <LoadedBoard>{(vehicles) => <JobList vehicles={vehicles} />}</LoadedBoard>
    </Screen>
  );
}

function JobList({ vehicles }: { vehicles: Vehicle[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cramped } = useTheme();
  const { narrow, medium } = useWidth();
  const me = useOwnDuty();
  const status = dutyStatus(me);
  const { start, sheet } = useSteps();
  const list = useRef<FlashListRef<JobListRow>>(null);
  const [rowsInView, setRowsInView] = useState<(number | null)[]>([]);
  usePlaces({ isParking: vehicles.some(({ state }) => state === 'in_route') });

  const toConfirm = vehicles.filter(
    (car) => car.driverId === null && keeperOf(car) === me.id && !isUnassignedJob(car),
  );
  const jobs = [...toConfirm, ...jobsOf(me.id, vehicles)].sort((a, b) => isDelivered(a) - isDelivered(b));
  const { isNew, markSeen } = useNewJobs(jobs);
  const newJobs = jobs.filter(isNew).length;
  const { elsewhere, leftByOthers } = useOtherJobs(me.id);
  const free = freeJobs(vehicles, leftByOthers);
  const myJobs = rowsOf('myJobs', jobs);
  // A small phone has room for the switches or for a job's button, and the job matters more.
  const jobsLead = (narrow || cramped) && jobs.length > 0;
  const rows = [
    ...(jobsLead ? [...myJobs, DUTY] : [DUTY, ...myJobs]),
    ...rowsOf(
      'leftByMe',
      vehicles.filter((car) => car.sighting?.driverId === me.id && keeperOf(car) !== me.id),
    ),
    ...rowsOf('unassigned', free),
    ...rowsOf(
      'parkedByMe',
      vehicles.filter(({ state, driverId }) => state === 'parked' && driverId === me.id).reverse(),
    ),
  ];

  function openJob(job: Vehicle) {
    markSeen(job);
    openVehicle(job);
  }

  function takeStep(step: VehicleStep, job: Vehicle) {
    markSeen(job);
    return start(step, job);
  }

  function showTaken(job: Vehicle) {
    markSeen(job);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderRow(row: JobListRow, index: number) {
    if (row.kind === 'duty') {
      return (
        <>
          <Card divided>
            <DutyToggles driver={me} openJobs={jobs.length} />
          </Card>
          <FreeSpaces style={styles.spaces} />
        </>
      );
    }
    if (row.kind === 'parkedByMe' || row.kind === 'leftByMe')
      return <VehicleCard vehicle={row.vehicle} onPress={openVehicle} />;
    if (row.kind === 'heading') {
      return (
        <>
          <View style={styles.heading}>
            <Text role="heading" aria-level={2} variant="heading">
              {t(`drivers.${row.group}`)}
            </Text>
            <CountBadge count={row.count} />
            {row.group === 'myJobs' && newJobs > 0 && (
              <Pill tone="accent" icon="sparkles-outline" label={t('drivers.newJobs', { count: newJobs })} />
            )}
          </View>
          {row.group === 'leftByMe' && <Notice message={t('floor.leftByMeHint')} />}
          {row.group === 'unassigned' && !isAssignable(me) && <Notice message={t('drivers.cannotTake')} />}
          {row.group === 'myJobs' && elsewhere.map((site) => <JobsElsewhere key={site.siteId} {...site} />)}
          {row.count === 0 && elsewhere.length === 0 && (
            <EmptyState
              icon={status === 'available' ? 'checkmark-done-outline' : 'cafe-outline'}
              tone={dutyTones[status]}
              title={t('drivers.noJobs')}
              hint={t(`drivers.noJobsHint.${status}`)}
            />
          )}
        </>
      );
    }
    const { kind, vehicle } = row;
    return (
      <JobCard
        vehicle={vehicle}
        index={index}
        isNew={kind === 'myJobs' && isNew(vehicle)}
        disabled={kind === 'unassigned' && !isAssignable(me)}
        onOpen={kind === 'myJobs' ? openJob : openVehicle}
        onStep={takeStep}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        CellRendererComponent={ListCell}
        keyExtractor={keyOf}
        getItemType={kindOf}
        maintainVisibleContentPosition={{ disabled: true }}
        viewabilityConfig={IN_VIEW}
        onViewableItemsChanged={({ viewableItems }) => setRowsInView(viewableItems.map(({ index }) => index))}
        renderItem={({ item, index }) => <View style={styles.row}>{renderRow(item, index)}</View>}
        contentContainerStyle={styles.list}
      />
      {rows.map(
        (row, index) =>
          row.kind === 'myJobs' &&
          rowsInView.includes(index) && <ReportShown key={row.vehicle.id} vehicle={row.vehicle} />,
      )}
      {free.length > 0 && isAssignable(me) && (
        <View style={[styles.footer, !medium && styles.docked]}>
          <TakeNext
            waiting={free.length}
            leftByOthers={leftByOthers}
            isAtWork={jobs.some(isInHand)}
            onTaken={showTaken}
          />
          <TapShield />
        </View>
      )}
      {sheet}
    </>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  docked: {
    borderTopWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.card,
  },
  list: { paddingTop: 6, paddingBottom: space.sm },
  spaces: { marginHorizontal: -space.md },
  row: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
}));
