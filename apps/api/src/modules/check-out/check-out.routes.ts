import { checkOutEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './check-out.controller';

export const checkOutRoutes = [
  route(checkOutEndpoints.ticket, controller.ticket),
  route(checkOutEndpoints.loads, controller.loads),
];
