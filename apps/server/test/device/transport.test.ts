import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { createTransport } from '@makerspace/sync/transport';
import { expect, onTestFinished, test } from 'vitest';

const STALL_MS = 2000;

async function download(answer: (response: ServerResponse) => unknown) {
  const server = createServer((_, response) => void answer(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const transport = createTransport(() => `http://127.0.0.1:${server.address().port}`, STALL_MS);
  return transport({ method: 'GET', path: '/offline' });
}

test('a reply is cut only when it stops moving', async () => {
  const moving = download(async (response) => {
    for (const letter of JSON.stringify({ rosters: 'arriving slowly' })) {
      response.write(letter);
      await sleep(STALL_MS / 20);
    }
    response.end();
  });
  await expect(download((response) => response.write('{'))).rejects.toThrow('timeout');
  expect((await moving).body).toEqual({ rosters: 'arriving slowly' });
});
