import { EntitySchema } from 'typeorm';
import { integer, moment, primaryId, text, uuid } from '../columns';
import { relationsFrom } from '../constraints';
import type { UserRow } from './users.entity';

/** A user's newest code; asking for another replaces it. */
interface SignInCodeRow {
  userId: string;
  hash: string;
  triesLeft: number;
  expiresAt: string;
  user?: UserRow;
}

/** One signed-in phone. */
export interface SessionRow {
  id: string;
  userId: string;
  /** How many times its refresh token has rotated. */
  generation: number;
  expiresAt: string;
  user?: UserRow;
}

export const SignInCodeEntity = new EntitySchema<SignInCodeRow>({
  name: 'SignInCode',
  tableName: 'sign_in_codes',
  columns: { userId: { ...uuid, primary: true }, hash: text, triesLeft: integer, expiresAt: moment },
  relations: { user: relationsFrom('sign_in_codes')('User', 'userId') },
});

export const SessionEntity = new EntitySchema<SessionRow>({
  name: 'Session',
  tableName: 'sessions',
  columns: { id: primaryId, userId: uuid, generation: integer, expiresAt: moment },
  relations: { user: relationsFrom('sessions')('User', 'userId') },
  indices: [{ name: 'sessions_user', columns: ['userId'] }],
});
