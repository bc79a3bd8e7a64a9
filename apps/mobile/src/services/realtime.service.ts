import type { ServerEvent } from '@makerspace/domain/events';
import { parseJson } from '@makerspace/sync/json';

import { serverUrl } from '@/services/server-url.service';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 30_000;

type Listener = (event: ServerEvent) => void;
const listeners = new Set<Listener>();
let hasHeardReady = false;

/** Whether the latest socket has said `ready`. If not, a new listener will hear it when it does. */
export function isReady(): boolean {
  return hasHeardReady;
}

/** Listens across reconnections and sign-ins. Returns the function that stops listening. */
export function subscribe(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export interface Connection {
  /** Starts afresh at once. After a sleep or a change of network, a dead socket looks open. */
  reconnect(): void;
  close(): void;
}

export function connect(token: string): Connection {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let delay = FIRST_RETRY_MS;

  function close(): void {
    clearTimeout(retry);
    hasHeardReady = false;
    if (!socket) return;
    socket.onclose = socket.onmessage = null;
    socket.close();
  }

  function open(): void {
    close();
    const opened = new WebSocket(`${serverUrl().replace(/^http/i, 'ws')}/api/socket`);
    socket = opened;
    opened.onopen = () => opened.send(JSON.stringify({ token }));
    opened.onmessage = ({ data }) => {
      const event = parseJson<ServerEvent>(String(data));
      if (event?.type === 'ready') {
        hasHeardReady = true;
        delay = FIRST_RETRY_MS;
      }
      if (event) for (const listener of listeners) listener(event);
    };
    opened.onclose = () => {
      // The jitter keeps a restarted server from being met by every phone at once.
      retry = setTimeout(open, delay * (0.5 + Math.random() / 2));
      delay = Math.min(delay * 2, LAST_RETRY_MS);
    };
  }

  open();
  return { reconnect: open, close };
}
