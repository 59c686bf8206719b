import { type Language, Refusal, translator, type User } from '@keystand/shared';
import { IsNull } from 'typeorm';
import { OrganisationEntity } from '../../database/entities/organisations.entity';
import { UserEntity } from '../../database/entities/users.entity';
import type { Context } from '../../shared/context';
import { composeMail } from '../../shared/mail-layout';

/**
 * Sent before the address is stored, so that mail which cannot go out stores nothing and the manager can
 * simply try again. `managerLanguage` words the refusal; the mail is in the organisation's language.
 */
export async function invite(
  { db, mailer, settings }: Context,
  { orgId, name, email, role }: Pick<User, 'orgId' | 'name' | 'email' | 'role'>,
  managerLanguage: Language,
) {
  if (await db.manager.existsBy(UserEntity, { email, deletedAt: IsNull() }))
    throw new Refusal('email_in_use');
  const { name: organisation, language } = await db.manager.findOneByOrFail(OrganisationEntity, {
    id: orgId,
  });
  const t = translator(language);
  const accepted = await mailer.send(
    composeMail({
      to: email,
      language,
      subject: t('mail.invitation.subject', { organisation }),
      title: t('mail.invitation.title', { name }),
      body: t('mail.invitation.body', { organisation, role: t(`terms.role.${role}`).toLowerCase() }),
      focus: { label: t('mail.invitation.open'), url: `${settings.PUBLIC_URL}/app` },
      footnote: t('mail.invitation.footnote'),
    }),
  );
  if (!accepted) {
    throw new Refusal('invalid', { email: translator(managerLanguage)('mail.invitation.undeliverable') });
  }
}
