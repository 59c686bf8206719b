import type { Bill } from '@keystand/shared';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';

/** A large note for a small fee is usual, so cash that gets change back has more room than money that is kept. */
const TIMES_THE_BILL = 50;

interface Amounts {
  receivedMinor?: number;
  amountMinor?: number;
  tipMinor?: number;
}

/** Asks before taking an amount that looks like a slip of the finger, or a barcode's digits. */
export function useAmountCheck({ totalMinor, owedMinor }: Bill) {
  const { t } = useTranslation();
  const { money } = useFormat();
  // A transfer that fails after it was refunded leaves more owed than was charged.
  const billMinor = Math.max(totalMinor, owedMinor);
  const ask = (doubt: 'received' | 'tip' | 'over', amountMinor: number) =>
    confirm({
      title: t('payment.check.title', { amount: money(amountMinor) }),
      message: t(`payment.check.${doubt}`, { total: money(billMinor), owed: money(owedMinor) }),
      confirmLabel: t('payment.check.confirm'),
      cancelLabel: t('payment.check.cancel'),
    });

  return async ({ receivedMinor = 0, amountMinor = 0, tipMinor = 0 }: Amounts) => {
    if (amountMinor > owedMinor && !(await ask('over', amountMinor))) return false;
    if (tipMinor > billMinor) return ask('tip', tipMinor);
    return receivedMinor <= TIMES_THE_BILL * billMinor || ask('received', receivedMinor);
  };
}
