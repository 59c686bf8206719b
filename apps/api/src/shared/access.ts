import { Refusal, type User } from '@keystand/shared';
import jwt from 'jsonwebtoken';
import { findRequester } from './access.repository';
import type { Context } from './context';

const ACCESS_TOKEN_SECONDS = 15 * 60;
const AUDIENCE = 'keystand-api';

/** Who is asking, as the database has them at this request. */
export interface Requester extends Pick<User, 'id' | 'orgId' | 'role' | 'siteIds'> {
  sessionId: string;
  /** Every site of their organisation, archived ones included. */
  orgSiteIds: string[];
}

type Signer = Pick<Context, 'settings' | 'clock'>;

const seconds = ({ clock }: Signer) => Math.floor(Date.parse(clock.now()) / 1000);

export const signAccessToken = (context: Signer, session: { id: string; userId: string }) =>
  jwt.sign({ sub: session.userId, sid: session.id, iat: seconds(context) }, context.settings.JWT_SECRET, {
    audience: AUDIENCE,
    expiresIn: ACCESS_TOKEN_SECONDS,
  });

/** The session id in a bearer header, or undefined where the token is missing, forged or expired. */
export function bearerOf(context: Signer, authorization = '') {
  try {
    const { sid } = jwt.verify(authorization.replace(/^Bearer /i, ''), context.settings.JWT_SECRET, {
      algorithms: ['HS256'],
      audience: AUDIENCE,
      clockTimestamp: seconds(context),
    }) as { sid?: string };
    return sid;
  } catch {
    return undefined;
  }
}

/** The token only names the session. That, the role and the sites are read afresh, so a change takes effect at once. */
export async function authenticate(context: Context, authorization: string | undefined): Promise<Requester> {
  const sessionId = bearerOf(context, authorization);
  if (!sessionId) throw new Refusal('unauthenticated');
  const user = await findRequester(context.db.manager, sessionId);
  if (!user) throw new Refusal('unauthenticated');
  return user;
}

/** Another organisation's site does not exist; one of their own that the user is not at is forbidden. */
export function requireSite(user: Requester, siteId: string) {
  if (!user.orgSiteIds.includes(siteId)) throw new Refusal('not_found');
  if (user.role !== 'manager' && !user.siteIds.includes(siteId)) throw new Refusal('forbidden');
}

/** For what belongs to the whole organisation: someone with no site sees none of it. */
export function requireAnySite(user: Requester) {
  if (user.role !== 'manager' && user.siteIds.length === 0) throw new Refusal('forbidden');
}
