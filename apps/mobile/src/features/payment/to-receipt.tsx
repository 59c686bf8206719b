import type { VehicleDetail } from '@keystand/shared';
import { Redirect } from 'expo-router';
import { PaidInAdvance } from './paid-in-advance';

export const ToReceipt = ({ vehicle }: { vehicle: VehicleDetail }) =>
  vehicle.handedOverAt ? (
    <Redirect href={`/vehicle/${vehicle.id}/receipt?after=payment`} />
  ) : (
    <PaidInAdvance vehicle={vehicle} />
  );
