import { constants } from 'node:zlib';
import { Refusal } from '@keystand/shared';
import compression from 'compression';
import express from 'express';
import { routes } from './routes';
import type { Context } from './shared/context';
import { errorHandler } from './shared/http/error-handler';
import { standardHeaders } from './shared/http/headers';
import { observeRequests } from './shared/http/observe';
import { mountRoutes } from './shared/http/route';
import { webApp } from './shared/http/web-app';

/** Lists repeat their field names, so the quickest level already makes them small enough for a weak signal. */
const compressLists = compression({
  threshold: '8kb',
  level: 1,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
});

/** Builds the Express app from what it is handed. `webDirectory` holds the app's web build. */
export function createApp(context: Context, webDirectory?: string) {
  const app = express();
  app.disable('etag').disable('x-powered-by').set('trust proxy', context.settings.TRUST_PROXY);
  app.use(observeRequests(context.log), standardHeaders(context));
  if (webDirectory) {
    // Under /app, no page can collide with an API route.
    app.use('/app', webApp(webDirectory));
    app.get('/', (_req, res) => res.redirect('/app/'));
  }
  app.use((req, res, next) => (req.method === 'GET' ? compressLists(req, res, next) : next()));
  app.use(mountRoutes(routes, context));
  app.use(() => {
    throw new Refusal('not_found');
  });
  app.use(errorHandler(context.log));
  return app;
}
