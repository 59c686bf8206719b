import {
  ledgerFigures,
  paymentMethods,
  refundDueMinor,
  settlementText,
  unpaidMinor,
  type VehicleDetail,
} from '@keystand/shared';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { EarlierCodes } from '@/features/payment/earlier-codes';
import type { Pricing } from '@/features/payment/use-bill';
import { ValidationCard } from '@/features/validation/validation-card';
import { FeeBreakdown } from '@/features/vehicle/fee-breakdown';
import { StayPassNotice } from '@/features/vehicle/pass-notice';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import type { Colour } from '@/theme';

/** What a stay costs and, once it is over, how it was settled. */
export function FeeSection({
  vehicle,
  pricing: { bill, frozenUntil, now },
}: {
  vehicle: VehicleDetail;
  pricing: Pricing;
}) {
  const { t } = useTranslation();
  const { money, time } = useFormat();
  const { skip, paidBy } = vehicle;
  const settled = settlementText(vehicle, t);
  const figures = ledgerFigures(vehicle.ledger);
  const methods = paymentMethods.filter((method) => paidBy[method]);
  const rowIfAny = (label: string, amountMinor: number | undefined, colour?: Colour) =>
    !!amountMinor && <ValueRow key={label} label={label} value={money(amountMinor)} colour={colour} />;

  return (
    <Section
      title={t('vehicle.section.fee')}
      hint={frozenUntil ? t('payment.frozenUntil', { time: time(frozenUntil) }) : undefined}
    >
      <FeeBreakdown bill={bill} tariff={vehicle.tariff} tenantName={vehicle.validation?.tenantName}>
        {settled !== '' && <ValueRow label={t('vehicle.fee.method')} value={settled} />}
        {(methods.length > 1 || figures.refundedMinor > 0) &&
          methods.map((method) => rowIfAny(t(`receipt.paidBy.${method}`), paidBy[method]))}
        {rowIfAny(t('receipt.rounding'), figures.roundingMinor)}
        {rowIfAny(t('receipt.undercharge'), figures.underchargedMinor)}
        {rowIfAny(t('receipt.tip'), figures.tipMinor)}
        {skip && (
          <>
            <ValueRow label={t('vehicle.fee.waived')} value={money(skip.waivedMinor)} />
            <Text variant="secondary" colour="muted">
              {joined([t(`terms.skipReason.${skip.reason}`), skip.note], ': ')}
            </Text>
          </>
        )}
        {rowIfAny(t('vehicle.fee.refunded'), figures.refundedMinor)}
        {bill.paidMinor <= 0 && rowIfAny(t('receipt.unpaid'), unpaidMinor(vehicle), 'danger')}
        {rowIfAny(t('vehicle.fee.refundDue'), refundDueMinor(vehicle), 'danger')}
      </FeeBreakdown>
      <StayPassNotice vehicle={vehicle} now={now} />
      <ValidationCard vehicle={vehicle} now={now} />
      <EarlierCodes vehicle={vehicle} />
    </Section>
  );
}
