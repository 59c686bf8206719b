import { type Language, Refusal, type SignInInput } from '@keystand/shared';
import { In, IsNull } from 'typeorm';
import { UserEntity, type UserRow } from '../../database/entities/users.entity';
import type { Context } from '../../shared/context';
import { findCode, sendCode } from './codes.service';
import { readProfile } from './profile.service';
import { startSession } from './sessions.service';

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
export async function signIn(context: Context, { email, code, orgId, offerChoice, deviceName }: SignInInput) {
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
  const tokens = await startSession(context, user.id, deviceName);
  return { ...tokens, ...(await readProfile(context, user.id)), hasOtherOrganisations };
}
