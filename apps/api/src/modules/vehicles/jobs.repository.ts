import type { Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { queryPrepared } from '../../database/prepared';
import { rowJson } from '../../database/sql';

/** SQL for whether `vehicle` is paid for, and waits for a driver who is not on duty at its site. */
export const FETCHER_OFF_DUTY = `(vehicle."stillToArrive" AND coalesce((
  SELECT NOT ("onDuty" AND role = 'driver' AND vehicle."siteId" = ANY("siteIds"))
  FROM users WHERE id = vehicle."driverId"), false))`;

const LEFT_BY_FETCHERS = `
  SELECT ${rowJson(VehicleEntity, 'vehicle')} AS vehicle FROM vehicles vehicle
  WHERE "siteId" = ANY($1) AND ${FETCHER_OFF_DUTY}`;

export const findLeftByFetchers = async (manager: EntityManager, siteIds: string[]) =>
  (await queryPrepared<{ vehicle: Vehicle }>(manager, LEFT_BY_FETCHERS, [siteIds])).map(
    ({ vehicle }) => vehicle,
  );
