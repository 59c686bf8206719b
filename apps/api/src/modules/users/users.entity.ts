import type { User } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { boolean, listOf, moment, nullable, primaryId, text, uuid } from '../../database/columns';

export interface UserRow extends Omit<User, 'hasPin'> {
  managerPinHash: string | null;
  /** Deleting an account blanks its name, e-mail and phone, and keeps the row for what refers to it. */
  deletedAt: string | null;
}

export const UserEntity = new EntitySchema<UserRow>({
  name: 'User',
  tableName: 'users',
  columns: {
    id: primaryId,
    orgId: uuid,
    name: text,
    email: text,
    phone: nullable(text),
    role: text,
    siteIds: listOf(uuid),
    managerPinHash: nullable(text),
    onDuty: boolean,
    available: boolean,
    pushToken: nullable(text),
    deletedAt: nullable(moment),
  },
});
