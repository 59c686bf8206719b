import { EntitySchema } from 'typeorm';
import { moment, nullable, text, uuid } from '../../database/columns';

export interface BankConnectionRow {
  orgId: string;
  secret: string;
  lastNoticeAt: string | null;
}

export const BankConnectionEntity = new EntitySchema<BankConnectionRow>({
  name: 'BankConnection',
  tableName: 'bank_connections',
  columns: { orgId: { ...uuid, primary: true }, secret: text, lastNoticeAt: nullable(moment) },
});

export const bankEntities = [BankConnectionEntity];
