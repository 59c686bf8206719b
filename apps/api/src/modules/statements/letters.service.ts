import { addMs, indexBy, MINUTE_MS, Refusal } from '@keystand/shared';
import { Any, In } from 'typeorm';
import { StatementEntity, type StatementRow } from '../../database/entities/statements.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { newLinkSecret } from '../../shared/page/secret-link';
import { turns } from '../../shared/http/turns';
import { readCopy } from './copies.service';
import { statementLetter } from './statement-letter';
import { findParties, takeNextLetter } from './statements.repository';

/** Longer than a mail server is waited for, so whoever took the letter has been stopped. */
const ABANDONED_MS = 5 * MINUTE_MS;

const senderTurn = turns(2);

export const addressedTo = (mailTo: string | null) =>
  ({ mailTo, mailAt: null, mail: mailTo ? 'queued' : 'no_address' }) as const;

async function deliver(context: Context, row: StatementRow & { mailTo: string }) {
  try {
    const letter = await statementLetter(await readCopy(context, row), row.mailTo);
    return (await context.mailer.send(letter)) ? 'sent' : 'refused';
  } catch (error) {
    context.log.warn({ err: error, statementId: row.id }, 'A statement was not sent');
    return 'failed';
  }
}

/** Empties the outbox. It is in the database, so any server carries on where another was stopped. */
export const sendQueuedStatements = (context: Context) =>
  senderTurn(async () => {
    const { manager } = context.db;
    for (;;) {
      const now = context.clock.now();
      const row = await takeNextLetter(manager, now, addMs(now, -ABANDONED_MS));
      if (!row) return;
      const mail = await deliver(context, row);
      // Unless it has been queued for another address meanwhile.
      await manager.update(StatementEntity, { id: row.id, mailTo: row.mailTo, mailAt: row.mailAt }, { mail });
    }
  });

/** Starts sending, and does not wait for it. */
export const startSending = (context: Context) =>
  void sendQueuedStatements(context).catch((error: unknown) =>
    context.log.warn({ err: error }, 'Sending statements stopped, and its job will carry on'),
  );

/** Sending a statement to another address replaces its link, in case the first was the wrong one. */
export const queueAgain = ({ db }: Context, user: Requester, ids: string[]) =>
  db.transaction(async (manager) => {
    const rows = await manager.find(StatementEntity, {
      where: { id: Any(ids), siteId: In(user.orgSiteIds) },
      order: { id: 'ASC' },
      lock: { mode: 'for_no_key_update' },
    });
    if (rows.length < new Set(ids).size) throw new Refusal('not_found');
    const rowsOf = indexBy(rows, ({ tenantId }) => [tenantId]);
    for (const { tenantId, email } of await findParties(
      manager,
      user.orgId,
      rows.map((row) => row.tenantId),
    )) {
      for (const { id, mail, mailTo } of rowsOf(tenantId)) {
        if (mail === 'queued' && mailTo === email) continue;
        const newLink = mailTo !== null && mailTo !== email && { linkSecret: newLinkSecret() };
        await manager.update(StatementEntity, id, { ...addressedTo(email), ...newLink });
      }
    }
  });
