import { Card } from '@/components/card';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { ToggleRow } from '@/components/toggle-row';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { useFieldProps } from '../records/use-field-props';
import { coverKinds, type TenantForm } from './tenant-form';

const figures = {
  minutes: 'visitorCover.minutes',
  amount: 'visitorCover.amountMinor',
  limit: 'monthlyLimitMinor',
} as const;

/** What a tenant pays for. `onPays` is called when one that paid for nothing takes something on. */
export function TermsFields({ form: { control }, onPays }: { form: TenantForm; onPays: () => void }) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const kind = useFieldProps(control, 'visitorCover.kind');
  const desk = useFieldProps(control, 'deskMayValidate');
  const employees = useFieldProps(control, 'paysForEmployees');
  const limit = useFieldProps(control, 'monthlyLimitMinor');
  const coversVisitors = kind.value !== 'none';

  const choose = (field: typeof kind | typeof employees) => (value: string | boolean) => {
    if (!coversVisitors && !employees.value && value !== 'none') onPays();
    field.onChange(value);
  };

  const figure = (name: keyof typeof figures) => (
    <FormField
      key={name}
      control={control}
      name={figures[name]}
      label={t(`tenantAdmin.${name}`)}
      hint={t(`tenantAdmin.${name}Hint`)}
      inputMode={name === 'minutes' ? 'numeric' : 'decimal'}
      unit={name === 'minutes' ? 'min' : currency}
    />
  );

  return (
    <>
      <Choices
        {...kind}
        onChange={choose(kind)}
        label={t('tenantAdmin.cover')}
        options={coverKinds.map((value) => ({ value, label: t(`tenantAdmin.kind.${value}`) }))}
      />
      {(kind.value === 'minutes' || kind.value === 'amount') && figure(kind.value)}
      {(coversVisitors || !!limit.error) && figure('limit')}
      <Card divided>
        {coversVisitors && (
          <ToggleRow
            {...desk}
            label={t('tenantAdmin.deskMayValidate')}
            hint={t('tenantAdmin.deskMayValidateHint')}
          />
        )}
        <ToggleRow
          {...employees}
          onChange={choose(employees)}
          label={t('tenantAdmin.paysForEmployees')}
          hint={t('tenantAdmin.paysForEmployeesHint')}
        />
      </Card>
    </>
  );
}
