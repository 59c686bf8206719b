import { useDrivers } from '@/lib/board';

export const useDriverName = (driverId: string | null) =>
  useDrivers().drivers.find((driver) => driver.id === driverId)?.name;
