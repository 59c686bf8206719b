import { formatMinutes, stayMinutes, type Vehicle, waitingSince } from '@keystand/shared';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { TapShield } from '@/components/tap-shield';
import { Touchable } from '@/components/touchable';
import { SightingNotice } from '@/features/vehicle-steps/sighting-notice';
import { StepButton } from '@/features/vehicle-steps/step-button';
import { stepsFor, type VehicleStep } from '@/features/vehicle-steps/steps';
import { Facts } from '@/features/vehicle/facts';
import { Identity } from '@/features/vehicle/identity';
import { type Mark, Marks, useMarks } from '@/features/vehicle/marks';
import { placeText } from '@/features/vehicle/place-text';
import { guestWaitingSince, TICK_MS } from '@/features/vehicle/waiting';
import { useNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useUser } from '@/lib/session';
import { makeStyles } from '@/theme';
import { taskOf } from './duty';

interface JobCardProps {
  vehicle: Vehicle;
  /** Its place in the list. A job that has just moved under a finger takes no tap. */
  index: number;
  isNew: boolean;
  disabled: boolean;
  onOpen: (vehicle: Vehicle) => void;
  onStep: (step: VehicleStep, vehicle: Vehicle) => unknown;
}

/** One car, what a driver needs to find it, and the one thing to do next. */
export function JobCard({ vehicle, index, isNew, disabled, onOpen, onStep }: JobCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow(TICK_MS);
  const marks = useMarks(vehicle, now);
  const [step] = stepsFor(useUser(), vehicle, false);
  const name = t('vehicle.token', { token: vehicle.token });
  const task = taskOf(vehicle);
  const since = guestWaitingSince(vehicle, now);
  const news: (Mark | false)[] = [
    isNew && { label: t('drivers.newJob'), icon: 'sparkles-outline', tone: 'accent' },
    vehicle.stillToArrive && {
      label: t('drivers.paid'),
      icon: 'checkmark-circle-outline',
      tone: 'success',
    },
  ];

  return (
    <Card role="group" aria-label={name} style={[styles.card, isNew && styles.fresh]}>
      <Touchable
        aria-label={joined([name, vehicle.plate, t(`drivers.task.${task}`)], ', ')}
        onPress={() => onOpen(vehicle)}
      >
        <Identity vehicle={vehicle}>
          {vehicle.fetchStatus !== 'at_desk' && (
            <Pill label={t(`drivers.task.${task}`)} tone={task === 'fetch' ? 'warning' : 'accent'} />
          )}
        </Identity>
      </Touchable>
      <Marks marks={[...news.filter((mark) => mark !== false), ...marks]} />
      <Facts
        facts={[
          { label: t('vehicle.place'), value: waitingSince(vehicle) && placeText(vehicle) },
          { label: t('vehicle.field.keyHook'), value: step && vehicle.keyHook },
          { label: t('drivers.waiting'), value: since && formatMinutes(stayMinutes(since, now)) },
        ]}
      />
      <SightingNotice vehicle={vehicle} />
      {step && (
        <StepButton
          step={step}
          variant={step === 'take' ? 'secondary' : 'primary'}
          disabled={disabled}
          onPress={() => onStep(step, vehicle)}
          style={step !== 'take' && styles.tall}
        />
      )}
      <TapShield key={`${vehicle.id} ${index}`} />
    </Card>
  );
}

const useStyles = makeStyles(({ colours, space, tints }) => ({
  card: { paddingHorizontal: space.sm, paddingVertical: space.sm },
  fresh: {
    borderColor: colours.accent,
    boxShadow: `0 0 0 1px ${colours.accent}, 0 0 0 5px ${tints.accent.border}`,
  },
  tall: { minHeight: 64 },
}));
