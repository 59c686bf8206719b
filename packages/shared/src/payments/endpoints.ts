import { z } from 'zod';
import { userSchema } from '../accounts/records';
import { endpoint, idParams } from '../endpoint';
import { id } from '../fields';
import { movementSchema } from '../ledger/records';
import { vehicleSchema } from '../vehicles/records';
import { paymentCorrectionInput, reversalInput } from './correction-inputs';
import { confirmationInput, paymentInput, payoutInput, refundInput, skipInput } from './inputs';
import { paymentSchema } from './records';

/** A payment, and its vehicle as the payment left it. */
export const paymentReplySchema = paymentSchema.extend({ vehicle: vehicleSchema });
export type PaymentReply = z.output<typeof paymentReplySchema>;

const onePayment = { access: 'desk', params: idParams, reply: paymentReplySchema } as const;

export const paymentEndpoints = {
  create: endpoint({
    method: 'post',
    path: '/payments',
    access: 'desk',
    summary: 'Record cash or a card, or start a QR payment',
    status: 201,
    idempotent: true,
    body: paymentInput,
    reply: paymentReplySchema,
  }),
  read: endpoint({
    ...onePayment,
    method: 'get',
    path: '/payments/:id',
    summary: 'A payment and its vehicle',
  }),
  confirm: endpoint({
    ...onePayment,
    method: 'post',
    path: '/payments/:id/confirm',
    summary: 'Confirm a QR payment by the bank’s reference, which is flagged for review',
    idempotent: true,
    body: confirmationInput,
  }),
  cancel: endpoint({
    ...onePayment,
    method: 'post',
    path: '/payments/:id/cancel',
    summary: 'Expire a pending QR payment; any other payment is left as it is',
  }),
  refund: endpoint({
    ...onePayment,
    method: 'post',
    path: '/payments/:id/refund',
    summary: 'Pay back some or all that this payment’s stay has paid, with a manager’s PIN',
    status: 201,
    idempotent: true,
    body: refundInput,
  }),
  changeMethod: endpoint({
    ...onePayment,
    method: 'post',
    path: '/payments/:id/method',
    summary:
      'Replace a payment or a refund with one of the right method, tip or card amount, with a manager’s PIN',
    idempotent: true,
    body: paymentCorrectionInput,
  }),
  keepExcess: endpoint({
    ...onePayment,
    method: 'post',
    path: '/payments/:id/tip',
    summary: 'Keep what a transfer paid beyond its QR code as a tip',
    idempotent: true,
  }),
  payOut: endpoint({
    method: 'post',
    path: '/payouts',
    access: 'desk',
    summary: 'Record cash paid out of your drawer, with a manager’s PIN',
    status: 201,
    body: payoutInput,
    reply: movementSchema,
  }),
  payouts: endpoint({
    method: 'get',
    path: '/payouts',
    access: 'desk',
    summary:
      'Your payouts at a site that are uncounted or under a week old, newest first, bar cancelled ones',
    query: z.object({ siteId: id }),
    reply: z.array(movementSchema.extend({ counted: z.boolean().describe('It is in a cash-up') })),
  }),
  cancelPayout: endpoint({
    method: 'post',
    path: '/payouts/:id/cancel',
    access: 'desk',
    summary: 'Reverse a payout, with a manager’s PIN. A repeat gets the same reversal',
    params: idParams,
    body: reversalInput,
    reply: movementSchema,
  }),
};

export const skipEndpoints = {
  approvers: endpoint({
    method: 'get',
    path: '/approvers',
    access: 'desk',
    summary: 'The managers who have set a PIN, and so can approve a skip, a refund or a payout',
    reply: z.array(userSchema.pick({ id: true, name: true })),
  }),
  skip: endpoint({
    method: 'post',
    path: '/vehicles/:id/skip',
    access: 'desk',
    summary: 'Waive what is owed and hand the vehicle over, with a manager’s PIN',
    idempotent: true,
    params: idParams,
    body: skipInput,
    reply: vehicleSchema,
  }),
};
