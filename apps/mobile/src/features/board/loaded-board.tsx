import type { Vehicle } from '@keystand/shared';
import type { ReactNode } from 'react';
import { ErrorState } from '@/components/error-state';
import { Loading } from '@/components/loading';
import { useBoard } from '@/lib/board';

/** The site's vehicles once there are any to show, from the server or the phone's last copy. */
export function LoadedBoard({ children }: { children: (vehicles: Vehicle[]) => ReactNode }) {
  const { vehicles, status, error, retry } = useBoard();
  if (status === 'loading') return <Loading />;
  if (status === 'error') return <ErrorState error={error} onRetry={retry} />;
  return children(vehicles);
}
