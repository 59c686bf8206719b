import {
  continuationInput,
  continuesFrom,
  coversContinuation,
  isInBay,
  vehicleEndpoints,
} from '@keystand/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { placeText } from '@/features/vehicle/place-text';
import { useSiteOf } from '@/features/vehicle/use-site-of';
import { api, ApiError, errorText, newId, useIsOnline } from '@/lib/api';
import { receiveVehicle } from '@/lib/board';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useIsPending } from '@/lib/queue';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import type { VehicleSheetProps } from './use-sheet-command';

/** For a guest who pays and then stays, or a car that was paid for by mistake. */
export function ContinueSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const { dateTime } = useFormat(useSiteOf(vehicle)?.timezone);
  const [id] = useState(() => newId());
  const [place, setPlace] = useState(isInBay(vehicle) ? 'bay' : 'out');
  const form = useZodForm(continuationInput, { token: vehicle.token });
  const [isOnline, isPending] = [useIsOnline(), useIsPending(vehicle.id)];
  const mustWait = !isOnline || isPending;

  const save = form.handleSubmit(async ({ token }) => {
    try {
      const body = { id, token, inBay: place === 'bay' };
      receiveVehicle(await api(vehicleEndpoints.continueStay, { params: { id: vehicle.id }, body }));
    } catch (error) {
      const stayId = error instanceof ApiError && error.code === 'already_continued' && error.errors?.stayId;
      if (!stayId) return showRefusal(form, error, { token_in_use: 'token' });
      toast(errorText(error), 'error');
      onClose();
      return router.push(`/vehicle/${stayId}`);
    }
    toast(t('vehicle.done.continue_stay', { token }));
    onClose();
    router.dismissTo('/');
  });

  return (
    <Sheet
      open
      title={t('vehicle.action.continue_stay')}
      onClose={onClose}
      error={form.formState.errors.root?.message}
      footer={
        <Button
          label={t('vehicle.continue.save')}
          busy={form.formState.isSubmitting}
          disabled={mustWait}
          onPress={save}
        />
      }
    >
      <Notice
        message={
          coversContinuation(vehicle)
            ? t('prices.continued')
            : t('vehicle.continue.body', { since: dateTime(continuesFrom(vehicle)) })
        }
      />
      {vehicle.bay !== null && (
        <Choices
          segmented
          label={t('vehicle.continue.where')}
          options={[
            { value: 'bay', label: t('vehicle.continue.inBay', { place: placeText(vehicle) }) },
            { value: 'out', label: t('vehicle.continue.toPark') },
          ]}
          value={place}
          onChange={setPlace}
        />
      )}
      <FormField
        control={form.control}
        name="token"
        label={t('vehicle.field.token')}
        autoCapitalize="characters"
        autoComplete="off"
      />
      {mustWait && <Notice kind="warning" message={t('vehicle.continue.offline')} />}
    </Sheet>
  );
}
