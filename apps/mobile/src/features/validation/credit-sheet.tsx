import { type Validation, validationEndpoints } from '@keystand/shared';
import { FormField } from '@/components/form-field';
import { FormSheet } from '@/components/form-sheet';
import { Notice } from '@/components/notice';
import { api } from '@/lib/api';
import { receiveVehicle } from '@/lib/board';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';

interface CreditSheetProps {
  vehicleId: string;
  validation: Validation;
  onClose: () => void;
}

export function CreditSheet({
  vehicleId,
  validation: { tenantName, billedMinor },
  onClose,
}: CreditSheetProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const form = useZodForm(validationEndpoints.credit.body, { note: '' });

  const credit = form.handleSubmit((body) =>
    api(validationEndpoints.credit, { params: { id: vehicleId }, body }).then(
      (vehicle) => {
        receiveVehicle(vehicle);
        toast(t('tenants.credited', { tenantName }));
        onClose();
      },
      (error: unknown) => showRefusal(form, error),
    ),
  );

  return (
    <FormSheet
      control={form.control}
      title={t('tenants.credit')}
      submitLabel={t('tenants.takeOff')}
      onSubmit={credit}
      onClose={onClose}
    >
      <Notice message={t('tenants.creditHint', { tenantName, amount: money(billedMinor) })} />
      <FormField multiline autoFocus control={form.control} name="note" label={t('review.note')} />
    </FormSheet>
  );
}
