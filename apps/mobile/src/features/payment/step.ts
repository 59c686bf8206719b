import type { Vehicle } from '@keystand/shared';
import type { Command } from '@/lib/queue';

export interface PaymentStepProps {
  vehicle: Vehicle;
  /** Gives the command that ends the stay. It throws if that is refused. */
  settle: (command: Command) => Promise<void>;
}

/** A step in which the fee is frozen. */
export interface FrozenStepProps extends PaymentStepProps {
  onBack: () => void;
}
