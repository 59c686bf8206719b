import { isInHand } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { ShownJobEntity } from '../../apps/api/src/database/entities/shown-jobs.entity';
import { SiteEntity } from '../../apps/api/src/database/entities/sites.entity';
import { findOpenVehicles } from '../../apps/api/src/modules/vehicles/open-vehicles';
import { DEMO_ORGANISATION_ID } from './organisation';

/** Gives Tower A's zones a capacity, and has the drivers' phones show every job but one at each site. */
export async function addDemoFloor(db: EntityManager) {
  for (const { id, name, zones } of await db.findBy(SiteEntity, { orgId: DEMO_ORGANISATION_ID })) {
    if (name === 'Tower A')
      await db.update(SiteEntity, id, { capacities: zones.map((zone) => ({ zone, spaces: 40 })) });
    const jobs = (await findOpenVehicles(db, { siteId: id })).filter(isInHand).slice(1);
    for (const { id: vehicleId, driverId, lastEventAt } of jobs) {
      if (driverId) await db.save(ShownJobEntity, { vehicleId, driverId, lastEventAt });
    }
  }
}
