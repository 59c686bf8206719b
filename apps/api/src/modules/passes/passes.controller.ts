import type { passEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { keyedCreation } from '../../shared/new-record-id';
import { listHeldPasses, listPasses, readPass } from './passes.service';
import { endPass, issuePass } from './sales.service';

type Endpoints = typeof passEndpoints;

export const list: Handler<Endpoints['list']> = ({ user, query }, context) =>
  listPasses(context, user, query);

export const held: Handler<Endpoints['held']> = ({ user, params }, context) =>
  listHeldPasses(context, user, params.id);

export const read: Handler<Endpoints['read']> = ({ user, params }, { db }) =>
  readPass(db.manager, user, params.id);

export const create: Handler<Endpoints['create']> = (request, context) =>
  issuePass(context, request.user, keyedCreation(request), request.language);

export const end: Handler<Endpoints['end']> = (request, context) =>
  endPass(context, request.user, request.params.id, keyedCreation(request), request.language);
