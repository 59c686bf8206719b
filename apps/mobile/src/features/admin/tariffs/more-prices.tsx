import { MAX_OTHER_PRICES, type Tariff } from '@keystand/shared';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { ToggleRow } from '@/components/toggle-row';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { FieldGrid } from '../records/field-grid';
import { useFieldProps } from '../records/use-field-props';
import { OtherPriceCard } from './other-price-card';
import { FlatPrice, UnitField } from './price-fields';
import { StepFields } from './step-fields';
import { otherPriceValues, type TariffControl } from './tariff-form';

const usesMore = ({ steps, unitMinutes, flatMinor, otherPrices, freeWait }: Tariff) =>
  Boolean(steps?.length || unitMinutes || typeof flatMinor === 'number' || otherPrices?.length || freeWait);

/** All that goes beyond an hourly tariff. It stays out of sight until it is asked for or in use. */
export function MorePrices({ control, tariff }: { control: TariffControl; tariff?: Tariff }) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const [isOpen, setOpen] = useState(false);
  const freeWait = useFieldProps(control, 'freeWait');
  const { fields, append, remove } = useFieldArray({ control, name: 'otherPrices' });
  const usual = { control, path: '' } as const;
  if (!isOpen && tariff && usesMore(tariff)) setOpen(true);

  if (!isOpen)
    return (
      <Card divided>
        <ListRow
          title={t('prices.form.more')}
          subtitle={t('prices.form.moreHint')}
          onPress={() => setOpen(true)}
        />
      </Card>
    );

  return (
    <Section title={t('prices.form.more')} hint={t('prices.form.otherHint')}>
      <FieldGrid>
        <UnitField {...usual} />
        <FlatPrice {...usual} />
      </FieldGrid>
      <StepFields {...usual} />
      <Card divided>
        <ToggleRow {...freeWait} label={t('prices.form.freeWait')} hint={t('prices.form.freeWaitHint')} />
      </Card>
      {fields.map(({ id }, index) => (
        <OtherPriceCard key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        compact
        variant="secondary"
        icon="add"
        label={t('prices.form.addOther')}
        disabled={fields.length >= MAX_OTHER_PRICES}
        onPress={() => append(otherPriceValues(currency), { shouldFocus: false })}
      />
    </Section>
  );
}
