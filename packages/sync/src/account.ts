import type { SignedIn, User } from '@makerspace/domain/auth/schemas';
import type { Role } from '@makerspace/domain/people';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { bestEffort } from './best-effort';
import { clearCaches, writeOverCaches } from './caches';
import { parseJson, readJson } from './json';
import type { Ports } from './ports';

const ACCOUNT = 'account';
const ENDED = 'ended';
/** One empty record for each user whose token is in the keychain, which cannot be listed. */
const HOLDERS = 'token-holder/';
/** A token is filed under its user, so no crash can pair it with someone else's queue. */
const tokenKey = (userId: string): string => `token.${userId}`;

/** Why a session ended, and how many of that user's items are still on this device. */
export interface Ending {
  reason: 'device_changed' | 'unauthorized' | 'signed_out';
  userId: string;
  unsynced: number;
}

export interface SessionState {
  hydrated: boolean;
  user: User | null;
  /** Null until a user with several roles has chosen one. It picks screens and grants nothing. */
  activeRole: Role | null;
  ended: Ending | null;
}

export interface Credentials {
  userId: string;
  token: string;
}

export interface Account {
  store: StoreApi<SessionState>;
  credentials(): Credentials | null;
  load(): Promise<void>;
  signIn(signedIn: SignedIn): Promise<void>;
  setUser(user: User): Promise<void>;
  setActiveRole(role: Role): Promise<void>;
  /** Clears the token and every cache, and leaves the queue. A replaced phone keeps its token. */
  end(credentials: Credentials, ending: Ending | null): Promise<void>;
  setUnsynced(userId: string, unsynced: number): Promise<void>;
  /** The tokens that are kept only for sending what a replaced phone still holds. */
  replacedCredentials(): Promise<Credentials[]>;
  forgetToken(credentials: Credentials): Promise<void>;
}

type Saved = Pick<SessionState, 'user' | 'activeRole'>;

function withRole(user: User, chosen: Role | null): Saved {
  const [first = null, second] = user.roles;
  if (chosen && user.roles.includes(chosen)) return { user, activeRole: chosen };
  return { user, activeRole: second ? null : first };
}

export function createAccount({ storage, secrets, lock, announce }: Ports): Account {
  const signedOut: Saved = { user: null, activeRole: null };
  const store = createStore<SessionState>(() => ({ hydrated: false, ...signedOut, ended: null }));
  let current: Credentials | null = null;

  async function storedToken(userId: string): Promise<string | null> {
    return (await secrets.read([tokenKey(userId)]))[0] ?? null;
  }

  async function storedUserId(): Promise<string | undefined> {
    return (await readJson<Saved>(storage, ACCOUNT))?.user?.id;
  }

  function change(task: () => Promise<void>): Promise<void> {
    return lock(ACCOUNT, task).finally(announce);
  }

  async function removeToken(userId: string): Promise<void> {
    await secrets.remove([tokenKey(userId)]);
    await storage.remove([HOLDERS + userId]);
  }

  async function update(saved: Saved): Promise<void> {
    store.setState(saved);
    await bestEffort(
      change(async () => {
        if (saved.user?.id !== (await storedUserId())) return;
        await storage.write([[ACCOUNT, JSON.stringify(saved)]]);
      }),
    );
  }

  return {
    store,
    credentials: () => current,

    load: () =>
      lock(ACCOUNT, async () => {
        const [accountText, endedText] = await storage.read([ACCOUNT, ENDED]);
        const { user, activeRole } = parseJson<Saved>(accountText) ?? signedOut;
        const token = user && (await storedToken(user.id));
        current = user && token ? { userId: user.id, token } : null;
        const saved = current ? { user, activeRole } : signedOut;
        const ended = current ? null : (parseJson<Ending>(endedText) ?? null);
        const next = { ...store.getState(), ...saved, ended };
        if (JSON.stringify(next) !== JSON.stringify(store.getState())) store.setState(next);
        // Finishes a sign-out that was cut short.
        await bestEffort(clearCaches(storage, current?.userId));
      }),

    signIn: ({ token, user }) =>
      change(async () => {
        const saved = withRole(user, null);
        await secrets.write([[tokenKey(user.id), token]]);
        await writeOverCaches(storage, [
          [HOLDERS + user.id, ''],
          [ACCOUNT, JSON.stringify(saved)],
          [ENDED, ''],
        ]);
        current = { userId: user.id, token };
        store.setState({ ...saved, ended: null });
      }),

    async setUser(user) {
      const { user: held, activeRole } = store.getState();
      if (held?.id !== user.id || JSON.stringify(held) === JSON.stringify(user)) return;
      await update(withRole(user, activeRole));
    },

    async setActiveRole(role) {
      const { user } = store.getState();
      if (user) await update(withRole(user, role));
    },

    end: ({ userId, token }, ending) =>
      change(async () => {
        // A late refusal of an old token must not end the session that followed it.
        if (current?.token !== token) return;
        current = null;
        store.setState({ ...signedOut, ended: ending });
        // Another tab may have signed in since.
        if ((await storedToken(userId)) !== token) return;
        if (ending?.reason !== 'device_changed') await removeToken(userId);
        if ((await storedUserId()) !== userId) return;
        await storage.remove([ACCOUNT]);
        await clearCaches(storage);
        if (ending) await bestEffort(storage.write([[ENDED, JSON.stringify(ending)]]));
      }),

    async setUnsynced(userId, unsynced) {
      const { ended } = store.getState();
      if (ended?.userId !== userId || ended.unsynced === unsynced) return;
      const ending = { ...ended, unsynced };
      store.setState({ ended: ending });
      await bestEffort(storage.write([[ENDED, JSON.stringify(ending)]]));
    },

    replacedCredentials: () =>
      lock(ACCOUNT, async () => {
        const signedInId = await storedUserId();
        const kept: Credentials[] = [];
        for (const key of await storage.keys(HOLDERS)) {
          const userId = key.slice(HOLDERS.length);
          const token = userId === signedInId ? null : await storedToken(userId);
          if (token) kept.push({ userId, token });
        }
        return kept;
      }),

    forgetToken: ({ userId, token }) =>
      lock(ACCOUNT, async () => {
        if ((await storedToken(userId)) === token) await removeToken(userId);
      }),
  };
}
