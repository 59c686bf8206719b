import type { Vehicle } from '@keystand/shared';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/chip';
import { TapShield } from '@/components/tap-shield';
import { Text } from '@/components/text';
import { useDriverName } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { makeStyles } from '@/theme';

interface CarStripProps {
  title: string;
  vehicles: Vehicle[];
  onOpen: (vehicle: Vehicle) => unknown;
}

/** A few cars that the desk should see whichever tab is open. */
export function CarStrip({ title, vehicles, onOpen }: CarStripProps) {
  const styles = useStyles();
  if (vehicles.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.strip}>
      <Text variant="tag" tone="warning">
        {title}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.cars}>
        {vehicles.map((vehicle) => (
          <CarChip key={vehicle.id} vehicle={vehicle} onPress={() => onOpen(vehicle)} />
        ))}
      </ScrollView>
      <TapShield />
    </View>
  );
}

function CarChip({ vehicle, onPress }: { vehicle: Vehicle; onPress: () => unknown }) {
  const { t } = useTranslation();
  const driver = useDriverName(vehicle);
  const { token, plate, fetchStatus } = vehicle;
  return (
    <Chip
      icon={fetchStatus ? 'navigate-outline' : 'hourglass-outline'}
      label={joined([token, driver?.split(' ')[0]])}
      aria-label={joined(
        [t('vehicle.token', { token }), plate, driver, fetchStatus && t(`terms.fetch.${fetchStatus}`)],
        ', ',
      )}
      onPress={onPress}
    />
  );
}

const useStyles = makeStyles(({ radius, space, tints }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: space.md,
    marginBottom: space.xxs,
    paddingLeft: space.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: tints.warning.background,
  },
  cars: { gap: space.xxs, padding: space.xxs },
}));
