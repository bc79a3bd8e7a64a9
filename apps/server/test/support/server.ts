import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { issueOperatorCode, signIn } from '../../src/features/auth/sign-in';
import { readConfig } from '../../src/platform/config';
import { openContext } from '../../src/platform/context';
import { createLog } from '../../src/platform/log';
import { serve } from '../../src/server';
import { createClient } from './client';
import { createDatabase } from './database';

interface Options {
  /** Settings, as the operator would give them. */
  env?: Record<string, string>;
  /** Where the server's clock starts. It runs on from there. */
  now?: string;
  demo?: boolean;
  /** Keep SQLite in `DATA_DIR` and not in memory, so that commands can open it too. */
  onDisk?: boolean;
}

type Device = { platform?: 'web' | 'phone'; deviceId?: string };

function createClock(start?: string) {
  let source = Date.now;
  let offset = 0;
  const clock = {
    now: () => source() + offset,
    set: (instant: string | number) => void (offset = new Date(instant).getTime() - source()),
    advance: (ms: number) => void (offset += ms),
    /** From now on it moves only when told to. */
    stop(instant: string) {
      source = () => 0;
      clock.set(instant);
    },
  };
  if (start) clock.set(start);
  return clock;
}

/** The real server in this process, on a free port and an empty database. */
export async function startServer({ env, now, demo = false, onDisk }: Options = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'makerspace-'));
  const database = await createDatabase();
  const settings = { PORT: '0', DATA_DIR: dataDir, DATABASE_URL: database.url, ...env };
  const config = { ...readConfig(settings), demo };

  const clock = createClock(now);
  const logLines: string[] = [];
  const log = createLog(config, {
    write(line) {
      logLines.push(line);
      if (process.env.SHOW_SERVER_ERRORS && line.includes('"level":50')) console.error(line);
    },
  });
  const ctx = await openContext(config, { now: clock.now, log, inMemory: !onDisk });

  const routes = new Set<string>();
  const server = await serve(ctx, (app) =>
    app.addHook('onRoute', ({ method, url }) => {
      for (const verb of [method].flat()) if (verb !== 'HEAD') routes.add(`${verb} ${url}`);
    }),
  );

  return {
    url: server.url,
    ctx,
    runDueJobs: server.runDueJobs,
    clock,
    settings,
    logLines,
    routes,
    anonymous: createClient(server.url),
    codeFor: (phone: string) => issueOperatorCode(ctx, phone),
    /** Signs in as a browser, unless `platform` is `phone`. */
    async signIn(phone: string, { platform = 'web', deviceId = randomUUID() }: Device = {}) {
      const code = await issueOperatorCode(ctx, phone);
      const { token, user } = await signIn(ctx, { phone, code, platform, deviceId });
      return { ...createClient(server.url, token), token, user, id: user.id, phone, deviceId };
    },
    async stop() {
      await server.stop();
      await database.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
export type Account = Awaited<ReturnType<TestServer['signIn']>>;
