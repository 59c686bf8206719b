import { describeCar, type Vehicle } from '@keystand/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { VehiclePhoto } from '@/components/vehicle-photo';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';

/** How to tell a car from the others: its photo, token, plate, colour and make. `children` are pills. */
export function Identity({ vehicle, children }: { vehicle: Vehicle; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const looks = describeCar(vehicle, t);
  return (
    <View style={styles.identity}>
      <VehiclePhoto url={vehicle.photoUrls[0]} size="thumb" style={styles.photo} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant={vehicle.token.length > 5 ? 'heading' : 'hero'}>{vehicle.token}</Text>
          {children}
        </View>
        <Text variant="strong">{vehicle.plate}</Text>
        {!!looks && (
          <Text variant="secondary" colour="muted" numberOfLines={2}>
            {looks}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  identity: { flexDirection: 'row', gap: space.sm },
  photo: { width: 84, height: 84, borderRadius: radius.control },
  words: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
}));
