import { Button } from '@/components/button';
import { Section } from '@/components/section';
import { DriverList } from '@/features/vehicle/driver-list';
import { useTranslation } from '@/lib/i18n';
import { CommandSheet } from './command-sheet';
import { useSheetCommand, type VehicleSheetProps } from './use-sheet-command';

export function ReleaseSheet(props: VehicleSheetProps) {
  const { vehicle, onClose } = props;
  const { t } = useTranslation();
  const command = useSheetCommand(props, 'request_release');

  const request = (driverId: string | null) =>
    command.finish(
      vehicle,
      { action: 'request_release', driverId },
      t('vehicle.done.request_release', { token: vehicle.token }),
    );

  return (
    <CommandSheet
      command={command}
      title={t('vehicle.action.request_release')}
      footer={
        <Button
          variant="secondary"
          label={t('vehicle.release.later')}
          disabled={command.blocked}
          onPress={() => request(null)}
        />
      }
    >
      <Section title={t('vehicle.release.who')}>
        <DriverList disabled={command.blocked} onPick={({ id }) => request(id)} onLeave={onClose} />
      </Section>
    </CommandSheet>
  );
}
