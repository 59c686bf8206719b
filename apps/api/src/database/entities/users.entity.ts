import type { Organisation, User } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { boolean, listOf, moment, nullable, primaryId, text, unread, uuid } from '../columns';
import { checks, relationsFrom } from '../constraints';

const belongsTo = relationsFrom('users');

export interface UserRow extends Omit<User, 'hasPin'> {
  /** Outlasts a demotion, so that demoting and promoting someone does not clear it. */
  managerPinHash: string | null;
  /** When a first PIN was set with nothing but a signed-in device. */
  unprovenPinAt: string | null;
  demotedAt: string | null;
  /** Whether their address signs in to this organisation, of those that have it. Null until it was on offer. */
  chosen: boolean | null;
  invitedAt?: string;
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
    unprovenPinAt: nullable(moment),
    demotedAt: nullable(moment),
    chosen: nullable(boolean),
    invitedAt: unread(moment),
    onDuty: boolean,
    available: boolean,
    pushToken: nullable(text),
    deletedAt: nullable(moment),
  },
  relations: { organisation: belongsTo('Organisation', 'orgId') },
  indices: [
    { name: 'users_email', columns: ['email', 'orgId'], unique: true, where: '"deletedAt" IS NULL' },
    { name: 'users_organisation', columns: ['orgId'] },
  ],
  checks: checks({ users_role_check: "role IN ('supervisor', 'driver', 'manager')" }),
});
