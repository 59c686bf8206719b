import { z } from 'zod';
import { endpoint, idParams } from '../endpoint';
import { instant } from '../fields';
import { knownCarSchema } from './known-cars';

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
};
