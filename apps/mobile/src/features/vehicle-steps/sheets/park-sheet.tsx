import { placeInput, searchKey, type Vehicle } from '@keystand/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/button';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { AddPhotoButton } from '@/features/evidence/add-photo-button';
import { placeText } from '@/features/vehicle/place-text';
import { useAssignableDrivers } from '@/features/vehicle/use-assignable-drivers';
import { useBoard } from '@/lib/board';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useStand, useUser } from '@/lib/session';
import { CommandSheet } from './command-sheet';
import { useSheetCommand, type VehicleSheetProps } from './use-sheet-command';

/** A car keeps its bay on record after a driver has set off with it. */
const standsIn = (vehicle: Vehicle, location: string, bay: string) =>
  vehicle.location === location &&
  vehicle.fetchStatus === null &&
  searchKey(vehicle.bay ?? '') === searchKey(bay);

/** Parks an in-route car, or moves a parked one. */
export function ParkSheet(props: VehicleSheetProps) {
  const { vehicle, onClose } = props;
  const { t } = useTranslation();
  const { zones } = useStand().site;
  const { vehicles } = useBoard();
  const [action] = useState<'move' | 'park'>(vehicle.state === 'parked' ? 'move' : 'park');
  const command = useSheetCommand(props, action);
  const user = useUser();
  const drivers = useAssignableDrivers();
  const [driverId, setDriverId] = useState(user.id);
  const asksWhoDrove = action === 'move' && user.role !== 'driver' && drivers.length > 0;

  const form = useZodForm(placeInput, {
    location: zones.find((zone) => zones.length === 1 || zone === vehicle.location) ?? '',
    bay: vehicle.bay ?? '',
  });
  const { errors, dirtyFields } = form.formState;
  const [location, bay] = useWatch({ control: form.control, name: ['location', 'bay'] });
  const occupant = vehicles.find((other) => other.id !== vehicle.id && standsIn(other, location, bay));

  const save = form.handleSubmit((place) => {
    if (command.blocked) return;
    if (action === 'move' && placeText(place) === placeText(vehicle)) return onClose();
    const done = t('vehicle.done.park', { token: vehicle.token, place: placeText(place) });
    return command.finish(vehicle, { action, ...place, ...(driverId !== user.id && { driverId }) }, done);
  });

  function pickZone(zone: string) {
    form.setValue('location', zone, { shouldValidate: true });
    form.setFocus('bay');
  }

  return (
    <CommandSheet
      command={command}
      title={t(`vehicle.action.${action}`)}
      dirty={dirtyFields.bay && !command.blocked}
      footer={
        <Button
          label={t('vehicle.park.save')}
          busy={command.busy}
          disabled={command.blocked}
          onPress={save}
        />
      }
    >
      {zones.length === 0 && <Notice kind="warning" message={t('vehicle.park.noZones')} />}
      <Choices
        segmented
        label={t('vehicle.park.zone')}
        options={zones.map((zone) => ({ value: zone, label: zone }))}
        value={location}
        onChange={pickZone}
        error={errors.location && t('vehicle.park.zoneRequired')}
      />
      <FormField
        display
        control={form.control}
        name="bay"
        label={t('vehicle.park.bay')}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="done"
        selectTextOnFocus
        onSubmitEditing={() => save()}
      />
      <Notice
        kind="warning"
        message={occupant && t('vehicle.park.taken', { token: occupant.token, plate: occupant.plate })}
      />
      {asksWhoDrove && (
        <Choices
          label={t('vehicle.park.who')}
          options={[{ id: user.id, name: t('vehicle.park.me') }, ...drivers].map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={driverId}
          onChange={setDriverId}
        />
      )}
      <AddPhotoButton vehicle={vehicle} stage="parking" />
    </CommandSheet>
  );
}
