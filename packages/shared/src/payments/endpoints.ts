import { endpoint } from '../endpoint';
import { paymentInput } from './inputs';
import { paymentSchema } from './records';
import { vehicleSchema } from '../vehicles/records';

/** A payment, and its vehicle as the payment left it. */
export const paymentReplySchema = paymentSchema.extend({ vehicle: vehicleSchema });

export const paymentEndpoints = {
  create: endpoint({
    method: 'post',
    path: '/payments',
    access: 'desk',
    summary: 'Record cash, or start a QR payment',
    status: 201,
    idempotent: true,
    body: paymentInput,
    reply: paymentReplySchema,
  }),
};
