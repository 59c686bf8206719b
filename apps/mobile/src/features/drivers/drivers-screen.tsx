import { isActiveJob, isAssignable, type Driver, type Vehicle } from '@keystand/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { LoadedBoard } from '@/components/loaded-board';
import { Loading } from '@/components/loading';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useSteps } from '@/features/vehicle-steps/use-steps';
import { byName } from '@/features/vehicle/use-assignable-drivers';
import { useDrivers } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { DriverCard } from './driver-card';
import { jobsOf } from './duty';

export function DriversScreen() {
  const { t } = useTranslation();
  const { drivers, status, error, retry } = useDrivers();
  return (
    <Screen title={t('drivers.title')}>
      {status === 'loading' && <Loading />}
      {status === 'error' && <ErrorState error={error} onRetry={retry} />}
      {status === 'ready' && (
        <LoadedBoard>{(vehicles) => <Team drivers={drivers} vehicles={vehicles} />}</LoadedBoard>
      )}
    </Screen>
  );
}

function Team({ drivers, vehicles }: { drivers: Driver[]; vehicles: Vehicle[] }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const { start, sheet } = useSteps();
  const onDuty = drivers.filter((driver) => driver.onDuty);
  // Those on duty when the screen opened stay on top, so that no card moves from under a thumb.
  const [onTop] = useState(() => new Set(onDuty.map(({ id }) => id)));

  if (drivers.length === 0) {
    const toAdmin = <Button label={t('drivers.openAdmin')} onPress={() => router.push('/admin')} />;
    return (
      <EmptyState
        icon="people-outline"
        title={t('drivers.none')}
        hint={t('drivers.noneHint')}
        action={role === 'manager' && toAdmin}
      />
    );
  }

  const active = vehicles.filter(isActiveJob);
  const team = [...drivers].sort((a, b) => Number(onTop.has(b.id)) - Number(onTop.has(a.id)) || byName(a, b));

  return (
    <>
      <Text role="status" variant="label" colour="muted">
        {t('drivers.summary', { onDuty: onDuty.length, available: drivers.filter(isAssignable).length })}
      </Text>
      {team.map((driver) => (
        <DriverCard
          key={driver.id}
          driver={driver}
          jobs={jobsOf(driver.id, active)}
          onReassign={(job) => start('reassign', job)}
        />
      ))}
      {sheet}
    </>
  );
}
