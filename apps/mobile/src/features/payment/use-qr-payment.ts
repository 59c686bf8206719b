import { paymentEndpoints, type PaymentReply, type QrInput } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { api, hasCode, queryClient } from '@/lib/api';
import { receiveVehicle } from '@/lib/board';

/** The stream brings a paid vehicle at once. Asking as well finds a failure, and covers a stream that is down. */
const POLL_MS = 3000;

export type CodeRequest = Pick<QrInput, 'amountMinor' | 'startedAt'> & { id: string };

const keyOf = (id: string) => ['qr-payment', id];

async function startOrRead(request: CodeRequest, vehicleId: string) {
  const { vehicle, ...payment }: PaymentReply = queryClient.getQueryData(keyOf(request.id))
    ? await api(paymentEndpoints.read, { params: { id: request.id } })
    : await api(paymentEndpoints.create, { body: { ...request, vehicleId, method: 'qr' } });
  receiveVehicle(vehicle);
  return payment;
}

/** Starts a QR payment, or resumes the one that has this id, and follows it. */
export const useQrPayment = (vehicleId: string, request: CodeRequest, enabled: boolean) =>
  useQuery({
    queryKey: keyOf(request.id),
    queryFn: () => startOrRead(request, vehicleId),
    enabled,
    // A start is an illegal move while the release is still on its way from this phone.
    refetchInterval: ({ state }) => (state.data || hasCode(state.error, 'illegal_move') ? POLL_MS : false),
    gcTime: 0,
  });

/** A code that cannot be cancelled now expires by itself. */
export const cancelCode = (id: string) =>
  api(paymentEndpoints.cancel, { params: { id } }).catch(() => undefined);
