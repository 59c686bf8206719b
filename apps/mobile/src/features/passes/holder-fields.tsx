import { type Control, useWatch } from 'react-hook-form';
import { FormChoices } from '@/components/form-choices';
import { FormField } from '@/components/form-field';
import { PickerField } from '@/components/picker-field';
import { useFieldProps } from '@/features/admin/records/use-field-props';
import { useDirectoryEntries } from '@/features/claim/directory';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useUser } from '@/lib/session';
import type { CompletePass, PassValues } from './pass-form';

export function HolderFields({ control }: { control: Control<PassValues, unknown, CompletePass> }) {
  const { t } = useTranslation();
  const by = useWatch({ control, name: 'holder.by' });
  const employee = useFieldProps(control, 'holder.employeeId');
  const employees = useDirectoryEntries(useUser().orgId).map(([value, code, label, company]) => ({
    value,
    label,
    subtitle: joined([code, company]),
  }));

  return (
    <>
      {employees.length > 0 && (
        <FormChoices
          control={control}
          name="holder.by"
          label={t('passes.holder')}
          options={[
            { value: 'plate', label: t('passes.byPlate') },
            { value: 'employee', label: t('passes.byEmployee') },
          ]}
          segmented
        />
      )}
      {by === 'plate' ? (
        <FormField
          control={control}
          name="holder.plate"
          label={t('receipt.plate')}
          autoCapitalize="characters"
          display
        />
      ) : (
        <PickerField
          {...employee}
          label={t('terms.customerType.employee')}
          hint={t('passes.anyCar')}
          options={employees}
        />
      )}
    </>
  );
}
