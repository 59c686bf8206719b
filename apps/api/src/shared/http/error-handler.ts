import { type ErrorCode, errorStatus, failureOf, Refusal, translator } from '@keystand/shared';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isConnectionLoss, violatedUniqueIndex } from '../../database/failures';
import { languageOf } from './language';

const codeByUniqueIndex: Record<string, ErrorCode> = {
  vehicles_open_token: 'token_in_use',
  users_email: 'email_in_use',
  employees_code: 'employee_code_in_use',
  employees_badge: 'badge_in_use',
  tenants_name: 'tenant_name_in_use',
};

function refusalFor(error: unknown) {
  if (error instanceof Refusal) return error;
  // Express and its file server mark what is the sender's fault with a status.
  const { status = 500, code } = error as { status?: number; code?: string };
  if (status < 500) return new Refusal(status === 404 ? 'not_found' : 'unreadable');
  const index = violatedUniqueIndex(error);
  if (index) return new Refusal(codeByUniqueIndex[index] ?? 'already_exists');
  return new Refusal(isConnectionLoss(error) || code === 'ENOSPC' ? 'unavailable' : 'internal');
}

/** The one place where errors become replies. */
export const errorHandler =
  (log: Logger): ErrorRequestHandler =>
  (error, req, res, _next) => {
    const refusal = refusalFor(error);
    const status = errorStatus[refusal.code];
    res.locals.refusal = refusal.code;
    if (status >= 500 && refusal !== error)
      log.error({ err: error, route: res.locals.route }, 'Request failed');
    if (res.headersSent) return void res.destroy();

    if (refusal.errors?.retryAfterSeconds) res.setHeader('Retry-After', refusal.errors.retryAfterSeconds);
    // A file's headers may already be set.
    res.removeHeader('Content-Disposition');
    res.set('Cache-Control', 'no-store').type('json');
    res.status(status).json(failureOf(refusal, translator(languageOf(req))));
  };
