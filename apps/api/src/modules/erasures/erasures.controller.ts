import type { erasureEndpoints } from '@keystand/shared';
import { hangUpSignal } from '../../shared/http/hang-up';
import type { Handler } from '../../shared/http/route';
import { eraseGuest, listErasures, listStaysOfGuest } from './erasures.service';

type Endpoints = typeof erasureEndpoints;

export const stays: Handler<Endpoints['stays']> = ({ user, query, res }, context) =>
  listStaysOfGuest(context, user, query.search, hangUpSignal(res));

export const create: Handler<Endpoints['create']> = ({ user, body }, context) =>
  eraseGuest(context, user, body.vehicleIds);

export const list: Handler<Endpoints['list']> = ({ user, query }, context) =>
  listErasures(context, user, query.after);
