import { reviewEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './review.controller';

export const reviewRoutes = [
  route(reviewEndpoints.list, controller.list),
  route(reviewEndpoints.count, controller.count),
  route(reviewEndpoints.close, controller.close),
  route(reviewEndpoints.closeSeveral, controller.closeSeveral),
];
