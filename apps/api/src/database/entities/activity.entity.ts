import type { ActivityEntry, Organisation } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { json, moment, nullable, text, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { UserRow } from './users.entity';

const belongsTo = relationsFrom('activity');

export interface ActivityRow extends Omit<ActivityEntry, 'id' | 'byName' | 'names'> {
  id: number;
  orgId: string;
  /** For a later batch of an import, the entry that its counts are added to. */
  partOf: number | null;
  organisation?: Organisation;
  author?: UserRow;
}

/** A trigger refuses every change to a row, bar forgetting a person and the purge. */
export const ActivityEntity = new EntitySchema<ActivityRow>({
  name: 'Activity',
  tableName: 'activity',
  columns: {
    id: { type: 'bigint', primary: true, generated: 'increment' },
    orgId: uuid,
    at: moment,
    byUserId: uuid,
    subject: text,
    verb: text,
    recordId: nullable(uuid),
    before: nullable(json),
    after: nullable(json),
    partOf: nullable({ type: 'bigint' }),
  },
  relations: { organisation: belongsTo('Organisation', 'orgId'), author: belongsTo('User', 'byUserId') },
  indices: [
    { name: 'activity_organisation', columns: ['orgId', 'id'] },
    { name: 'activity_record', columns: ['recordId'] },
    { name: 'activity_parts', columns: ['partOf'], where: '"partOf" IS NOT NULL' },
  ],
});
