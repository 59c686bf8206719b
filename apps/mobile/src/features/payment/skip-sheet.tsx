import { skipEndpoints, skipInput, skipReasons, type Vehicle } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Button } from '@/components/button';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { api, hasCode, newId, useIsOnline } from '@/lib/api';
import { receiveVehicle } from '@/lib/board';
import { showRefusal, useZodForm } from '@/lib/form';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { useBill } from './use-bill';

interface SkipSheetProps {
  vehicle: Vehicle;
  open: boolean;
  onClose: () => void;
}

/** Closing the sheet unmounts its form, so no PIN outlives it. */
export const SkipSheet = ({ open, ...props }: SkipSheetProps) => (open ? <OpenSkipSheet {...props} /> : null);

function OpenSkipSheet({ vehicle, onClose }: Omit<SkipSheetProps, 'open'>) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const user = useUser();
  const online = useIsOnline();
  const { bill } = useBill(vehicle);
  const [commandId] = useState(newId);
  const { data: approvers, refetch } = useQuery({
    queryKey: ['approvers'],
    queryFn: () => api(skipEndpoints.approvers, {}),
    enabled: online,
  });

  const form = useZodForm(skipInput, {
    expectedVersion: vehicle.version,
    note: '',
    pin: '',
    approverId: null,
  });
  const { control, formState } = form;
  const approverId = useWatch({ control, name: 'approverId' });
  const approver = approvers?.find(({ id }) => approvers.length === 1 || id === approverId);

  const submit = form.handleSubmit(async (input) => {
    try {
      const body = { ...input, expectedVersion: vehicle.version };
      const skipped = await api(skipEndpoints.skip, { params: { id: vehicle.id }, body }, { commandId });
      haptics.light();
      onClose();
      receiveVehicle(skipped);
    } catch (error) {
      if (hasCode(error, 'approval_refused', 'pin_locked')) form.setValue('pin', '');
      if (hasCode(error, 'approver_required')) await refetch();
      showRefusal(form, error, {
        approval_refused: 'pin',
        pin_locked: 'pin',
        approver_required: 'approverId',
      });
    }
  });

  const obstacle =
    (!online && t('payment.skip.offline')) ||
    (approvers?.length === 0 && t('payment.skip.noApprover')) ||
    null;

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={formState.dirtyFields.note}
      title={t('payment.skip.title')}
      footer={
        <>
          <Notice kind="warning" message={obstacle} />
          {!obstacle && <Notice kind="error" message={formState.errors.root?.message} />}
          <Button
            label={t('payment.skip.confirm')}
            icon="shield-checkmark-outline"
            busy={formState.isSubmitting}
            disabled={!!obstacle}
            onPress={submit}
          />
        </>
      }
    >
      <Text variant="secondary" colour="muted">
        {t('payment.skip.waives', { amount: money(bill.owedMinor), token: vehicle.token })}
      </Text>
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <Choices
            label={t('payment.skip.reason')}
            options={skipReasons.map((value) => ({ value, label: t(`terms.skipReason.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            segmented
          />
        )}
      />
      <FormField
        control={control}
        name="note"
        label={t('payment.skip.note')}
        hint={t('payment.skip.noteHint')}
        autoCorrect
      />
      {approvers && approvers.length > 1 && (
        <Controller
          control={control}
          name="approverId"
          render={({ field, fieldState }) => (
            <Choices
              label={t('payment.skip.approver')}
              options={approvers.map(({ id, name }) => ({ value: id, label: name }))}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <FormField
        control={control}
        name="pin"
        label={t('payment.skip.pin')}
        hint={
          approver && approver.id !== user.id ? t('payment.skip.pinHint', { name: approver.name }) : undefined
        }
        icon="keypad-outline"
        secureTextEntry
        inputMode="numeric"
        // Stops a browser or the phone from offering to save the PIN.
        autoComplete="one-time-code"
        importantForAutofill="no"
        onSubmitEditing={() => !obstacle && submit()}
      />
    </Sheet>
  );
}
