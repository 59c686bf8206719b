import { startServer } from './server';

/** One server for a Jest file. Each test makes its own organisation on it with `createStand`. */
export function serverForFile(options = {}) {
  const server = {} as Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => {
    Object.assign(server, await startServer(options));
  });
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
