import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

/** Longer than a proxy keeps an idle connection, so that the proxy is always the one to close it. */
const KEEP_ALIVE_MS = 130_000;

export async function listen(app: RequestListener, port: number, host?: string) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port, host);
  await once(server, 'listening');
  return server;
}

/** Takes no new connections, lets requests under way finish, and cuts off those that outlast the grace. */
export async function drain(server: Server, graceMs: number) {
  server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}
