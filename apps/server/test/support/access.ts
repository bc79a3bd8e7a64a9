import type { Reply } from './client';
import type { TestHub } from './hub';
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
  /**
   * Anyone signed in may call it, and gets only what is their own: no outsider's reply mentions the
   * hub's `student`, and `outsider` can say more about that reply.
   */
  | { allow: 'own'; call: Prepare; outsider?: (reply: Reply) => void };

/** By route, as in `GET /api/sessions/:id`. Paths in `call` are relative to /api. */
export type AccessTable = Record<string, Rule>;
