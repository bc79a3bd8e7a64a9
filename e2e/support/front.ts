import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, request } from 'node:http';

import { onTestFinished } from 'vitest';

export const WEB_DIR = new URL('../../dist/web/', import.meta.url);
export const built = (name: string) => readFileSync(new URL(name, WEB_DIR), 'utf8');

/** Stands before the server. It can replace the app's files and policy, and take the API down. */
export async function startFront(server: { url: string }) {
  const state = {
    apiUp: true,
    files: {} as Record<string, string>,
    policy: (policy: string) => policy,
  };
  const front = createServer((incoming, outgoing) => {
    const path = incoming.url!.split('?')[0]!;
    if (path.startsWith('/api/') && !state.apiUp) return outgoing.writeHead(502).end();
    if (path in state.files) {
      const type = path.endsWith('.js') ? 'text/javascript' : 'text/html';
      return outgoing.writeHead(200, { 'content-type': type }).end(state.files[path]);
    }
    const { method, headers } = incoming;
    const onward = request(server.url + incoming.url, { method, headers }, (reply) => {
      const policy = state.policy(String(reply.headers['content-security-policy'] ?? ''));
      const sent = { ...reply.headers, 'content-security-policy': policy };
      reply.pipe(outgoing.writeHead(reply.statusCode!, sent));
    });
    incoming.pipe(onward.on('error', () => outgoing.destroy()));
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void front.close().closeAllConnections());
  return Object.assign(state, { url: `http://127.0.0.1:${front.address().port}` });
}
