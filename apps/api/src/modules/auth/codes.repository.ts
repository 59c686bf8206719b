import type { EntityManager } from 'typeorm';

// One statement counts the try and uses the code up, so that simultaneous guesses gain nothing.
const TRY_CODE = `
  WITH tried AS (
    UPDATE sign_in_codes SET "triesLeft" = CASE hash WHEN $2 THEN 0 ELSE "triesLeft" - 1 END
    WHERE "userId" = (SELECT id FROM users WHERE email = $1 AND "deletedAt" IS NULL)
      AND "triesLeft" > 0 AND "expiresAt" > $3
    RETURNING "userId", hash)
  SELECT "userId" FROM tried WHERE hash = $2`;

/** Spends one try of an address's code, and gives its user's id if the hash is right. */
export async function tryCode(manager: EntityManager, email: string, hash: string, now: string) {
  const [match] = await manager.query<{ userId: string }[]>(TRY_CODE, [email, hash, now]);
  return match?.userId;
}
