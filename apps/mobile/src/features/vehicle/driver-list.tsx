import type { Driver } from '@keystand/shared';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { ListRow } from '@/components/list-row';
import { Loading } from '@/components/loading';
import { useDrivers } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { useAssignableDrivers } from './use-assignable-drivers';

interface DriverListProps {
  selectedId?: string | null;
  onPick: (driver: Driver) => unknown;
  /** Closes the sheet that holds the list, before the Drivers screen opens. */
  onLeave?: () => void;
  disabled?: boolean;
}

export function DriverList({ selectedId, onPick, onLeave, disabled }: DriverListProps) {
  const { t } = useTranslation();
  const { status, error, retry } = useDrivers();
  const drivers = useAssignableDrivers();

  if (status === 'loading') return <Loading />;
  if (status === 'error') return <ErrorState error={error} onRetry={retry} />;
  if (drivers.length === 0) {
    const openDrivers = () => {
      onLeave?.();
      router.navigate('/drivers');
    };
    return (
      <EmptyState
        icon="people-outline"
        title={t('drivers.noneAvailable')}
        action={<Button variant="secondary" label={t('drivers.manage')} onPress={openDrivers} />}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('vehicle.driver')}>
      {drivers.map((driver) => (
        <ListRow
          key={driver.id}
          leading={<Avatar name={driver.name} />}
          title={driver.name}
          subtitle={t('drivers.jobs', { count: driver.jobs })}
          selected={driver.id === selectedId}
          disabled={disabled}
          onPress={() => onPick(driver)}
        />
      ))}
    </View>
  );
}
