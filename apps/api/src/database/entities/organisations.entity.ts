import type { Organisation } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { moment, nullable, primaryId, text } from '../columns';

export const OrganisationEntity = new EntitySchema<Organisation>({
  name: 'Organisation',
  tableName: 'organisations',
  columns: {
    id: primaryId,
    name: text,
    currency: text,
    taxId: nullable(text),
    language: text,
    createdAt: moment,
  },
});
