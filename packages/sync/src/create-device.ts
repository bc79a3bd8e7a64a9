import type { Verify } from '@makerspace/domain/auth/schemas';
import type { StoreApi } from 'zustand/vanilla';

import { type Account, createAccount } from './account';
import type { LocalCopy } from './additions';
import { ApiError } from './api-error';
import { bestEffort } from './best-effort';
import { writeOverCaches } from './caches';
import { type Client, createClient, requestTo } from './client';
import { type Clock, createClock } from './clock';
import { createLocalCopy } from './local-copy';
import { createOfflineData, type OfflineData } from './offline-data';
import { dropOutcomesOfLostChildren, fetchOutcomes } from './outcomes';
import type { Ports } from './ports';
import { createQueue, type Queue } from './queue';
import { countLeft } from './queue-items';
import { createRegister, type RegisterActions } from './register';
import { createSpareIds } from './spare-ids';
import { createSync, type Sync } from './sync';
import { createTransfers, type Transfers } from './transfers';
import { createTurnUps, type TurnUps } from './turn-ups';

const DEVICE_ID = 'device-id';

/**
 * Everything that one phone or browser tab knows and does about sign-in and attendance. It starts
 * no timer and no request of its own: the app, or a simulation, decides when to call `sync`.
 */
export interface Device {
  account: Account;
  client: Client;
  clock: Clock;
  queue: Queue;
  offline: OfflineData;
  /** The offline data with what this device has added to it. */
  local: StoreApi<LocalCopy>;
  register: RegisterActions;
  turnUps: TurnUps;
  sync: Sync;
  transfers: Transfers;
  /** Reads the disk, with no network, and queues the taps that an earlier run left unsaved. */
  start(): Promise<void>;
  /** Catches up with what another tab has written. */
  reload(): Promise<void>;
  signIn(attempt: Omit<Verify, 'deviceId'>): Promise<void>;
  /** Needs no network, unless it is to end the account's other sessions too. */
  signOut(options?: { everywhere?: boolean }): Promise<void>;
}

export function createDevice(ports: Ports): Device {
  const { storage, transport } = ports;
  const account = createAccount(ports);
  const clock = createClock(ports);
  const queue = createQueue(ports);
  const offline = createOfflineData(ports);
  const client = createClient(ports, account, queue);
  const transfers = createTransfers(ports, { account, client, queue });
  const local = createLocalCopy(account, offline, queue);
  const spareIds = createSpareIds(ports, account, client);
  const parts = { account, client, clock, queue, offline, local };
  const sync = createSync(ports, {
    ...parts,
    transfers,
    async afterRefresh(userId, reply, isWanted) {
      await fetchOutcomes({ ...parts, storage }, userId, reply, isWanted);
      if (isWanted()) await dropOutcomesOfLostChildren(queue, offline.store.getState().hubs);
      if (isWanted()) await bestEffort(spareIds.refill());
    },
  });

  // The first listener, so no screen can see one user beside another's data.
  account.store.subscribe(({ user }, previous) => {
    if (user?.id === previous.user?.id) return;
    queue.setOwner(user?.id ?? null);
    offline.setOwner(user?.id ?? null);
  });

  /** The offline data comes first, since it holds the marks that have left the queue. */
  async function loadOwnData(): Promise<void> {
    await bestEffort(offline.reload());
    await bestEffort(queue.reload());
  }

  async function reload(): Promise<void> {
    await Promise.all([bestEffort(account.load()), bestEffort(clock.load())]);
    await loadOwnData();
  }

  /** It is kept out of the keychain, so that a reinstalled app counts as a new phone. */
  async function deviceId(): Promise<string> {
    const [stored] = await storage.read([DEVICE_ID]);
    if (stored) return stored;
    const id = clock.newId();
    await writeOverCaches(storage, [[DEVICE_ID, id]]);
    return id;
  }

  return {
    ...parts,
    register: createRegister(parts),
    turnUps: createTurnUps(parts, spareIds),
    sync,
    transfers,
    reload,

    async start() {
      await reload();
      if (queue.store.getState().unsaved.length) await bestEffort(queue.save());
      account.store.setState({ hydrated: true });
    },

    async signIn(attempt) {
      const body = { ...attempt, deviceId: await deviceId() };
      const reply = await client.call('POST /auth/verify', { body });
      if (!reply.token || !reply.user) throw new ApiError('offline');
      await account.signIn(reply);
      await loadOwnData();
      await bestEffort(queue.save());
    },

    async signOut({ everywhere = false } = {}) {
      const credentials = account.credentials();
      if (!credentials) return;
      if (everywhere) await client.call('POST /auth/sign-out', { body: { everywhere } });
      const { userId } = credentials;
      const unsynced = countLeft(queue.store.getState());
      await account.end(credentials, unsynced ? { reason: 'signed_out', userId, unsynced } : null);
      if (!everywhere)
        void bestEffort(
          transport({ ...requestTo('POST /auth/sign-out'), token: credentials.token }),
        );
    },
  };
}
