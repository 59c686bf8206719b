import { randomUUID } from 'node:crypto';
import type { BankConnection, BankNotice } from '@keystand/shared';
import { Webhook } from 'standardwebhooks';

/** Signs a notice and posts it to the webhook, as a bank would. */
export function sendNotice(
  { url, secret }: Pick<BankConnection, 'url' | 'secret'>,
  notice: BankNotice,
  sentAt = new Date(),
) {
  const id = `msg_${randomUUID()}`;
  const body = JSON.stringify(notice);
  return fetch(url, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
    },
  });
}
