import { FREEZE_MS, msBetween, type Payment, paymentStatusAt } from '@keystand/shared';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { QrCode } from '@/components/qr-code';
import { Text } from '@/components/text';
import { useNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { makeStyles, useTheme } from '@/theme';

const LARGEST_CODE = 280;

function countdown(ms: number) {
  const seconds = Math.ceil(Math.min(ms, FREEZE_MS) / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface PaymentCodeProps {
  payment: Payment;
  owedMinor: number;
  /** What has yet to arrive of the code's amount. */
  leftMinor: number;
  onRenew: () => void;
}

/** The code for the guest to scan or, once it should not be paid, the reason and a way to a new one. */
export function PaymentCode({ payment, owedMinor, leftMinor, onRenew }: PaymentCodeProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { colours, reducedMotion } = useTheme();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const now = useNow(1000);
  const { payload, expiresAt, reference, amountMinor } = payment;
  const status = paymentStatusAt(payment, now);

  const renew = <Button label={t('payment.qr.retry')} icon="refresh" compact onPress={onRenew} />;
  if (status === 'expired' || status === 'failed') {
    return (
      <Notice
        kind={status === 'failed' ? 'error' : 'warning'}
        title={t(`payment.qr.${status}`)}
        message={t(`payment.qr.${status}Hint`)}
        action={renew}
      />
    );
  }
  if (status === 'paid' || amountMinor > Math.min(owedMinor, leftMinor) || !payload || !expiresAt) {
    return (
      <Notice kind="warning" message={t('payment.newTotal', { amount: money(owedMinor) })} action={renew} />
    );
  }

  return (
    <Card style={styles.card}>
      {amountMinor < owedMinor && (
        <Text variant="heading" align="center">
          {t('payment.part.code', { amount: money(amountMinor) })}
        </Text>
      )}
      <QrCode
        value={payload}
        label={t('payment.qr.code', { amount: money(amountMinor) })}
        size={Math.min(LARGEST_CODE, Math.round(height / 3))}
      />
      <View style={styles.waiting}>
        {!reducedMotion && <ActivityIndicator aria-hidden color={colours.accent} />}
        <Text variant="label">{t('payment.qr.waiting')}</Text>
      </View>
      <View>
        <Text role="timer" variant="secondary" colour="muted" align="center" style={styles.digits}>
          {t('payment.qr.expiresIn', { time: countdown(msBetween(now, expiresAt)) })}
        </Text>
        <Text variant="caption" colour="muted" align="center" selectable>
          {t('payment.qr.reference', { reference })}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.xxs, paddingVertical: space.sm },
  waiting: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginTop: space.xxs,
  },
  digits: { fontVariant: ['tabular-nums'] },
}));
