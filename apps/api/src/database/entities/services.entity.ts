import type { Service } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { listOf, moment, nullable, primaryId, text, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { SiteRow } from './sites.entity';
import type { TariffRow } from './tariffs.entity';

const belongsTo = relationsFrom('services');

export interface ServiceRow extends Service {
  archivedAt: string | null;
  site?: SiteRow;
  tariff?: TariffRow;
}

export const ServiceEntity = new EntitySchema<ServiceRow>({
  name: 'Service',
  tableName: 'services',
  columns: {
    id: primaryId,
    siteId: uuid,
    name: text,
    tariffId: uuid,
    customerTypes: listOf(text),
    archivedAt: nullable(moment),
  },
  relations: { site: belongsTo('Site', 'siteId'), tariff: belongsTo('Tariff', 'tariffId') },
  indices: [{ name: 'services_site', columns: ['siteId'] }],
});
