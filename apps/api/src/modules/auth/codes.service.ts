import { createHmac, randomInt } from 'node:crypto';
import { addMs, type Language, MINUTE_MS, Refusal, translator } from '@keystand/shared';
import { IsNull } from 'typeorm';
import { SignInCodeEntity } from '../../database/entities/auth.entity';
import { UserEntity } from '../../database/entities/users.entity';
import type { Context } from '../../shared/context';
import { composeMail } from '../../shared/mail-layout';
import { rateLimit } from '../../shared/rate-limit';
import { tryCode } from './codes.repository';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

/** Each new code brings new guesses, so codes are rationed until one is used. */
const unusedCodes = rateLimit({ name: 'codes', tries: 10, minutes: 60 });

/** Keyed, since a million plain hashes are tried in a moment. */
const hashOf = ({ settings }: Context, email: string, code: string) =>
  createHmac('sha256', settings.JWT_SECRET).update(`sign-in ${email} ${code}`).digest('hex');

function codeMail(to: string, code: string, language: Language) {
  const t = translator(language);
  return composeMail({
    to,
    language,
    subject: t('mail.code.subject'),
    title: t('mail.code.title'),
    body: t('mail.code.body', { minutes: CODE_MINUTES }),
    focus: { code },
    footnote: t('mail.code.footnote'),
  });
}

/** An address with no account meets the same limit, delay and failures, so the reply tells nothing. */
export async function sendCode(context: Context, email: string, language: Language) {
  const { db, clock, mailer } = context;
  await unusedCodes.spend(context, email);
  const user = await db.manager.findOneBy(UserEntity, { email, deletedAt: IsNull() });
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await (user ? mailer.send(codeMail(email, code, language)) : mailer.imitateSend());
  } catch (error) {
    // Retrying through a mail outage must not lock anyone out once it is over.
    await unusedCodes.refund(context, email);
    throw error;
  }
  if (!user) return;
  await db.manager.upsert(
    SignInCodeEntity,
    {
      userId: user.id,
      hash: hashOf(context, email, code),
      triesLeft: CODE_TRIES,
      expiresAt: addMs(clock.now(), CODE_MINUTES * MINUTE_MS),
    },
    ['userId'],
  );
}

/** The id of the user whose code this is. */
export async function redeemCode(context: Context, email: string, code: string) {
  const userId = await tryCode(context.db.manager, email, hashOf(context, email, code), context.clock.now());
  if (!userId) throw new Refusal('wrong_code');
  await unusedCodes.reset(context, email);
  return userId;
}
