import { type Vehicle, waitingSince } from '@keystand/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { TapShield } from '@/components/tap-shield';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { StartStep } from '@/features/vehicle-steps/use-steps';
import { useSuggestedDriver } from '@/features/vehicle/use-driver-names';
import { useIsStranded } from '@/features/vehicle/use-is-stranded';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useTheme } from '@/theme';
import { useQueuedBill } from './use-queued-bill';

interface NextStepProps {
  /** A car that is parked, or in the queue. */
  vehicle: Vehicle;
  start: StartStep;
  /** Changes whenever the button has moved on the screen. */
  place?: string;
  /** Across the foot of a card, on one line. */
  spread?: boolean;
}

/** The one thing that the desk does next for a guest who wants their car. Key it by its vehicle. */
export function NextStep({ vehicle, start, place, spread }: NextStepProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const styles = useStyles();
  const driver = useSuggestedDriver();
  const isStranded = useIsStranded();
  const { bill, pricedAt } = useQueuedBill(vehicle);
  const [busy, setBusy] = useState(false);
  const { token, state, driverId, fetchStatus } = vehicle;
  const needsDriver = state === 'parked' || (!!waitingSince(vehicle) && (!driverId || isStranded(vehicle)));

  const settling = vehicle.stillToArrive ? 'arrive' : bill.owedMinor > 0 ? 'collect' : 'hand_over';
  const step = needsDriver ? (driver ? 'send' : 'assign') : settling;
  if (state === 'parked' && step !== 'send') return null;

  const sending = state === 'parked' && settling === 'collect' ? 'sendAndCollect' : 'sendFor';
  const word = t(`checkOut.step.${step}`);
  const [label, shortLabel] =
    step === 'send'
      ? [t(`checkOut.step.${sending}`, { driver: driver?.callName, token }), `${word}\n${driver?.callName}`]
      : [t('checkOut.step.forToken', { step: word, token }), word];
  const tone = needsDriver ? 'accent' : fetchStatus === 'at_desk' ? 'success' : undefined;

  async function press() {
    setBusy(true);
    await start(step, vehicle, pricedAt, driver);
    setBusy(false);
  }

  return (
    <View style={spread ? styles.spread : styles.narrow}>
      <Touchable
        aria-label={label}
        aria-busy={busy}
        disabled={busy}
        onPress={press}
        style={[
          styles.button,
          spread && styles.padded,
          tone && { backgroundColor: tints[tone].background, borderColor: tints[tone].solid },
        ]}
      >
        <Text
          variant={spread ? 'label' : 'caption'}
          tone={tone}
          align="center"
          numberOfLines={2}
          style={styles.label}
        >
          {spread ? label : shortLabel}
        </Text>
      </Touchable>
      <TapShield key={`${step} ${place}`} />
    </View>
  );
}

const useStyles = makeStyles(({ colours, dark, radius, size, space, textScale }) => ({
  button: {
    minHeight: size.touch + 4,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colours.border,
    backgroundColor: dark ? colours.well : colours.card,
  },
  padded: { paddingHorizontal: space.sm, paddingVertical: space.xxs },
  narrow: { width: 72 * textScale },
  spread: { marginLeft: 14, marginRight: space.sm, marginBottom: space.xs },
  label: { fontWeight: '700' },
}));
