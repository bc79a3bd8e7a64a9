import { afterAll } from 'vitest';

import { startGateway } from './gateway';
import { startServer } from './server';

/** A server for one test file, which stops when the file ends. */
export async function serverForFile(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  afterAll(() => server.stop());
  return server;
}

/** The same, with a stand-in gateway that receives the server's texts. */
export async function textingServerForFile(env = {}) {
  const gateway = await startGateway();
  afterAll(() => gateway.stop());
  return { gateway, server: await serverForFile({ env: { SMS_URL: gateway.url, ...env } }) };
}
