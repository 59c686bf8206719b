import { guestEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './guest.controller';

export const guestRoutes = [
  route(guestEndpoints.ticket, controller.showTicket),
  route(guestEndpoints.standing, controller.showStanding),
  route(guestEndpoints.requestCar, controller.requestCar),
  route(guestEndpoints.book, controller.bookCar),
  route(guestEndpoints.withdraw, controller.withdrawBooking),
  route(guestEndpoints.pay, controller.pay),
];
