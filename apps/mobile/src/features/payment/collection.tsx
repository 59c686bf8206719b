import { billToCollect, isFrozen, liveCode } from '@keystand/shared';
import { useState } from 'react';
import { ApiError, hasCode, newId, serverNow } from '@/lib/api';
import type { MoneyCommand } from '@/lib/queue';
import { useUser } from '@/lib/session';
import { CardStep } from './card-step';
import { CashStep } from './cash-step';
import { HandOverStep } from './hand-over-step';
import { MethodStep } from './method-step';
import { NotReleasedStep } from './not-released-step';
import { QrStep } from './qr-step';
import { ToReceipt } from './to-receipt';
import { useAmountCheck } from './use-amount-check';
import { useBillToCollect } from './use-bill';
import type { CodeRequest } from './use-qr-payment';
import type { Till } from './use-till';

type Choice = { method: 'cash' | 'card' | 'none' } | { method: 'qr'; request: CodeRequest };

/** Collects what a stay owes. Choosing how to pay freezes the fee, and backing out thaws it. */
export function Collection({ till }: { till: Till }) {
  const { vehicle } = till;
  const user = useUser();
  const [choice, setChoice] = useState<Choice>();
  const [startedAt, setStartedAt] = useState<string>();
  // Money in hand when a release is cancelled is still the amount that the guest was asked for.
  const [asked, setAsked] = useState(vehicle);
  if (till.isPayable && asked !== vehicle) setAsked(vehicle);
  const pricing = useBillToCollect(asked, startedAt);
  const isMeant = useAmountCheck(pricing.bill);
  const live = liveCode(vehicle, vehicle.payments, pricing.now);
  if (!choice && live?.takenBy === user.id) setChoice({ method: 'qr', request: { id: live.id } });

  function choose(method: 'cash' | 'card' | 'none') {
    setChoice({ method });
    setStartedAt(method === 'none' ? undefined : serverNow());
  }
  const backOut = () => choose('none');

  function showCode({ id = newId(), amountMinor }: Partial<CodeRequest>) {
    setChoice({
      method: 'qr',
      request: { id, amountMinor, startedAt: pricing.frozenUntil ? pricing.pricedAt : undefined },
    });
  }

  async function submitAtQuote(command: MoneyCommand) {
    // The freeze may have run out, and the fee risen, since the screen last showed it.
    const now = serverNow();
    const hasRisen = billToCollect(vehicle, now).owedMinor !== pricing.bill.owedMinor;
    if (hasRisen && !isFrozen(vehicle, command.startedAt, now)) throw new ApiError('quote_changed');
    await till.submit(command);
  }

  async function take(command: MoneyCommand) {
    if (!(await isMeant(command))) return;
    await submitAtQuote(command).then(backOut, (error) => {
      if (hasCode(error, 'quote_changed')) setStartedAt(serverNow());
      throw error;
    });
  }

  if (!till.isPayable && choice?.method !== 'cash' && choice?.method !== 'card') {
    if (choice) setChoice(undefined);
    return till.settledElsewhere ? (
      <ToReceipt vehicle={till.settledElsewhere} />
    ) : (
      <NotReleasedStep vehicle={vehicle} />
    );
  }

  const step = { till, pricing };
  if (pricing.bill.owedMinor === 0) return <HandOverStep {...step} />;
  switch (choice?.method) {
    case 'cash':
      return <CashStep {...step} take={take} onBack={backOut} />;
    case 'card':
      return <CardStep {...step} take={take} onBack={backOut} />;
    case 'qr':
      return <QrStep till={till} request={choice.request} onRenew={() => showCode({})} onBack={backOut} />;
    default:
      return (
        <MethodStep
          {...step}
          take={take}
          onChoose={(method) => (method === 'qr' ? showCode({ id: live?.id }) : choose(method))}
          onPartByQr={(amountMinor) => showCode({ amountMinor })}
        />
      );
  }
}
