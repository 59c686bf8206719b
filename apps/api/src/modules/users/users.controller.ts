import type { userEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { keyedCreation } from '../../shared/new-record-id';
import { sendProofCode } from './proof.service';
import { createUser, eraseUser, findUser, listUsers, updateUser } from './users.service';

type Endpoints = typeof userEndpoints;

export const list: Handler<Endpoints['list']> = ({ user }, context) => listUsers(context, user.orgId);

export const create: Handler<Endpoints['create']> = (request, context) =>
  createUser(context, request.user, keyedCreation(request), request.language);

export const update: Handler<Endpoints['update']> = ({ user, params, body, language }, context) =>
  updateUser(context, user, params.id, body, language);

export const sendCode: Handler<Endpoints['sendCode']> = async ({ user, params, language }, context) =>
  sendProofCode(context, await findUser(context.db.manager, user.orgId, params.id), language);

export const remove: Handler<Endpoints['remove']> = ({ user, params }, context) =>
  eraseUser(context, user, params.id);
