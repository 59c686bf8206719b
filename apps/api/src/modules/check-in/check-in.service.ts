import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { listTurn } from '../../shared/http/turns';
import { JsonText } from '../../shared/json-text';
import { knownCarsJson } from './check-in.repository';

export async function listKnownCars({ db }: Context, user: Requester, siteId: string, since?: string) {
  requireSite(user, siteId);
  return new JsonText(await listTurn(user.orgId, () => knownCarsJson(db.manager, siteId, since)));
}
