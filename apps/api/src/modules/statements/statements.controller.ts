import {
  type ExportFormat,
  type Language,
  Refusal,
  type statementEndpoints,
  type TenantStatement,
  translator,
} from '@keystand/shared';
import type { Response } from 'express';
import { requireSite } from '../../shared/access';
import { sendTable } from '../../shared/exports';
import { clientAddress } from '../../shared/http/client-address';
import type { Handler } from '../../shared/http/route';
import { keyedCreation } from '../../shared/new-record-id';
import { closedPage } from '../../shared/page/closed-page';
import { sendPage } from '../../shared/page/frame';
import { readerOf } from '../../shared/page/reader';
import { currencyOf } from '../organisations/organisations.service';
import { openCopy } from './copies.service';
import { issueStatements } from './issue.service';
import { queueAgain, startSending } from './letters.service';
import { recordPayment, reversePayment } from './remittances.service';
import { statementCss, statementPage } from './statement-page';
import { statementFileName, statementTable } from './statement-table';
import { listBillingSites, readMonthEnd, readStatement } from './statements.service';

type Endpoints = typeof statementEndpoints;

const sendLines = (
  { res, query }: { res: Response; query: { format: ExportFormat } },
  statement: TenantStatement,
  currency: string,
  language: Language,
) =>
  sendTable(res, statementFileName(statement), query.format, statementTable(statement, currency, language));

export const sites: Handler<Endpoints['sites']> = ({ user }, context) =>
  listBillingSites(context, user.orgId);

export const list: Handler<Endpoints['list']> = async ({ user, query }, context) => {
  requireSite(user, query.siteId);
  return readMonthEnd(context, query);
};

export const read: Handler<Endpoints['read']> = async ({ user, params, query }, context) => {
  requireSite(user, query.siteId);
  return readStatement(context, { ...query, tenantId: params.id });
};

export const exportLines: Handler<Endpoints['export']> = async (request, context) => {
  const { user, params, query, language } = request;
  requireSite(user, query.siteId);
  const statement = await readStatement(context, { ...query, tenantId: params.id });
  await sendLines(request, statement, await currencyOf(context, user.orgId), language);
};

export const issue: Handler<Endpoints['issue']> = ({ user, body }, context) =>
  issueStatements(context, user, body).finally(() => startSending(context));

export const send: Handler<Endpoints['send']> = async ({ user, body }, context) => {
  await queueAgain(context, user, body.ids);
  startSending(context);
  return null;
};

export const pay: Handler<Endpoints['pay']> = (request, context) =>
  recordPayment(
    context,
    request.user,
    request.params.id,
    keyedCreation(request),
    translator(request.language),
  );

export const reverse: Handler<Endpoints['reverse']> = ({ user, params, body }, context) =>
  reversePayment(context, user, params, body.note);

export const page: Handler<Endpoints['page']> = async ({ params: { secret }, req, res }, context) => {
  const copy = await openCopy(context, secret, clientAddress(req));
  const shown =
    typeof copy === 'string'
      ? closedPage(copy, readerOf(req, 'en'))
      : statementPage(copy, secret, readerOf(req, copy.language));
  sendPage(res, { ...shown, css: statementCss });
};

export const pageExport: Handler<Endpoints['pageExport']> = async (request, context) => {
  const { params, req } = request;
  const copy = await openCopy(context, params.secret, clientAddress(req));
  if (typeof copy === 'string') throw new Refusal(copy === 'busy' ? 'too_many_requests' : 'not_found');
  await sendLines(request, copy.statement, copy.seller.currency, readerOf(req, copy.language).language);
};
