import { randomUUID } from 'node:crypto';
import { addMs, DAY_MS } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { KeyCheckEntity } from '../../apps/api/src/database/entities/key-checks.entity';

/** A clean check at each of the last three changes of shift. */
export const addDemoKeyChecks = (db: EntityManager, siteId: string, checkedBy: string, now: string) =>
  db.insert(
    KeyCheckEntity,
    [3, 11, 8].map((found, shift) => {
      const check = { id: randomUUID(), finishedAt: addMs(now, (-(shift + 1) * DAY_MS) / 3) };
      const report = { ...check, startedAt: check.finishedAt, found: [], missing: [], extra: [] };
      return { ...check, siteId, checkedBy, report, found, missing: 0, extra: 0 };
    }),
  );
