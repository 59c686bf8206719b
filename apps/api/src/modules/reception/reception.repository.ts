import type { Validation, Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { rowJson } from '../../database/sql';
import { BILLED_VISITS, OPEN_STAYS } from '../vehicles/validations.repository';

export interface Visit {
  stay: Vehicle & { validation: Validation };
  timezone: string;
}

const VISITS = `
  SELECT (SELECT ${rowJson(VehicleEntity, 'vehicles')} FROM vehicles WHERE id = page.id) AS stay,
    (SELECT timezone FROM sites WHERE id = page."siteId")
  FROM (
    SELECT * FROM (
      SELECT id, "siteId", validation ->> 'at' AS at FROM (${OPEN_STAYS}) open WHERE validation ->> 'by' <> 'employer'
      UNION ALL SELECT id, "siteId", validation ->> 'at' FROM (${BILLED_VISITS}) billed
    ) visit WHERE $3::uuid IS NULL OR id = $3 ORDER BY at DESC, id OFFSET $4 LIMIT $5
  ) page ORDER BY at DESC, id`;

/** A tenant's visitors who are on site or left this month, the latest validated first. */
export const findVisits = (
  manager: EntityManager,
  tenantId: string,
  now: string,
  { vehicleId, skip, take }: { vehicleId?: string; skip?: number; take?: number },
) => manager.query<Visit[]>(VISITS, [tenantId, now, vehicleId, skip, take]);
