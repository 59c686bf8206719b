import {
  addMs,
  bearsOn,
  DAY_MS,
  type Flag,
  isHandover,
  judgeKeyCheck,
  type KeyCheckInput,
  keyFlagKinds,
  msBetween,
  rackKey,
  type Vehicle,
} from '@keystand/shared';
import { Any, type EntityManager, IsNull, MoreThanOrEqual, Not } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import { KeyCheckEntity } from '../../database/entities/key-checks.entity';
import { StateEventEntity } from '../../database/entities/state-events.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { findChecksSince, findKeyLabels, lockKeyChecks, type ReportedCheck } from './key-verdicts.repository';

const LOOKED_BACK_MS = 7 * DAY_MS;
/** A step that arrives sooner than this was sent as it was made, and is spared the look for checks. */
const PROMPT_MS = 5000;

type Verdict = ReturnType<typeof judgeKeyCheck>;
type KeyFlag = Pick<Flag, 'kind' | 'vehicleId' | 'detail'>;

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);
const eventsOf = (manager: EntityManager, stays: { id: string }[]) =>
  manager.findBy(StateEventEntity, { vehicleId: Any(idsOf(stays)) });

async function possibleOwners(manager: EntityManager, siteId: string, { extra, startedAt }: KeyCheckInput) {
  if (extra.length === 0) return [];
  const tokens = new Set(extra.flatMap(({ token }) => (token ? rackKey(token) : [])));
  const hooks = new Set(extra.flatMap(({ token, keyHook }) => (token ? [] : rackKey(keyHook))));
  const labels = await findKeyLabels(manager, siteId, addMs(startedAt, -LOOKED_BACK_MS));
  return labels.filter(({ token, keyHook }) => tokens.has(rackKey(token)) || hooks.has(rackKey(keyHook)));
}

async function flagsFor(manager: EntityManager, { missing, extra, overdue }: Verdict): Promise<KeyFlag[]> {
  const strays = [...extra, ...overdue];
  const owners = strays.flatMap(({ stay }) => stay ?? []);
  const handovers = (await eventsOf(manager, owners)).filter(isHandover);
  return [
    ...missing.map(({ id, keyHook }): KeyFlag => ({
      kind: 'key_missing',
      vehicleId: id,
      detail: { keyHook },
    })),
    ...strays.map((stray): KeyFlag => {
      const { stay, ...key } = stray;
      const handover = handovers.find(({ vehicleId }) => vehicleId === stay?.id);
      const detail = { ...key, cashierId: handover?.byUserId, handedOverAt: handover?.at };
      return {
        kind: overdue.includes(stray) ? 'key_overdue' : 'key_extra',
        vehicleId: stay?.id ?? null,
        detail,
      };
    }),
  ];
}

const subjectOf = ({ kind, vehicleId, detail }: KeyFlag) =>
  `${kind} ${vehicleId ?? [detail?.token, detail?.keyHook].map((label) => rackKey(label ?? null)).join()}`;

function notAmong<Item extends KeyFlag>(flags: Item[], others: KeyFlag[]) {
  const subjects = new Set(others.map(subjectOf));
  return flags.filter((flag) => !subjects.has(subjectOf(flag)));
}

/** A key that is under review, or that a manager has reviewed since the check, is not raised again. */
async function setFlags(manager: EntityManager, check: ReportedCheck, due: KeyFlag[], now: string) {
  const { siteId, checkedBy: byUserId } = check;
  const { id: checkId, finishedAt: at } = check.report;
  const ofKeys = { siteId, kind: Any(keyFlagKinds) };
  const raised = await manager.findBy(FlagEntity, [
    { ...ofKeys, closedAt: IsNull() },
    { ...ofKeys, closedAt: MoreThanOrEqual(at), closedBy: Not(IsNull()) },
  ]);
  const explained = notAmong(raised, due).filter(({ detail }) => detail?.checkId === checkId);
  await manager.update(
    FlagEntity,
    { id: Any(idsOf(explained)), closedAt: IsNull() },
    { closedAt: now, closingNote: '' },
  );
  await manager.insert(
    FlagEntity,
    notAmong(due, raised).map((flag) => ({
      ...flag,
      siteId,
      at,
      byUserId,
      detail: { ...flag.detail, checkId },
    })),
  );
}

/** Brings a stored check's counts and its items in Review in line with the record. A repeat changes nothing. */
export const settleKeyCheck = (db: EntityManager, check: ReportedCheck, now: string) =>
  db.transaction(async (manager) => {
    const { siteId, report } = check;
    await lockKeyChecks(manager, siteId);
    const named = idsOf([...report.missing, ...(await possibleOwners(manager, siteId, report))]);
    const stays = await manager.findBy(VehicleEntity, { siteId, id: Any([...report.found, ...named]) });
    const verdict = judgeKeyCheck(report, stays, await eventsOf(manager, report.missing));
    const counts = { found: verdict.found, missing: verdict.missing.length, extra: verdict.extra.length };
    await manager.update(KeyCheckEntity, report.id, counts);
    await setFlags(manager, check, await flagsFor(manager, verdict), now);
    return counts;
  });

/** Judges again the checks that were made while a stay's step, now stored, was still waiting on a phone. */
export async function reviseKeyChecks(manager: EntityManager, stay: Vehicle, now: string, occurredAt = now) {
  if (msBetween(occurredAt, now) < PROMPT_MS) return;
  for (const check of await findChecksSince(manager, stay.siteId, occurredAt))
    if (bearsOn(check.report, stay)) await settleKeyCheck(manager, check, now);
}
