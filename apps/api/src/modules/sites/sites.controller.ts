import { type payeeEndpoints, type siteEndpoints, translator } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { keyedCreation } from '../../shared/new-record-id';
import * as payees from './payee.service';
import { archiveSite, createSite, listSites, updateSite } from './sites.service';

type Endpoints = typeof siteEndpoints;

export const list: Handler<Endpoints['list']> = ({ user, query }, context) =>
  listSites(context, user, query.past === 'true');

export const create: Handler<Endpoints['create']> = (request, context) =>
  createSite(context, request.user, keyedCreation(request));

export const update: Handler<Endpoints['update']> = ({ user, params, body }, context) =>
  updateSite(context, user, params.id, body);

export const editPayee: Handler<Endpoints['editPayee']> = ({ user, params, body, language }, context) =>
  payees.updatePayee(context, user, params.id, body, translator(language));

export const setPayee: Handler<typeof payeeEndpoints.set> = ({ user, params, body, language }, context) =>
  payees.setPayee(context, user, params.id, body, translator(language));

export const removePayee: Handler<typeof payeeEndpoints.remove> = ({ user, params }, context) =>
  payees.removePayee(context, user, params.id);

export const remove: Handler<Endpoints['remove']> = ({ user, params }, context) =>
  archiveSite(context, user, params.id);
