import { activityEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './activity.controller';

export const activityRoutes = [
  route(activityEndpoints.list, controller.list),
  route(activityEndpoints.subjects, controller.subjects),
];
