export const TIMEOUT_MS = 10_000;
const PING_MS = 3000;

interface DeadlinePorts {
  /** How long the request may go without progress. */
  patienceMs: number;
  /** Whether the server answers another request. */
  ping(): Promise<boolean>;
  expire(): void;
}

/**
 * Ends a request that makes no progress. However patient it is, it ends once the server has answered nothing for 10
 * seconds. axios's own timeout may not fire on Android, and would cut off a slow transfer that is getting through.
 */
export function startDeadline({ patienceMs, ping, expire }: DeadlinePorts) {
  let stalled: ReturnType<typeof setTimeout> | undefined;
  let silent: ReturnType<typeof setTimeout> | undefined;
  let pings: ReturnType<typeof setInterval> | undefined;
  let isStopped = false;

  function onHeard() {
    clearTimeout(silent);
    if (!isStopped) silent = setTimeout(expire, TIMEOUT_MS);
  }

  function restart() {
    clearTimeout(stalled);
    clearInterval(pings);
    onHeard();
    if (isStopped) return;
    stalled = setTimeout(expire, patienceMs);
    if (patienceMs > TIMEOUT_MS) pings = setInterval(async () => (await ping()) && onHeard(), PING_MS);
  }

  restart();
  return {
    restart,
    stop() {
      isStopped = true;
      restart();
    },
  };
}
