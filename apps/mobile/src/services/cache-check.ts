import { pathOf } from '@makerspace/domain/api/address';
import { MAX_CHECKED_REPLIES } from '@makerspace/domain/cache/limits';
import type { Access, HeldReply } from '@makerspace/domain/cache/schemas';
import { bestEffort } from '@makerspace/sync/best-effort';
import { QUERY_CACHE } from '@makerspace/sync/caches';
import type { Client } from '@makerspace/sync/client';
import { readJson } from '@makerspace/sync/json';
import type { Storage } from '@makerspace/sync/ports';
import { NIL, v5 as uuidOf } from 'uuid';

const GATHER_MS = 50;
const NEVER = -Infinity;
/** For replies that were stored with no note of the access behind them. No server still grants it. */
const UNKNOWN_ACCESS: Access = { asOf: 0, grants: ['unknown'] };

interface Parts {
  call: Client['call'];
  storage: Storage;
  userId: string;
  /** The device's copy of the account, which every request also checks. */
  account(): unknown;
  onAccountChanged(): void;
  /** While this grows, a screen is still being put together, and the request waits for the rest. */
  countQueries(): number;
  /** Removes all that was fetched. If it fails, the next check tries again. */
  onAccessLost(): Promise<void>;
}

/** Questions that come together share one request, and every request also checks the access. */
export interface CacheCheck {
  isUnchanged(path: string, reply: unknown): Promise<boolean>;
  /** Does nothing if the access was checked at or after that time of the device's. */
  checkAccess(since: number): Promise<void>;
}

function held(path: string, reply: unknown): HeldReply {
  return [path, uuidOf(JSON.stringify(reply), NIL).slice(-12)];
}

export function createCacheCheck({ call, storage, userId, ...app }: Parts): CacheCheck {
  const accessKey = `cache/access/${userId}`;
  // Each tab keeps its own, since each has its own replies in memory.
  let access = storedAccess().catch(() => UNKNOWN_ACCESS);
  let askedAt = NEVER;
  let gathering: { replies: HeldReply[]; changed: Promise<number[]> } | undefined;

  async function storedAccess(): Promise<Access | undefined> {
    const [stored, keys] = await Promise.all([
      readJson<Access>(storage, accessKey),
      storage.keys(QUERY_CACHE),
    ]);
    return stored ?? (keys.length > 0 ? UNKNOWN_ACCESS : undefined);
  }

  async function gather(replies: HeldReply[]): Promise<void> {
    const size = (): number => replies.length + app.countQueries();
    for (let seen = -1; seen !== size();) {
      seen = size();
      await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
    }
    if (gathering?.replies === replies) gathering = undefined;
  }

  async function ask(replies: HeldReply[]): Promise<number[]> {
    askedAt = Date.now();
    const body = { access: await access, replies };
    const answer = await call('POST /cache/check', { body }).catch((error: unknown) => {
      askedAt = NEVER;
      throw error;
    });
    if (answer.changed.includes(0)) app.onAccountChanged();
    const isClean = !answer.isAccessLost || (await bestEffort(app.onAccessLost()));
    if (isClean && answer.access) {
      access = Promise.resolve(answer.access);
      void bestEffort(storage.write([[accessKey, JSON.stringify(answer.access)]]));
    }
    return answer.changed;
  }

  function nextRequest(): NonNullable<typeof gathering> {
    if (gathering && gathering.replies.length < MAX_CHECKED_REPLIES) return gathering;
    const replies = [held(pathOf('GET /me'), app.account())];
    return (gathering = { replies, changed: gather(replies).then(() => ask(replies)) });
  }

  return {
    async isUnchanged(path, reply) {
      const { replies, changed } = nextRequest();
      const question = held(path, reply);
      const same = replies.findIndex((it) => it.join() === question.join());
      const index = same >= 0 ? same : replies.push(question) - 1;
      return !(await changed).includes(index);
    },
    async checkAccess(since) {
      if (askedAt < since) await nextRequest().changed;
    },
  };
}
