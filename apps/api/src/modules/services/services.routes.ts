import { serviceEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './services.controller';

export const servicesRoutes = [
  route(serviceEndpoints.create, controller.create),
  route(serviceEndpoints.update, controller.update),
  route(serviceEndpoints.remove, controller.remove),
];
