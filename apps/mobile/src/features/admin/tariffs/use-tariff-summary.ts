import { rateRows, type Tariff } from '@keystand/shared';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';

export function useTariffSummary() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (tariff: Tariff) => {
    const { firstHourMinor, perHourMinor, steps, unitMinutes, flatMinor, otherPrices } = tariff;
    const isHourly = !steps?.length && !unitMinutes && typeof flatMinor !== 'number';
    const opening = isHourly
      ? [t('admin.tariffs.prices', { first: money(firstHourMinor), later: money(perHourMinor) })]
      : rateRows(tariff, t)
          .slice(0, 2)
          .map(([label, priceMinor]) => `${label}: ${money(priceMinor)}`);
    return joined([...opening, !!otherPrices?.length && t('prices.form.andOthers')]);
  };
}
