import { refundDueMinor, type Bill, type Vehicle } from '@keystand/shared';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { FeeBreakdown } from '@/features/vehicle/fee-breakdown';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';

/** What a stay costs and, once it is over, how it was settled. */
export function FeeSection({ vehicle, bill }: { vehicle: Vehicle; bill: Bill }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { settlement, skip } = vehicle;
  const refund = refundDueMinor(vehicle);
  return (
    <Section title={t('vehicle.section.fee')}>
      <FeeBreakdown bill={bill} tariff={vehicle.tariff}>
        {settlement && (
          <ValueRow label={t('vehicle.fee.method')} value={t(`terms.settlement.${settlement}`)} />
        )}
        {skip && (
          <>
            <ValueRow label={t('vehicle.fee.waived')} value={money(skip.waivedMinor)} />
            <Text variant="secondary" colour="muted">
              {joined([t(`terms.skipReason.${skip.reason}`), skip.note], ': ')}
            </Text>
          </>
        )}
        {refund > 0 && <ValueRow label={t('vehicle.fee.refundDue')} value={money(refund)} colour="danger" />}
      </FeeBreakdown>
    </Section>
  );
}
