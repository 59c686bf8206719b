import {
  formatDifference,
  nameOrDeleted,
  refundDueMinor,
  type ReviewItem,
  type Translate,
  unpaidMinor,
} from '@keystand/shared';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';

const balances = { refund_due: refundDueMinor, unpaid: unpaidMinor };

/** Such a flag points at a stay's balance, which only money settles. */
export const isAboutBalance = (kind: ReviewItem['kind']): kind is keyof typeof balances => kind in balances;

function evidenceOf(
  { kind, vehicle, providerRef, detail }: ReviewItem,
  t: Translate,
  day: (day: string) => string,
) {
  if (kind === 'skip' && vehicle?.skip)
    return [t(`terms.skipReason.${vehicle.skip.reason}`), vehicle.skip.note];
  if ((kind === 'manual_qr' || kind === 'not_on_statement') && providerRef)
    return [t('review.bankReference', { reference: providerRef })];
  if (kind === 'unmatched_deposit') return [detail?.day && day(detail.day), detail?.reference];
  if (kind === 'second_car')
    return [vehicle?.employeeName, detail?.badge && t(`leaks.badge.${detail.badge}`)];
  if (detail?.previousPlate) {
    // The plate may have been changed further since, or back again.
    const was = detail.previousPlate;
    const now = [vehicle?.plate, detail.correctedPlate].find((plate) => plate !== was);
    return [now && t('leaks.bothPlates', { was, now })];
  }
  if (kind === 'key_missing') return [detail?.keyHook && t('keys.hook', { hook: detail.keyHook })];
  if (kind === 'no_proof') return [detail?.collector, detail?.note];
  if (kind === 'unverified_employee') return [vehicle?.employeeName, vehicle?.employeeCode];
  return detail?.tenantName ? [detail.tenantName, detail.note] : [];
}

/** A flag in plain words. Its `sum` is the money at stake: the amount, or how far it is from the right one. */
export function useFlagWords(item: ReviewItem) {
  const { t } = useTranslation();
  const { money, day, currency, locale } = useFormat();
  const { kind, amountMinor, expectedMinor, vehicle } = item;
  function presentBalance() {
    if (!vehicle || !isAboutBalance(kind)) return undefined;
    const leftMinor = balances[kind](vehicle);
    return leftMinor > 0 ? t(`review.balance.${kind}`, { amount: money(leftMinor) }) : undefined;
  }
  const atStake = (amount: number) =>
    expectedMinor === null ? money(amount) : formatDifference(amount - expectedMinor, currency, locale);
  return {
    title: t(`review.kind.${kind}`),
    sum: amountMinor === null ? null : atStake(amountMinor),
    what: t(`review.what.${kind}`, {
      name: nameOrDeleted(item.byName, t),
      approver: nameOrDeleted(item.approverName, t),
      amount: money(amountMinor ?? 0),
      expected: money(expectedMinor ?? 0),
    }),
    balance: presentBalance(),
    evidence: evidenceOf(item, t, day).filter(Boolean).join(' · '),
  };
}
