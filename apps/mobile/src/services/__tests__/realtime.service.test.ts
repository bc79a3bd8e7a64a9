import { connect, subscribe } from '../realtime.service';

let sockets: FakeSocket[] = [];

class FakeSocket {
  openedAt = Date.now();
  send = jest.fn();
  close = jest.fn();
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;
  constructor(readonly url: string) {
    sockets.push(this);
  }
}

/** Drops the latest socket, and returns how long the next one took to come. */
function drop() {
  const droppedAt = Date.now();
  sockets.at(-1)?.onclose?.();
  jest.runOnlyPendingTimers();
  return sockets.at(-1)!.openedAt - droppedAt;
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  Object.assign(globalThis, { WebSocket: FakeSocket });
});

test('it backs off up to 30 seconds, and starts again from one once the server is ready', () => {
  connect('token');
  expect(Array.from({ length: 7 }, drop)).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  sockets.at(-1)?.onmessage?.({ data: '{"type":"ready"}' });
  expect(drop()).toBe(1000);
});

test('the token goes in the first message, and nothing is heard or opened after closing', () => {
  const heard = jest.fn();
  const stop = subscribe(heard);
  const connection = connect('secret');
  const [socket] = sockets;
  socket?.onopen?.();
  expect(socket?.url).not.toContain('secret');
  expect(socket?.send).toHaveBeenCalledWith('{"token":"secret"}');

  socket?.onmessage?.({ data: '<html>' });
  socket?.onmessage?.({ data: '{"type":"changed"}' });
  connection.close();
  socket?.onmessage?.({ data: '{"type":"notification"}' });
  drop();
  stop();
  expect(heard.mock.calls).toEqual([[{ type: 'changed' }]]);
  expect(sockets).toHaveLength(1);
});
