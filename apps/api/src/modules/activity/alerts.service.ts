import type { Payee } from '@keystand/shared';
import { SiteEntity } from '../../database/entities/sites.entity';
import { UserEntity } from '../../database/entities/users.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { managerAddresses, sendNotice } from '../../shared/notices';
import type { EntryDraft } from './entries';

const account = ({ scheme, ...details }: Payee) => Object.values(details).join(', ');

/** Tells every manager of a change to where the money goes, whichever route made it. */
export async function alertManagers(context: Context, user: Requester, entries: EntryDraft[]) {
  const { manager } = context.db;
  for (const { subject, recordId, after } of entries) {
    if (subject !== 'payee' && subject !== 'bankSecret') continue;
    const author = await manager.findOneByOrFail(UserEntity, { id: user.id });
    const site = recordId ? await manager.findOneBy(SiteEntity, { id: recordId }) : null;
    const payee = after?.payee as Payee | null | undefined;
    const notice = subject === 'payee' && !payee ? 'payeeRemoved' : subject;
    const facts = { site: site?.name, account: payee ? account(payee) : undefined };
    await sendNotice(context, notice, author, await managerAddresses(context, user.orgId), facts);
  }
}
