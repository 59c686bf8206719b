import {
  customerTypes,
  isCorrectable,
  isSamePlate,
  pricesAlike,
  termsAt,
  type Vehicle,
} from '@keystand/shared';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { shallow } from 'zustand/shallow';
import { Button } from '@/components/button';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { ToggleRow } from '@/components/toggle-row';
import { correctionSchema, type ClaimValues } from '@/features/claim/claim-values';
import { CustomerFields } from '@/features/claim/customer-fields';
import { MakeAndColour } from '@/features/claim/make-and-colour';
import { SecondCarWarning } from '@/features/claim/second-car-warning';
import { isPlateMeant } from '@/features/claim/plate-question';
import { useSiteOf } from '@/features/vehicle/use-site-of';
import { newId } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import { CommandSheet } from './command-sheet';
import { useSheetCommand, type VehicleSheetProps } from './use-sheet-command';

function valuesOf(vehicle: Vehicle): ClaimValues {
  const { token, plate, make, colour, customerType, employeeId } = vehicle;
  const employeeCode = vehicle.employeeCode ?? '';
  const employee = { employeeCode, name: vehicle.employeeName ?? '', company: vehicle.employeeCompany ?? '' };
  return {
    token,
    plate,
    make,
    colour,
    customerType,
    keyHook: vehicle.keyHook ?? '',
    visitorName: vehicle.visitorName ?? '',
    visitorPhone: vehicle.visitorPhone ?? '',
    employee: { employeeCode, name: '', company: '' },
    knownEmployee: employeeId ? { ...employee, id: employeeId } : null,
    photos: [],
    driverId: null,
    conditionNote: '',
  };
}

const differing = (values: ClaimValues, others: Partial<Record<keyof ClaimValues, unknown>>) =>
  (Object.keys(values) as (keyof ClaimValues)[]).filter((name) => !shallow(values[name], others[name]));

export function CorrectSheet(props: VehicleSheetProps) {
  const { vehicle, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const services = useSiteOf(vehicle)?.services ?? [];
  const [pickedId, setPickedId] = useState<string>();
  const [keepsTicket, setKeepsTicket] = useState(false);
  const service = services.find(({ id }) => id === (pickedId ?? vehicle.serviceId));
  const movedTo = service?.id === vehicle.serviceId ? undefined : service;
  const types = customerTypes.filter(
    (type) => type === vehicle.customerType || service?.customerTypes.includes(type),
  );

  // A payment meanwhile takes no field away from under whoever is typing in it.
  const [opened] = useState(vehicle);
  const form = useZodForm(correctionSchema, valuesOf(vehicle));
  const { control, getValues, setValue } = form;
  const typed = useWatch({ control });
  const dirty = differing(valuesOf(vehicle), typed).length > 0 || !!movedTo;
  const terms =
    movedTo && movedTo.tariffId !== vehicle.tariffId
      ? termsAt(movedTo.tariff, vehicle.claimedAt)
      : vehicle.tariff;
  const isRepriced =
    typed.customerType !== vehicle.customerType || !pricesAlike(vehicle.tariff, terms, vehicle.customerType);
  const command = useSheetCommand(props, 'correct', (error) =>
    showRefusal(form, error, { token_in_use: 'token' }),
  );

  // What someone else corrects meanwhile comes into the form, so that saving does not undo it.
  const base = useRef(vehicle);
  useEffect(() => {
    const [before, now] = [valuesOf(base.current), valuesOf(vehicle)];
    const edited = differing(before, getValues());
    for (const name of differing(now, before)) if (!edited.includes(name)) setValue(name, now[name]);
    base.current = vehicle;
  }, [vehicle, getValues, setValue]);

  const save = form.handleSubmit(async ({ photos, driverId, conditionNote, ...fields }) => {
    if (!dirty) return onClose();
    if (movedTo && !movedTo.customerTypes.includes(fields.customerType))
      return form.setError('root', { message: t('errors.customer_type_not_taken') });
    const { plate } = fields;
    if (!isSamePlate(plate, vehicle.plate) && !(await isPlateMeant({ id: vehicle.id, plate }))) return;
    // Whoever found a lost ticket must not learn the new token from it.
    const ticketSecret = fields.token === vehicle.token || keepsTicket ? undefined : newId();
    const details = { ...fields, serviceId: movedTo?.id, ticketSecret };
    return command.finish(
      vehicle,
      { action: 'correct', details, tariff: movedTo?.tariff },
      t(ticketSecret ? 'noToken.replace.corrected' : 'vehicle.done.correct'),
    );
  });
  const code = (name: 'token' | 'keyHook' | 'plate') =>
    ({
      control,
      name,
      label: t(`vehicle.field.${name}`),
      autoCapitalize: 'characters',
      autoComplete: 'off',
    }) as const;

  return (
    <CommandSheet
      command={{ ...command, error: form.formState.errors.root?.message }}
      title={t('vehicle.action.correct')}
      dirty={dirty && !command.blocked}
      footer={
        <>
          {isRepriced && !isTyping && <Notice kind="warning" message={t('vehicle.correct.priceFlag')} />}
          <Button
            label={t('vehicle.correct.save')}
            busy={command.busy}
            disabled={command.blocked}
            onPress={save}
          />
        </>
      }
    >
      <View style={styles.pair}>
        {isCorrectable(opened, 'token') && <FormField {...code('token')} style={styles.half} />}
        <FormField {...code('keyHook')} style={styles.half} />
      </View>
      {typed.token !== vehicle.token && (
        <ToggleRow
          label={t('noToken.replace.keep')}
          hint={t('noToken.replace.keepHint')}
          value={keepsTicket}
          onChange={setKeepsTicket}
        />
      )}
      <FormField {...code('plate')} />
      <MakeAndColour form={form} />
      {isCorrectable(opened, 'serviceId') && services.length > 1 && (
        <Choices
          label={t('vehicle.field.serviceId')}
          options={services.map(({ id, name }) => ({ value: id, label: name }))}
          value={service?.id}
          onChange={setPickedId}
        />
      )}
      {isCorrectable(opened, 'customerType') && (
        <CustomerFields
          form={form}
          types={types}
          employeeNotice={
            typed.knownEmployee?.id !== vehicle.employeeId && <SecondCarWarning form={form} id={vehicle.id} />
          }
        />
      )}
    </CommandSheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
}));
