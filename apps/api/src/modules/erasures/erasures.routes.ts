import { erasureEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './erasures.controller';

export const erasuresRoutes = [
  route(erasureEndpoints.stays, controller.stays),
  route(erasureEndpoints.create, controller.create),
  route(erasureEndpoints.passes, controller.passes),
  route(erasureEndpoints.erasePasses, controller.erasePasses),
  route(erasureEndpoints.list, controller.list),
];
