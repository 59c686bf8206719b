import { createHmac, randomInt } from 'node:crypto';
import {
  addMs,
  BACKUP_CODE_LETTERS,
  type Language,
  MINUTE_MS,
  sha256Hex,
  translator,
} from '@keystand/shared';
import { MoreThan } from 'typeorm';
import { SignInCodeEntity } from '../../database/entities/auth.entity';
import type { Context } from '../../shared/context';
import { composeMail } from '../../shared/mail-layout';
import { inTime } from '../../shared/ports/mailer';
import { rateLimit } from '../../shared/rate-limit';
import { deleteCodes, spendTry } from './codes.repository';

export const CODE_MINUTES = 10;
const CODE_TRIES = 5;
const CONSONANTS = 'BCDFGHJKLMNPQRSTVWXZ';

const hourlyMails = rateLimit({ name: 'codes', tries: 20, minutes: 60 });

/** Past the hour's mails, one still goes before the last expires, so the mailbox always holds one that works. */
const spareMail = rateLimit({ name: 'spare-code', tries: 1, minutes: CODE_MINUTES / 2 });

/** A wrong guess takes one for each code that it might have hit, and each is one chance in a million. */
const chances = rateLimit({ name: 'guesses', tries: 200, minutes: 24 * 60 });

/** Keyed, since a million plain hashes are tried in a moment. */
export const hashOf = ({ settings }: Context, purpose: string, code: string) =>
  createHmac('sha256', settings.JWT_SECRET).update(`${purpose} ${code}`).digest('hex');

/** Too long to guess, so it needs no limit that a stranger could use up. */
export const isBackupCode = (code: string) => code.length === BACKUP_CODE_LETTERS;

interface Delivery {
  to: string;
  language: Language;
  wording: 'code' | 'proof' | 'newAddress';
  /** Meets the same limits, delay and failures, and sends nothing. */
  isImitated?: boolean;
}

function codeMail({ to, language, wording }: Delivery, code: string, backup: string) {
  const t = translator(language);
  const backupCode = backup.replace(/.{4}(?!$)/g, '$&-');
  return composeMail({
    to,
    language,
    subject: t(`mail.${wording}.subject`),
    title: t(`mail.${wording}.title`),
    body: t('mail.code.body', { minutes: CODE_MINUTES }),
    focus: { code },
    footnotes: [
      ...(wording === 'code' ? [t('mail.code.backup', { backupCode })] : []),
      t('mail.code.footnote'),
    ],
  });
}

async function rationFor(context: Context, purpose: string) {
  for (const ration of [hourlyMails, spareMail]) if (await ration.allows(context, purpose)) return ration;
  return undefined;
}

/** E-mails a code that is good for one purpose. Earlier codes stay good, so nobody can spoil one by asking. */
export async function sendCode(context: Context, purpose: string, delivery: Delivery) {
  const { db, clock, mailer } = context;
  const ration = await rationFor(context, purpose);
  if (!ration) return;

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const backup = Array.from(
    { length: BACKUP_CODE_LETTERS },
    () => CONSONANTS[randomInt(CONSONANTS.length)],
  ).join('');
  // Stored first, since a mail that is slow, or seems to fail, may still arrive.
  await db.manager.insert(SignInCodeEntity, {
    subject: sha256Hex(purpose),
    hash: hashOf(context, purpose, code),
    backupHash: hashOf(context, purpose, backup),
    triesLeft: CODE_TRIES,
    expiresAt: addMs(clock.now(), CODE_MINUTES * MINUTE_MS),
  });
  const sending: Promise<unknown> = delivery.isImitated
    ? mailer.imitateSend(delivery.to)
    : mailer.send(codeMail(delivery, code, backup));
  await inTime(
    sending.catch(async (error: unknown) => {
      await ration.refund(context, purpose);
      throw error;
    }),
  );
}

async function idOfCode(context: Context, purpose: string, code: string) {
  const { db, clock } = context;
  const [subject, hash] = [sha256Hex(purpose), hashOf(context, purpose, code)];
  if (isBackupCode(code)) {
    const live = { subject, backupHash: hash, expiresAt: MoreThan(clock.now()) };
    return (await db.manager.findOneBy(SignInCodeEntity, live))?.id;
  }
  const codes = await spendTry(db.manager, subject, clock.now());
  if (codes.length === 0 || !(await chances.allows(context, purpose, codes.length))) return undefined;
  const match = codes.find((stored) => stored.hash === hash);
  if (match) await chances.refund(context, purpose, codes.length);
  return match?.id;
}

/** The code, if it is right. */
export async function findCode(context: Context, purpose: string, code: string) {
  const { manager } = context.db;
  const id = await idOfCode(context, purpose, code);
  if (!id) return undefined;
  return {
    /** Leaves it good for one more try. */
    keep: () => manager.update(SignInCodeEntity, { id, triesLeft: 0 }, { triesLeft: 1 }),
    /** Uses up every code of its purpose. False where another request has just done so. */
    async use() {
      const deleted = await deleteCodes(manager, sha256Hex(purpose));
      await hourlyMails.reset(context, purpose);
      return deleted.some((stored) => stored.id === id);
    },
  };
}

export const redeemCode = async (context: Context, purpose: string, code: string) =>
  (await findCode(context, purpose, code))?.use() ?? false;
