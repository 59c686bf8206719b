import { EntitySchema } from 'typeorm';
import { integer, moment, primaryId, text, uuid } from '../../database/columns';

/** A user's newest code; asking for another replaces it. */
interface SignInCodeRow {
  userId: string;
  hash: string;
  triesLeft: number;
  expiresAt: string;
}

/** One signed-in phone. */
export interface SessionRow {
  id: string;
  userId: string;
  /** How many times its refresh token has rotated. */
  generation: number;
  expiresAt: string;
}

export const SignInCodeEntity = new EntitySchema<SignInCodeRow>({
  name: 'SignInCode',
  tableName: 'sign_in_codes',
  columns: { userId: { ...uuid, primary: true }, hash: text, triesLeft: integer, expiresAt: moment },
});

export const SessionEntity = new EntitySchema<SessionRow>({
  name: 'Session',
  tableName: 'sessions',
  columns: { id: primaryId, userId: uuid, generation: integer, expiresAt: moment },
});

export const authEntities = [SignInCodeEntity, SessionEntity];
