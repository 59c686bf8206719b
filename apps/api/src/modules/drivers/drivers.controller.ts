import type { driverEndpoints, jobEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { listDrivers, listPlaces, markShown, readJobs, setDuty } from './drivers.service';

type Endpoints = typeof driverEndpoints;

export const list: Handler<Endpoints['list']> = ({ user, query }, context) =>
  listDrivers(context, user, query.siteId);

export const update: Handler<Endpoints['update']> = ({ user, params, body }, context) =>
  setDuty(context, user, params.id, body);

export const jobs: Handler<typeof jobEndpoints.ofDriver> = ({ user, params }, context) =>
  readJobs(context, user, params.id);

export const shown: Handler<typeof jobEndpoints.shown> = ({ user, params, body }, context) =>
  markShown(context, user, params.id, body.lastEventAt);

export const places: Handler<typeof jobEndpoints.places> = ({ user, params }, context) =>
  listPlaces(context, user, params.id);
