import type { Vehicle } from '@keystand/shared';
import { startTransition, useRef, useState } from 'react';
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
  const isSending = useRef(false);

  async function send(vehicle: Vehicle, command: Command, doneMessage?: string) {
    if (isSending.current) return undefined;
    isSending.current = true;
    // Most commands are stored before this could be drawn.
    startTransition(() => setBusy(true));
    try {
      const result = await submitCommand(vehicle, command);
      haptics.light();
      if (doneMessage) toast(doneMessage);
      return result.vehicle;
    } catch (error) {
      onError(error);
      return undefined;
    } finally {
      isSending.current = false;
      startTransition(() => setBusy(false));
    }
  }

  return { send, busy };
}
