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
};

function refusalFor(error: unknown) {
  if (error instanceof Refusal) return error;
  if (error instanceof URIError) return new Refusal('unreadable');
  const index = violatedUniqueIndex(error);
  if (index) return new Refusal(codeByUniqueIndex[index] ?? 'already_exists');
  return new Refusal(isConnectionLoss(error) ? 'unavailable' : 'internal');
}

/** The one place where errors become replies. */
export const errorHandler =
  (log: Logger): ErrorRequestHandler =>
  (error, req, res, _next) => {
    const refusal = refusalFor(error);
    const status = errorStatus[refusal.code];
    if (status >= 500) log.error({ err: error }, 'Request failed');
    if (res.headersSent) res.destroy();
    else res.status(status).json(failureOf(refusal, translator(languageOf(req))));
  };
