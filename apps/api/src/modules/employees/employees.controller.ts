import type { employeeEndpoints, rosterEndpoints } from '@keystand/shared';
import { requireAnySite } from '../../shared/access';
import type { Handler } from '../../shared/http/route';
import { keyedCreation } from '../../shared/new-record-id';
import { directorySince } from './directory.service';
import * as employees from './employees.service';
import { previewRoster } from './roster-process';
import { applyRoster } from './roster.service';

type Endpoints = typeof employeeEndpoints;

export const byBadge: Handler<Endpoints['byBadge']> = ({ user, query }, context) => {
  requireAnySite(user);
  return employees.findByBadge(context, user.orgId, query.payload);
};

export const directory: Handler<Endpoints['directory']> = ({ user, query }, context) => {
  requireAnySite(user);
  return directorySince(context, user.orgId, query.since);
};

export const list: Handler<Endpoints['list']> = ({ user, query }, context) =>
  employees.listEmployees(context, user.orgId, query);

export const read: Handler<Endpoints['read']> = ({ user, params }, { db }) =>
  employees.readEmployee(db.manager, user.orgId, params.id);

export const create: Handler<Endpoints['create']> = (request, context) =>
  employees.createEmployee(context, request.user, keyedCreation(request));

export const update: Handler<Endpoints['update']> = ({ user, params, body }, context) =>
  employees.updateEmployee(context, user, params.id, body);

export const reissueBadge: Handler<Endpoints['reissueBadge']> = ({ user, params }, context) =>
  employees.reissueBadge(context, user, params.id);

export const remove: Handler<Endpoints['remove']> = ({ user, params }, context) =>
  employees.archiveEmployee(context, user, params.id);

export const preview: Handler<typeof rosterEndpoints.preview> = ({ user, body, file, language }, context) =>
  previewRoster(context, user.orgId, { bytes: file.buffer, chosen: body, language });

export const apply: Handler<typeof rosterEndpoints.apply> = ({ user, body }, context) =>
  applyRoster(context, user, body);
