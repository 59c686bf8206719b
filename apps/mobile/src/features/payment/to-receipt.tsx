import type { Vehicle } from '@keystand/shared';
import { Redirect } from 'expo-router';

export const ToReceipt = ({ vehicle }: { vehicle: Vehicle }) => (
  <Redirect href={`/vehicle/${vehicle.id}/receipt?after=payment`} />
);
