import { skipEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './skips.controller';

export const skipsRoutes = [
  route(skipEndpoints.approvers, controller.approvers),
  route(skipEndpoints.skip, controller.skip),
];
