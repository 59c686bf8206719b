import type { Organisation } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { json, moment, uuid } from '../columns';
import { relationsFrom } from '../constraints';

interface PastSetupRow {
  id: number;
  orgId: string;
  /** A site, service, tariff or user. */
  subjectId: string;
  until: string;
  setup: object;
  organisation?: Organisation;
}

/** How something was set up until Admin changed it. Steps that arrive late are judged by this. */
export const PastSetupEntity = new EntitySchema<PastSetupRow>({
  name: 'PastSetup',
  tableName: 'past_setups',
  columns: {
    id: { type: 'bigint', primary: true, generated: 'increment' },
    orgId: uuid,
    subjectId: uuid,
    until: moment,
    setup: json,
  },
  relations: { organisation: relationsFrom('past_setups')('Organisation', 'orgId', 'CASCADE') },
  indices: [{ name: 'past_setups_since', columns: ['orgId', 'until'] }],
});
