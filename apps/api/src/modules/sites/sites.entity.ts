import type { Site } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { boolean, json, listOf, moment, nullable, primaryId, text, uuid } from '../../database/columns';

export interface SiteRow extends Site {
  archivedAt: string | null;
}

export const SiteEntity = new EntitySchema<SiteRow>({
  name: 'Site',
  tableName: 'sites',
  columns: {
    id: primaryId,
    orgId: uuid,
    name: text,
    zones: listOf(text),
    timezone: text,
    active: boolean,
    payee: nullable(json),
    archivedAt: nullable(moment),
  },
});
