import type { Vehicle } from '@keystand/shared';
import { useState } from 'react';
import { toast } from '@/components/toast';
import { haptics } from '@/lib/haptics';
import { submitCommand } from '@/lib/queue';

type Command = Parameters<typeof submitCommand>[1];

/**
 * Puts a command on the queue, with the feedback that each one gives. `send` resolves to the vehicle as the
 * command left it, or to nothing after handing a failure to `onError`.
 */
export function useCommand(onError: (error: unknown) => void) {
  const [busy, setBusy] = useState(false);

  async function send(vehicle: Vehicle, command: Command, doneMessage?: string) {
    setBusy(true);
    try {
      const result = await submitCommand(vehicle, command);
      haptics.light();
      if (doneMessage) toast(doneMessage);
      return result.vehicle;
    } catch (error) {
      onError(error);
      return undefined;
    } finally {
      setBusy(false);
    }
  }

  return { send, busy };
}
