import type { deviceEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { listDevices, signDevicesOut } from './devices.service';

type Endpoints = typeof deviceEndpoints;

export const list: Handler<Endpoints['list']> = ({ user, params }, context) =>
  listDevices(context, user, params.id);

export const endAll: Handler<Endpoints['endAll']> = ({ user, params }, context) =>
  signDevicesOut(context, user, { userId: params.id });

export const end: Handler<Endpoints['end']> = ({ user, params }, context) =>
  signDevicesOut(context, user, { userId: params.id, id: params.sessionId });
