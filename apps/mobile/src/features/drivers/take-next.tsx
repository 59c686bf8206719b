import { isUnassignedJob, type Vehicle } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/button';
import { DOUBLE_TAP_MS } from '@/components/tap-shield';
import { assignAction } from '@/features/vehicle-steps/steps';
import { byUrgency } from '@/features/vehicle/waiting';
import { errorText, hasCode } from '@/lib/api';
import { currentBoard } from '@/lib/board';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { submitCommand } from '@/lib/queue';
import { useUser } from '@/lib/session';
import { toast } from '@/lib/toast';

/** The jobs that a driver may take, the most urgent first. The board has the last word on `leftByOthers`. */
export const freeJobs = (board: Vehicle[], leftByOthers: Vehicle[]) =>
  [
    ...board.filter(isUnassignedJob),
    ...leftByOthers.filter(
      (job) => !board.some(({ id, version }) => id === job.id && version !== job.version),
    ),
  ].sort(byUrgency);

const copyOf = ({ id, version }: Vehicle) => `${id} ${version}`;

/** Where a colleague was quicker, it goes on to the next car, so two drivers who tap at once get one each. */
async function takeFirstFree(driverId: string, leftByOthers: Vehicle[], tried: string[] = []) {
  const job = freeJobs(currentBoard(), leftByOthers).find((free) => !tried.includes(copyOf(free)));
  if (!job) return null;
  try {
    return await submitCommand(job, { action: assignAction(job), driverId });
  } catch (error) {
    if (!hasCode(error, 'stale_version', 'forbidden', 'not_found')) throw error;
    return takeFirstFree(driverId, leftByOthers, [...tried, copyOf(job)]);
  }
}

interface TakeNextProps {
  waiting: number;
  leftByOthers: Vehicle[];
  /** The driver has a car in hand, whose own button is then the main one. */
  isAtWork: boolean;
  onTaken: (job: Vehicle) => unknown;
}

export function TakeNext({ waiting, leftByOthers, isAtWork, onTaken }: TakeNextProps) {
  const { t } = useTranslation();
  const { id } = useUser();

  async function take() {
    const taken = await takeFirstFree(id, leftByOthers);
    if (!taken) return toast(t('checkOut.allTaken'), 'info');
    haptics.light();
    toast(t(taken.pending ? 'vehicle.done.askedFor' : 'vehicle.done.take', { token: taken.vehicle.token }));
    onTaken(taken.vehicle);
  }
  const { mutate, isPending } = useMutation({
    mutationFn: () => Promise.all([take(), new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]),
    onError: (error) => toast(errorText(error), 'error'),
  });

  return (
    <Button
      variant={isAtWork ? 'secondary' : 'primary'}
      icon="hand-right-outline"
      label={`${t('checkOut.takeNext')} (${waiting})`}
      aria-label={t('checkOut.takeNext')}
      busy={isPending}
      onPress={mutate}
    />
  );
}
