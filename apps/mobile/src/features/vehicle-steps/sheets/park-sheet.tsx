import { carInBay, carOnHook, placeInput } from '@keystand/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { OnRequest } from '@/components/on-request';
import { AddPhotoButton } from '@/features/evidence/add-photo-button';
import { placeAndHookText, placeText } from '@/features/vehicle/place-text';
import { useAssignableDrivers } from '@/features/vehicle/use-assignable-drivers';
import { usePlaces } from '@/features/vehicle/use-places';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useStand, useUser } from '@/lib/session';
import { makeStyles } from '@/theme';
import { CommandSheet } from './command-sheet';
import { useSheetCommand, type VehicleSheetProps } from './use-sheet-command';

/** Parks an in-route car, or moves a parked one. */
export function ParkSheet(props: VehicleSheetProps) {
  const { vehicle, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { zones } = useStand().site;
  const { places, spaces, zoneOption } = usePlaces({ isParking: true });
  const [action] = useState<'move' | 'park'>(vehicle.state === 'parked' ? 'move' : 'park');
  const command = useSheetCommand(props, action);
  const user = useUser();
  const drivers = useAssignableDrivers();
  const [driverId, setDriverId] = useState(user.id);
  const asksWhoDrove = action === 'move' && user.role !== 'driver' && drivers.length > 0;

  const form = useZodForm(placeInput, {
    location: zones.find((zone) => zones.length === 1 || zone === vehicle.location) ?? '',
    bay: vehicle.bay ?? '',
    keyHook: vehicle.keyHook ?? '',
  });
  const { errors, dirtyFields } = form.formState;
  const [location, bay, keyHook] = useWatch({ control: form.control, name: ['location', 'bay', 'keyHook'] });
  const others = places.filter(({ token }) => token !== vehicle.token);
  const occupant = carInBay(others, location, bay);
  const hookHolder = carOnHook(others, keyHook);
  const isZoneFull =
    location !== vehicle.location && spaces.some(({ zone, isFull }) => zone === location && isFull);

  const save = form.handleSubmit((typed) => {
    if (command.blocked) return;
    // A hook that was not touched is left out, so that it undoes no correction.
    const place = { ...typed, keyHook: dirtyFields.keyHook ? typed.keyHook : undefined };
    if (action === 'move' && placeText(place) === placeText(vehicle) && !dirtyFields.keyHook)
      return onClose();
    const done = t('vehicle.done.park', { token: vehicle.token, place: placeAndHookText(place, t) });
    return command.finish(vehicle, { action, ...place, ...(driverId !== user.id && { driverId }) }, done);
  });

  const codeField = {
    display: true,
    control: form.control,
    autoCapitalize: 'characters',
    autoComplete: 'off',
    enterKeyHint: 'done',
    selectTextOnFocus: true,
    onSubmitEditing: () => save(),
    style: styles.code,
  } as const;

  function pickZone(zone: string) {
    form.setValue('location', zone, { shouldValidate: true });
    form.setFocus('bay');
  }

  return (
    <CommandSheet
      command={command}
      title={t(`vehicle.action.${action}`)}
      dirty={(dirtyFields.bay || dirtyFields.keyHook) && !command.blocked}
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
        options={zones.map(zoneOption)}
        value={location}
        onChange={pickZone}
        error={errors.location && t('vehicle.park.zoneRequired')}
      />
      <View style={styles.codes}>
        <FormField {...codeField} name="bay" label={t('vehicle.park.bay')} />
        <OnRequest
          label={t('vehicle.field.keyHook')}
          isInUse={[vehicle, ...others].some((car) => car.keyHook)}
        >
          {(focus) => (
            <FormField {...codeField} {...focus} name="keyHook" label={t('vehicle.field.keyHook')} />
          )}
        </OnRequest>
      </View>
      <Notice kind="warning" message={isZoneFull ? t('floor.zoneFull', { zone: location }) : null} />
      <Notice
        kind="warning"
        message={
          occupant &&
          t(occupant.plate ? 'vehicle.park.taken' : 'floor.bayTaken', {
            token: occupant.token,
            plate: occupant.plate,
          })
        }
      />
      <Notice kind="warning" message={hookHolder && t('floor.hookTaken', { token: hookHolder.token })} />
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

const useStyles = makeStyles(({ space }) => ({
  codes: { flexDirection: 'row', gap: space.sm },
  code: { flex: 1 },
}));
