import { z } from 'zod';
import { endpoint, idParams } from '../endpoint';
import { id, instant, paragraphs } from '../fields';
import {
  claimInput,
  continuationInput,
  detailChangesInput,
  sightingInput,
  timed,
  transitionInput,
  vehicleDetailsInput,
  versioned,
} from './inputs';
import { placeSchema } from './places';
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
    summary: 'Replace the car’s and the customer’s details',
    body: vehicleDetailsInput.safeExtend(versioned),
  }),
  correctFields: endpoint({
    ...command,
    method: 'patch',
    path: '/vehicles/:id/details',
    access: 'desk',
    summary: 'Correct only the details that are sent',
    body: detailChangesInput,
  }),
  reportSighting: endpoint({
    ...command,
    method: 'post',
    path: '/vehicles/:id/sighting',
    access: 'staff',
    summary: 'Say where a car was left, after the move itself lost a race',
    body: sightingInput,
    reply: vehicleSchema.nullable().describe('Null for a driver who may not see the vehicle'),
  }),
  answerSighting: endpoint({
    ...command,
    method: 'post',
    path: '/vehicles/:id/sighting/answer',
    access: 'staff',
    summary: 'Put a car where it was seen, or keep the record as it is',
    body: z.object({ ...versioned, accept: z.boolean() }),
  }),
  complain: endpoint({
    ...command,
    method: 'post',
    path: '/vehicles/:id/complaints',
    access: 'desk',
    summary: 'Record a guest’s complaint for Review, up to 7 days after the handover',
    body: z.object({ ...timed, note: paragraphs.min(1).max(500) }),
  }),
  continueStay: endpoint({
    ...command,
    method: 'post',
    path: '/vehicles/:id/continue',
    access: 'desk',
    summary: 'Continue a handed-over stay as a linked one, with its bay, photos and ticket link',
    status: 201,
    body: continuationInput,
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

export const jobEndpoints = {
  ofDriver: endpoint({
    method: 'get',
    path: '/drivers/:id/jobs',
    access: 'staff',
    summary: 'What one site’s board does not show of a driver’s work; a driver gets only their own',
    params: idParams,
    reply: z.object({
      sites: z.array(z.object({ siteId: id, jobs: z.int() })).describe('Their active jobs at each site'),
      leftByOthers: z
        .array(vehicleSchema)
        .describe('Paid cars that they may take because the fetcher is off duty, shown as unassigned'),
    }),
  }),
  shown: endpoint({
    method: 'post',
    path: '/vehicles/:id/shown',
    access: 'staff',
    summary: 'Say that a job was on its driver’s screen. It changes no version, and from anyone else nothing',
    params: idParams,
    body: z.object({ lastEventAt: instant.describe('That of the copy that was shown') }),
    reply: z.null(),
  }),
  places: endpoint({
    method: 'get',
    path: '/sites/:id/places',
    access: 'staff',
    summary: 'The bays and key hooks of all the cars on a site’s board, without whose they are',
    params: idParams,
    reply: z.array(placeSchema),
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
