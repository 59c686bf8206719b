import { type CustomerType, DAY_MINUTES, priceStay, type TariffTerms } from '@keystand/shared';
import { type Control, type FieldValues, useWatch } from 'react-hook-form';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { typedTerms } from './tariff-form';

const SAMPLE_MINUTES = [5, 40, 130, 8 * 60, DAY_MINUTES + 120];

/** What some stays would cost at the typed figures, tax included, once none is missing or wrong. */
export function SampleStays<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  const { money, duration, currency } = useFormat();
  const schema = typedTerms(currency);
  const terms = schema.safeParse(useWatch({ control })).data;

  const total = (priced: TariffTerms, customerType: CustomerType, minutes: number) => {
    const { totalMinor } = priceStay(priced, customerType, minutes);
    return totalMinor === 0 ? t('terms.settlement.free') : money(totalMinor);
  };

  return (
    <Section title={t('admin.tariffs.samples')}>
      <Card>
        {terms ? (
          <>
            {SAMPLE_MINUTES.map((minutes) => (
              <ValueRow key={minutes} label={duration(minutes)} value={total(terms, 'visitor', minutes)} />
            ))}
            <ValueRow
              label={t('admin.tariffs.employeeStay')}
              value={total(terms, 'employee', terms.graceMinutes + 1)}
            />
          </>
        ) : (
          <Text variant="secondary" colour="muted">
            {t('admin.tariffs.samplesHint')}
          </Text>
        )}
      </Card>
    </Section>
  );
}
