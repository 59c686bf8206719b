import { cashUpEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './cash-ups.controller';

export const cashUpsRoutes = [
  route(cashUpEndpoints.close, controller.close),
  route(cashUpEndpoints.list, controller.list),
  route(cashUpEndpoints.openDrawers, controller.openDrawers),
  route(cashUpEndpoints.float, controller.float),
  route(cashUpEndpoints.read, controller.read),
  route(cashUpEndpoints.entries, controller.entries),
];
