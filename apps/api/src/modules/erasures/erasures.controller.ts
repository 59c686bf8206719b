import type { erasureEndpoints } from '@keystand/shared';
import { hangUpSignal } from '../../shared/http/hang-up';
import type { Handler } from '../../shared/http/route';
import {
  countPassesOfPlate,
  eraseGuest,
  erasePassesOfPlate,
  listErasures,
  listStaysOfGuest,
} from './erasures.service';

type Endpoints = typeof erasureEndpoints;

export const stays: Handler<Endpoints['stays']> = ({ user, query, res }, context) =>
  listStaysOfGuest(context, user, query.search, hangUpSignal(res));

export const create: Handler<Endpoints['create']> = ({ user, body }, context) =>
  eraseGuest(context, user, body.vehicleIds);

export const passes: Handler<Endpoints['passes']> = ({ user, query }, context) =>
  countPassesOfPlate(context, user, query.search);

export const erasePasses: Handler<Endpoints['erasePasses']> = ({ user, body }, context) =>
  erasePassesOfPlate(context, user, body.search);

export const list: Handler<Endpoints['list']> = ({ user, query }, context) =>
  listErasures(context, user, query.after);
