import { keyCheckEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './key-checks.controller';

export const keyChecksRoutes = [
  route(keyCheckEndpoints.create, controller.create),
  route(keyCheckEndpoints.list, controller.list),
];
