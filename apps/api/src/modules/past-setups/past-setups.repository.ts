import type { CustomerType, Tariff, TenantTerms, User } from '@keystand/shared';
import { type EntityManager, MoreThan } from 'typeorm';
import { PastSetupEntity } from '../../database/entities/past-setups.entity';

/** What a step is judged by. It holds nobody's name, so deleting an account leaves nothing here to erase. */
interface Setups {
  site: { active: boolean; zones: string[] };
  service: { open: boolean; customerTypes: CustomerType[]; tariffId: string };
  tariff: Tariff;
  tenant: TenantTerms;
  user: Pick<User, 'role' | 'siteIds' | 'onDuty' | 'available'>;
}

const SETUPS = `
  SELECT id, jsonb_build_object('active', active AND "archivedAt" IS NULL, 'zones', zones) AS setup
  FROM sites WHERE "orgId" = $1
  UNION ALL
  SELECT id, jsonb_build_object('open', "archivedAt" IS NULL, 'customerTypes', "customerTypes", 'tariffId', "tariffId")
  FROM services WHERE "siteId" IN (SELECT id FROM sites WHERE "orgId" = $1)
  UNION ALL
  SELECT id, to_jsonb(tariffs) - 'orgId' - 'archivedAt' FROM tariffs WHERE "orgId" = $1
  UNION ALL
  SELECT id, jsonb_build_object('siteIds', "siteIds", 'visitorCover', "visitorCover", 'paysForEmployees', "paysForEmployees",
    'deskMayValidate', "deskMayValidate", 'monthlyLimitMinor', "monthlyLimitMinor")
  FROM tenants WHERE "orgId" = $1 AND "mergedInto" IS NULL AND "siteIds" <> '{}'
  UNION ALL
  SELECT id, jsonb_build_object('role', role, 'siteIds', "siteIds", 'onDuty', "onDuty", 'available', available)
  FROM users WHERE "orgId" = $1 AND "deletedAt" IS NULL`;

const KEEP_CHANGED = `
  INSERT INTO past_setups ("orgId", "subjectId", until, setup)
  SELECT $1, id, $3, setup FROM (
    SELECT * FROM jsonb_to_recordset($2) AS before (id uuid, setup jsonb) EXCEPT (${SETUPS})
  ) changed`;

/** Runs a change, and keeps how each thing that it altered was set up until then. */
export async function keepingPastSetups<T>(
  manager: EntityManager,
  { orgId, now }: { orgId: string; now: string },
  change: () => Promise<T>,
) {
  const before = await manager.query(SETUPS, [orgId]);
  const result = await change();
  await manager.query(KEEP_CHANGED, [orgId, JSON.stringify(before), now]);
  return result;
}

/** SQL for whether anything has changed since a moment. Where nothing has, a step needs no look at the past. */
export const hasChangedSince = (orgId: string, moment: string) =>
  `EXISTS (SELECT FROM past_setups WHERE "orgId" = ${orgId} AND until > ${moment})`;

/** Reads how things were set up at a moment. Each is undefined where it has not changed since. */
export const setupsAt =
  (manager: EntityManager, orgId: string, at: string) =>
  async <Kind extends keyof Setups>(subjectId: string) => {
    const past = await manager.findOne(PastSetupEntity, {
      where: { orgId, subjectId, until: MoreThan(at) },
      order: { until: 'ASC', id: 'ASC' },
    });
    return past?.setup as Setups[Kind] | undefined;
  };
