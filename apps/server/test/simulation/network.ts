import assert from 'node:assert/strict';
import { gunzipSync } from 'node:zlib';

import { ApiError } from '@makerspace/sync/api-error';
import type { HttpReply, HttpRequest } from '@makerspace/sync/ports';
import { createTransport } from '@makerspace/sync/transport';

import type { TestServer } from '../support/server';
import type { Random } from './random';
import type { Rules, Sender } from './rules';

interface Flight {
  request: HttpRequest;
  reply?: HttpReply;
  resolve(reply: HttpReply): void;
  reject(error: Error): void;
}

const STRANGE_REPLIES = [
  { status: 200, body: '<html>Sign in to this Wi-Fi</html>' },
  { status: 302, body: '' },
  { status: 401, body: 'Proxy login' },
  { status: 502, body: 'Bad gateway' },
];

/** Holds each request and reply until the schedule moves it, and checks the server's answers. */
export function createNetwork(server: TestServer, rules: Rules, random: Random) {
  const overHttp = createTransport(() => server.url);
  const senders = new Map<string, Sender & { platform: string }>();
  const flights: Flight[] = [];
  let lastBatchReply: HttpReply = STRANGE_REPLIES[0];

  function noteSignIn({ deviceId, platform }, { token, user }) {
    for (const other of senders.values()) {
      const isOtherPhone =
        other.userId === user.id && other.platform === 'phone' && other.deviceId !== deviceId;
      if (platform === 'phone' && isOtherPhone) other.replacedAt ??= server.clock.now();
    }
    senders.set(token, { userId: user.id, deviceId, platform });
  }

  async function deliver(request: HttpRequest) {
    const reply = await overHttp(request);
    assert.ok(reply.status < 300 || reply.status === 401, `${request.path} gave ${reply.status}`);
    if (request.path === '/auth/verify') noteSignIn(request.body, reply.body);
    if (request.path === '/attendance/batch' && reply.status === 200) {
      const batch = JSON.parse(gunzipSync(request.body).toString());
      const expected = rules.receive(
        batch,
        senders.get(request.token),
        server.clock.now(),
        reply.body.receipt,
      );
      assert.deepEqual(reply.body.results, expected);
      lastBatchReply = reply;
    }
    return reply;
  }

  return {
    isIdle: () => flights.length === 0,

    /** Returns the function that forgets later sign-ins, as a restore does. */
    backUp() {
      const backup = structuredClone(senders);
      return () => structuredClone(backup).forEach((sender, token) => senders.set(token, sender));
    },

    /** Signing in is not under test, so it goes straight through. */
    transport: (request: HttpRequest): Promise<HttpReply> =>
      request.path === '/auth/verify'
        ? deliver(request)
        : new Promise((resolve, reject) => flights.push({ request, resolve, reject })),

    /** Moves any one flight a leg on, which reorders them. With `faulty`, it may go wrong. */
    async step(faulty: boolean) {
      const flight = random.take(flights);
      if (!flight) return;
      if (faulty && random.chance(15)) {
        // A request that timed out may still arrive, long after its retry.
        if (!flight.reply && random.chance(50))
          flights.push({ ...flight, resolve() {}, reject() {} });
        return flight.reject(new ApiError(random.pick(['offline', 'timeout'])));
      }
      if (faulty && random.chance(5)) {
        const isBatch = flight.request.path === '/attendance/batch';
        const stale = isBatch && !flight.reply && random.chance(50);
        return flight.resolve(stale ? lastBatchReply : random.pick(STRANGE_REPLIES));
      }
      if (flight.reply) return flight.resolve(flight.reply);
      if (faulty && random.chance(10)) flights.push({ ...flight, resolve() {}, reject() {} });
      flights.push({ ...flight, reply: await deliver(flight.request) });
    },
  };
}

export type Network = ReturnType<typeof createNetwork>;
