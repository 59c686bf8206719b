import type { Organisation, Site, Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { OrganisationEntity } from '../../database/entities/organisations.entity';
import { SiteEntity } from '../../database/entities/sites.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { queryPrepared } from '../../database/prepared';
import { rowJson } from '../../database/sql';

// Every open page runs this every few seconds.
const TICKET_HOLDER = `
  SELECT ${rowJson(VehicleEntity, 'vehicle')} AS vehicle, ${rowJson(SiteEntity, 'site')} AS site,
    ${rowJson(OrganisationEntity, 'organisation')} AS organisation
  FROM vehicles vehicle
  JOIN sites site ON site.id = vehicle."siteId" JOIN organisations organisation ON organisation.id = site."orgId"
  WHERE "ticketSecret" = $1`;

type TicketHolder = { vehicle: Vehicle; site: Site; organisation: Organisation };

export const findTicketHolder = async (manager: EntityManager, ticketSecret: string) =>
  (await queryPrepared<TicketHolder>(manager, TICKET_HOLDER, [ticketSecret])).at(0);
