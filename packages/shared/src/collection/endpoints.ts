import { z } from 'zod';
import { proofInput } from '../accounts/inputs';
import { endpoint, idParams } from '../endpoint';
import { instant, minor, requiredText } from '../fields';
import { currencyCode } from '../money';
import { providerRef } from '../payments/inputs';
import { searchKey } from '../text';
import { payeeInput, payeeSchema } from './payee';

export const payeeEndpoints = {
  set: endpoint({
    method: 'put',
    path: '/sites/:id/payee',
    access: 'manager',
    summary: 'Set who a site’s QR payments go to. Replacing a payee takes your PIN or a code',
    params: idParams,
    body: payeeInput.and(proofInput),
    reply: payeeSchema,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/sites/:id/payee',
    access: 'manager',
    summary: 'Stop taking QR payments at a site',
    params: idParams,
    reply: z.null(),
  }),
};

const reference = requiredText(140).overwrite(searchKey).describe('The reference in the payment code');

const bankNoticeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('payment.paid'),
    data: z.object({ reference, providerRef, amountMinor: minor.min(1), currency: currencyCode }),
  }),
  z.object({ type: z.literal('payment.failed'), data: z.object({ reference }) }),
]);
export type BankNotice = z.output<typeof bankNoticeSchema>;

const bankConnectionSchema = z.object({
  url: z.string().describe('Where the bank sends its notices'),
  secret: z.string().describe('The Standard Webhooks secret that signs them'),
  lastNoticeAt: instant.nullable().describe('When a notice signed with this secret last arrived'),
});
export type BankConnection = z.output<typeof bankConnectionSchema>;

export const bankEndpoints = {
  connection: endpoint({
    method: 'get',
    path: '/bank/connection',
    access: 'manager',
    summary: 'The organisation’s webhook address and secret',
    reply: bankConnectionSchema,
  }),
  rotateSecret: endpoint({
    method: 'post',
    path: '/bank/connection/rotate',
    access: 'manager',
    summary: 'Replace the webhook secret, with your PIN or a code; the old one stops working at once',
    body: proofInput,
    reply: bankConnectionSchema,
  }),
  notify: endpoint({
    method: 'post',
    path: '/bank/webhooks/:id',
    access: 'public',
    summary: 'The bank reports a QR payment as paid or failed, signed as Standard Webhooks lays down',
    params: idParams,
    body: bankNoticeSchema,
    reply: z.null(),
  }),
};
