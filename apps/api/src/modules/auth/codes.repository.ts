import type { EntityManager } from 'typeorm';

// The try is taken before any code is compared, so that simultaneous guesses gain nothing.
const SPEND_TRY = `
  WITH live AS (
    SELECT id, hash, "issuedAt" FROM sign_in_codes WHERE subject = $1 AND "triesLeft" > 0 AND "expiresAt" > $2
    ORDER BY id FOR UPDATE),
  spent AS (
    UPDATE sign_in_codes SET "triesLeft" = "triesLeft" - 1
    WHERE id = (SELECT id FROM live ORDER BY "issuedAt" DESC LIMIT 1))
  SELECT id, hash FROM live`;

const DELETE_CODES = `
  WITH deleted AS (
    DELETE FROM sign_in_codes WHERE id IN (SELECT id FROM sign_in_codes WHERE subject = $1 ORDER BY id FOR UPDATE)
    RETURNING id)
  SELECT id FROM deleted`;

/** Takes a try from the newest code that has one, and gives every code that had one. */
export const spendTry = (manager: EntityManager, subject: string, now: string) =>
  manager.query<{ id: string; hash: string }[]>(SPEND_TRY, [subject, now]);

export const deleteCodes = (manager: EntityManager, subject: string) =>
  manager.query<{ id: string }[]>(DELETE_CODES, [subject]);
