import type { siteEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { archiveSite, createSite, listSites, updateSite } from './sites.service';

type Endpoints = typeof siteEndpoints;

export const list: Handler<Endpoints['list']> = ({ user }, context) => listSites(context, user);

export const create: Handler<Endpoints['create']> = ({ user, body }, context) =>
  createSite(context, user, body);

export const update: Handler<Endpoints['update']> = ({ user, params, body }, context) =>
  updateSite(context, user, params.id, body);

export const remove: Handler<Endpoints['remove']> = ({ user, params }, context) =>
  archiveSite(context, user, params.id);
