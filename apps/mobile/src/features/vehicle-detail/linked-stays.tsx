import type { VehicleDetail } from '@keystand/shared';
import { router } from 'expo-router';
import { Button } from '@/components/button';
import { useTranslation } from '@/lib/i18n';

export function LinkedStays({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  return vehicle.events
    .filter(({ detail }) => detail.stayId)
    .map(({ id, kind, detail }) => (
      <Button
        key={id}
        compact
        variant="quiet"
        icon="link-outline"
        label={t(kind === 'claim' ? 'vehicle.continue.earlier' : 'vehicle.continue.later')}
        onPress={() => router.push(`/vehicle/${detail.stayId}`)}
      />
    ));
}
