import { addMs, DAY_MS, Refusal, type Tokens } from '@keystand/shared';
import jwt from 'jsonwebtoken';
import { type EntityManager, In, LessThan, MoreThan } from 'typeorm';
import { SessionEntity, type SessionRow, SignInCodeEntity } from '../../database/entities/auth.entity';
import { signAccessToken } from '../../shared/access';
import type { Context } from '../../shared/context';

const IDLE_DAYS = 90;
const AUDIENCE = 'keystand-refresh';

type RefreshClaims = Omit<SessionRow, 'expiresAt'>;

const idleLimit = ({ clock }: Context) => addMs(clock.now(), IDLE_DAYS * DAY_MS);

/** A refresh token holds no time, so signing one generation again gives the same token, and none is stored. */
const tokensFor = (context: Context, { id, userId, generation }: RefreshClaims): Tokens => ({
  accessToken: signAccessToken(context, userId),
  refreshToken: jwt.sign({ id, userId, generation }, context.settings.JWT_SECRET, {
    audience: AUDIENCE,
    noTimestamp: true,
  }),
});

function claimsOf({ settings }: Context, refreshToken: string) {
  try {
    return jwt.verify(refreshToken, settings.JWT_SECRET, {
      algorithms: ['HS256'],
      audience: AUDIENCE,
    }) as RefreshClaims;
  } catch {
    throw new Refusal('unauthenticated');
  }
}

export async function startSession(context: Context, userId: string) {
  const session = await context.db.manager.save(SessionEntity, {
    userId,
    generation: 0,
    expiresAt: idleLimit(context),
  });
  return tokensFor(context, session);
}

/**
 * A token works until its successor is used, so a refresh whose reply was lost can be repeated at any time.
 * An older token can only be a copy, and ends the session for both holders.
 */
export async function rotateSession(context: Context, refreshToken: string) {
  const { id, userId, generation } = claimsOf(context, refreshToken);
  const next = generation + 1;
  const { affected } = await context.db.manager.update(
    SessionEntity,
    { id, generation: In([generation, next]), expiresAt: MoreThan(context.clock.now()) },
    { generation: next, expiresAt: idleLimit(context) },
  );
  if (affected) return tokensFor(context, { id, userId, generation: next });
  await endSession(context, refreshToken);
  throw new Refusal('unauthenticated');
}

export async function endSession(context: Context, refreshToken: string) {
  await context.db.manager.delete(SessionEntity, { id: claimsOf(context, refreshToken).id });
}

export async function signOutEverywhere(manager: EntityManager, userId: string) {
  await manager.delete(SessionEntity, { userId });
  await manager.delete(SignInCodeEntity, { userId });
}

export async function forgetExpiredSignIns({ db, clock }: Context) {
  const expired = { expiresAt: LessThan(clock.now()) };
  await db.manager.delete(SessionEntity, expired);
  await db.manager.delete(SignInCodeEntity, expired);
}
