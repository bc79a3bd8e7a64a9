import type { ServerEvent } from '@makerspace/domain/events';
import pg from 'pg';
import type { Logger } from 'pino';

import { chunks } from '../db/bulk';
import { createLocalBus, type EventBus, topics } from './bus';

const CHANNEL = 'makerspace_events';
/** A NOTIFY payload holds under 8,000 bytes. */
const TOPICS_PER_NOTIFY = 150;
const RECONNECT_MS = 1000;

/** Carries events to the sockets of every process that shares the database. */
export async function createPostgresBus(connectionString: string, log: Logger): Promise<EventBus> {
  const local = createLocalBus();
  const sender = new pg.Pool({ connectionString, max: 1 });
  const warn = (err: unknown): void => log.warn({ err }, 'Live events are interrupted');
  sender.on('error', warn);
  let receiver: pg.Client;
  let reconnect: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    receiver = new pg.Client({ connectionString, keepAlive: true });
    receiver.on('error', warn);
    receiver.on('notification', ({ payload = '' }) => {
      const [names, event]: [string[], ServerEvent] = JSON.parse(payload);
      local.publish(names, event);
    });
    receiver.once('end', () => {
      if (!closed) reconnect = setTimeout(() => relisten().catch(warn), RECONNECT_MS).unref();
    });
    await receiver.connect();
    await receiver.query(`listen ${CHANNEL}`);
  }

  async function relisten(): Promise<void> {
    await listen();
    // Whatever was published meanwhile is lost, so every socket checks its access afresh.
    local.publish([topics.everyone], { type: 'access_changed' });
  }

  await listen();
  return {
    subscribe: local.subscribe,
    quietMs: local.quietMs,
    publish(names, event) {
      const payloads = chunks(names, TOPICS_PER_NOTIFY).map((some) =>
        JSON.stringify([some, event]),
      );
      sender
        .query('select pg_notify($1, payload) from unnest($2::text[]) payload', [CHANNEL, payloads])
        .catch(warn);
    },
    async close() {
      closed = true;
      clearTimeout(reconnect);
      // The pool would drop queued events, so this waits its turn behind them.
      await sender.query('select 1').catch(warn);
      await Promise.all([sender.end(), receiver.end(), local.close()]);
    },
  };
}
