import { type paymentEndpoints, Refusal } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { originOf } from '../vehicles/origin';
import { recordCash } from './payments.service';

export const create: Handler<typeof paymentEndpoints.create> = async (request, context) => {
  const { body } = request;
  if (body.method === 'qr') throw new Refusal('no_payee');
  return recordCash(context, await originOf(request, context, body.id), body);
};
