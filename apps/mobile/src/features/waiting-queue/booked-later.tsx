import { customerName, type Vehicle } from '@keystand/shared';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { placeText } from '@/features/vehicle/place-text';
import { useBookedTime } from '@/features/vehicle/use-booked-time';
import { TICK_MS } from '@/features/vehicle/waiting';
import { useNow } from '@/lib/api';
import { useBoard } from '@/lib/board';
import { useForecast } from '@/lib/board/forecast';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useStand } from '@/lib/session';
import { makeStyles } from '@/theme';

/** The cars that will join the queue by themselves, in time for when their guests want them. */
export function BookedLater({ onOpen }: { onOpen: (vehicle: Vehicle) => unknown }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bookedTime = useBookedTime(useNow(TICK_MS));
  const { vehicles } = useBoard();
  const bookings = useForecast(useStand().site.id, (forecast) => forecast.bookings) ?? [];
  const booked = bookings.flatMap(({ vehicleId, bringAt }) =>
    vehicles
      .filter((car) => car.id === vehicleId && !car.releaseRequestedAt)
      .map((car) => ({ car, bringAt })),
  );
  if (booked.length === 0) return null;
  return (
    <Section title={t('checkOut.queue.later')} style={styles.section}>
      <Card divided>
        {booked.map(({ car, bringAt }) => (
          <ListRow
            key={car.id}
            icon="calendar-outline"
            tone="indigo"
            title={joined([bookedTime(bringAt), t('vehicle.token', { token: car.token })])}
            subtitle={joined([car.plate, customerName(car), placeText(car)])}
            onPress={() => onOpen(car)}
          />
        ))}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({ section: { padding: space.md } }));
