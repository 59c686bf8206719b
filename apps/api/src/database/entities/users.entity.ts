import type { Organisation, User } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { boolean, listOf, moment, nullable, primaryId, text, uuid } from '../columns';
import { checks, relationsFrom } from '../constraints';

const belongsTo = relationsFrom('users');

export interface UserRow extends Omit<User, 'hasPin'> {
  managerPinHash: string | null;
  /** Deleting an account blanks its name, e-mail and phone, and keeps the row for what refers to it. */
  deletedAt: string | null;
  organisation?: Organisation;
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
  relations: { organisation: belongsTo('Organisation', 'orgId') },
  indices: [
    { name: 'users_email', columns: ['email'], unique: true, where: '"deletedAt" IS NULL' },
    { name: 'users_organisation', columns: ['orgId'] },
  ],
  checks: checks({ users_role_check: "role IN ('supervisor', 'driver', 'manager')" }),
});
