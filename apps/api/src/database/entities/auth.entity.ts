import { EntitySchema } from 'typeorm';
import { integer, moment, nullable, primaryId, text, unread, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { UserRow } from './users.entity';

/** A code that was e-mailed. */
interface SignInCodeRow {
  id: string;
  /** The hash of what the code is good for, such as signing in with one address. */
  subject: string;
  hash: string;
  backupHash: string | null;
  triesLeft: number;
  issuedAt?: string;
  expiresAt: string;
}

/** One signed-in device. */
export interface SessionRow {
  id: string;
  userId: string;
  /** How many times its refresh token has rotated. */
  generation: number;
  deviceName: string | null;
  lastSeenAt: string;
  expiresAt: string;
  /** An ended session is kept until it expires, to tell it from one that a restore has lost. */
  endedAt: string | null;
  user?: UserRow;
}

export const SignInCodeEntity = new EntitySchema<SignInCodeRow>({
  name: 'SignInCode',
  tableName: 'sign_in_codes',
  columns: {
    id: primaryId,
    subject: text,
    hash: text,
    backupHash: nullable(text),
    triesLeft: integer,
    issuedAt: unread(moment),
    expiresAt: moment,
  },
  indices: [{ name: 'sign_in_codes_subject', columns: ['subject'] }],
});

export const SessionEntity = new EntitySchema<SessionRow>({
  name: 'Session',
  tableName: 'sessions',
  columns: {
    id: primaryId,
    userId: uuid,
    generation: integer,
    deviceName: nullable(text),
    lastSeenAt: moment,
    expiresAt: moment,
    endedAt: nullable(moment),
  },
  relations: { user: relationsFrom('sessions')('User', 'userId') },
  indices: [{ name: 'sessions_user', columns: ['userId'] }],
});
