import { guestEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './guest.controller';

export const guestRoutes = [
  route(guestEndpoints.ticket, controller.showTicket),
  route(guestEndpoints.requestCar, controller.requestCar),
];
