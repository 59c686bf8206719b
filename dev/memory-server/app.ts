import { headerNames, Refusal } from '@keystand/shared';
import cors from 'cors';
import express from 'express';
import pino from 'pino';
import { errorHandler } from '../../apps/api/src/shared/http/error-handler';
import type { Mailer } from '../../apps/api/src/shared/ports/mailer';
import { serveAccounts } from './accounts';
import { serveCommands } from './commands';
import { createMemory, type Member, type World } from './memory';
import { servePayments } from './payments';
import { servePeople } from './people';
import { servePhotos } from './photos';
import { serveReads } from './reads';
import { serveOn } from './serve';

/** The routes behind sign-in, a stay, History and Drivers, with no database. Every decision is the shared rule book's. */
export function createMemoryApp(world: World, ports: { mailer: Mailer; publicUrl: string }) {
  const app = express();
  const memory = createMemory(world);
  const bearers = new Map<string, Member>();
  const serve = serveOn(app, bearers);

  app.use(cors({ exposedHeaders: headerNames.serverTime }), (_req, res, next) => {
    res.set({ [headerNames.serverTime]: Date.now(), 'Cache-Control': 'no-store' });
    next();
  });
  app.get('/health', (_req, res) => res.json({ success: true, data: null }));
  serveAccounts(serve, memory, { ...ports, bearers });
  servePeople(serve, memory);
  serveReads(serve, memory, ports.publicUrl);
  serveCommands(serve, memory);
  servePhotos(serve, memory);
  servePayments(serve, memory);
  app.use(() => {
    throw new Refusal('not_found');
  });
  return app.use(errorHandler(pino()));
}
