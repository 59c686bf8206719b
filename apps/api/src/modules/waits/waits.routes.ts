import { waitEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './waits.controller';

export const waitsRoutes = [route(waitEndpoints.forecast, controller.forecast)];
