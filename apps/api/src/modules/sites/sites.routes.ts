import { payeeEndpoints, siteEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './sites.controller';

export const sitesRoutes = [
  route(siteEndpoints.list, controller.list),
  route(siteEndpoints.create, controller.create),
  route(siteEndpoints.update, controller.update),
  route(siteEndpoints.editPayee, controller.editPayee),
  route(siteEndpoints.remove, controller.remove),
  route(payeeEndpoints.set, controller.setPayee),
  route(payeeEndpoints.remove, controller.removePayee),
];
