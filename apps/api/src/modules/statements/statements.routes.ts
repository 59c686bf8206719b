import { statementEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './statements.controller';

export const statementsRoutes = [
  route(statementEndpoints.sites, controller.sites),
  route(statementEndpoints.list, controller.list),
  route(statementEndpoints.read, controller.read),
  route(statementEndpoints.export, controller.exportLines),
  route(statementEndpoints.issue, controller.issue),
  route(statementEndpoints.send, controller.send),
  route(statementEndpoints.pay, controller.pay),
  route(statementEndpoints.reverse, controller.reverse),
  route(statementEndpoints.page, controller.page),
  route(statementEndpoints.pageExport, controller.pageExport),
];
