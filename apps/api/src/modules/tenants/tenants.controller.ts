import type { tenantEndpoints, validationEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { keyedCreation } from '../../shared/new-record-id';
import { originOf } from '../vehicles/origin';
import { archiveTenant, createTenant, listTenants, mergeTenant, updateTenant } from './tenants.service';
import { creditStay, removeValidation, validateStay } from './validations.service';

type Endpoints = typeof tenantEndpoints;
type Validations = typeof validationEndpoints;

export const list: Handler<Endpoints['list']> = ({ user }, context) => listTenants(context, user);

export const create: Handler<Endpoints['create']> = (request, context) =>
  createTenant(context, request.user, keyedCreation(request));

export const update: Handler<Endpoints['update']> = ({ user, params, body }, context) =>
  updateTenant(context, user, params.id, body);

export const merge: Handler<Endpoints['merge']> = ({ user, params, body }, context) =>
  mergeTenant(context, user, params.id, body);

export const remove: Handler<Endpoints['remove']> = ({ user, params }, context) =>
  archiveTenant(context, user, params.id);

export const validate: Handler<Validations['add']> = async (request, context) => {
  const { user, params, body } = request;
  const subject = {
    vehicleId: params.id,
    origin: await originOf(request, context),
    occurredAt: body.occurredAt,
  };
  return validateStay(context, subject, { ...body, orgId: user.orgId, validator: user.role });
};

export const takeOff: Handler<Validations['remove']> = async (request, context) =>
  removeValidation(context, await originOf(request, context), request.params.id, request.body);

export const credit: Handler<Validations['credit']> = async (request, context) =>
  creditStay(context, await originOf(request, context), request.params.id, request.body.note);
