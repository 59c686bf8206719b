import { type ClaimInput, detailFields, detailsOf } from '@keystand/shared';
import { useStore } from 'zustand';
import { ApiError, serverNow } from '../api';
import { engine } from '../app-engine';
import { expectedPass } from '../passes';
import { useSession } from '../session';
import { isClaim, isMoney, type LocalPhoto } from './entry';

import { expectedSponsor } from './sponsor';
export type { Command, MoneyCommand } from './submit';

export const { submitPhotos, applyAgain, discard, sendForAuthor } = engine;

export const submitCommand: typeof engine.submitCommand = (seen, command) => {
  if (command.action !== 'correct') return engine.submitCommand(seen, command);
  const sponsor = expectedSponsor(seen.siteId, command.details);
  const pass = expectedPass({ ...seen, ...detailFields({ ...detailsOf(seen), ...command.details }) });
  return engine.submitCommand(seen, { ...command, details: { ...command.details, sponsor, pass } });
};

export async function submitClaim(claim: ClaimInput, photos: LocalPhoto[]) {
  const services = useSession.getState().sites?.flatMap((site) => site.services);
  const service = services?.find(({ id }) => id === claim.serviceId);
  if (!service) throw new ApiError('service_closed');
  const pass = expectedPass({ ...detailFields(claim), siteId: claim.siteId, claimedAt: serverNow() });
  return engine.submitClaim(
    { ...claim, sponsor: expectedSponsor(claim.siteId, claim), pass },
    service.tariff,
    photos,
  );
}

/** Whether this phone holds something for the vehicle that the server does not have. */
export const useIsPending = (vehicleId: string) =>
  useStore(engine.view.store, ({ unsynced }) => unsynced.has(vehicleId));

/** Why the server refused this vehicle's claim, if it did. The car is then on this phone alone. */
export const useClaimRefusal = (vehicleId: string) =>
  useStore(
    engine.view.store,
    ({ pendingByVehicle }) => pendingByVehicle.get(vehicleId)?.find(isClaim)?.refusal?.code,
  );

export const useHasUnsentMoney = (vehicleId: string) =>
  useStore(engine.journal.store, ({ entries }) =>
    entries.some((entry) => entry.vehicle.id === vehicleId && isMoney(entry)),
  );

export const useQueueCounts = () => useStore(engine.view.store, ({ counts }) => counts);

export const useQueueEntries = () => useStore(engine.journal.store, ({ entries }) => entries);
