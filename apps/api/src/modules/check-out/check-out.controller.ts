import type { checkOutEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { listSiteLoads, lookUpTicket } from './check-out.service';

type Endpoints = typeof checkOutEndpoints;

export const ticket: Handler<Endpoints['ticket']> = ({ user, body }, context) =>
  lookUpTicket(context, user, body.secret);

export const loads: Handler<Endpoints['loads']> = ({ user }, context) => listSiteLoads(context, user);
