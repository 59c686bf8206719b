import {
  type CustomerType,
  DAY_MINUTES,
  lastStep,
  type OtherPrice,
  priceStay,
  type Rate,
  type TariffTerms,
  weekdays,
} from '@keystand/shared';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import { type TariffControl, typedOtherPrice, typedTerms } from './tariff-form';

/** A few lengths of stay, among them each step's end and the minute after the last. */
function sampleMinutes(rate: Rate) {
  const ends = rate.steps?.map(({ upToMinutes }) => upToMinutes) ?? [];
  const edges = ends.length > 0 || rate.unitMinutes ? [...ends, lastStep(rate).upToMinutes + 1] : [];
  const usual = ends.length > 0 ? [] : [40, 130];
  return [...new Set([5, ...usual, ...edges, 8 * 60, DAY_MINUTES + 120])].sort((a, b) => a - b);
}

interface SampleProps {
  label: string;
  terms: TariffTerms;
  customerType?: CustomerType;
  minutes?: number;
}

function Sample({ label, terms, customerType = 'visitor', minutes }: SampleProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { totalMinor } = priceStay(terms, customerType, minutes ?? terms.graceMinutes + 1);
  return <ValueRow label={label} value={totalMinor === 0 ? t('terms.settlement.free') : money(totalMinor)} />;
}

function VisitorSamples({ terms }: { terms: TariffTerms }) {
  const { t } = useTranslation();
  const { duration } = useFormat();
  if (typeof terms.flatMinor === 'number') return <Sample label={t('prices.list.flat')} terms={terms} />;
  return sampleMinutes(terms).map((minutes) => (
    <Sample key={minutes} label={duration(minutes)} terms={terms} minutes={minutes} />
  ));
}

function OtherSamples({ terms, price }: { terms: TariffTerms; price: OtherPrice }) {
  const { t } = useTranslation();
  const { day } = useFormat();
  const { firstDay, lastDay, fromTime, untilTime } = price;
  const named = weekdays.filter((weekday) => price.weekdays?.includes(weekday));
  const when = joined([
    joined([firstDay && day(firstDay), lastDay && lastDay !== firstDay && day(lastDay)], ' – '),
    named.map((weekday) => t(`prices.weekday.${weekday}`)).join(', '),
    (fromTime ?? untilTime) && `${fromTime ?? '00:00'}–${untilTime ?? '24:00'}`,
  ]);
  return (
    <Card role="group" aria-label={when}>
      <Text variant="strong">{when}</Text>
      <VisitorSamples terms={{ ...terms, ...price }} />
    </Card>
  );
}

/** What some stays would cost at the typed figures, tax included, once none is missing or wrong. */
export function SampleStays({ control }: { control: TariffControl }) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const [termsSchema, otherSchema] = [typedTerms(currency), typedOtherPrice(currency)];
  const typed = useWatch({ control });
  const terms = termsSchema.safeParse(typed).data;
  const others = typed.otherPrices?.map((price) => otherSchema.safeParse(price).data);

  return (
    <Section title={t('admin.tariffs.samples')}>
      <Card>
        {terms ? (
          <>
            <VisitorSamples terms={terms} />
            <Sample label={t('admin.tariffs.employeeStay')} terms={terms} customerType="employee" />
          </>
        ) : (
          <Text variant="secondary" colour="muted">
            {t('admin.tariffs.samplesHint')}
          </Text>
        )}
      </Card>
      {terms &&
        others?.map((price, index) => price && <OtherSamples key={index} terms={terms} price={price} />)}
    </Section>
  );
}
