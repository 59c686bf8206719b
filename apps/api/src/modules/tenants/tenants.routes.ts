import { tenantEndpoints, validationEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './tenants.controller';

export const tenantsRoutes = [
  route(tenantEndpoints.list, controller.list),
  route(tenantEndpoints.create, controller.create),
  route(tenantEndpoints.update, controller.update),
  route(tenantEndpoints.merge, controller.merge),
  route(tenantEndpoints.remove, controller.remove),
  route(validationEndpoints.add, controller.validate),
  route(validationEndpoints.remove, controller.takeOff),
  route(validationEndpoints.credit, controller.credit),
];
