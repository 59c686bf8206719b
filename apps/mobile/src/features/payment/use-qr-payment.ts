import { paymentEndpoints, type PaymentReply } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, hasCode, queryClient } from '@/lib/api';
import { receiveVehicle } from '@/lib/board';

/** The stream brings a paid vehicle at once. Asking as well finds a failure, and covers a stream that is down. */
const POLL_MS = 3000;

const keyOf = (id: string) => ['qr-payment', id];

async function startOrRead(id: string, vehicleId: string) {
  const { vehicle, ...payment }: PaymentReply = queryClient.getQueryData(keyOf(id))
    ? await api(paymentEndpoints.read, { params: { id } })
    : await api(paymentEndpoints.create, { body: { id, vehicleId, method: 'qr' } });
  receiveVehicle(vehicle);
  return payment;
}

/** Starts the QR payment with this id and follows it. Leaving, or passing another id, cancels it. */
export function useQrPayment(vehicleId: string, id: string, enabled: boolean) {
  const query = useQuery({
    queryKey: keyOf(id),
    queryFn: () => startOrRead(id, vehicleId),
    enabled,
    // A start is an illegal move while the release is still on its way from this phone.
    refetchInterval: ({ state }) => (state.data || hasCode(state.error, 'illegal_move') ? POLL_MS : false),
    gcTime: 0,
  });

  const startedId = query.data?.id;
  useEffect(() => {
    if (!startedId) return;
    // A code that cannot be cancelled now expires by itself.
    return () => void api(paymentEndpoints.cancel, { params: { id: startedId } }).catch(() => undefined);
  }, [startedId]);

  return query;
}
