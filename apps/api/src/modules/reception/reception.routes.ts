import { receptionEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './reception.controller';

export const receptionRoutes = [
  route(receptionEndpoints.show, controller.show),
  route(receptionEndpoints.validate, controller.validate),
  route(receptionEndpoints.query, controller.query),
];
