import { passEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './passes.controller';

export const passesRoutes = [
  route(passEndpoints.list, controller.list),
  route(passEndpoints.held, controller.held),
  route(passEndpoints.create, controller.create),
  route(passEndpoints.read, controller.read),
  route(passEndpoints.end, controller.end),
];
