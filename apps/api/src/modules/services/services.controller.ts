import type { serviceEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { keyedCreation } from '../../shared/new-record-id';
import { archiveService, createService, updateService } from './services.service';

type Endpoints = typeof serviceEndpoints;

export const create: Handler<Endpoints['create']> = (request, context) =>
  createService(context, request.user, keyedCreation(request));

export const update: Handler<Endpoints['update']> = ({ user, params, body }, context) =>
  updateService(context, user, params.id, body);

export const remove: Handler<Endpoints['remove']> = ({ user, params }, context) =>
  archiveService(context, user, params.id);
