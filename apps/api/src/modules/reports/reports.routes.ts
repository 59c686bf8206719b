import { reportEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './reports.controller';

export const reportsRoutes = [
  route(reportEndpoints.summary, controller.summary),
  route(reportEndpoints.cashiers, controller.cashiers),
  route(reportEndpoints.export, controller.exportFile),
];
