import type { EntityManager } from 'typeorm';
import { queryPrepared } from '../database/prepared';
import type { Requester } from './access';

export async function findRequester(manager: EntityManager, sessionId: string) {
  const [user] = await queryPrepared<Requester>(
    manager,
    `SELECT users.id, sessions.id AS "sessionId", "orgId", role, "siteIds",
       ARRAY(SELECT id FROM sites WHERE "orgId" = users."orgId") AS "orgSiteIds"
     FROM sessions JOIN users ON users.id = "userId"
     WHERE sessions.id = $1 AND "endedAt" IS NULL AND "deletedAt" IS NULL`,
    [sessionId],
  );
  return user;
}
