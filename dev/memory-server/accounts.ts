import { randomInt, randomUUID } from 'node:crypto';
import { accountEndpoints, authEndpoints, MINUTE_MS, Refusal, userSchema } from '@keystand/shared';
import type { Mailer } from '../../apps/api/src/shared/ports/mailer';
import type { Member, Memory } from './memory';
import type { Serve } from './serve';

const CODE_LIFE_MS = 10 * MINUTE_MS;

interface AccountPorts {
  bearers: Map<string, Member>;
  mailer: Mailer;
  publicUrl: string;
}

export function serveAccounts(
  serve: Serve,
  { users, organisation }: Memory,
  { bearers, mailer, publicUrl }: AccountPorts,
) {
  const codes = new Map<string, { code: string; user: Member; expiresAt: number }>();
  const sessions = new Map<string, Member>();
  const profileOf = (user: Member) => ({ user: userSchema.parse(user), organisation, publicUrl });

  function tokensFor(user: Member, refreshToken: string = randomUUID()) {
    const accessToken = `${refreshToken}.${randomUUID()}`;
    bearers.set(accessToken, user);
    sessions.set(refreshToken, user);
    return { accessToken, refreshToken };
  }

  serve(authEndpoints.requestCode, async ({ body: { email } }) => {
    const user = users.find((member) => member.email === email);
    if (!user) return null;
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    codes.set(email, { code, user, expiresAt: Date.now() + CODE_LIFE_MS });
    const text = `Your Keystand sign-in code is ${code}`;
    await mailer.send({ to: email, subject: text, text, html: text });
    return null;
  });

  serve(authEndpoints.verify, ({ body: { email, code } }) => {
    const sent = codes.get(email);
    if (sent?.code !== code || sent.expiresAt < Date.now()) throw new Refusal('wrong_code');
    codes.delete(email);
    return { ...tokensFor(sent.user), ...profileOf(sent.user), hasOtherOrganisations: false };
  });

  serve(authEndpoints.refresh, ({ body: { refreshToken } }) => {
    const user = sessions.get(refreshToken);
    if (!user) throw new Refusal('unauthenticated');
    return tokensFor(user, refreshToken);
  });

  serve(authEndpoints.signOut, ({ body }) => {
    sessions.delete(body.refreshToken);
    for (const token of bearers.keys()) if (token.startsWith(`${body.refreshToken}.`)) bearers.delete(token);
    return null;
  });

  serve(accountEndpoints.read, ({ user }) => profileOf(user));
}
