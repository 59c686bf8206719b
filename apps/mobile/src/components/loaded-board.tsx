import type { Vehicle } from '@keystand/shared';
import type { ReactNode } from 'react';
import { useBoard } from '@/lib/board';
import { ErrorState } from './error-state';
import { Loading } from './loading';

/** The site's vehicles once there are any to show, from the server or the phone's last copy. */
export function LoadedBoard({ children }: { children: (vehicles: Vehicle[]) => ReactNode }) {
  const { vehicles, status, error, retry } = useBoard();
  if (status === 'loading') return <Loading />;
  if (status === 'error') return <ErrorState error={error} onRetry={retry} />;
  return children(vehicles);
}
