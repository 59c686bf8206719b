import { setTimeout as wait } from 'node:timers/promises';
import { type Catalogue, translator, type User } from '@keystand/shared';
import { IsNull } from 'typeorm';
import { OrganisationEntity } from '../database/entities/organisations.entity';
import { UserEntity } from '../database/entities/users.entity';
import type { Context } from './context';
import { composeMail } from './mail-layout';

const PATIENCE_MS = 500;

/** Tells people what has happened to an account, or what its owner did. It is done by now, so slow or failing mail holds nothing up. */
export async function sendNotice(
  { db, mailer, settings }: Context,
  notice: keyof Catalogue['mail']['notice'],
  { orgId, name, email }: Pick<User, 'orgId' | 'name' | 'email'>,
  recipients: string[],
  { site, account }: { site?: string; account?: string } = {},
) {
  const { name: organisation, language } = await db.manager.findOneByOrFail(OrganisationEntity, {
    id: orgId,
  });
  const t = translator(language);
  const words = (part: 'subject' | 'body' | 'footnote') =>
    t(`mail.notice.${notice}.${part}`, { organisation, name, email, site: site ?? organisation, account });
  const letter = {
    language,
    subject: words('subject'),
    title: words('subject'),
    body: words('body'),
    focus: { label: t('mail.invitation.open'), url: `${settings.PUBLIC_URL}/app` },
    footnotes: [words('footnote')],
  };
  const sent = Promise.allSettled(recipients.map((to) => mailer.send(composeMail({ ...letter, to }))));
  await Promise.race([sent, wait(PATIENCE_MS, undefined, { ref: false })]);
}

export async function managerAddresses({ db }: Context, orgId: string) {
  const managers = await db.manager.findBy(UserEntity, { orgId, role: 'manager', deletedAt: IsNull() });
  return managers.map(({ email }) => email);
}

export async function announceManager(context: Context, appointed: User) {
  const others = (await managerAddresses(context, appointed.orgId)).filter(
    (email) => email !== appointed.email,
  );
  await sendNotice(context, 'newManager', appointed, others);
}
