import { collectorEndpoint, skipEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './approvals.controller';

export const approvalsRoutes = [
  route(skipEndpoints.approvers, controller.approvers),
  route(skipEndpoints.skip, controller.skip),
  route(collectorEndpoint, controller.nameCollector),
];
