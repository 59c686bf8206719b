import { type Approval, skipEndpoints, skipReasonInput, skipReasons, type Vehicle } from '@keystand/shared';
import { useState } from 'react';
import type { z } from 'zod';
import { FormChoices } from '@/components/form-choices';
import { Text } from '@/components/text';
import { ApprovalSheet } from '@/features/approval/approval-sheet';
import { api, newId } from '@/lib/api';
import { useVehicleDetail } from '@/lib/board';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { useBill } from './use-bill';
import { type Follow, receiveReply } from './use-till';

interface SkipSheetProps {
  vehicle: Vehicle;
  follow?: Follow;
  onClose: () => void;
}

export function SkipSheet({ vehicle, follow = receiveReply, onClose }: SkipSheetProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { bill, pricedAt } = useBill({ ...useVehicleDetail(vehicle.id).vehicle, ...vehicle });
  const [commandId] = useState(newId);
  const form = useZodForm(skipReasonInput, { note: '' });

  const { state, settlement } = vehicle;
  const obstacle =
    state !== 'release_requested' &&
    t(state === 'handed_over' && settlement ? `payment.paid.${settlement}` : 'payment.releaseCancelled');

  function skip(input: z.output<typeof skipReasonInput>, approval: Approval) {
    const body = { ...input, ...approval, expectedVersion: vehicle.version, startedAt: pricedAt };
    return follow(api(skipEndpoints.skip, { params: { id: vehicle.id }, body }, { commandId }));
  }

  return (
    <ApprovalSheet
      title={t('payment.skip.title')}
      confirmLabel={t('payment.skip.confirm')}
      offlineMessage={t('payment.skip.offline')}
      obstacle={obstacle}
      form={form}
      noteHint={t('payment.skip.noteHint')}
      onApprove={skip}
      onClose={onClose}
    >
      {!obstacle && (
        <Text variant="secondary" colour="muted">
          {t('payment.skip.waives', { amount: money(bill.owedMinor), token: vehicle.token })}
        </Text>
      )}
      <FormChoices
        control={form.control}
        name="reason"
        label={t('payment.skip.reason')}
        options={skipReasons.map((value) => ({ value, label: t(`terms.skipReason.${value}`) }))}
        segmented
      />
    </ApprovalSheet>
  );
}
