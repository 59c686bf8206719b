import { historyEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './history.controller';

export const historyRoutes = [
  route(historyEndpoints.list, controller.list),
  route(historyEndpoints.export, controller.exportFile),
];
