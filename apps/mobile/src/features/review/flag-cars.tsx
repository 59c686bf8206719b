import type { ReviewItem } from '@keystand/shared';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Chip } from '@/components/chip';
import { VehiclePhoto } from '@/components/vehicle-photo';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';

/** The cars to judge a flag by: those that it lists, or the photo of the one that was claimed. */
export function FlagCars({ item: { kind, vehicle, vehicles } }: { item: ReviewItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (kind === 'another_car' && vehicle?.photoUrls[0])
    return <VehiclePhoto url={vehicle.photoUrls[0]} label={t('leaks.claimPhoto')} style={styles.photo} />;
  if (vehicles.length === 0) return null;
  return (
    <View style={styles.cars}>
      {vehicles.map(({ id, token, plate }) => (
        <Chip
          key={id}
          icon="car-outline"
          label={t('review.vehicle', { token, plate })}
          onPress={() => router.push(`/vehicle/${id}`)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  photo: { width: 200, height: 150 },
  cars: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
}));
