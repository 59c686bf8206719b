import { MAX_TAX_PARTS, partsOfRate, type Tariff } from '@keystand/shared';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Notice } from '@/components/notice';
import { useTranslation } from '@/lib/i18n';
import { FieldList } from '../records/field-list';
import { type TaxDetailsForm, taxDetailsForm } from './tax-details-form';

interface TaxPartFieldsProps {
  control: Control<z.input<TaxDetailsForm>, unknown, z.output<TaxDetailsForm>>;
  tariffs: Tariff[];
}

export function TaxPartFields({ control, tariffs }: TaxPartFieldsProps) {
  const { t, locale } = useTranslation();
  const { data: parts = [] } = taxDetailsForm.shape.taxParts.safeParse(
    useWatch({ control, name: 'taxParts' }),
  );
  const unnamed =
    parts.length > 0 &&
    tariffs.find(({ taxRatePct }) => taxRatePct > 0 && partsOfRate(taxRatePct, parts).length === 0);

  return (
    <FieldList
      control={control}
      name="taxParts"
      label={t('tax.site.parts')}
      hint={t('tax.site.partsHint')}
      blankRow={{ name: '', ratePct: '' }}
      maxRows={MAX_TAX_PARTS}
      addLabel={t('tax.site.addPart')}
      removeLabel={(index) => t('tax.site.removePart', { number: index + 1 })}
      fieldsOf={(index) => [
        {
          name: `taxParts.${index}.name`,
          label: t('tax.site.partName', { number: index + 1 }),
          placeholder: t('tax.site.name'),
          autoCapitalize: 'characters',
        },
        {
          name: `taxParts.${index}.ratePct`,
          label: t('tax.site.partRate', { number: index + 1 }),
          inputMode: 'decimal',
          unit: '%',
        },
      ]}
    >
      {unnamed && (
        <Notice
          kind="warning"
          message={t('tax.site.partsMismatch', {
            tariff: unnamed.name,
            rate: unnamed.taxRatePct.toLocaleString(locale),
          })}
        />
      )}
    </FieldList>
  );
}
