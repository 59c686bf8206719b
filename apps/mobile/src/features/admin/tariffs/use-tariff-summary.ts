import type { TariffTerms } from '@keystand/shared';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';

export function useTariffSummary() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return ({ firstHourMinor, perHourMinor }: TariffTerms) =>
    t('admin.tariffs.prices', { first: money(firstHourMinor), later: money(perHourMinor) });
}
