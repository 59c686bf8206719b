import { employeeEndpoints, rosterEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './employees.controller';

export const employeesRoutes = [
  route(employeeEndpoints.byBadge, controller.byBadge),
  route(employeeEndpoints.directory, controller.directory),
  route(employeeEndpoints.list, controller.list),
  route(employeeEndpoints.read, controller.read),
  route(employeeEndpoints.create, controller.create),
  route(employeeEndpoints.update, controller.update),
  route(employeeEndpoints.reissueBadge, controller.reissueBadge),
  route(employeeEndpoints.remove, controller.remove),
  route(rosterEndpoints.preview, controller.preview),
  route(rosterEndpoints.apply, controller.apply),
];
