import { z } from 'zod';
import { endpoint, idParams } from '../endpoint';
import { id, instant } from '../fields';

const minutes = z.int().nullable().describe('Null where nothing can be promised');

const waitSchema = z.object({
  ahead: z.int().describe('Cars that were asked for earlier, and have yet to reach the desk'),
  minutes,
  isLate: z.boolean().describe('Its fetch has taken longer than any recent one'),
});
export type Wait = z.output<typeof waitSchema>;

const bookingSchema = z.object({ vehicleId: id, bringAt: instant });
export type Booking = z.output<typeof bookingSchema>;

export const waitEndpoints = {
  forecast: endpoint({
    method: 'get',
    path: '/sites/:id/forecast',
    access: 'desk',
    summary: 'The waits that a site’s guests are told, its bookings, and the jobs that no driver has seen',
    params: idParams,
    reply: z.object({
      waits: z.record(z.string(), waitSchema).describe('By the id of each car in the queue'),
      nextMinutes: minutes.describe('The wait for a car that is asked for now'),
      bookings: z.array(bookingSchema).describe('Those yet to enter the queue, soonest first'),
      unshown: z
        .record(z.string(), id)
        .describe('By a car’s id, the driver whose phone has not shown the job in 45 seconds'),
    }),
  }),
};
