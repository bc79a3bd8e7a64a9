import { afterAll } from 'vitest';

import { startServer } from './server';

/** A server for one test file, which stops when the file ends. */
export async function serverForFile(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  afterAll(() => server.stop());
  return server;
}
