import { isErased, Refusal } from '@keystand/shared';
import { MoreThan } from 'typeorm';
import { ErasureEntity } from '../../database/entities/erasures.entity';
import { longRead } from '../../database/long-read';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { reportTurn, turns } from '../../shared/http/turns';
import { logActivity } from '../activity/activity.service';
import { adminWrite } from '../admin/admin.service';
import { openUploads } from '../photos/open-uploads.repository';
import { settleUpload } from '../photos/photo-files.service';
import {
  countPasses,
  erasePasses,
  eraseStays,
  findStaysOfGuest,
  forgetDeletedEmployees,
  lockStays,
} from './erasures.repository';

const action = { subject: 'guest', verb: 'erase' } as const;
const removalTurn = turns(4);

/** It reads every stay: so rare a search is not worth an index that each claim would pay for. */
export const listStaysOfGuest = (
  { db, clock }: Context,
  user: Requester,
  search: string,
  signal: AbortSignal,
) =>
  reportTurn(user.orgId, () =>
    longRead(db, signal, (manager) => findStaysOfGuest(manager, user.orgSiteIds, search, clock.now())),
  );

/** An open item in Review holds a stay back, or erasing would be a way to destroy its evidence. */
export async function eraseGuest(context: Context, user: Requester, vehicleIds: string[]) {
  const unusedFiles = await adminWrite(context, user, action, async (manager) => {
    const now = context.clock.now();
    const named = await lockStays(manager, user.orgSiteIds, vehicleIds, now);
    if (named.length === 0) throw new Refusal('not_found');
    const stays = named.filter((stay) => !isErased(stay));
    if (stays.length === 0) return [];
    if (stays.some(({ heldBack }) => heldBack)) throw new Refusal('not_erasable');

    const files = await eraseStays(
      manager,
      stays.map(({ id }) => id),
      user,
      now,
    );
    await erasePasses(
      manager,
      user.orgSiteIds,
      stays.map(({ plate }) => plate),
      now,
    );
    await openUploads(manager, files);
    await forgetDeletedEmployees(
      manager,
      stays.flatMap(({ employeeId }) => employeeId ?? []),
    );
    const siteIds = [...new Set(stays.map(({ siteId }) => siteId))];
    const after = { siteIds, stays: stays.length, photos: files.length };
    await logActivity(context, user, { ...action, recordId: null, before: null, after }, manager);
    return files;
  });
  // They are noted as open uploads, so the hourly job removes any that the store will not just now.
  await Promise.allSettled(unusedFiles.map((file) => removalTurn(() => settleUpload(context, file))));
  return null;
}

export const countPassesOfPlate = ({ db, clock }: Context, user: Requester, plate: string) =>
  countPasses(db.manager, user.orgSiteIds, plate, clock.now());

export function erasePassesOfPlate(context: Context, user: Requester, plate: string) {
  return adminWrite(context, user, action, async (manager) => {
    const now = context.clock.now();
    const { ended: passes } = await countPasses(manager, user.orgSiteIds, plate, now);
    if (passes === 0) return null;
    await erasePasses(manager, user.orgSiteIds, [plate], now);
    await logActivity(context, user, { ...action, recordId: null, before: null, after: { passes } }, manager);
    return null;
  });
}

export const listErasures = ({ db }: Context, { orgId }: Requester, after = '-infinity') =>
  db.manager.find(ErasureEntity, { where: { orgId, at: MoreThan(after) }, order: { at: 'ASC' } });
