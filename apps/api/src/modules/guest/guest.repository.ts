import type { Organisation, Site, Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { OrganisationEntity } from '../../database/entities/organisations.entity';
import { SiteEntity } from '../../database/entities/sites.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { queryPrepared } from '../../database/prepared';
import { jsonSelectList } from '../../database/sql';

// Every open page runs this every few seconds.
const TICKET_HOLDER = `
  SELECT to_json(vehicle) AS vehicle, to_json(site) AS site, to_json(organisation) AS organisation
  FROM (SELECT ${jsonSelectList(VehicleEntity)} FROM vehicles WHERE "ticketSecret" = $1) vehicle
  JOIN (SELECT ${jsonSelectList(SiteEntity)} FROM sites) site ON site.id = vehicle."siteId"
  JOIN (SELECT ${jsonSelectList(OrganisationEntity)} FROM organisations) organisation ON organisation.id = site."orgId"`;

type TicketHolder = { vehicle: Vehicle; site: Site; organisation: Organisation };

export const findTicketHolder = async (manager: EntityManager, ticketSecret: string) =>
  (await queryPrepared<TicketHolder>(manager, TICKET_HOLDER, [ticketSecret])).at(0);
