import type { bankStatementEndpoints } from '@keystand/shared';
import { hangUpSignal } from '../../../shared/http/hang-up';
import type { Handler } from '../../../shared/http/route';
import { originOf } from '../../vehicles/origin';
import { withdrawPayment } from '../transfers.service';
import { applyStatement, previewStatement } from './statement.service';

type Endpoints = typeof bankStatementEndpoints;

export const preview: Handler<Endpoints['preview']> = ({ user, body, file, language, res }, context) =>
  previewStatement(context, user, { bytes: file.buffer, chosen: body, language }, hangUpSignal(res));

export const apply: Handler<Endpoints['apply']> = ({ user, body }, context) =>
  applyStatement(context, user, body);

export const withdraw: Handler<Endpoints['withdraw']> = async (request, context) =>
  withdrawPayment(context, await originOf(request, context), request.params.id, request.body);
