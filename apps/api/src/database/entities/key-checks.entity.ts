import type { KeyCheck } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { integer, moment, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { SiteRow } from './sites.entity';
import type { UserRow } from './users.entity';

const belongsTo = relationsFrom('key_checks');

export interface KeyCheckRow extends Omit<KeyCheck, 'checkedByName'> {
  site?: SiteRow;
  checker?: UserRow;
}

export const KeyCheckEntity = new EntitySchema<KeyCheckRow>({
  name: 'KeyCheck',
  tableName: 'key_checks',
  columns: {
    id: { ...uuid, primary: true },
    siteId: uuid,
    checkedBy: uuid,
    finishedAt: moment,
    found: integer,
    missing: integer,
    extra: integer,
  },
  relations: { site: belongsTo('Site', 'siteId', 'CASCADE'), checker: belongsTo('User', 'checkedBy') },
  indices: [{ name: 'key_checks_site', columns: ['siteId', 'finishedAt'] }],
});
