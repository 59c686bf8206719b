import { typedAmount } from '@keystand/shared';
import { Notice } from '@/components/notice';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';

/** Warns while a typed float is not the one that carried over. */
export function FloatNotice({ typed, carriedMinor }: { typed: string; carriedMinor: number }) {
  const { t } = useTranslation();
  const { currency, money } = useFormat();
  const { data: floatMinor = carriedMinor } = typedAmount(currency).safeParse(typed);
  if (floatMinor === carriedMinor) return null;
  return <Notice kind="warning" message={t('leaks.floatDiffers', { amount: money(carriedMinor) })} />;
}
