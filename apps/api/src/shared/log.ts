import pino from 'pino';
import type { Settings } from '../config/settings';

/**
 * Database and mail errors carry the query's values, the row or the recipient. Only the fields named here are
 * logged, and the message loses any quoted value or address.
 */
function describeError({ name, code, message = '', stack = '' }: NodeJS.ErrnoException) {
  return {
    name,
    code,
    message: message.replace(/: ".*"|"[^"]*\d[^"]*"|\S+@\S+/gs, ' [hidden]'),
    stack: stack.match(/(?<=^ {4}at ).*/gm),
  };
}

/** One JSON object a line, on standard output. */
export const createLog = (level: Settings['LOG_LEVEL']) =>
  pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { err: describeError },
  });
