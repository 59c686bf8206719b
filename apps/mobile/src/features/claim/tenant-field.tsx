import { useController, useWatch } from 'react-hook-form';
import { PickerField } from '@/components/picker-field';
import { useSponsors } from '@/features/validation/use-sponsors';
import { useTranslation } from '@/lib/i18n';
import { useStand } from '@/lib/session';
import type { ClaimForm } from './claim-values';

const NOBODY = 'nobody';

export function TenantField({ form: { control } }: { form: ClaimForm }) {
  const { t } = useTranslation();
  const options = useSponsors(useStand().site.id);
  const isVisitor = useWatch({ control, name: 'customerType' }) === 'visitor';
  const { value, onChange } = useController({ control, name: 'tenantId' }).field;
  if (!isVisitor || (options.length === 0 && !value)) return null;

  const isChosenGone = !!value && !options.some((option) => option.value === value);
  return (
    <PickerField
      label={t('tenants.validate')}
      options={[{ value: NOBODY, label: t('tenants.guestPays') }, ...options]}
      value={value ?? NOBODY}
      onChange={(picked) => onChange(picked === NOBODY ? null : picked)}
      error={isChosenGone ? t('errors.not_covered') : undefined}
    />
  );
}
