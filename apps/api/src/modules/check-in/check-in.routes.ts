import { checkInEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './check-in.controller';

export const checkInRoutes = [route(checkInEndpoints.knownCars, controller.knownCars)];
