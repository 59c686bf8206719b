import {
  type Approval,
  approvedCollectorInput,
  collectorEndpoint,
  collectorInput,
  collectorProofs,
  endsPhoneNumber,
} from '@keystand/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/button';
import { FormChoices } from '@/components/form-choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { ApprovalSheet } from '@/features/approval/approval-sheet';
import { api, newId, useIsOnline } from '@/lib/api';
import { receiveVehicle } from '@/lib/board';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useIsPending } from '@/lib/queue';
import { toast } from '@/lib/toast';
import { CommandSheet } from './command-sheet';
import { useSheetCommand, type VehicleSheetProps } from './use-sheet-command';

/** Records who collects a car without its token, and what proved their right to it. */
export function NoTokenSheet(props: VehicleSheetProps) {
  const { vehicle } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const command = useSheetCommand(props, 'name_collector');
  const { control, handleSubmit, setError } = useZodForm(collectorInput, { name: '', digits: '', note: '' });
  const { name = '', proof } = useWatch({ control });
  const [way, setWay] = useState<'pin' | 'note'>();
  const mustChoose = proof === 'none' && isOnline && way !== 'note';
  const proofs = collectorProofs.filter(
    (kind) => (kind !== 'badge' || vehicle.employeeId) && (kind !== 'phone' || vehicle.visitorPhone),
  );

  const save = handleSubmit((collector) =>
    collector.proof === 'phone' && !endsPhoneNumber(vehicle, collector.digits)
      ? setError('digits', { message: t('invalid.wrongDigits') })
      : command.finish(
          vehicle,
          { action: 'name_collector', ...collector },
          t('noToken.done', { name: collector.name, token: vehicle.token }),
        ),
  );

  if (way === 'pin') return <ManagersApproval {...props} name={name} onBack={() => setWay(undefined)} />;

  const footer = mustChoose ? (
    <>
      <Button icon="shield-checkmark-outline" label={t('noToken.askManager')} onPress={() => setWay('pin')} />
      <Button variant="secondary" label={t('noToken.noManager')} onPress={() => setWay('note')} />
    </>
  ) : (
    <Button label={t('noToken.save')} busy={command.busy} disabled={command.blocked} onPress={save} />
  );
  return (
    <CommandSheet
      command={command}
      title={t('vehicle.action.name_collector')}
      dirty={name !== ''}
      footer={footer}
    >
      <FormField
        control={control}
        name="name"
        label={t('noToken.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormChoices
        control={control}
        name="proof"
        label={t('noToken.proofLabel')}
        hint={
          proof && proof !== 'none' ? t(`noToken.hint.${proof}`, { name: vehicle.employeeName }) : undefined
        }
        options={proofs.map((value) => ({ value, label: t(`noToken.proof.${value}`) }))}
      />
      {proof === 'phone' && (
        <FormField
          control={control}
          name="digits"
          label={t('noToken.digits')}
          inputMode="numeric"
          autoComplete="off"
        />
      )}
      {proof === 'none' && !mustChoose && (
        <FormField
          control={control}
          name="note"
          label={t('payment.approval.note')}
          hint={t('noToken.noteHint')}
          autoCorrect
          // The signal's return must not take the note away.
          onChangeText={() => setWay('note')}
        />
      )}
    </CommandSheet>
  );
}

interface ManagersApprovalProps extends VehicleSheetProps {
  name: string;
  onBack: () => void;
}

function ManagersApproval({ vehicle: { id, token, plate }, name, onBack, onClose }: ManagersApprovalProps) {
  const { t } = useTranslation();
  const [commandId] = useState(newId);
  const form = useZodForm(approvedCollectorInput, { name });
  const isPending = useIsPending(id);

  async function approve(collector: { name: string }, approval: Approval) {
    const body = { ...collector, ...approval, proof: 'none' } as const;
    receiveVehicle(await api(collectorEndpoint, { params: { id }, body }, { commandId }));
    toast(t('noToken.done', { ...collector, token }));
    onClose();
  }

  return (
    <ApprovalSheet
      title={t('noToken.proof.none')}
      confirmLabel={t('noToken.approve')}
      offlineMessage={t('noToken.offline')}
      obstacle={isPending && t('noToken.offline')}
      form={form}
      hideNote
      onApprove={approve}
      onClose={onBack}
    >
      <Notice kind="warning" message={t('noToken.approves', { token, plate })} />
      <FormField control={form.control} name="name" label={t('noToken.name')} autoCapitalize="words" />
    </ApprovalSheet>
  );
}
