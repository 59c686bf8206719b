import { bankEndpoints, bankStatementEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './bank.controller';
import * as statement from './statement/statement.controller';

// A signature covers the body's exact bytes, so the controller reads the body itself, and parses it once verified.
const { body: _parsedLater, ...unparsedNotice } = bankEndpoints.notify;

export const bankRoutes = [
  route(bankEndpoints.connection, controller.connection),
  route(bankEndpoints.rotateSecret, controller.rotate),
  { ...route(unparsedNotice, controller.notify), endpoint: bankEndpoints.notify },
  route(bankStatementEndpoints.preview, statement.preview),
  route(bankStatementEndpoints.apply, statement.apply),
  route(bankStatementEndpoints.withdraw, statement.withdraw),
];
