import { addMs, type Driver, type DutyInput, isActiveJob, Refusal, vehicleFor } from '@keystand/shared';
import { ArrayContains, type EntityManager, In, IsNull } from 'typeorm';
import { UserEntity, type UserRow } from '../../database/entities/users.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { type Requester, requireSite } from '../../shared/access';
import { publish } from '../../shared/change-feed';
import type { Context } from '../../shared/context';
import { adminWrite } from '../admin/admin.service';
import { findUser } from '../users/users.service';
import { findLeftByFetchers } from '../vehicles/jobs.repository';
import { findOpenVehicles } from '../vehicles/open-vehicles';
import { findPlaces, findUnshownJobs, noteShown } from './drivers.repository';

const TIME_TO_SHOW_MS = 45_000;

const driverRecord = ({ id, name, onDuty, available }: Driver): Driver => ({ id, name, onDuty, available });

export async function listDrivers({ db }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  const drivers = await db.manager.find(UserEntity, {
    where: {
      orgId: user.orgId,
      role: 'driver',
      siteIds: ArrayContains([siteId]),
      deletedAt: IsNull(),
      ...(user.role === 'driver' && { id: user.id }),
    },
    order: { name: 'ASC' },
  });
  return drivers.map(driverRecord);
}

function mayManage(user: Requester, driver: UserRow) {
  if (user.role === 'supervisor') return driver.siteIds.some((siteId) => user.siteIds.includes(siteId));
  return user.role === 'manager' || user.id === driver.id;
}

async function findDriver(manager: EntityManager, user: Requester, id: string) {
  const row = await findUser(manager, user.orgId, id);
  if (!mayManage(user, row)) throw new Refusal('forbidden');
  if (row.role !== 'driver') throw new Refusal('not_found');
  return row;
}

export async function readJobs({ db: { manager } }: Context, user: Requester, id: string) {
  const { siteIds } = await findDriver(manager, user, id);
  const jobs = (await findOpenVehicles(manager, { siteId: In(siteIds), driverId: id })).filter(isActiveJob);
  const shared = siteIds.filter((siteId) => user.role === 'manager' || user.siteIds.includes(siteId));
  return {
    sites: siteIds.map((siteId) => ({ siteId, jobs: jobs.filter((job) => job.siteId === siteId).length })),
    leftByOthers: (await findLeftByFetchers(manager, shared))
      .filter(({ driverId }) => driverId !== id)
      .map((vehicle) => vehicleFor(user, { ...vehicle, driverId: null })),
  };
}

export async function markShown(
  { db: { manager } }: Context,
  user: Requester,
  id: string,
  lastEventAt: string,
) {
  const vehicle = await manager.findOne(VehicleEntity, { select: { id: true, siteId: true }, where: { id } });
  if (!vehicle) throw new Refusal('not_found');
  requireSite(user, vehicle.siteId);
  await noteShown(manager, user.id, id, lastEventAt);
  return null;
}

export const listUnshownJobs = ({ db, clock }: Context, siteId: string) =>
  findUnshownJobs(db.manager, siteId, addMs(clock.now(), -TIME_TO_SHOW_MS));

export function listPlaces({ db }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  return findPlaces(db.manager, siteId);
}

/** Going off duty leaves a driver's jobs with them until the desk reassigns them. */
export const setDuty = (context: Context, user: Requester, id: string, changes: DutyInput) =>
  adminWrite(context, user, { subject: 'duty', verb: 'update' }, async (manager) => {
    const row = await findDriver(manager, user, id);
    const driver = driverRecord({ ...row, ...changes });
    await manager.update(UserEntity, id, { onDuty: driver.onDuty, available: driver.available });
    await publish(manager, ...row.siteIds.map((siteId) => ({ kind: 'driver' as const, siteId, driver })));
    return driver;
  });
