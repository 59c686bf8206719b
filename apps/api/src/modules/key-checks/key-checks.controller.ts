import type { keyCheckEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { originOf } from '../vehicles/origin';
import { listKeyChecks, recordKeyCheck } from './key-checks.service';

type Endpoints = typeof keyCheckEndpoints;

export const create: Handler<Endpoints['create']> = async (request, context) =>
  recordKeyCheck(context, await originOf(request, context), request.params.id, request.body);

export const list: Handler<Endpoints['list']> = ({ user, params }, context) =>
  listKeyChecks(context, user, params.id);
