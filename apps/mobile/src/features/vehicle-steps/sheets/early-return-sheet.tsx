import { billAt, earlyReturnReasons, type EarlyReturnReason } from '@keystand/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Choices } from '@/components/choices';
import { Notice } from '@/components/notice';
import { useBill } from '@/features/payment/use-bill';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { CommandSheet } from './command-sheet';
import { useSheetCommand, type VehicleSheetProps } from './use-sheet-command';

/** Takes a car that is not parked yet through its release, and on to the handover or the payment. */
export function EarlyReturnSheet(props: VehicleSheetProps) {
  const { vehicle, onClose } = props;
  const { t } = useTranslation();
  const { money } = useFormat();
  const command = useSheetCommand(props, 'early_return');
  const [reason, setReason] = useState<EarlyReturnReason>('guest_returned');
  const { owedMinor } = useBill(vehicle).bill;

  async function returnEarly() {
    const released = await command.send(vehicle, { action: 'early_return', reason });
    if (!released) return;
    const startedAt = released.lastEventAt;
    if (billAt(released, startedAt).owedMinor === 0) {
      const done = t('vehicle.done.hand_over', { token: vehicle.token });
      return command.finish(released, { action: 'hand_over', startedAt }, done);
    }
    onClose();
    router.push(`/vehicle/${vehicle.id}/payment`);
  }

  return (
    <CommandSheet
      command={command}
      title={t('vehicle.action.early_return')}
      footer={
        <Button
          label={t(owedMinor > 0 ? 'vehicle.early.collect' : 'vehicle.early.handOver')}
          busy={command.busy}
          disabled={command.blocked}
          onPress={returnEarly}
        />
      }
    >
      <Choices
        segmented
        label={t('vehicle.early.why')}
        options={earlyReturnReasons.map((value) => ({ value, label: t(`vehicle.early.reason.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <Notice
        message={
          owedMinor > 0 ? t('vehicle.early.owed', { amount: money(owedMinor) }) : t('vehicle.early.free')
        }
      />
    </CommandSheet>
  );
}
