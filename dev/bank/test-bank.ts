import { randomInt } from 'node:crypto';
import { type BankNotice, type Envelope, paymentStatusAt, typedAmount } from '@keystand/shared';
import express, { Router } from 'express';
import { readConnection } from '../../apps/api/src/modules/bank/bank.service';
import type { Context } from '../../apps/api/src/shared/context';
import { sendNotice } from './notices';
import { bankPage, type Code } from './page';

const CODES = `
  SELECT codes.*, vehicles.token, sites.name AS site, sites."orgId", organisations.currency,
    CASE WHEN EXISTS (SELECT FROM payments WHERE id = codes.id) THEN 'paid' ELSE status END AS status
  FROM payment_codes codes
    JOIN vehicles ON vehicles.id = codes."vehicleId"
    JOIN sites ON sites.id = codes."siteId"
    JOIN organisations ON organisations.id = sites."orgId"`;

/** A page that plays the bank for the API at `apiUrl`. It can be mounted at any path. */
export function testBank(context: Context, apiUrl: string) {
  async function report({ reference, amount, outcome }: Record<string, string | undefined>) {
    const [code] = await context.db.query<Code[]>(`${CODES} WHERE reference = $1`, [reference]);
    if (!code) return 'There is no such code.';
    const amountMinor = typedAmount(code.currency).safeParse(amount).data;
    if (amountMinor === undefined) return 'That is not an amount.';

    const transfer = { providerRef: `TB${randomInt(1e11, 1e12)}`, amountMinor, currency: code.currency };
    const notice: BankNotice =
      outcome === 'paid'
        ? { type: 'payment.paid', data: { reference: code.reference, ...transfer } }
        : { type: 'payment.failed', data: { reference: code.reference } };
    const { url, secret } = await readConnection(context, code.orgId);
    const reply = await sendNotice({ url: url.replace(context.settings.PUBLIC_URL, apiUrl), secret }, notice);
    const answer = (await reply.json()) as Envelope<null>;
    return answer.success
      ? `Reported ${code.reference} as ${outcome}.`
      : `Keystand refused it: ${answer.message}`;
  }

  return Router()
    .get('/', async (req, res) => {
      const rows = await context.db.query<Code[]>(`${CODES} ORDER BY codes."createdAt" DESC LIMIT 10`);
      const codes = rows.map((code) => ({ ...code, status: paymentStatusAt(code, context.clock.now()) }));
      res.send(bankPage(codes, String(req.query.result ?? '')));
    })
    .post('/', express.urlencoded(), async (req, res) => {
      res.redirect(303, `?result=${encodeURIComponent(await report(req.body ?? {}))}`);
    });
}
