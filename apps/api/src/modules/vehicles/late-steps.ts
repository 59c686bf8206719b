import { addMs, DAY_MS, isAssignable, latest, type Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import { TariffEntity } from '../../database/entities/tariffs.entity';
import { requireSite } from '../../shared/access';
import { setupsAt } from '../past-setups/past-setups.repository';
import type { LoadedService, LoadedVehicle, NamedDriver } from './commands.repository';
import type { Origin } from './origin';

// A step is judged by how things stood when it happened. What is allowed now is allowed too.

interface LateStep extends Pick<Vehicle, 'siteId' | 'serviceId'> {
  manager: EntityManager;
  origin: Origin;
  driverId: string | null | undefined;
  at: string;
}

const pastOf = ({ manager, origin, at }: LateStep) => setupsAt(manager, origin.sender.orgId, at);

async function driverThen(step: LateStep, today: NamedDriver | null) {
  const then = step.driverId ? await pastOf(step)<'user'>(step.driverId) : undefined;
  const couldTakeJob = then?.role === 'driver' && then.siteIds.includes(step.siteId) && isAssignable(then);
  return couldTakeJob ? { ...then, worksHere: true } : today;
}

async function setupThen(step: LateStep, today: LoadedService | LoadedVehicle) {
  const past = pastOf(step);
  const site = await past<'site'>(step.siteId);
  const service = await past<'service'>(step.serviceId);
  const customerTypes = [...today.customerTypes, ...(service?.customerTypes ?? [])];
  return { site, service, customerTypes, driver: await driverThen(step, today.driver) };
}

export async function claimFactsThen(step: LateStep, today: LoadedService): Promise<LoadedService> {
  if (!today.setupChanged) return today;
  const { site, service, customerTypes, driver } = await setupThen(step, today);
  const id = service?.tariffId ?? today.tariff.id;
  const tariff =
    (await pastOf(step)<'tariff'>(id)) ?? (await step.manager.findOneByOrFail(TariffEntity, { id }));
  return {
    ...today,
    customerTypes,
    driver,
    siteActive: today.siteActive || site?.active === true,
    serviceOpen: today.serviceOpen || service?.open === true,
    tariff: { ...tariff, timezone: today.tariff.timezone },
  };
}

export async function commandFactsThen(step: LateStep, today: LoadedVehicle): Promise<LoadedVehicle> {
  if (!today.setupChanged) return today;
  const { site, customerTypes, driver } = await setupThen(step, today);
  return { ...today, customerTypes, driver, zones: [...today.zones, ...(site?.zones ?? [])] };
}

/**
 * Refuses a sender who is not at the site, unless they lost it within a day and the step is from before that. It
 * returns the flag that such work raises, once for each car.
 */
export async function admitSender(step: LateStep, vehicleId: string, now: string) {
  const { manager, origin, siteId } = step;
  const worksHere = (user?: { role: string; siteIds: string[] }) =>
    user?.role === 'manager' ? origin.sender.orgSiteIds.includes(siteId) : user?.siteIds.includes(siteId);
  if (worksHere(origin.sender)) return [];

  const past = pastOf({ ...step, at: latest(step.at, addMs(now, -DAY_MS)) });
  if (!worksHere(await past<'user'>(origin.sender.id))) requireSite(origin.sender, siteId);
  const flag = { kind: 'left_site', byUserId: origin.sender.id } as const;
  return (await manager.existsBy(FlagEntity, { ...flag, vehicleId })) ? [] : [flag];
}
