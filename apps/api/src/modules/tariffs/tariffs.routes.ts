import { tariffEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './tariffs.controller';

export const tariffsRoutes = [
  route(tariffEndpoints.list, controller.list),
  route(tariffEndpoints.create, controller.create),
  route(tariffEndpoints.update, controller.update),
  route(tariffEndpoints.remove, controller.remove),
];
