import { addMs, idFrom, type Language, MINUTE_MS, Refusal, type SignInInput } from '@keystand/shared';
import { In, IsNull } from 'typeorm';
import { UserEntity, type UserRow } from '../../database/entities/users.entity';
import type { Context } from '../../shared/context';
import { CODE_MINUTES, findCode, hashOf, sendCode } from './codes.service';
import { readProfile } from './profile.service';
import { resumeNewSession, startSession } from './sessions.service';

const purposeOf = (email: string) => `sign-in ${email}`;

export async function sendSignInCode(context: Context, email: string, language: Language) {
  const isKnown = await context.db.manager.existsBy(UserEntity, { email, deletedAt: IsNull() });
  await sendCode(context, purposeOf(email), { to: email, language, wording: 'code', isImitated: !isKnown });
}

/** An address's accounts: the chosen one, then the others from the oldest. */
const accountsOf = ({ db }: Context, email: string) =>
  db.manager.find(UserEntity, {
    where: { email, deletedAt: IsNull() },
    relations: { organisation: true },
    order: { chosen: { direction: 'DESC', nulls: 'LAST' }, invitedAt: 'ASC' },
  });

const isUndecided = (accounts: UserRow[]) =>
  !accounts[0]?.chosen || accounts.some(({ chosen }) => chosen === null);

const rememberChoice = ({ db }: Context, accounts: UserRow[], id: string) =>
  db.transaction(async (manager) => {
    await manager.update(UserEntity, { id: In(accounts.map((account) => account.id)) }, { chosen: false });
    await manager.update(UserEntity, id, { chosen: true });
  });

/** Organisations are named only once the code has shown that the caller reads the address's mail. */
async function enter(
  context: Context,
  { email, code, orgId, offerChoice, deviceName }: SignInInput,
  sessionId?: string,
) {
  const found = await findCode(context, purposeOf(email), code);
  if (!found) throw new Refusal('wrong_code');
  const accounts = await accountsOf(context, email);
  const hasOtherOrganisations = accounts.length > 1;

  const wantsChoice = offerChoice === 'always' || (offerChoice === 'once' && isUndecided(accounts));
  if (hasOtherOrganisations && wantsChoice && !orgId) {
    await found.keep();
    const names = accounts.map((account) => [account.orgId, account.organisation?.name]);
    throw new Refusal('organisation_required', Object.fromEntries(names));
  }

  const user = accounts.find((account) => !orgId || account.orgId === orgId);
  if (!user || !(await found.use())) throw new Refusal('wrong_code');
  if (hasOtherOrganisations ? orgId : !user.chosen) await rememberChoice(context, accounts, user.id);
  return { userId: user.id, tokens: await startSession(context, user.id, deviceName, sessionId) };
}

/** A session's id follows from the attempt that made it, so only that attempt finds it again. */
export async function signIn(context: Context, input: SignInInput) {
  const { email, code, attemptId } = input;
  const sessionId = attemptId && idFrom(hashOf(context, `attempt ${attemptId} ${email}`, code));
  const since = addMs(context.clock.now(), -CODE_MINUTES * MINUTE_MS);
  const repeated = sessionId ? await resumeNewSession(context, sessionId, since) : null;
  const { userId, tokens } = repeated ?? (await enter(context, input, sessionId));
  const hasOtherOrganisations = (await accountsOf(context, email)).length > 1;
  return { ...tokens, ...(await readProfile(context, userId)), hasOtherOrganisations };
}
