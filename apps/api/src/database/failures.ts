interface DriverError {
  code?: string;
  constraint?: string;
  message?: string;
}

/** The name of the unique index that refused a write, if that is what happened. */
export function violatedUniqueIndex(error: unknown) {
  const { code, constraint } = error as DriverError;
  return code === '23505' ? constraint : undefined;
}

/** PostgreSQL is down, full, read-only or unreachable. pg gives a dropped or timed-out connection no code. */
export function isConnectionLoss(error: unknown) {
  const { code = '', message = '' } = error as DriverError;
  return (
    /^(08|25006|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)/.test(code) ||
    /Connection terminated|timeout exceeded|not queryable|already released|not currently accepting connections/.test(
      message,
    )
  );
}
