import { z } from 'zod';
import { staffName } from '../books/staff-name';
import { endpoint, idParams } from '../endpoint';
import { id, instant, optionalText } from '../fields';
import { searchKey } from '../text';
import { problem } from '../validation';

const MAX_KEYS = 5000;
export const MAX_EXTRA_KEYS = 200;

export const extraKeyInput = z
  .object({ token: optionalText(8), keyHook: optionalText(8) })
  .refine(({ token, keyHook }) => searchKey(token ?? keyHook ?? '') !== '', {
    path: ['token'],
    ...problem('invalid.tokenOrHook'),
  });
export type KeyLabel = z.output<typeof extraKeyInput>;

const keyCheckInput = z.object({
  id: id.describe('Made by the caller, so that a repeat changes nothing'),
  startedAt: instant,
  finishedAt: instant,
  found: z.array(id).max(MAX_KEYS).describe('The stays whose keys were ticked'),
  missing: z
    .array(z.object({ id, lastEventAt: instant }))
    .max(MAX_KEYS)
    .describe('The stays whose keys should have been there, each as the checker knew it'),
  extra: z.array(extraKeyInput.safeExtend({ at: instant })).max(MAX_EXTRA_KEYS),
});
export type KeyCheckInput = z.output<typeof keyCheckInput>;

const keyCheckSchema = z.object({
  id,
  siteId: id,
  checkedBy: id,
  checkedByName: staffName,
  finishedAt: instant,
  found: z.int(),
  missing: z.int(),
  extra: z.int(),
});
export type KeyCheck = z.output<typeof keyCheckSchema>;

export const keyCheckEndpoints = {
  create: endpoint({
    method: 'post',
    path: '/sites/:id/key-checks',
    access: 'desk',
    summary: 'Record a check of a site’s keys. Missing and extra ones go to Review',
    status: 201,
    idempotent: true,
    params: idParams,
    body: keyCheckInput,
    reply: keyCheckSchema,
  }),
  list: endpoint({
    method: 'get',
    path: '/sites/:id/key-checks',
    access: 'desk',
    summary: 'A site’s last 30 key checks, the latest first',
    params: idParams,
    reply: z.array(keyCheckSchema),
  }),
};
