import type { Organisation } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { moment, nullable, text, uuid } from '../columns';
import { relationsFrom } from '../constraints';

const belongsTo = relationsFrom('bank_connections');

export interface BankConnectionRow {
  orgId: string;
  secret: string;
  lastNoticeAt: string | null;
  organisation?: Organisation;
}

export const BankConnectionEntity = new EntitySchema<BankConnectionRow>({
  name: 'BankConnection',
  tableName: 'bank_connections',
  columns: { orgId: { ...uuid, primary: true }, secret: text, lastNoticeAt: nullable(moment) },
  relations: { organisation: belongsTo('Organisation', 'orgId') },
});
