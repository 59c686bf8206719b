import type { EntityManager } from 'typeorm';
import { queryPrepared } from '../database/prepared';
import type { Requester } from './access';

export async function findRequester(manager: EntityManager, userId: string) {
  const [user] = await queryPrepared<Requester>(
    manager,
    `SELECT id, "orgId", role, "siteIds", ARRAY(SELECT id FROM sites WHERE "orgId" = users."orgId") AS "orgSiteIds"
     FROM users WHERE id = $1 AND "deletedAt" IS NULL`,
    [userId],
  );
  return user;
}
