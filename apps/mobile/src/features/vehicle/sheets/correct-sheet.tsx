import { customerTypes, employeeCodeKey, vehicleDetailsInput, type Vehicle } from '@keystand/shared';
import { useEffect } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/button';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { ColourPicker } from '@/features/claim/colour-picker';
import { showRefusal, useZodForm } from '@/lib/form';
import { makeStyles } from '@/theme';
import { joined } from '../describe';
import { useSiteOf } from '../use-site-of';
import { CommandSheet } from './command-sheet';
import { useSheetCommand, type VehicleSheetProps } from './use-sheet-command';

const valuesOf = (vehicle: Vehicle) => ({
  token: vehicle.token,
  plate: vehicle.plate,
  make: vehicle.make,
  colour: vehicle.colour,
  keyHook: vehicle.keyHook ?? '',
  customerType: vehicle.customerType,
  visitorName: vehicle.visitorName ?? '',
  visitorPhone: vehicle.visitorPhone ?? '',
  employee: { employeeCode: vehicle.employeeCode ?? '', name: '', company: '' },
});
type Values = ReturnType<typeof valuesOf>;

const isSameEmployee = ({ employeeCode }: Vehicle, typed: string) =>
  employeeCode !== null && employeeCodeKey(employeeCode) === employeeCodeKey(typed);

/** Leaves out the fields of the other customer type, so that nothing hidden can fail the form. */
function detailsOf(vehicle: Vehicle, values: Values): z.input<typeof vehicleDetailsInput> {
  const { visitorName, visitorPhone, employee, ...car } = values;
  if (car.customerType === 'visitor') return { ...car, visitorName, visitorPhone };
  if (!isSameEmployee(vehicle, employee.employeeCode)) return { ...car, employee };
  const { employeeId, employeeName, employeeCompany } = vehicle;
  return {
    ...car,
    employeeId,
    employee: { ...employee, name: employeeName ?? '', company: employeeCompany ?? '' },
  };
}

export function CorrectSheet(props: VehicleSheetProps) {
  const { vehicle, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const service = useSiteOf(vehicle)?.services.find(({ id }) => id === vehicle.serviceId);
  const types = customerTypes.filter(
    (type) => type === vehicle.customerType || service?.customerTypes.includes(type),
  );

  const schema = z.transform((values: Values) => detailsOf(vehicle, values)).pipe(vehicleDetailsInput);
  const form = useZodForm(schema, valuesOf(vehicle));
  const { control, reset } = form;
  const { errors, dirtyFields } = form.formState;
  const dirty = Object.keys(dirtyFields).length > 0;
  const [customerType, code] = useWatch({ control, name: ['customerType', 'employee.employeeCode'] });
  const sameEmployee = isSameEmployee(vehicle, code);
  const command = useSheetCommand(props, 'correct', (error) =>
    showRefusal(form, error, { token_in_use: 'token' }),
  );

  // Untouched fields follow the live vehicle, so that saving never undoes someone else's correction.
  useEffect(() => reset(valuesOf(vehicle), { keepDirtyValues: true, keepErrors: true }), [vehicle, reset]);

  const save = form.handleSubmit((details) =>
    dirty ? command.finish(vehicle, { action: 'correct', details }, t('vehicle.done.correct')) : onClose(),
  );
  const field = (name: Exclude<keyof Values, 'employee'>) => ({
    control,
    name,
    label: t(`vehicle.field.${name}`),
  });

  return (
    <CommandSheet
      command={{ ...command, error: errors.root?.message }}
      title={t('vehicle.action.correct')}
      dirty={dirty && !command.blocked}
      footer={
        <Button
          label={t('vehicle.correct.save')}
          busy={command.busy}
          disabled={command.blocked}
          onPress={save}
        />
      }
    >
      <View style={styles.pair}>
        <FormField {...field('token')} autoCapitalize="characters" style={styles.short} />
        <FormField {...field('plate')} autoCapitalize="characters" style={styles.long} />
      </View>
      <View style={styles.pair}>
        <FormField {...field('keyHook')} autoCapitalize="characters" style={styles.short} />
        <FormField {...field('make')} autoCapitalize="words" style={styles.long} />
      </View>
      <Controller
        control={control}
        name="colour"
        render={({ field: { value, onChange } }) => (
          <ColourPicker value={value} onChange={onChange} error={errors.colour?.message} />
        )}
      />
      <Choices
        segmented
        label={t('vehicle.field.customerType')}
        options={types.map((value) => ({ value, label: t(`terms.customerType.${value}`) }))}
        value={customerType}
        onChange={(type) => form.setValue('customerType', type, { shouldDirty: true })}
      />
      {customerType !== vehicle.customerType && (
        <Notice kind="warning" message={t('vehicle.correct.priceFlag')} />
      )}
      {customerType === 'visitor' && (
        <>
          <FormField {...field('visitorName')} autoCapitalize="words" />
          <FormField {...field('visitorPhone')} inputMode="tel" />
        </>
      )}
      {customerType === 'employee' && (
        <FormField
          control={control}
          name="employee.employeeCode"
          label={t('vehicle.field.employeeCode')}
          hint={sameEmployee ? joined([vehicle.employeeName, vehicle.employeeCompany]) : undefined}
          autoCapitalize="characters"
        />
      )}
      {customerType === 'employee' && !sameEmployee && (
        <>
          <FormField
            control={control}
            name="employee.name"
            label={t('vehicle.field.employeeName')}
            autoCapitalize="words"
          />
          <FormField
            control={control}
            name="employee.company"
            label={t('vehicle.field.employeeCompany')}
            autoCapitalize="words"
          />
        </>
      )}
    </CommandSheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pair: { flexDirection: 'row', gap: space.sm },
  short: { flex: 2 },
  long: { flex: 3 },
}));
