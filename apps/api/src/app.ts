import { headerNames, Refusal } from '@keystand/shared';
import express from 'express';
import { routes } from './routes';
import type { Context } from './shared/context';
import { errorHandler } from './shared/http/error-handler';
import { mountRoutes } from './shared/http/route';

/** Builds the Express app from what it is handed. `webDirectory` holds the app's web build. */
export function createApp(context: Context, webDirectory?: string) {
  const app = express();
  app.set('etag', false);
  app.use((_req, res, next) => {
    res.setHeader(headerNames.serverTime, Date.parse(context.clock.now()));
    res.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(mountRoutes(routes, context));
  if (webDirectory) {
    app.use('/app', express.static(webDirectory));
    app.get('/app/{*page}', (_req, res) => res.sendFile('index.html', { root: webDirectory }));
  }
  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(errorHandler(context.log));
  return app;
}
