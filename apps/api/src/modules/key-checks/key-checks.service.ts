import { earliest, type KeyCheck, type KeyCheckInput, Refusal } from '@keystand/shared';
import { Any, type EntityManager, Not } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import { KeyCheckEntity, type KeyCheckRow } from '../../database/entities/key-checks.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { lockKeyChecks } from '../key-verdicts/key-verdicts.repository';
import { settleKeyCheck } from '../key-verdicts/key-verdicts.service';
import type { Origin } from '../vehicles/origin';

const CHECKS_LISTED = 30;

const relations = { checker: true };
const withName = ({ checker, report, ...check }: KeyCheckRow): KeyCheck => ({
  ...check,
  checkedByName: checker?.name ?? '',
});

export async function listKeyChecks({ db }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  const latestFirst = { order: { finishedAt: 'DESC' }, take: CHECKS_LISTED } as const;
  return (await db.manager.find(KeyCheckEntity, { where: { siteId }, relations, ...latestFirst })).map(
    withName,
  );
}

async function storeCheck(manager: EntityManager, origin: Origin, siteId: string, report: KeyCheckInput) {
  const { id, finishedAt, found, missing } = report;
  await lockKeyChecks(manager, siteId);
  if (await manager.existsBy(KeyCheckEntity, { id })) return;
  // A car that no site has is passed over, since its claim may have been refused.
  const named = Any([...found, ...missing.map((stay) => stay.id)]);
  if (await manager.existsBy(VehicleEntity, { id: named, siteId: Not(siteId) }))
    throw new Refusal('not_found');

  const counts = { found: found.length, missing: missing.length, extra: report.extra.length };
  await manager.insert(KeyCheckEntity, {
    id,
    siteId,
    checkedBy: origin.authorId,
    finishedAt,
    report,
    ...counts,
  });
  if (origin.authorId !== origin.sender.id)
    await manager.insert(FlagEntity, {
      siteId,
      at: finishedAt,
      kind: 'sent_for_author',
      byUserId: origin.sender.id,
    });
}

export async function recordKeyCheck(
  { db, clock }: Context,
  origin: Origin,
  siteId: string,
  input: KeyCheckInput,
) {
  requireSite(origin.sender, siteId);
  const finishedAt = earliest(input.finishedAt, clock.now());
  const report = { ...input, finishedAt, startedAt: earliest(input.startedAt, finishedAt) };
  // Stored before it is judged, so that it and a late step that arrive together cannot miss each other.
  await db.transaction((manager) => storeCheck(manager, origin, siteId, report));
  const [stored] = await db.manager.find(KeyCheckEntity, { where: { id: input.id, siteId }, relations });
  if (!stored) throw new Refusal('key_reused');
  return { ...withName(stored), ...(await settleKeyCheck(db.manager, stored, clock.now())) };
}
