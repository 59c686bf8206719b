import { roundCash } from '@keystand/shared';
import type { MoneyCommand } from '@/lib/queue';
import type { Pricing } from './use-bill';
import type { Till } from './use-till';

export interface PaymentStepProps {
  till: Till;
  pricing: Pricing;
}

/** A step in which the desk takes the money itself. */
export interface DeskStepProps extends PaymentStepProps {
  /** It throws if the money is refused. */
  take: (command: MoneyCommand) => Promise<void>;
}

/** The cash that pays a bill with no change. */
export function exactCash({ bill, pricedAt }: Pricing, cashRoundingMinor: number) {
  const quotedMinor = roundCash(bill.owedMinor, cashRoundingMinor);
  return {
    action: 'take_cash',
    receivedMinor: quotedMinor,
    quotedMinor,
    cashRoundingMinor,
    startedAt: pricedAt,
  } as const;
}
