import { earliest, shiftMonth, translator } from '@keystand/shared';
import { issueStatements } from '../../apps/api/src/modules/statements/issue.service';
import { sendQueuedStatements } from '../../apps/api/src/modules/statements/letters.service';
import { recordPayment } from '../../apps/api/src/modules/statements/remittances.service';
import { momentOf } from '../../apps/api/src/modules/statements/statements.repository';
import { readMonthEnd } from '../../apps/api/src/modules/statements/statements.service';
import type { Context } from '../../apps/api/src/shared/context';
import type { DemoStand } from './organisation';

/** Of last month's statements, in order of name: what share has been paid. The others are owing. */
const sharesPaid = [1, 0.5];

/** Each past month was issued and e-mailed on the morning after it. All but the last are paid. */
export async function addDemoStatements(context: Context, { site, manager }: DemoStand) {
  const siteId = site.id;
  const user = { ...manager, sessionId: '', orgSiteIds: [siteId] };
  const { unissuedMonths } = await readMonthEnd(context, { siteId });
  for (const month of unissuedMonths) {
    const morning = await momentOf(context.db.manager, `${shiftMonth(month, 1)}-01 10:00`, site.timezone);
    const clock = { now: () => earliest(morning, context.clock.now()) };
    await issueStatements({ ...context, clock }, user, { siteId, month });

    const { statements } = await readMonthEnd(context, { siteId, month });
    for (const [index, { issued, totalMinor }] of statements.entries()) {
      const share = month === unissuedMonths.at(-1) ? (sharesPaid[index] ?? 0) : 1;
      const amountMinor = Math.round(totalMinor * share);
      const payment = {
        amountMinor,
        method: 'transfer',
        note: `NEFT ${month.replace('-', '')}0${index}`,
      } as const;
      if (issued && amountMinor > 0) await recordPayment(context, user, issued.id, payment, translator('en'));
    }
  }
  await sendQueuedStatements(context);
}
