import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, line, optionalParagraphs } from '../fields';

/** What the page says of the form that was last sent. */
export const receptionAnswers = [
  'validated',
  'queried',
  'no_match',
  'too_short',
  'too_many_requests',
  'already_validated',
  'already_paid',
  'not_covered',
  'tenant_limit_reached',
] as const;
export type ReceptionAnswer = (typeof receptionAnswers)[number];

const typedCar = z.object({
  token: line.max(40),
  plate: line.max(40).describe('Its last three characters or more'),
});
export type TypedCar = z.output<typeof typedCar>;

const view = typedCar.partial().extend({
  answer: z.enum(receptionAnswers).optional(),
  page: z.coerce.number<number>().int().min(1).max(10_000).default(1),
});
export type ReceptionView = z.output<typeof view>;

const page = {
  access: 'public',
  params: z.object({ secret: z.string() }),
  media: 'text/html',
  reply: z.string(),
} as const;

export const receptionEndpoints = {
  show: endpoint({
    ...page,
    method: 'get',
    path: '/r/:secret',
    summary: 'A tenant’s reception page, with this month’s visitors',
    query: view,
  }),
  validate: endpoint({
    ...page,
    method: 'post',
    path: '/r/:secret',
    summary: 'Validate a visitor as the tenant’s reception, then redirect to its page',
    form: true,
    body: typedCar,
  }),
  query: endpoint({
    ...page,
    method: 'post',
    path: '/r/:secret/queries',
    summary: 'Send one of this month’s validations to Review, then redirect to the page',
    form: true,
    body: z.object({ vehicleId: id, note: optionalParagraphs(300) }),
  }),
};
