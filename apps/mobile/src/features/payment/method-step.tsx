import { type PaymentMethod, paymentMethods } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { ValidationCard } from '@/features/validation/validation-card';
import { errorText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { BankReferenceSheet } from './bank-reference-sheet';
import { EarlierCodes } from './earlier-codes';
import { Interruption } from './interruption';
import { PartSheet } from './part-sheet';
import { PaymentPage } from './payment-page';
import { SkipSheet } from './skip-sheet';
import { type DeskStepProps, exactCash } from './step';
import { ToReceipt } from './to-receipt';
import { usePaymentOptions } from './use-payment-options';

const icons = { cash: 'calculator-outline', qr: 'qr-code-outline', card: 'card-outline' } as const;

interface MethodStepProps extends DeskStepProps {
  onChoose: (method: PaymentMethod) => void;
  onPartByQr: (amountMinor: number) => void;
}

export function MethodStep({ till, pricing, take, onChoose, onPartByQr }: MethodStepProps) {
  const { vehicle, follow, settledElsewhere } = till;
  const { t } = useTranslation();
  const { money } = useFormat();
  const styles = useStyles();
  const { cardsEnabled, cashRoundingMinor, hasPayee } = usePaymentOptions(vehicle);
  const [sheet, setSheet] = useState<'skipped' | 'qr' | 'part'>();
  const exact = useMutation({ mutationFn: take });
  const { owedMinor } = pricing.bill;
  const cash = exactCash(pricing, cashRoundingMinor);
  const roundsAway = cash.quotedMinor === 0;
  // It was settled in the way that the open sheet asks for, as when the sheet's reply is lost. No cash is in hand.
  if (sheet && settledElsewhere?.settlement === sheet) return <ToReceipt vehicle={settledElsewhere} />;
  if (settledElsewhere)
    return <Interruption till={till} pricing={pricing} taking={roundsAway ? undefined : cash} />;

  const offered = { cash: !roundsAway, qr: true, card: cardsEnabled };
  const exactLabel = t(
    cash.quotedMinor === owedMinor ? 'payment.cash.takeExact' : 'payment.cash.takeRounded',
    { amount: money(cash.quotedMinor) },
  );
  const closeSheet = () => setSheet(undefined);

  return (
    <PaymentPage
      vehicle={vehicle}
      pricing={pricing}
      action={
        hasPayee && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('payment.part.title')}
            onPress={() => setSheet('part')}
          />
        )
      }
      footer={
        <>
          <Notice kind="error" message={exact.error && errorText(exact.error)} />
          <Button
            label={roundsAway ? t('payment.handOver') : exactLabel}
            icon={roundsAway ? 'key-outline' : 'cash-outline'}
            busy={exact.isPending}
            disabled={till.busy}
            onPress={() => exact.mutate(cash)}
          />
          <View role="group" aria-label={t('payment.method')} style={styles.methods}>
            {paymentMethods
              .filter((method) => offered[method])
              .map((method) => (
                <Button
                  key={method}
                  label={t(`terms.settlement.${method}`)}
                  icon={icons[method]}
                  variant="secondary"
                  disabled={till.busy}
                  onPress={() => onChoose(method)}
                  style={[styles.method, !cardsEnabled && styles.half]}
                />
              ))}
          </View>
          {vehicle.state === 'release_requested' && (
            <Button
              label={t('payment.skip.title')}
              variant="quiet"
              compact
              onPress={() => setSheet('skipped')}
            />
          )}
        </>
      }
    >
      {roundsAway ? (
        <Notice kind="success" message={t('payment.cash.roundsAway', { amount: money(owedMinor) })} />
      ) : (
        vehicle.paidMinor > 0 && (
          <Notice kind="warning" message={t('payment.partPaid', { amount: money(vehicle.paidMinor) })} />
        )
      )}
      {!vehicle.releaseRequestedAt && <Notice message={t('prices.advance.hint')} />}
      <ValidationCard vehicle={vehicle} now={pricing.now} />
      <EarlierCodes vehicle={vehicle} onPress={() => setSheet('qr')} />
      {sheet === 'qr' && <BankReferenceSheet vehicle={vehicle} follow={follow} onClose={closeSheet} />}
      {sheet === 'skipped' && <SkipSheet vehicle={vehicle} follow={follow} onClose={closeSheet} />}
      {sheet === 'part' && <PartSheet owedMinor={owedMinor} onShow={onPartByQr} onClose={closeSheet} />}
    </PaymentPage>
  );
}

const useStyles = makeStyles(({ space }) => ({
  methods: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  method: { flexGrow: 1, paddingHorizontal: space.xs },
  half: { flexBasis: '40%' },
}));
