import type { CustomerType } from '@keystand/shared';
import { useController } from 'react-hook-form';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { useTranslation } from '@/lib/i18n';
import { useStand } from '@/lib/session';
import type { ClaimForm } from './claim-values';
import { EmployeeFields } from './employee-fields';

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
