import {
  addMs,
  DAY_MS,
  earliest,
  type Flag,
  isHandover,
  judgeKeyCheck,
  type KeyCheck,
  type KeyCheckInput,
  rackKey,
  Refusal,
} from '@keystand/shared';
import { Any, type EntityManager, IsNull } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import { KeyCheckEntity, type KeyCheckRow } from '../../database/entities/key-checks.entity';
import { StateEventEntity } from '../../database/entities/state-events.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import type { Origin } from '../vehicles/origin';
import { findKeyLabels, lockKeyChecks } from './key-checks.repository';

const CHECKS_LISTED = 30;
const LOOKED_BACK_MS = 7 * DAY_MS;

type Verdict = ReturnType<typeof judgeKeyCheck>;
type KeyFlag = Pick<Flag, 'kind' | 'vehicleId' | 'detail'>;

const relations = { checker: true };
const withName = ({ checker, ...check }: KeyCheckRow): KeyCheck => ({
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

const idsOf = (stays: { id: string }[]) => stays.map(({ id }) => id);
const eventsOf = (manager: EntityManager, stays: { id: string }[]) =>
  manager.findBy(StateEventEntity, { vehicleId: Any(idsOf(stays)) });

async function possibleOwners(manager: EntityManager, siteId: string, { extra, startedAt }: KeyCheckInput) {
  if (extra.length === 0) return [];
  const tokens = new Set(extra.flatMap(({ token }) => (token ? rackKey(token) : [])));
  const hooks = new Set(extra.flatMap(({ token, keyHook }) => (token ? [] : rackKey(keyHook))));
  const labels = await findKeyLabels(manager, siteId, addMs(startedAt, -LOOKED_BACK_MS));
  return labels.filter(({ token, keyHook }) => tokens.has(rackKey(token)) || hooks.has(rackKey(keyHook)));
}

async function flagsFor(manager: EntityManager, { missing, extra }: Verdict): Promise<KeyFlag[]> {
  const owners = extra.flatMap(({ stay }) => stay ?? []);
  const handovers = (await eventsOf(manager, owners)).filter(isHandover);
  return [
    ...missing.map(({ id, keyHook }): KeyFlag => ({
      kind: 'key_missing',
      vehicleId: id,
      detail: { keyHook },
    })),
    ...extra.map(({ stay, ...key }): KeyFlag => {
      const handover = handovers.find(({ vehicleId }) => vehicleId === stay?.id);
      const detail = { ...key, cashierId: handover?.byUserId, handedOverAt: handover?.at };
      return { kind: 'key_extra', vehicleId: stay?.id ?? null, detail };
    }),
  ];
}

const subjectOf = ({ kind, vehicleId, detail }: KeyFlag) =>
  `${kind} ${vehicleId ?? [detail?.token, detail?.keyHook].map((label) => rackKey(label ?? null)).join()}`;

/** A key that is still under review from an earlier check is not raised again. */
async function notYetRaised(manager: EntityManager, siteId: string, flags: KeyFlag[]) {
  const kind = Any<Flag['kind']>(['key_missing', 'key_extra']);
  const open = new Set(
    (await manager.findBy(FlagEntity, { siteId, kind, closedAt: IsNull() })).map(subjectOf),
  );
  return flags.filter((flag) => !open.has(subjectOf(flag)));
}

async function storeCheck(manager: EntityManager, origin: Origin, siteId: string, check: KeyCheckInput) {
  const { id, finishedAt } = check;
  const named = idsOf([...check.missing, ...(await possibleOwners(manager, siteId, check))]);
  const stays = await manager.findBy(VehicleEntity, { id: Any([...check.found, ...named]) });
  // A car that no site has is passed over, since its claim may have been refused.
  if (stays.some((stay) => stay.siteId !== siteId)) throw new Refusal('not_found');
  const verdict = judgeKeyCheck(check, stays, await eventsOf(manager, check.missing));
  const counts = { found: verdict.found, missing: verdict.missing.length, extra: verdict.extra.length };
  await manager.insert(KeyCheckEntity, { id, siteId, checkedBy: origin.authorId, finishedAt, ...counts });

  const stamp = { siteId, at: finishedAt, byUserId: origin.authorId };
  const flags = await notYetRaised(manager, siteId, await flagsFor(manager, verdict));
  await manager.insert(
    FlagEntity,
    flags.map((flag) => ({ ...stamp, ...flag })),
  );
  if (origin.authorId !== origin.sender.id)
    await manager.insert(FlagEntity, { ...stamp, kind: 'sent_for_author', byUserId: origin.sender.id });
}

export function recordKeyCheck({ db, clock }: Context, origin: Origin, siteId: string, input: KeyCheckInput) {
  requireSite(origin.sender, siteId);
  const { id } = input;
  const finishedAt = earliest(input.finishedAt, clock.now());
  const check = { ...input, finishedAt, startedAt: earliest(input.startedAt, finishedAt) };
  return db.transaction(async (manager) => {
    await lockKeyChecks(manager, siteId);
    if (!(await manager.existsBy(KeyCheckEntity, { id }))) await storeCheck(manager, origin, siteId, check);
    const [stored] = await manager.find(KeyCheckEntity, { where: { id, siteId }, relations });
    if (!stored) throw new Refusal('key_reused');
    return withName(stored);
  });
}
