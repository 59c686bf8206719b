import type { receptionEndpoints } from '@keystand/shared';
import type { Context } from '../../shared/context';
import { clientAddress } from '../../shared/http/client-address';
import type { ApiRequest, Handler } from '../../shared/http/route';
import { closedPage } from '../../shared/page/closed-page';
import { sendPage } from '../../shared/page/frame';
import { readerOf } from '../../shared/page/reader';
import { receptionCss, receptionPage } from './reception-page';
import { openReception, queryVisit, readMonth, validateVisitor } from './reception.service';

type Endpoints = typeof receptionEndpoints;

/** The link's tenant. Where it has none, this answers the request itself. */
async function admit(
  { params, req, res }: ApiRequest<Endpoints['show']> | ApiRequest<Endpoints['validate' | 'query']>,
  context: Context,
) {
  const found = await openReception(context, params.secret, clientAddress(req));
  if (typeof found !== 'string') return found;
  sendPage(res, { ...closedPage(found, readerOf(req, 'en')), css: receptionCss });
  return null;
}

export const show: Handler<Endpoints['show']> = async (request, context) => {
  const tenant = await admit(request, context);
  if (!tenant) return;
  const { query: view, req, res } = request;
  const month = await readMonth(context, tenant, view.page);
  sendPage(res, receptionPage(tenant, month, view, readerOf(req, tenant.organisation.language)));
};

export const validate: Handler<Endpoints['validate']> = async (request, context) => {
  const tenant = await admit(request, context);
  if (!tenant) return;
  const answer = await validateVisitor(context, tenant, request.body);
  request.res.redirect(303, `/r/${tenant.linkSecret}?${new URLSearchParams({ answer, ...request.body })}`);
};

export const query: Handler<Endpoints['query']> = async (request, context) => {
  const tenant = await admit(request, context);
  if (!tenant) return;
  const answer = await queryVisit(context, tenant, request.body.vehicleId, request.body.note);
  request.res.redirect(303, `/r/${tenant.linkSecret}?answer=${answer}`);
};
