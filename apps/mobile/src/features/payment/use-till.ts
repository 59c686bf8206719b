import { isPaidUp, owesInAdvance, type Vehicle, type VehicleDetail } from '@keystand/shared';
import { useState } from 'react';
import { hasCode } from '@/lib/api';
import { receiveVehicle, reloadOpenDetails } from '@/lib/board';
import { type Command, submitCommand } from '@/lib/queue';
import { useBill } from './use-bill';

/** Waits for a request that does not go through the queue, and puts the vehicle in its reply on the board. */
export async function receiveReply(reply: Promise<Vehicle>) {
  const vehicle = await reply;
  receiveVehicle(vehicle);
  return vehicle;
}
export type Follow = typeof receiveReply;

async function submitAndCatchUp(vehicle: Vehicle, command: Command) {
  try {
    return (await submitCommand(vehicle, command)).vehicle;
  } catch (error) {
    if (hasCode(error, 'already_paid', 'quote_changed')) await reloadOpenDetails();
    throw error;
  }
}

/** Sends what the Payment screen does, and so can tell a stay that it settled from one settled elsewhere. */
export function useTill(latest: VehicleDetail) {
  const [requests, setRequests] = useState(0);
  const [settledHere, setSettledHere] = useState(false);
  const [owing, setOwing] = useState(latest);
  const { now } = useBill(latest);
  const isPaid = isPaidUp(latest, now);
  // The stream may bring this desk's own payment before its reply does.
  const busy = requests > 0;
  if (!busy && !isPaid && latest !== owing) setOwing(latest);

  function track(request: Promise<Vehicle>) {
    setRequests((count) => count + 1);
    return request
      .then((vehicle) => {
        setSettledHere(isPaidUp(vehicle, vehicle.lastEventAt));
        return vehicle;
      })
      .finally(() => setRequests((count) => count - 1));
  }

  const isPayable =
    owing.state === 'release_requested' || owing.state === 'handed_over' || owesInAdvance(owing, now);
  return {
    /** The stay as it last stood unsettled, which is what the desk has been asking the guest for. */
    vehicle: owing,
    busy,
    isPayable,
    /** The stay was settled elsewhere, or its release is no longer requested. */
    isInterrupted: !busy && (isPaid || !isPayable),
    isDone: settledHere || (isPaidUp(owing, now) && isPaid),
    settledElsewhere: !busy && isPaid ? latest : undefined,
    /** It throws if the command is refused. */
    submit: (command: Command) => track(submitAndCatchUp(latest, command)),
    follow: (reply: Promise<Vehicle>) => track(receiveReply(reply)),
  };
}

export type Till = ReturnType<typeof useTill>;
