import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { vi } from 'vitest';

/** A stand-in SMS gateway on a free loopback port. Give `url` to the server as `SMS_URL`. */
export async function startGateway() {
  const texts: { to: string; text: string }[] = [];
  let reply = { body: '', status: 200 };
  const gateway = createServer((request, response) => {
    const { to, text } = Object.fromEntries(new URLSearchParams(request.url!.split('?')[1]));
    texts.push({ to, text });
    response.writeHead(reply.status).end(reply.body);
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}/?to={to}&text={text}`,
    /** Those that `codeSentTo` has not taken. */
    texts,
    /** Waits for the next text to a number, and returns the code in it. */
    async codeSentTo(phone: string) {
      const index = await vi.waitUntil(() => texts.findIndex(({ to }) => to === phone) + 1, 10_000);
      return /\d{6}/.exec(texts.splice(index - 1, 1)[0].text)![0];
    },
    answerWith: (body: string, status = 200) => void (reply = { body, status }),
    stop() {
      gateway.closeAllConnections();
      gateway.close();
    },
  };
}
