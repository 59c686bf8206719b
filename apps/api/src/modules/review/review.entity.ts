import type { Flag } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, moment, nullable, primaryId, text, uuid } from '../../database/columns';

export const FlagEntity = new EntitySchema<Flag>({
  name: 'Flag',
  tableName: 'flags',
  columns: {
    id: primaryId,
    siteId: uuid,
    kind: text,
    vehicleId: nullable(uuid),
    cashUpId: nullable(uuid),
    byUserId: nullable(uuid),
    amountMinor: nullable(amount),
    expectedMinor: nullable(amount),
    at: moment,
    closedAt: nullable(moment),
    closedBy: nullable(uuid),
    closingNote: nullable(text),
  },
});
