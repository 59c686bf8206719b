import { useStore } from 'zustand';
import { engine, recovery } from '../app-engine';

export { isCertain, type Offer } from './offers';

export const { sendAgain, dismiss, check: checkForLostCars } = recovery;

export const useLostCars = () => useStore(recovery.store, ({ lost }) => lost);

/** The lost cars that the queue's own counts leave out. */
export function useUnqueuedLostCount() {
  const lost = useLostCars();
  return useStore(
    engine.view.store,
    ({ unsynced }) => lost.filter(({ vehicle }) => !unsynced.has(vehicle.id)).length,
  );
}
