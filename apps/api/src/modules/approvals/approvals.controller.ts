import type { collectorEndpoint, skipEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { originOf } from '../vehicles/origin';
import { listApprovers } from './approvals.service';
import { recordCollector } from './collectors.service';
import { skipWithApproval } from './skips.service';

type Endpoints = typeof skipEndpoints;

export const approvers: Handler<Endpoints['approvers']> = ({ user }, context) =>
  listApprovers(context, user.orgId);

export const skip: Handler<Endpoints['skip']> = async (request, context) =>
  skipWithApproval(context, await originOf(request, context), request.params.id, request.body);

export const nameCollector: Handler<typeof collectorEndpoint> = async (request, context) =>
  recordCollector(context, await originOf(request, context), request.params.id, request.body);
