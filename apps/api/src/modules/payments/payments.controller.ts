import { type paymentEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { originOf } from '../vehicles/origin';
import { correctMethod, keepExcess, refundPayment } from './corrections.service';
import { readPayment, recordDeskPayment } from './payments.service';
import { listPayouts, recordPayout, reversePayout } from './payouts.service';
import { cancelQr, confirmQr, startQr } from './qr.service';

type Endpoints = typeof paymentEndpoints;

export const create: Handler<Endpoints['create']> = async (request, context) => {
  const { body } = request;
  const origin = await originOf(request, context, body.id);
  return body.method === 'qr' ? startQr(context, origin, body) : recordDeskPayment(context, origin, body);
};

export const read: Handler<Endpoints['read']> = ({ user, params }, context) =>
  readPayment(context, user, params.id);

export const confirm: Handler<Endpoints['confirm']> = async (request, context) =>
  confirmQr(context, await originOf(request, context), request.params.id, request.body);

export const cancel: Handler<Endpoints['cancel']> = ({ user, params }, context) =>
  cancelQr(context, user, params.id);

export const refund: Handler<Endpoints['refund']> = async (request, context) =>
  refundPayment(context, await originOf(request, context, request.body.id), request.params.id, request.body);

export const changeMethod: Handler<Endpoints['changeMethod']> = async (request, context) =>
  correctMethod(context, await originOf(request, context, request.body.id), request.params.id, request.body);

export const keepAsTip: Handler<Endpoints['keepExcess']> = async (request, context) =>
  keepExcess(context, await originOf(request, context), request.params.id);

export const payOut: Handler<Endpoints['payOut']> = ({ user, body }, context) =>
  recordPayout(context, user, body);

export const payouts: Handler<Endpoints['payouts']> = ({ user, query }, context) =>
  listPayouts(context, user, query.siteId);

export const cancelPayout: Handler<Endpoints['cancelPayout']> = ({ user, params, body }, context) =>
  reversePayout(context, user, params.id, body);
