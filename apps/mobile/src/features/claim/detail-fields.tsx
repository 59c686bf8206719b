import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowFold } from '@/components/below-fold';
import { FormField } from '@/components/form-field';
import type { ClaimForm } from './claim-values';
import { CustomerFields } from './customer-fields';
import { DriverField } from './driver-field';
import { MakeAndColour } from './make-and-colour';

/** The fields below the photos. Memoised, so that taking a photo or saving does not redraw them. */
export const DetailFields = memo(function DetailFields({ form }: { form: ClaimForm }) {
  const { t } = useTranslation();
  return (
    <>
      <MakeAndColour form={form} />
      <CustomerFields form={form} />
      <BelowFold>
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
      </BelowFold>
    </>
  );
});
