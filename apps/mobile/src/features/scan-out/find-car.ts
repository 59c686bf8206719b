import {
  checkOutEndpoints,
  isOnBoard,
  type SiteWithServices,
  ticketSecretIn,
  type Vehicle,
} from '@keystand/shared';
import { employeeWithBadge } from '@/features/claim/directory';
import { api, hasCode } from '@/lib/api';
import { engine } from '@/lib/app-engine';
import { currentBoard } from '@/lib/board';
import { useSession } from '@/lib/session';

type Site = Pick<SiteWithServices, 'id' | 'orgId'>;
type Stay = Pick<Vehicle, 'id' | 'siteId' | 'token' | 'handedOverAt' | 'stillToArrive'> & {
  siteName?: string;
};

export type Finding =
  | { kind: 'car'; vehicle: Vehicle }
  | { kind: 'finished'; stay: Stay; at: string }
  | { kind: 'elsewhere'; stay: Stay }
  | { kind: 'noCar' | 'severalCars'; name: string; vehicles: Vehicle[] }
  | { kind: 'replaced' | 'unknownTicket' | 'unknownCode' | 'unchecked' };

const awayFromHere = (stay: Stay): Finding =>
  stay.handedOverAt && !stay.stillToArrive
    ? { kind: 'finished', stay, at: stay.handedOverAt }
    : { kind: 'elsewhere', stay };

async function askServer(secret: string, site: Site): Promise<Finding> {
  const stay = await api(checkOutEndpoints.ticket, { body: { secret } });
  if (stay.siteId !== site.id) return awayFromHere(stay);
  const vehicle = await engine.board.read(stay.id);
  return isOnBoard(vehicle) ? { kind: 'car', vehicle } : awayFromHere(vehicle);
}

/** The phone also remembers the cars that have left lately, and those of the last sites that it worked. */
function recall(secret: string): Finding {
  const stay = [...engine.view.store.getState().vehicles.values()].findLast(
    (held) => held.ticketSecret === secret,
  );
  const site = useSession.getState().sites?.find(({ id }) => id === stay?.siteId);
  return stay && site ? awayFromHere({ ...stay, siteName: site.name }) : { kind: 'unchecked' };
}

async function findByTicket(secret: string, site: Site): Promise<Finding> {
  const vehicle = currentBoard().findLast(({ ticketSecret }) => ticketSecret === secret);
  if (vehicle) return { kind: 'car', vehicle };
  return askServer(secret, site).catch((error): Finding => {
    if (hasCode(error, 'ticket_replaced')) return { kind: 'replaced' };
    return hasCode(error, 'not_found') ? { kind: 'unknownTicket' } : recall(secret);
  });
}

async function findByBadge(payload: string, site: Site): Promise<Finding> {
  const employee = await employeeWithBadge(site.orgId, payload).catch(() => undefined);
  if (!employee) return { kind: employee === null ? 'unknownCode' : 'unchecked' };
  const vehicles = currentBoard().filter(({ employeeId }) => employeeId === employee.id);
  const [vehicle, another] = vehicles;
  if (vehicle && !another) return { kind: 'car', vehicle };
  return { kind: vehicle ? 'severalCars' : 'noCar', name: employee.name, vehicles };
}

/** What a scanned ticket or badge stands for. A car on the board is found without the server. */
export function findCar(payload: string, site: Site) {
  const secret = ticketSecretIn(payload);
  return secret ? findByTicket(secret, site) : findByBadge(payload, site);
}
