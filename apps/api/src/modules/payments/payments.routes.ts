import { paymentEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './payments.controller';

export const paymentsRoutes = [route(paymentEndpoints.create, controller.create)];
