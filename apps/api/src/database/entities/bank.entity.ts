import type { Organisation, Payee } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { json, moment, nullable, text, uuid } from '../columns';
import { relationsFrom } from '../constraints';

const belongsTo = relationsFrom('bank_connections');

export interface BankConnectionRow {
  orgId: string;
  secret: string;
  lastNoticeAt: string | null;
  /** The payees whose payments the webhook has reported under this secret. */
  heardPayees: Payee[];
  organisation?: Organisation;
}

export const BankConnectionEntity = new EntitySchema<BankConnectionRow>({
  name: 'BankConnection',
  tableName: 'bank_connections',
  columns: {
    orgId: { ...uuid, primary: true },
    secret: text,
    lastNoticeAt: nullable(moment),
    heardPayees: { ...json, default: [] },
  },
  relations: { organisation: belongsTo('Organisation', 'orgId') },
});
