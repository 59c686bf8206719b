import { bankEndpoints, parseInput, Refusal, translator } from '@keystand/shared';
import express from 'express';
import { readBody } from '../../shared/http/body';
import type { Handler } from '../../shared/http/route';
import { currencyOf } from '../organisations/organisations.service';
import { readConnection, rotateSecret, verifyNotice } from './bank.service';
import { applyNotice } from './notices.service';

type Endpoints = typeof bankEndpoints;

const rawBody = express.raw({ type: () => true, limit: '64kb' });

export const connection: Handler<Endpoints['connection']> = ({ user }, context) =>
  readConnection(context, user.orgId);

export const rotate: Handler<Endpoints['rotateSecret']> = ({ user, body }, context) =>
  rotateSecret(context, user, body);

export const notify: Handler<Omit<Endpoints['notify'], 'body'>> = async (
  { params, language, req, res },
  context,
) => {
  const t = translator(language);
  await readBody(rawBody, req, res);
  const signed = await verifyNotice(
    context,
    params.id,
    req.body ?? '',
    req.headers as Record<string, string>,
  );
  const notice = parseInput(bankEndpoints.notify.body, signed, t);

  const currency = await currencyOf(context, params.id);
  if (notice.type === 'payment.paid' && notice.data.currency !== currency) {
    throw new Refusal('invalid', { 'data.currency': t('payment.invalid.currency', { currency }) });
  }
  await applyNotice(context, params.id, notice);
  return null;
};
