import { type Language, Refusal, translator, type User } from '@keystand/shared';
import { IsNull } from 'typeorm';
import { OrganisationEntity } from '../../database/entities/organisations.entity';
import { UserEntity } from '../../database/entities/users.entity';
import type { Context } from '../../shared/context';
import { composeMail } from '../../shared/mail-layout';
import { inTime } from '../../shared/ports/mailer';
import { rateLimit } from '../../shared/rate-limit';

const fromOrganisation = rateLimit({ name: 'invitations', tries: 100, minutes: 60 });
const toAddress = rateLimit({ name: 'invitee', tries: 5, minutes: 60 });

/** An account that moves to an address is the last to be invited there, and has not been on offer. */
export const atNewAddress = ({ clock }: Context) => ({ chosen: null, invitedAt: clock.now() });

/** Limits mail to addresses that an organisation does not have yet. Other organisations have no part in the answer. */
export async function writeToNewAddress<T>(
  context: Context,
  { orgId, email }: Pick<User, 'orgId' | 'email'>,
  send: () => Promise<T>,
) {
  if (await context.db.manager.existsBy(UserEntity, { orgId, email, deletedAt: IsNull() }))
    throw new Refusal('email_in_use');
  await fromOrganisation.spend(context, orgId);
  await toAddress.spend(context, `${orgId} ${email}`);
  try {
    return await send();
  } catch (error) {
    await fromOrganisation.refund(context, orgId);
    await toAddress.refund(context, `${orgId} ${email}`);
    throw error;
  }
}

/**
 * Sent before the address is stored, so that mail which cannot go out stores nothing and the manager can
 * simply try again. `managerLanguage` words the refusal; the mail is in the organisation's language.
 */
export async function invite(
  context: Context,
  { orgId, name, email, role }: Pick<User, 'orgId' | 'name' | 'email' | 'role'>,
  managerLanguage: Language,
) {
  const { db, mailer, settings } = context;
  const { name: organisation, language } = await db.manager.findOneByOrFail(OrganisationEntity, {
    id: orgId,
  });
  const t = translator(language);
  const mail = composeMail({
    to: email,
    language,
    subject: t('mail.invitation.subject', { organisation }),
    title: t('mail.invitation.title', { name }),
    body: t('mail.invitation.body', { organisation, role: t(`terms.role.${role}`).toLowerCase() }),
    focus: { label: t('mail.invitation.open'), url: `${settings.PUBLIC_URL}/app` },
    footnotes: [t('mail.invitation.footnote')],
  });
  const accepted = await inTime(writeToNewAddress(context, { orgId, email }, () => mailer.send(mail)));
  if (!accepted) {
    throw new Refusal('invalid', { email: translator(managerLanguage)('mail.invitation.undeliverable') });
  }
}
