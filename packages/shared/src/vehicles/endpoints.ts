import { z } from 'zod';
import { endpoint, idParams } from '../endpoint';
import { id } from '../fields';
import { claimInput, timed, transitionInput, vehicleDetailsInput, versioned } from './inputs';
import {
  earlyReturnReasons,
  fetchStatuses,
  photoStages,
  vehicleDetailSchema,
  vehicleSchema,
} from './records';

const command = { params: idParams, idempotent: true, reply: vehicleSchema } as const;

export const vehicleEndpoints = {
  board: endpoint({
    method: 'get',
    path: '/vehicles',
    access: 'staff',
    summary: 'A site’s open vehicles, and those still to arrive at the desk',
    query: z.object({ siteId: id }),
    reply: z.array(vehicleSchema),
  }),
  read: endpoint({
    method: 'get',
    path: '/vehicles/:id',
    access: 'staff',
    summary: 'A vehicle with its timeline, payments and photos',
    params: idParams,
    reply: vehicleDetailSchema,
  }),
  claim: endpoint({
    method: 'post',
    path: '/vehicles',
    access: 'desk',
    summary: 'Claim a vehicle; it stays Claimed if its driver is not available',
    status: 201,
    idempotent: true,
    body: claimInput,
    reply: vehicleSchema,
  }),
  transition: endpoint({
    ...command,
    method: 'post',
    path: '/vehicles/:id/transition',
    access: 'staff',
    summary: 'Move to the next state; naming the present one changes the driver or the bay',
    body: transitionInput,
  }),
  fetch: endpoint({
    ...command,
    method: 'post',
    path: '/vehicles/:id/fetch',
    access: 'staff',
    summary: 'Report that a vehicle is on its way, or at the desk',
    body: z.object({ ...timed, status: z.enum(fetchStatuses) }),
  }),
  correct: endpoint({
    ...command,
    method: 'put',
    path: '/vehicles/:id/details',
    access: 'desk',
    summary: 'Correct the car’s and the customer’s details',
    body: vehicleDetailsInput.safeExtend(versioned),
  }),
  returnEarly: endpoint({
    ...command,
    method: 'post',
    path: '/vehicles/:id/early-return',
    access: 'desk',
    summary: 'Take a vehicle that is not parked yet straight to its release',
    body: z.object({ ...versioned, reason: z.enum(earlyReturnReasons) }),
  }),
};

export const photoEndpoints = {
  add: endpoint({
    method: 'post',
    path: '/vehicles/:id/photos',
    access: 'staff',
    summary: 'Add a JPEG, PNG or WebP photo',
    status: 201,
    idempotent: true,
    params: idParams,
    upload: { field: 'photo', maxBytes: 10 * 1024 * 1024 },
    body: z.object({ ...timed, id: id.optional(), stage: z.enum(photoStages).default('claim') }),
    reply: vehicleSchema.pick({ photoUrls: true }),
  }),
  read: endpoint({
    method: 'get',
    path: '/vehicles/:id/photos/:photoId',
    access: 'staff',
    summary: 'A photo or its thumbnail',
    params: z.object({ id, photoId: id }),
    query: z.object({ size: z.enum(['full', 'thumb']).default('full') }),
    media: 'image/jpeg',
    reply: z.unknown(),
  }),
};
