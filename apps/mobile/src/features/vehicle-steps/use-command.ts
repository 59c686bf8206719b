import type { Vehicle } from '@keystand/shared';
import { useState } from 'react';
import { haptics } from '@/lib/haptics';
import { submitCommand, type Command } from '@/lib/queue';
import { toast } from '@/lib/toast';

/**
 * Puts a command on the queue, with the feedback that each one gives. `send` resolves to the vehicle as the
 * command left it, or to nothing for a second tap or after handing a failure to `onError`.
 */
export function useCommand(onError: (error: unknown) => void) {
  const [busy, setBusy] = useState(false);
  const [sending] = useState(() => new Set<string>());

  async function send(
    vehicle: Vehicle,
    command: Command,
    doneMessage?: string,
    pendingMessage = doneMessage,
  ) {
    if (sending.has(vehicle.id)) return undefined;
    sending.add(vehicle.id);
    setBusy(true);
    try {
      const result = await submitCommand(vehicle, command);
      haptics.light();
      const message = result.pending ? pendingMessage : doneMessage;
      if (message) toast(message);
      return result.vehicle;
    } catch (error) {
      onError(error);
      return undefined;
    } finally {
      sending.delete(vehicle.id);
      setBusy(false);
    }
  }

  return { send, busy };
}
