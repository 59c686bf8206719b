import type { cashUpEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { listCashUps, listEntries, readCashUp } from './cash-ups.service';
import { closeDrawer, listOpenDrawers, readCarriedFloat } from './drawers.service';

type Endpoints = typeof cashUpEndpoints;

export const close: Handler<Endpoints['close']> = ({ user, body }, context) =>
  closeDrawer(context, user, body);

export const list: Handler<Endpoints['list']> = ({ user, query }, context) =>
  listCashUps(context, user, query.siteId, query.cursor);

export const openDrawers: Handler<Endpoints['openDrawers']> = ({ user, query }, context) =>
  listOpenDrawers(context, user, query.siteId);

export const read: Handler<Endpoints['read']> = ({ user, params }, context) =>
  readCashUp(context, user, params.id);

export const entries: Handler<Endpoints['entries']> = async ({ user, params, query }, context) =>
  listEntries(context, await readCashUp(context, user, params.id), query.cursor);

export const float: Handler<Endpoints['float']> = async ({ user, query }, context) =>
  readCarriedFloat(context, user, { userId: user.id, ...query });
