import { driverEndpoints, jobEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './drivers.controller';

export const driversRoutes = [
  route(driverEndpoints.list, controller.list),
  route(driverEndpoints.update, controller.update),
  route(jobEndpoints.ofDriver, controller.jobs),
  route(jobEndpoints.shown, controller.shown),
  route(jobEndpoints.places, controller.places),
];
