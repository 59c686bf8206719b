import type { CustomerType } from '@keystand/shared';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { useTranslation } from '@/lib/i18n';
import { useStand } from '@/lib/session';
import type { ClaimForm } from './claim-values';
import { EmployeeFields } from './employee-fields';

const icons = { visitor: 'person-outline', employee: 'id-card-outline' } as const;

interface CustomerFieldsProps {
  form: ClaimForm;
  types?: CustomerType[];
  /** Shown right under the employee's id. */
  employeeNotice?: ReactNode;
}

export function CustomerFields({ form, types, employeeNotice }: CustomerFieldsProps) {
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
      {field.value === 'visitor' ? (
        <VisitorFields form={form} />
      ) : (
        <EmployeeFields form={form} notice={employeeNotice} />
      )}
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
