import { eventAuthor, eventText, timelineOf } from '@/features/vehicle/event-text';
import { useVehicleDetail } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import type { QueueEntry } from '@/lib/queue/entry';
import { useFormat } from '@/lib/use-format';
import { StepRow } from './step-row';

/** What others did to the vehicle that the author of a refused step had not seen. */
export function RivalChanges({ refused }: { refused: QueueEntry }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { vehicle } = useVehicleDetail(refused.vehicle.id);
  const { author, occurredAt, seenUntil = occurredAt } = refused;
  if (!vehicle) return null;
  return timelineOf(vehicle)
    .filter(
      ({ byUserId, at, recordedAt }) => byUserId !== author.id && (at > seenUntil || recordedAt > occurredAt),
    )
    .map((event) => (
      <StepRow
        key={event.id}
        icon={{ name: 'person-outline', colour: 'muted' }}
        title={eventText(event, vehicle, t, money)}
        at={event.at}
        note={eventAuthor(event, vehicle, t)}
      />
    ));
}
