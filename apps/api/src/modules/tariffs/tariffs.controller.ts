import type { tariffEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { keyedCreation } from '../../shared/new-record-id';
import { archiveTariff, createTariff, listTariffs, updateTariff } from './tariffs.service';

type Endpoints = typeof tariffEndpoints;

export const list: Handler<Endpoints['list']> = ({ user }, context) => listTariffs(context, user);

export const create: Handler<Endpoints['create']> = (request, context) =>
  createTariff(context, request.user, keyedCreation(request));

export const update: Handler<Endpoints['update']> = ({ user, params, body }, context) =>
  updateTariff(context, user, params.id, body);

export const remove: Handler<Endpoints['remove']> = ({ user, params }, context) =>
  archiveTariff(context, user, params.id);
