import { FormField } from '@/components/form-field';
import { useTranslation } from '@/lib/i18n';
import type { ClaimForm } from './claim-values';
import { CustomerFields } from './customer-fields';
import { DriverField } from './driver-field';
import { MakeAndColour } from './make-and-colour';
import { TenantField } from './tenant-field';

/** The fields under the photos: the car, its customer and its driver. */
export function DetailFields({ form }: { form: ClaimForm }) {
  const { t } = useTranslation();
  return (
    <>
      <MakeAndColour form={form} />
      <CustomerFields form={form} />
      <TenantField form={form} />
      <DriverField form={form} />
      <FormField
        control={form.control}
        name="keyHook"
        label={t('claim.keyHook')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoComplete="off"
      />
      <FormField
        multiline
        control={form.control}
        name="conditionNote"
        label={t('claim.conditionNote')}
        placeholder={t('claim.conditionHint')}
      />
    </>
  );
}
