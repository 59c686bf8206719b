import type { Service } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { listOf, moment, nullable, primaryId, text, uuid } from '../../database/columns';

export interface ServiceRow extends Service {
  archivedAt: string | null;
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
});
