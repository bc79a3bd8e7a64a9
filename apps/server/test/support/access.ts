import { readdirSync } from 'node:fs';

import type { Reply } from './client';
import { seedHub, type TestHub } from './hub';
import type { TestServer } from './server';

type Member = 'parent' | 'trainer' | 'coordinator';

interface Call {
  path: string;
  body?: unknown;
}

type Prepare = (world: TestHub, server: TestServer) => Call | Promise<Call>;

/** Who may call a route. `call` is given a fresh hub, and makes a valid request about it. */
export type Rule =
  /** It needs no token. */
  | 'public'
  /** Only these members of the hub succeed. Everyone else is refused, and nothing changes. */
  | { allow: Member[]; call: Prepare }
  /** Anyone signed in succeeds, and reads or changes only what is their own. */
  | {
      allow: 'own';
      call: Prepare;
      /** More about an outsider's reply. */
      outsider?: (reply: Reply) => void;
      /** Without this, a GET must name the hub, its child, or the parent or trainer who calls. */
      owner?: (reply: Reply) => void;
      /** Guardians are forbidden. */
      staffOnly?: true;
      /** The code of a route that refuses everyone. */
      refusal?: string;
    };

/** By route, as in `GET /api/sessions/:id`. Paths in `call` are relative to /api. */
export type AccessTable = Record<string, Rule>;

/** Every feature's table, as one. */
export async function loadAccessTable(): Promise<AccessTable> {
  const folder = new URL('../access/', import.meta.url);
  const files = readdirSync(folder).filter((file) => file.endsWith('.access.ts'));
  const tables = await Promise.all(files.map((file) => import(new URL(file, folder).pathname)));
  return Object.assign({}, ...tables.map((table) => table.default));
}

/** Sets a new hub up for a route, and returns the function that makes an allowed call to it. */
export async function prepareCall(
  server: TestServer,
  route: string,
  rule: Exclude<Rule, 'public'>,
) {
  const world = await seedHub(server, { studentCount: 2 });
  const { path, body } = await rule.call(world, server);
  const caller = world[rule.allow === 'own' ? 'trainer' : rule.allow[0]];
  return () => caller.request(route.split(' ')[0], path, body);
}
