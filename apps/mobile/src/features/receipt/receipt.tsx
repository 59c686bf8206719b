import {
  changeMinor,
  hasTaxDetails,
  receiptPaper,
  refundDueMinor,
  type Site,
  standingSale,
  unfetchedPlace,
  type VehicleDetail,
} from '@keystand/shared';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Notice } from '@/components/notice';
import { PrintButtons } from '@/components/print-buttons';
import { Screen } from '@/components/screen';
import { TapShield } from '@/components/tap-shield';
import { Text } from '@/components/text';
import { Aftercare } from '@/features/evidence/aftercare';
import { LargeAmount } from '@/features/payment/large-amount';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { useIsPending } from '@/lib/queue';
import { useProfile } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { BalanceNotice } from './balance-notice';
import { BuyerSheet } from './buyer-sheet';
import { Exits } from './exits';
import { OtherDocuments } from './other-documents';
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
  const [namingBuyer, setNamingBuyer] = useState(false);
  useEffect(() => {
    if (justPaid) haptics.light();
  }, [justPaid]);

  const { ledger, documents } = vehicle;
  const paper = receiptPaper({ vehicle, ledger, documents, organisation, site, language, locale });
  // Change from another desk's cash, or from an earlier payment, has been given already.
  const justTaken = ledger.movements.slice(-1).filter(({ takenBy }) => takenBy === user.id);
  const change = changeMinor({ lines: [], movements: justTaken });
  const place = unfetchedPlace(vehicle);
  const buyer = standingSale(documents)?.buyer;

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
          <PrintButtons
            paper={paper}
            timezone={site.timezone}
            link={paper.note ? vehicle.ticketUrl : null}
            compact={justPaid}
          />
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
      {vehicle.chargedMinor > 0 && (buyer || hasTaxDetails(site)) && (
        <View>
          <Button
            label={t(buyer ? 'tax.buyer.change' : 'tax.buyer.add')}
            icon="business-outline"
            variant="secondary"

            compact
            onPress={() => setNamingBuyer(true)}
          />
          <TapShield />
        </View>
      )}
      <ReceiptCard paper={paper} />
      {justPaid && corrections}
      <OtherDocuments documents={documents} />
      <View style={styles.aftercare}>
        <Aftercare vehicle={vehicle} />
        <TapShield />
      </View>
      {sheet}
      {namingBuyer && <BuyerSheet vehicle={vehicle} site={site} onClose={() => setNamingBuyer(false)} />}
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
