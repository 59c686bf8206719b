import { currencyDigits, type Payee, paymentCode } from '@keystand/shared';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { QrCode } from '@/components/qr-code';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';

/** A code for one unit of the currency, to try in a banking app before any guest does. */
export function PayeePreview({ payee }: { payee: Payee | undefined }) {
  const { t } = useTranslation();
  const { money, currency } = useFormat();
  const amountMinor = 10 ** currencyDigits(currency);
  return (
    <Section title={t('payment.payee.preview')}>
      <Card style={{ alignItems: 'center' }}>
        {payee ? (
          <QrCode
            value={paymentCode(payee, { amountMinor, currency, reference: 'KSPREVIEW' })}
            label={t('payment.payee.previewCode')}
            size={220}
          />
        ) : (
          <IconCircle name="qr-code-outline" tone="neutral" size={64} />
        )}
        <Text variant="secondary" colour="muted" align="center">
          {payee
            ? t('payment.payee.previewHint', { amount: money(amountMinor) })
            : t('payment.payee.previewEmpty')}
        </Text>
      </Card>
    </Section>
  );
}
