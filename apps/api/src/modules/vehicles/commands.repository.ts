import {
  type CommandFacts,
  type CustomerType,
  type Driver,
  type PaymentOptions,
  Refusal,
  type Tariff,
  type Vehicle,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { CommandEntity } from '../../database/entities/commands.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { queryPrepared } from '../../database/prepared';
import { rowJson } from '../../database/sql';
import { hasChangedSince } from '../past-setups/past-setups.repository';
import { FETCHER_OFF_DUTY } from './jobs.repository';
import type { Origin } from './origin';
import type { EarlierCommand } from './repeats';

// Each of these loads all that a command is decided on in one round trip.

export interface NamedDriver extends Pick<Driver, 'onDuty' | 'available'> {
  worksHere: boolean;
}

interface CommandSubject {
  origin: Origin | null;
  driverId?: string | null;
  occurredAt?: string;
}

interface CommonFacts {
  driver: NamedDriver | null;
  earlier: EarlierCommand | null;
  /** Admin has changed something since the step happened. */
  setupChanged: boolean;
}

const COMMON_FACTS = `
  (SELECT json_build_object('onDuty', "onDuty", 'available', available,
     'worksHere', role = 'driver' AND "deletedAt" IS NULL AND site.id = ANY("siteIds"))
   FROM users WHERE id = $1 AND "orgId" = site."orgId") AS driver,
  (SELECT ${rowJson(CommandEntity, 'commands')} FROM commands WHERE "authorId" = $2 AND key = $3) AS earlier,
  ${hasChangedSince('site."orgId"', '$4')} AS "setupChanged"`;

const commonValues = ({ driverId, origin, occurredAt }: CommandSubject) => [
  driverId,
  origin?.authorId,
  origin?.key,
  occurredAt,
];

export interface LoadedService extends CommonFacts {
  siteActive: boolean;
  serviceOpen: boolean;
  hasPasses: boolean;
  customerTypes: CustomerType[];
  tariff: Tariff;
}

const FOR_CLAIM = `
  SELECT site.active AND site."archivedAt" IS NULL AS "siteActive", service."archivedAt" IS NULL AS "serviceOpen",
    service."customerTypes", EXISTS (SELECT FROM passes WHERE "siteId" = $5) AS "hasPasses",
    (SELECT to_json(tariff) FROM (SELECT *, site.timezone FROM tariffs WHERE id = service."tariffId") tariff) AS tariff,
    ${COMMON_FACTS}
  FROM sites site, services service WHERE site.id = $5 AND service.id = $6 AND service."siteId" = $5`;

export async function loadForClaim(
  manager: EntityManager,
  subject: CommandSubject & Pick<Vehicle, 'siteId' | 'serviceId'>,
) {
  const values = [...commonValues(subject), subject.siteId, subject.serviceId];
  const [loaded] = await queryPrepared<LoadedService>(manager, FOR_CLAIM, values);
  if (!loaded) throw new Refusal('not_found');
  return loaded;
}

export interface LoadedVehicle
  extends CommonFacts, PaymentOptions, Pick<CommandFacts, 'zones' | 'customerTypes' | 'fetcherOffDuty'> {
  vehicle: Vehicle;
}

// pg reads one JSON value faster than the vehicle's many columns.
const FOR_CHANGE = `
  SELECT ${rowJson(VehicleEntity, 'vehicle')} AS vehicle, site.zones, "cardsEnabled", "tipsEnabled", "cashRoundingMinor",
    ${FETCHER_OFF_DUTY} AS "fetcherOffDuty",
    (SELECT "customerTypes" FROM services WHERE id = vehicle."serviceId") AS "customerTypes", ${COMMON_FACTS}
  FROM vehicles vehicle JOIN sites site ON site.id = vehicle."siteId" WHERE vehicle.id = $5`;

export async function loadForChange(manager: EntityManager, subject: CommandSubject & { vehicleId: string }) {
  const values = [...commonValues(subject), subject.vehicleId];
  const [loaded] = await queryPrepared<LoadedVehicle>(manager, FOR_CHANGE, values);
  if (!loaded) throw new Refusal('not_found');
  return loaded;
}
