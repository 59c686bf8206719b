import type { photoEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { originOf } from '../vehicles/origin';
import { addPhoto, readPhoto } from './photos.service';

export const add: Handler<typeof photoEndpoints.add> = async (request, context) => {
  const { params, body, file } = request;
  const origin = await originOf(request, context, body.id);
  return addPhoto(context, origin, { ...body, vehicleId: params.id, bytes: file.buffer });
};

export const read: Handler<typeof photoEndpoints.read> = async ({ user, params, query, res }, context) => {
  const jpeg = await readPhoto(context, user, params.id, params.photoId, query.size);
  res.type('jpeg').send(jpeg);
};
