import { type Arrival, coalesced, type HeldPass, passEndpoints, passFor } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { api } from './api';
import { currentBoard } from './board/hooks';
import { useSession } from './session/store';
import { storedQuery } from './storage';

/** The start of the name of each site's cache of passes. */
export const HELD_PASSES = 'passes-';

const passesAt = (siteId: string) => storedQuery<HeldPass[]>(HELD_PASSES + siteId, []);

async function loadPasses(id: string) {
  const held = passesAt(id);
  await held.read();
  const passes = await api(passEndpoints.held, { params: { id } });
  await held.update(() => passes);
}

/** Loads the active site's passes. A failure leaves the last copy in use. */
export const refreshPasses = coalesced(async () => {
  const { siteId } = useSession.getState();
  if (siteId) await loadPasses(siteId).catch(() => undefined);
});

export const useHeldPasses = (siteId: string) => useQuery(passesAt(siteId).options).data ?? [];

/** How a car stands with the passes that this phone holds. The server decides afresh. */
export const expectedPass = (car: Arrival & { siteId: string }) =>
  passFor(car, passesAt(car.siteId).current(), currentBoard());
