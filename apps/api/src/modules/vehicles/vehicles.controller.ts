import {
  canSee,
  type CommandRequest,
  onlySent,
  sightingOf,
  type vehicleEndpoints,
  vehicleFor,
} from '@keystand/shared';
import type { Context } from '../../shared/context';
import type { ApiRequest, Handler } from '../../shared/http/route';
import { claimVehicle } from './claims.service';
import { runCommand } from './commands.service';
import { continueVehicle } from './continuations.service';
import { correctClaim } from './corrections.service';
import { recordSighting } from './linked-stays.service';
import { originOf } from './origin';
import { listBoard, readVehicle } from './vehicles.service';

type Endpoints = typeof vehicleEndpoints;

export const board: Handler<Endpoints['board']> = ({ user, query }, context) =>
  listBoard(context, user, query.siteId);

export const read: Handler<Endpoints['read']> = ({ user, params }, context) =>
  readVehicle(context, user, params.id);

export const claim: Handler<Endpoints['claim']> = async (request, context) => {
  const origin = await originOf(request, context, request.body.id);
  return claimVehicle(context, origin, request.body);
};

export const correct: Handler<Endpoints['correct']> = async (request, context) => {
  const { params, body, language } = request;
  return correctClaim(context, await originOf(request, context), params.id, body, language);
};

export const correctFields: Handler<Endpoints['correctFields']> = async (request, context) => {
  const { params, body, req, language } = request;
  const changes = onlySent(body, req.body);
  return correctClaim(context, await originOf(request, context), params.id, changes, language);
};

export const continueStay: Handler<Endpoints['continueStay']> = async (request, context) =>
  continueVehicle(
    context,
    await originOf(request, context, request.body.id),
    request.params.id,
    request.body,
  );

async function run(
  request: ApiRequest<Endpoints['transition' | 'fetch' | 'returnEarly' | 'answerSighting' | 'complain']>,
  context: Context,
  command: CommandRequest['command'],
) {
  const origin = await originOf(request, context);
  const { vehicle } = await runCommand(context, origin, request.params.id, { ...request.body, command });
  return vehicleFor(request.user, vehicle);
}

export const transition: Handler<Endpoints['transition']> = (request, context) =>
  run(request, context, { transition: request.body });

export const reportFetch: Handler<Endpoints['fetch']> = (request, context) =>
  run(request, context, { action: request.body.status === 'at_desk' ? 'arrive' : 'start_fetch' });

export const returnEarly: Handler<Endpoints['returnEarly']> = (request, context) =>
  run(request, context, { action: 'early_return', reason: request.body.reason });

export const reportSighting: Handler<Endpoints['reportSighting']> = async (request, context) => {
  const sighting = sightingOf(request.body, context.clock.now());
  const vehicle = await recordSighting(
    context,
    await originOf(request, context),
    request.params.id,
    sighting,
  );
  return canSee(request.user, vehicle) ? vehicleFor(request.user, vehicle) : null;
};

export const answerSighting: Handler<Endpoints['answerSighting']> = (request, context) =>
  run(request, context, { action: request.body.accept ? 'accept_sighting' : 'dismiss_sighting' });

export const complain: Handler<Endpoints['complain']> = (request, context) =>
  run(request, context, { action: 'complain', note: request.body.note });
