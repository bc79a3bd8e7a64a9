import type { WebSocket } from '@fastify/websocket';
import type { ServerEvent } from '@makerspace/domain/events';
import * as z from 'zod';

import type { OpenContext } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { staffHubIds, topicsFor } from '../../policy';
import { findActor } from '../auth/tokens';
import { createPacer, type Pacer } from './pacer';

const HELLO_WITHIN_MS = 15_000;
const PING_EVERY_MS = 30_000;
const helloSchema = z.object({ token: z.string() });

/** Passes events to one socket for as long as its token and its user's access allow. */
async function follow(
  ctx: OpenContext,
  pace: Pacer,
  socket: WebSocket,
  hello: string,
): Promise<void> {
  const { token } = helloSchema.parse(JSON.parse(hello));
  const unsent = new Set<string>();
  let unsubscribe = (): void => {};
  let checking = Promise.resolve();

  function flush(): void {
    for (const text of unsent) socket.send(text);
    unsent.clear();
  }

  function send(event: ServerEvent, { mayWait = false } = {}): void {
    unsent.add(JSON.stringify(event));
    if (mayWait) pace(flush);
    else flush();
  }

  async function check(event?: ServerEvent): Promise<void> {
    const actor = await findActor(ctx, token);
    unsubscribe();
    if (socket.readyState !== socket.OPEN) return;
    if (!actor || actor.replacedAt !== null) {
      send({ type: actor ? 'device_changed' : 'signed_out' });
      return socket.close();
    }
    const mayWait = staffHubIds(actor).length === 0;
    unsubscribe = ctx.bus.subscribe(topicsFor(actor), (next) => {
      if (next.type !== 'access_changed') return send(next, { mayWait });
      checking = checking.then(() => check(next)).catch(() => socket.close());
    });
    send(event ?? { type: 'ready', quietMs: ctx.bus.quietMs(topicsFor(actor)) });
  }

  socket.once('close', () => unsubscribe());
  await check();
}

export function socketRoutes(api: Api, ctx: OpenContext): void {
  const pace = createPacer();
  const unanswered = new WeakSet<WebSocket>();
  const pinger = setInterval(() => {
    for (const socket of api.websocketServer.clients) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.ping();
    }
  }, PING_EVERY_MS).unref();
  api.addHook('onClose', async () => clearInterval(pinger));

  // The token comes as the first message: browsers cannot set headers, and URLs get logged.
  api.get(
    '/socket',
    { websocket: true, config: { public: true }, schema: { hide: true } },
    (socket) => {
      const timeout = setTimeout(() => socket.close(), HELLO_WITHIN_MS).unref();
      socket.on('pong', () => unanswered.delete(socket));
      socket.once('message', (hello) => {
        clearTimeout(timeout);
        follow(ctx, pace, socket, hello.toString()).catch(() => socket.close());
      });
    },
  );
}
