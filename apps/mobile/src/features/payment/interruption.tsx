import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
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
import type { PaymentStepProps } from './step';
import { ToReceipt } from './to-receipt';
import { useAmountCheck } from './use-amount-check';

interface InterruptionProps extends PaymentStepProps {
  /** What the desk was about to take. There is none while it shows a QR. */
  taking?: MoneyCommand;
  /** The fields that `taking` was typed in, which must pass `validate` before it is kept. */
  children?: ReactNode;
  validate?: () => Promise<boolean>;
  /** Leaves the step, where the release was cancelled. */
  onBack?: () => void;
}

/**
 * Stops a desk whose stay was settled elsewhere, or whose release was cancelled. The answers stand well clear of the
 * button it was about to press.
 */
export function Interruption({ till, pricing, taking, children, validate, onBack }: InterruptionProps) {
  const { settledElsewhere } = till;
  const vehicle = settledElsewhere ?? till.vehicle;
  const cause = settledElsewhere ? 'paid' : 'cancelled';
  const { t } = useTranslation();
  const { money } = useFormat();
  const styles = useStyles();
  const isMeant = useAmountCheck(pricing.bill);
  const [whenStopped] = useState(taking);
  const inHand = children ? taking : whenStopped;
  const [answered, setAnswered] = useState(false);
  const finish = () => (settledElsewhere ? setAnswered(true) : onBack?.());
  const keep = useMutation({
    async mutationFn(command: MoneyCommand) {
      if ((validate && !(await validate())) || !(await isMeant(command))) return;
      await submitCommand(vehicle, { ...command, onlyIfOwed: false });
      finish();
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
      ? t(`payment.${cause}.cardInHand`, { amount: money(inHand.amountMinor ?? inHand.quotedMinor) })
      : t(`payment.${cause}.cashInHand`, { amount: money(inHand.quotedMinor) });
  }

  return (
    <Screen title={t('payment.title')}>
      <Card role="alert" style={styles.card}>
        <IconCircle name="hand-left-outline" tone="warning" size={64} />
        <Text variant="hero" align="center">
          {t(settledElsewhere ? `payment.paid.${vehicle.settlement ?? 'free'}` : 'payment.cancelled.title')}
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
          onPress={finish}
        />
        {inHand && (
          <Button
            label={t(`payment.${cause}.kept`)}
            variant="secondary"
            busy={keep.isPending}
            onPress={() => keep.mutate(inHand)}
          />
        )}
        <TapShield />
      </View>
      <Notice kind="error" message={keep.error && errorText(keep.error)} />
      {children}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { alignItems: 'center', paddingVertical: space.xl },
  answers: { gap: space.sm },
}));
