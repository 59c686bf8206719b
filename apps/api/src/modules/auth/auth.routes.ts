import { authEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './auth.controller';

export const authRoutes = [
  route(authEndpoints.requestCode, controller.requestCode),
  route(authEndpoints.verify, controller.verify),
  route(authEndpoints.refresh, controller.refresh),
  route(authEndpoints.signOut, controller.signOut),
];
