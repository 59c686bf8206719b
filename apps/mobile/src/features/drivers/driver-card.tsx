import { canDo, type Driver, type Vehicle } from '@keystand/shared';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { assignAction } from '@/features/vehicle-steps/steps';
import { placeText } from '@/features/vehicle/place-text';
import { useIsUnshown } from '@/features/vehicle/shown-jobs';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useUser } from '@/lib/session';
import { makeStyles } from '@/theme';
import { dutyStatus, dutyTones, taskOf } from './duty';
import { DutyToggles } from './duty-toggles';

interface DriverCardProps {
  driver: Driver;
  jobs: Vehicle[];
  onReassign: (job: Vehicle) => unknown;
}

export function DriverCard({ driver, jobs, onReassign }: DriverCardProps) {
  const { t } = useTranslation();
  const status = dutyStatus(driver);
  return (
    <Card divided role="group" aria-label={driver.name}>
      <ListRow
        leading={<Avatar name={driver.name} presence={dutyTones[status]} />}
        title={driver.name}
        subtitle={joined([t(`drivers.status.${status}`), t('drivers.jobs', { count: jobs.length })])}
      />
      <DutyToggles driver={driver} openJobs={jobs.length} />
      {jobs.map((job) => (
        <JobRow key={job.id} job={job} onReassign={() => onReassign(job)} />
      ))}
    </Card>
  );
}

function JobRow({ job, onReassign }: { job: Vehicle; onReassign: () => unknown }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const { token, plate, fetchStatus } = job;
  const unshown = useIsUnshown(job) && t('floor.unshown');
  const progress = fetchStatus
    ? t(`terms.fetch.${fetchStatus}`)
    : joined([t(`drivers.task.${taskOf(job)}`), placeText(job)]);
  return (
    <View style={styles.job}>
      <Touchable
        aria-label={joined([t('vehicle.token', { token }), plate, progress, unshown], ', ')}
        onPress={() => router.push(`/vehicle/${job.id}`)}
        style={styles.words}
      >
        <Text variant="label">
          <Text variant="heading">{token}</Text> · {plate}
        </Text>
        <Text variant="caption" colour="muted">
          {progress}
        </Text>
        {!!unshown && <Pill tone="danger" icon="eye-off-outline" label={unshown} />}
      </Touchable>
      {canDo(user, assignAction(job), job) && (
        <Button
          compact
          variant="secondary"
          label={t('drivers.reassign')}
          aria-label={t('drivers.reassignToken', { token })}
          onPress={onReassign}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  job: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    rowGap: space.xxs,
    paddingVertical: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
}));
