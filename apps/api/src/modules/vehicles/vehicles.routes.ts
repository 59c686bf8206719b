import { vehicleEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './vehicles.controller';

export const vehiclesRoutes = [
  route(vehicleEndpoints.board, controller.board),
  route(vehicleEndpoints.claim, controller.claim),
  route(vehicleEndpoints.transition, controller.transition),
  route(vehicleEndpoints.read, controller.read),
  route(vehicleEndpoints.fetch, controller.reportFetch),
  route(vehicleEndpoints.correct, controller.correct),
  route(vehicleEndpoints.returnEarly, controller.returnEarly),
  route(vehicleEndpoints.correctFields, controller.correctFields),
  route(vehicleEndpoints.reportSighting, controller.reportSighting),
  route(vehicleEndpoints.answerSighting, controller.answerSighting),
  route(vehicleEndpoints.complain, controller.complain),
  route(vehicleEndpoints.continueStay, controller.continueStay),
];
