import { headerNames } from '@keystand/shared';
import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from '../context';

/** What every reply carries. A route that serves a page replaces the content policy with its own. */
export function standardHeaders({ settings, clock }: Context) {
  // On plain HTTP, browsers ignore these three and complain of them.
  const isSecure = settings.PUBLIC_URL.startsWith('https:');
  const handlers: RequestHandler[] = [
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
      },
      strictTransportSecurity: isSecure && { includeSubDomains: false },
      crossOriginOpenerPolicy: isSecure,
      originAgentCluster: isSecure,
      // These speak only to browsers and plug-ins that cannot run the app.
      xDnsPrefetchControl: false,
      xDownloadOptions: false,
      xPermittedCrossDomainPolicies: false,
      xXssProtection: false,
    }),
    (_req, res, next) => {
      res.setHeader(headerNames.serverTime, Date.parse(clock.now()));
      res.setHeader('Cache-Control', 'no-store');
      next();
    },
  ];
  if (settings.CORS_ORIGINS) {
    handlers.push(cors({ origin: settings.CORS_ORIGINS, exposedHeaders: '*', maxAge: 7200 }));
  }
  return handlers;
}
