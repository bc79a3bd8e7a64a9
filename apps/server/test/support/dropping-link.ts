import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

const PACKET_BYTES = 4096;

/**
 * A loopback proxy to `target` that resets every connection each time `cutEveryBytes` more have
 * crossed it, or on `cut()`. It reads no faster than it delivers, so `bytes` is what was paid for.
 */
export async function openDroppingLink(
  target: string,
  { cutEveryBytes = Infinity, roundTripMs = 0, kbitPerSecond = Infinity } = {},
) {
  const { hostname, port } = new URL(target);
  const sockets = new Set<Socket>();
  const link = { cutEveryBytes, kbitPerSecond, bytes: 0, cuts: 0 };
  let sinceCut = 0;

  function cut() {
    link.cuts++;
    sinceCut = 0;
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  function direction() {
    let freeAt = 0;
    return async (from: Socket, to: Socket, notBefore: number) => {
      for await (const chunk of from) {
        for (let at = 0; at < chunk.length && !to.destroyed; at += PACKET_BYTES) {
          const packet = chunk.subarray(at, at + PACKET_BYTES);
          freeAt =
            Math.max(freeAt, notBefore, performance.now()) +
            (packet.length * 8) / link.kbitPerSecond;
          await pause(freeAt - performance.now());
          link.bytes += packet.length;
          if ((sinceCut += packet.length) > link.cutEveryBytes) cut();
          else setTimeout(() => to.write(packet), roundTripMs / 2);
        }
      }
    };
  }

  const [up, down] = [direction(), direction()];
  const proxy = createServer({ noDelay: true }, (client) => {
    const server = connect({ host: hostname, port: Number(port), noDelay: true });
    for (const socket of [client, server]) sockets.add(socket.on('error', () => {}));
    const end = (socket: Socket) => () => setTimeout(() => socket.end(), roundTripMs / 2);
    up(client, server, performance.now() + roundTripMs).then(end(server), end(server));
    down(server, client, 0).then(end(client), end(client));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(link, {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    cut,
    close() {
      cut();
      proxy.close();
    },
  });
}

/** Somewhere for the app's `downloadInto` to put a file. */
export function memoryPart() {
  let [etag, chunks, size] = [undefined, [], 0];
  return {
    etag: () => etag,
    size: () => size,
    restart: (next) => void ([etag, chunks, size] = [next, [], 0]),
    append(bytes) {
      chunks.push(bytes);
      size += bytes.length;
    },
    content: () => Buffer.concat(chunks),
  };
}
