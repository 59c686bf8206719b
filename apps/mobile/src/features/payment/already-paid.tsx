import type { Vehicle } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { TapShield } from '@/components/tap-shield';
import { Text } from '@/components/text';
import { errorText } from '@/lib/api';
import { answerQuestion } from '@/lib/confirm';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { type MoneyCommand, submitCommand } from '@/lib/queue';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { ToReceipt } from './to-receipt';
import { useAmountCheck } from './use-amount-check';
import type { Pricing } from './use-bill';

interface AlreadyPaidProps {
  vehicle: Vehicle;
  pricing: Pricing;
  /** What the desk was about to take. There is none while it shows a QR. */
  taking?: MoneyCommand;
}

/** Stops a desk whose stay was settled elsewhere. The answers stand well clear of the button it was about to press. */
export function AlreadyPaid({ vehicle, pricing, taking }: AlreadyPaidProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const styles = useStyles();
  const isMeant = useAmountCheck(pricing.bill);
  const [inHand] = useState(taking);
  const [answered, setAnswered] = useState(false);
  const keep = useMutation({
    async mutationFn(command: MoneyCommand) {
      if (!(await isMeant(command))) return;
      await submitCommand(vehicle, { ...command, onlyIfOwed: false });
      setAnswered(true);
    },
  });
  useEffect(() => {
    answerQuestion(false);
    haptics.alert();
  }, []);
  if (answered) return <ToReceipt vehicle={vehicle} />;

  function question() {
    if (!inHand) return t('payment.paid.dropCode');
    return inHand.action === 'take_card'
      ? t('payment.paid.cardInHand', { amount: money(inHand.amountMinor ?? inHand.quotedMinor) })
      : t('payment.paid.cashInHand', { amount: money(inHand.quotedMinor) });
  }

  return (
    <Screen title={t('payment.title')}>
      <Card role="alert" style={styles.card}>
        <IconCircle name="hand-left-outline" tone="warning" size={64} />
        <Text variant="hero" align="center">
          {t(`payment.paid.${vehicle.settlement ?? 'free'}`)}
        </Text>
        <Text variant="label" colour="muted" align="center">
          {joined([t('payment.token', { token: vehicle.token }), vehicle.plate])}
        </Text>
        <Text align="center">{question()}</Text>
      </Card>
      <View style={styles.answers}>
        <Button
          label={t(inHand ? 'payment.paid.givenBack' : 'payment.paid.receipt')}
          disabled={keep.isPending}
          onPress={() => setAnswered(true)}
        />
        {inHand && (
          <Button
            label={t('payment.paid.kept')}
            variant="secondary"
            busy={keep.isPending}
            onPress={() => keep.mutate(inHand)}
          />
        )}
        <TapShield />
      </View>
      <Notice kind="error" message={keep.error && errorText(keep.error)} />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { alignItems: 'center', paddingVertical: space.xl },
  answers: { gap: space.sm },
}));
