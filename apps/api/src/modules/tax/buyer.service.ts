import {
  begin,
  type Buyer,
  buyerInputFor,
  draftReissue,
  eventTime,
  isSameValue,
  parseInput,
  record,
  sellerOf,
  standingSale,
  type Translate,
} from '@keystand/shared';
import type { Context } from '../../shared/context';
import { findDocuments, loadIssueFacts } from '../ledger/documents.repository';
import { changeVehicle } from '../vehicles/commands.service';
import type { Origin } from '../vehicles/origin';

/** It is a new version of the stay, so that it takes its turn with a refund or another desk's request. */
export async function nameBuyer(
  context: Context,
  origin: Origin,
  vehicleId: string,
  typed: Buyer,
  t: Translate,
) {
  const { manager } = context.db;
  await changeVehicle(context, { vehicleId, origin }, async (vehicle, { now }) => {
    const facts = await loadIssueFacts(manager, vehicle.siteId, [vehicleId]);
    const seller = sellerOf(facts);
    const buyer = parseInput(buyerInputFor(seller), typed, t);
    const sale = standingSale(facts.earlier);
    if (isSameValue([sale?.seller, sale?.buyer], [seller, buyer])) return null;

    const stamp = { byUserId: origin.authorId, at: eventTime(vehicle, undefined, now) };
    const documents = draftReissue(buyer, stamp.at, { ...facts, now });
    return { ...record(begin(vehicle, stamp), 'name_buyer', {}), documents };
  });
  return findDocuments(manager, vehicleId);
}
