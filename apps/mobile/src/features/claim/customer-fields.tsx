import type { CustomerType } from '@keystand/shared';
import { useController, useWatch } from 'react-hook-form';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { TextField } from '@/components/text-field';
import { useTranslation } from '@/lib/i18n';
import { useStand } from '@/lib/session';
import type { ClaimForm } from './claim-values';
import { employeeWithCode } from './directory';

const icons = { visitor: 'person-outline', employee: 'id-card-outline' } as const;

export function CustomerFields({ form, types }: { form: ClaimForm; types?: CustomerType[] }) {
  const { t } = useTranslation();
  const { customerTypes } = useStand().service;
  const { field, fieldState } = useController({ control: form.control, name: 'customerType' });
  return (
    <>
      <Choices
        segmented
        label={t('claim.customer')}
        options={(types ?? customerTypes).map((type) => ({
          value: type,
          label: t(`terms.customerType.${type}`),
          icon: icons[type],
        }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {field.value === 'visitor' ? <VisitorFields form={form} /> : <EmployeeFields form={form} />}
    </>
  );
}

function VisitorFields({ form: { control } }: { form: ClaimForm }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="visitorName"
        label={t('claim.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="visitorPhone"
        label={t('claim.phone')}
        placeholder={t('common.optional')}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
}

function EmployeeFields({ form }: { form: ClaimForm }) {
  const { t } = useTranslation();
  const { orgId } = useStand().site;
  const known = useWatch({ control: form.control, name: 'knownEmployee' });

  function lookUp(code: string) {
    const employee = employeeWithCode(orgId, code);
    if (employee?.id === known?.id) return;
    form.setValue('knownEmployee', employee);
    if (employee) form.clearErrors('employee');
  }

  return (
    <>
      <FormField
        control={form.control}
        name="employee.employeeCode"
        label={t('claim.employeeCode')}
        hint={t(known ? 'claim.inDirectory' : 'claim.notInDirectory')}
        autoCapitalize="characters"
        autoComplete="off"
        onChangeText={lookUp}
        onSubmitEditing={() => known || form.setFocus('employee.name')}
      />
      {(['name', 'company'] as const).map((name) =>
        known ? (
          <TextField
            key={name}
            readOnly
            icon="lock-closed-outline"
            label={t(`claim.${name}`)}
            value={known[name]}
          />
        ) : (
          <FormField
            key={name}
            control={form.control}
            name={`employee.${name}`}
            label={t(`claim.${name}`)}
            autoCapitalize="words"
            autoComplete="off"
          />
        ),
      )}
    </>
  );
}
