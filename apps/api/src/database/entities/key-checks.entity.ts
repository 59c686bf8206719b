import type { KeyCheck, KeyCheckInput } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { integer, json, moment, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { SiteRow } from './sites.entity';
import type { UserRow } from './users.entity';

const belongsTo = relationsFrom('key_checks');

export interface KeyCheckRow extends Omit<KeyCheck, 'checkedByName'> {
  /** What the checker sent, kept so that it can be judged again. */
  report: KeyCheckInput;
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
    report: json,
  },
  relations: { site: belongsTo('Site', 'siteId', 'CASCADE'), checker: belongsTo('User', 'checkedBy') },
  indices: [{ name: 'key_checks_site', columns: ['siteId', 'finishedAt'] }],
});
