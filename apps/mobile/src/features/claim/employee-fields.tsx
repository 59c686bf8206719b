import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { IconButton } from '@/components/icon-button';
import { TextField } from '@/components/text-field';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import type { ClaimForm, KnownEmployee } from './claim-values';
import { employeesWithCode } from './directory';

export function EmployeeFields({ form, notice }: { form: ClaimForm; notice?: ReactNode }) {
  const { t } = useTranslation();
  const [known, code] = useWatch({ control: form.control, name: ['knownEmployee', 'employee.employeeCode'] });
  const holders = known ? [] : employeesWithCode(code);
  const hint = known ? 'claim.inDirectory' : 'claim.notInDirectory';

  function choose(employee: KnownEmployee | null = null) {
    if (employee?.id === known?.id) return;
    form.setValue('knownEmployee', employee);
    if (employee) form.clearErrors('employee');
  }

  function lookUp(typed: string) {
    const [holder, another] = employeesWithCode(typed);
    choose(another ? null : holder);
  }

  const someoneElse = (
    <IconButton
      icon="close-circle"
      variant="plain"
      label={t('roster.desk.someoneElse')}
      onPress={() => choose(null)}
    />
  );

  return (
    <>
      <FormField
        control={form.control}
        name="employee.employeeCode"
        label={t('claim.employeeCode')}
        hint={holders.length > 0 ? undefined : t(hint)}
        autoCapitalize="characters"
        autoComplete="off"
        onChangeText={lookUp}
        onSubmitEditing={() => known || holders.length > 1 || form.setFocus('employee.name')}
      />
      {notice}
      {holders.length > 0 && (
        <Choices
          label={t('roster.desk.which')}
          hint={t('roster.desk.whichHint')}
          options={holders.map(({ id, name, company }) => ({ value: id, label: joined([name, company]) }))}
          value={null}
          onChange={(id) => choose(holders.find((holder) => holder.id === id))}
        />
      )}
      {(['name', 'company'] as const).map((name) =>
        known ? (
          <TextField
            key={name}
            readOnly
            icon="lock-closed-outline"
            label={t(`claim.${name}`)}
            value={known[name]}
            trailing={name === 'name' && someoneElse}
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
