import { z } from 'zod';
import { endpoint, idParams } from '../endpoint';
import { instant } from '../fields';
import { photoEndpoints } from '../vehicles/endpoints';
import { knownCarSchema } from './known-cars';
import { plateReadingsSchema } from './plate-readings';

export const checkInEndpoints = {
  knownCars: endpoint({
    method: 'get',
    path: '/sites/:id/known-cars',
    access: 'desk',
    summary: 'The cars that a site handed over most recently, one entry for each plate, newest first',
    params: idParams,
    query: z.object({ since: instant.optional().describe('Only cars handed over from this moment on') }),
    reply: z.array(knownCarSchema),
  }),
  readPlate: endpoint({
    method: 'post',
    path: '/sites/:id/plate-readings',
    access: 'desk',
    summary: 'Read the plate in a JPEG, PNG or WebP photo of a car. Nothing is stored',
    params: idParams,
    upload: photoEndpoints.add.upload,
    reply: plateReadingsSchema,
  }),
};
