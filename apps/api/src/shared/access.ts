import { Refusal, type User } from '@keystand/shared';
import jwt from 'jsonwebtoken';
import { findRequester } from './access.repository';
import type { Context } from './context';

const ACCESS_TOKEN_SECONDS = 15 * 60;
const AUDIENCE = 'keystand-api';

/** Who is asking, as the database has them at this request. */
export interface Requester extends Pick<User, 'id' | 'orgId' | 'role' | 'siteIds'> {
  /** Every site of their organisation, archived ones included. */
  orgSiteIds: string[];
}

type Signer = Pick<Context, 'settings' | 'clock'>;

const seconds = ({ clock }: Signer) => Math.floor(Date.parse(clock.now()) / 1000);

export const signAccessToken = (context: Signer, userId: string) =>
  jwt.sign({ sub: userId, iat: seconds(context) }, context.settings.JWT_SECRET, {
    audience: AUDIENCE,
    expiresIn: ACCESS_TOKEN_SECONDS,
  });

/** The user id in a bearer header, or undefined where the token is missing, forged or expired. */
export function bearerOf(context: Signer, authorization = '') {
  try {
    const { sub } = jwt.verify(authorization.replace(/^Bearer /i, ''), context.settings.JWT_SECRET, {
      algorithms: ['HS256'],
      audience: AUDIENCE,
      clockTimestamp: seconds(context),
    }) as jwt.JwtPayload;
    return sub;
  } catch {
    return undefined;
  }
}

/** The token only names the user. Role and sites are read afresh, so a change takes effect at once. */
export async function authenticate(context: Context, authorization: string | undefined): Promise<Requester> {
  const userId = bearerOf(context, authorization);
  if (!userId) throw new Refusal('unauthenticated');
  const user = await findRequester(context.db.manager, userId);
  if (!user) throw new Refusal('unauthenticated');
  return user;
}

/** Another organisation's site does not exist; one of their own that the user is not at is forbidden. */
export function requireSite(user: Requester, siteId: string) {
  if (!user.orgSiteIds.includes(siteId)) throw new Refusal('not_found');
  if (user.role !== 'manager' && !user.siteIds.includes(siteId)) throw new Refusal('forbidden');
}
