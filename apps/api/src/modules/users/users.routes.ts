import { accountEndpoints, deviceEndpoints, userEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as account from './account.controller';
import * as devices from './devices.controller';
import * as controller from './users.controller';

export const usersRoutes = [
  route(accountEndpoints.read, account.read),
  route(accountEndpoints.update, account.update),
  route(accountEndpoints.remove, account.remove),
  route(accountEndpoints.setPin, account.setPin),
  route(accountEndpoints.proposeEmail, account.proposeEmail),
  route(accountEndpoints.confirmEmail, account.confirmEmail),
  route(deviceEndpoints.list, devices.list),
  route(deviceEndpoints.endAll, devices.endAll),
  route(deviceEndpoints.end, devices.end),
  route(userEndpoints.list, controller.list),
  route(userEndpoints.create, controller.create),
  route(userEndpoints.update, controller.update),
  route(userEndpoints.sendCode, controller.sendCode),
  route(userEndpoints.remove, controller.remove),
];
