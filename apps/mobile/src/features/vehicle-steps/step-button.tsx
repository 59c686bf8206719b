import { useState, type ComponentProps } from 'react';
import { Button } from '@/components/button';
import type { IconName } from '@/components/icon';
import { DOUBLE_TAP_MS } from '@/components/tap-shield';
import { useTranslation } from '@/lib/i18n';
import type { VehicleStep } from './steps';

export const stepIcons: Record<VehicleStep, IconName> = {
  take: 'hand-right-outline',
  send: 'paper-plane-outline',
  assign: 'person-add-outline',
  reassign: 'swap-horizontal-outline',
  park: 'location-outline',
  move: 'move-outline',
  request_release: 'notifications-outline',
  early_return: 'return-down-back-outline',
  cancel_release: 'close-circle-outline',
  start_fetch: 'navigate-outline',
  arrive: 'flag-outline',
  correct: 'create-outline',
  collect: 'cash-outline',
  collect_early: 'cash-outline',
  skip: 'shield-checkmark-outline',
  hand_over: 'key-outline',
  continue_stay: 'play-forward-outline',
  ticket: 'qr-code-outline',
  name_collector: 'id-card-outline',
  replace_ticket: 'refresh-outline',
  receipt: 'receipt-outline',
};

/** These act at once, and the next step or job takes their place under the thumb. */
const oneTapSteps: VehicleStep[] = ['take', 'start_fetch', 'arrive', 'hand_over'];

interface StepButtonProps extends Omit<ComponentProps<typeof Button>, 'label' | 'icon' | 'busy'> {
  step: VehicleStep;
  /** In place of the step's usual name. */
  label?: string;
}

export function StepButton({ step, label, onPress, ...button }: StepButtonProps) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);

  async function pressOnce() {
    setBusy(true);
    await Promise.all([onPress(), new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS))]);
    setBusy(false);
  }

  return (
    <Button
      {...button}
      label={label ?? t(`vehicle.action.${step}`)}
      icon={stepIcons[step]}
      busy={busy}
      onPress={oneTapSteps.includes(step) ? pressOnce : onPress}
    />
  );
}
