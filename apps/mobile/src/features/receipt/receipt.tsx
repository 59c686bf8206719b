import {
  changeMinor,
  type ReceiptFacts,
  receiptHtml,
  receiptTitle,
  refundDueMinor,
  type Site,
  unfetchedPlace,
  type VehicleDetail,
} from '@keystand/shared';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { TapShield } from '@/components/tap-shield';
import { Text } from '@/components/text';
import { Aftercare } from '@/features/evidence/aftercare';
import { LargeAmount } from '@/features/payment/large-amount';
import { serverNow } from '@/lib/api';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { printHtml, shareHtmlAsPdf } from '@/lib/print';
import { useIsPending } from '@/lib/queue';
import { useProfile } from '@/lib/session';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { BalanceNotice } from './balance-notice';
import { Exits } from './exits';
import { ReceiptCard } from './receipt-card';
import { useCorrections } from './use-corrections';

interface ReceiptProps {
  vehicle: VehicleDetail;
  site: Site;
  /** The guest is still at the desk, waiting for their change and their car. */
  justPaid: boolean;
}

export function Receipt({ vehicle, site, justPaid }: ReceiptProps) {
  const { t } = useTranslation();
  const { money, language, locale } = useFormat();
  const { organisation, user } = useProfile();
  const styles = useStyles();
  const unsent = useIsPending(vehicle.id);
  const { refund, changeMethod, sheet } = useCorrections(vehicle);
  useEffect(() => {
    if (justPaid) haptics.light();
  }, [justPaid]);

  const facts: ReceiptFacts = { vehicle, ledger: vehicle.ledger, organisation, site, language, locale };
  // Change from another desk's cash, or from an earlier payment, has been given already.
  const justTaken = vehicle.ledger.movements.slice(-1).filter(({ takenBy }) => takenBy === user.id);
  const change = changeMinor({ lines: [], movements: justTaken });
  const place = unfetchedPlace(vehicle);
  const paperCopy = () => receiptHtml({ ...facts, printedAt: serverNow() });
  const print = () => printHtml(paperCopy()).catch(() => toast(t('receipt.printFailed'), 'error'));
  const share = () =>
    shareHtmlAsPdf(paperCopy(), receiptTitle(facts)).catch(() => toast(t('receipt.shareFailed'), 'error'));

  const corrections = (refund || changeMethod) && (
    <View style={styles.corrections}>
      {refund && refundDueMinor(vehicle) === 0 && (
        <Button
          label={t('receipt.refund.title')}
          icon="return-down-back-outline"
          variant="secondary"
          style={styles.correction}
          compact
          onPress={refund}
        />
      )}
      {changeMethod && (
        <Button
          label={t('receipt.changeMethod.title')}
          icon="swap-horizontal-outline"
          variant="secondary"
          style={styles.correction}
          compact
          onPress={changeMethod}
        />
      )}
      <TapShield />
    </View>
  );

  return (
    <Screen
      title={t('receipt.title')}
      shielded
      footer={
        <>
          <View style={styles.row}>
            <Button
              label={t('common.print')}
              icon="print-outline"
              variant="secondary"
              compact={justPaid}
              onPress={print}
              style={styles.fill}
            />
            <Button
              label={t('common.share')}
              icon="share-outline"
              variant="secondary"
              compact={justPaid}
              onPress={share}
              style={styles.fill}
            />
          </View>
          {justPaid && !vehicle.stillToArrive && (
            <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />
          )}
        </>
      }
    >
      {justPaid && (
        <Card>
          <View role="status" style={styles.row}>
            <IconCircle name="checkmark" tone="success" size={48} />
            <View style={styles.fill}>
              <Text variant="title">{t('terms.state.handed_over')}</Text>
              <Text variant="secondary" colour="muted">
                {t('payment.token', { token: vehicle.token })}
                {place && ` · ${t('receipt.parkedAt', { place })}`}
              </Text>
            </View>
          </View>
          {!!change && (
            <LargeAmount label={t('payment.cash.change')} amount={money(change)} colour="success" giant />
          )}
          {vehicle.stillToArrive && <Exits vehicle={vehicle} />}
        </Card>
      )}
      <BalanceNotice vehicle={vehicle} onRefund={refund} />
      {unsent && <Notice icon="cloud-upload-outline" message={t('receipt.unsent')} />}
      {!justPaid && corrections}
      <ReceiptCard facts={facts} />
      {justPaid && corrections}
      <View style={styles.aftercare}>
        <Aftercare vehicle={vehicle} />
        <TapShield />
      </View>
      {sheet}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  corrections: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  correction: { flexGrow: 1 },
  aftercare: { gap: space.xs },
  fill: { flex: 1 },
}));
