import { useStore } from 'zustand';
import { engine } from '../app-engine';
import { useSession } from '../session';
import { loadStatus } from './load-status';

/** The active site's vehicles, with what is pending applied. */
export function useBoard() {
  const siteId = useSession((session) => session.siteId);
  const vehicles = useStore(engine.view.store, (view) => view.board);
  const isLoaded = useStore(engine.board.store, ({ siteIds }) => siteId !== null && siteIds.includes(siteId));
  const error = useStore(engine.board.store, (board) => (isLoaded ? null : board.error));
  const status = loadStatus(isLoaded || vehicles.length > 0, error);
  return { vehicles, status, error, retry: engine.board.refresh };
}

/** The board at this moment, for a screen that need not render again whenever it changes. */
export const currentBoard = () => engine.view.store.getState().board;

export const useIsOnBoard = (id: string | undefined) =>
  useStore(engine.view.store, ({ board }) => board.some((vehicle) => vehicle.id === id));

export const useVehicle = (id: string) => useStore(engine.view.store, ({ vehicles }) => vehicles.get(id));

/** For a vehicle in the reply to a request that does not go through the queue. */
export const receiveVehicle = engine.board.receive;
