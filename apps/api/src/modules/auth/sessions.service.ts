import { addMs, DAY_MS, Refusal, type Tokens } from '@keystand/shared';
import jwt from 'jsonwebtoken';
import { type EntityManager, type FindOptionsWhere, In, IsNull, LessThan, MoreThan } from 'typeorm';
import { SessionEntity, type SessionRow, SignInCodeEntity } from '../../database/entities/auth.entity';
import { signAccessToken } from '../../shared/access';
import { publish } from '../../shared/change-feed';
import type { Context } from '../../shared/context';

const IDLE_DAYS = 90;
const AUDIENCE = 'keystand-refresh';

type RefreshClaims = Pick<SessionRow, 'id' | 'userId' | 'generation'>;

const seenNow = ({ clock }: Context) => ({
  lastSeenAt: clock.now(),
  expiresAt: addMs(clock.now(), IDLE_DAYS * DAY_MS),
});

const live = ({ clock }: Context) => ({ endedAt: IsNull(), expiresAt: MoreThan(clock.now()) });

/** A refresh token holds no time, so signing one generation again gives the same token, and none is stored. */
const tokensFor = (context: Context, { id, userId, generation }: RefreshClaims): Tokens => ({
  accessToken: signAccessToken(context, { id, userId }),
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

export async function startSession(
  context: Context,
  userId: string,
  deviceName: string | null = null,
  id?: string,
) {
  const session = await context.db.manager.save(SessionEntity, {
    id,
    userId,
    generation: 0,
    deviceName,
    ...seenNow(context),
  });
  return tokensFor(context, session);
}

/** The first tokens of a session that began after `since`, until it is refreshed or ended. */
export async function resumeNewSession(context: Context, id: string, since: string) {
  const session = await context.db.manager.findOneBy(SessionEntity, {
    id,
    generation: 0,
    lastSeenAt: MoreThan(since),
    ...live(context),
  });
  return session && { userId: session.userId, tokens: tokensFor(context, session) };
}

/**
 * A token works until its successor is used, so a refresh whose reply was lost can be repeated at any time.
 * An older token can only be a copy, and ends the session for both holders.
 */
export async function rotateSession(context: Context, refreshToken: string, nameIfNone: string | null) {
  const { id, userId, generation } = claimsOf(context, refreshToken);
  const known = await context.db.manager.findOneBy(SessionEntity, { id });
  const next = generation + 1;
  const { affected } = await context.db.manager.update(
    SessionEntity,
    { id, generation: In([generation, next]), ...live(context) },
    { generation: next, deviceName: known?.deviceName ?? nameIfNone, ...seenNow(context) },
  );
  if (affected) return tokensFor(context, { id, userId, generation: next });

  await endSession(context, refreshToken);
  // The database is older than this token, so the phone may hold the only copy of some work.
  const isForgotten = !known || known.generation < generation;
  throw new Refusal('unauthenticated', isForgotten ? { reason: 'forgotten' } : undefined);
}

/** Their tokens are refused, and their streams end on every server, as the transaction commits. */
export async function endSessions(
  { clock }: Context,
  manager: EntityManager,
  which: FindOptionsWhere<SessionRow>,
) {
  const sessions = await manager.find(SessionEntity, {
    where: { ...which, endedAt: IsNull() },
    relations: { user: true },
  });
  await manager.update(
    SessionEntity,
    { id: In(sessions.map(({ id }) => id)) },
    { endedAt: clock.now(), deviceName: null },
  );
  await publish(
    manager,
    ...sessions.flatMap(({ id, user }) =>
      user ? { kind: 'signed_out' as const, orgId: user.orgId, sessionId: id } : [],
    ),
  );
}

export async function endSession(context: Context, refreshToken: string) {
  const { id } = claimsOf(context, refreshToken);
  await context.db.transaction((manager) => endSessions(context, manager, { id }));
}

export const liveSessions = (context: Context, userId: string) =>
  context.db.manager.find(SessionEntity, {
    where: { userId, ...live(context) },
    order: { lastSeenAt: 'DESC' },
  });

export async function forgetExpiredSignIns({ db, clock }: Context) {
  const expired = { expiresAt: LessThan(clock.now()) };
  await db.manager.delete(SessionEntity, expired);
  await db.manager.delete(SignInCodeEntity, expired);
}
