import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { requestSeconds } from '../metrics';

/**
 * Logs and times each request under its route's pattern. The address itself is never logged: its path can be
 * a guest's secret link, and its query a badge or a name.
 */
export const observeRequests =
  (log: Logger): RequestHandler =>
  (req, res, next) => {
    const started = performance.now();
    res.on('close', () => {
      const ms = performance.now() - started;
      const { method } = req;
      const { route = 'other', userId, id, refusal } = res.locals;
      // As nginx does, 499 stands for a caller who hung up before the answer.
      const status = res.headersSent ? res.statusCode : 499;
      requestSeconds.observe({ method, route, status }, ms / 1000);
      log.info({ method, route, id, status, refusal, userId, ms: Math.round(ms) }, 'Request');
    });
    next();
  };
