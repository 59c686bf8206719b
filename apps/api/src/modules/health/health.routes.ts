import { endpoint } from '@keystand/shared';
import { z } from 'zod';
import { route } from '../../shared/http/route';
import { requireReady } from './health.service';

const probe = { method: 'get', access: 'public', reply: z.null() } as const;

export const healthRoutes = [
  route(endpoint({ ...probe, path: '/health', summary: 'Liveness: the process answers' }), async () => null),
  route(
    endpoint({ ...probe, path: '/health/ready', summary: 'Readiness: the database and live updates work' }),
    (_request, context) => requireReady(context),
  ),
];
