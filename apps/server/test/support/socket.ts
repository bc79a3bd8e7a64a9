import { once } from 'node:events';

import WebSocket from 'ws';

/** Opens a socket and waits for its first event. `types` lists the events heard so far. */
export async function openSocket(url: string, token: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/socket`);
  const types: string[] = [];
  socket.on('message', (data) => types.push(JSON.parse(data.toString()).type));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  const [first] = await once(socket, 'message');
  return { socket, first: JSON.parse(first.toString()), types, close: () => socket.close() };
}
