import { paymentEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './payments.controller';

export const paymentsRoutes = [
  route(paymentEndpoints.create, controller.create),
  route(paymentEndpoints.read, controller.read),
  route(paymentEndpoints.confirm, controller.confirm),
  route(paymentEndpoints.cancel, controller.cancel),
  route(paymentEndpoints.refund, controller.refund),
  route(paymentEndpoints.changeMethod, controller.changeMethod),
  route(paymentEndpoints.keepExcess, controller.keepAsTip),
  route(paymentEndpoints.payOut, controller.payOut),
  route(paymentEndpoints.payouts, controller.payouts),
  route(paymentEndpoints.cancelPayout, controller.cancelPayout),
];
