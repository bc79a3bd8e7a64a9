import type { OfflineReply } from '@makerspace/domain/attendance/offline-schemas';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account, Credentials } from './account';
import { ApiError, isNetworkFailure } from './api-error';
import { bestEffort } from './best-effort';
import { carriedActs, carriesActs } from './carried-acts';
import type { Client } from './client';
import type { Clock } from './clock';
import type { OfflineData } from './offline-data';
import type { Ports } from './ports';
import { createQueue, type Queue } from './queue';
import { countLeft } from './queue-items';
import { readyForBatch } from './queue-order';
import { createSender } from './sender';
import { type SentItems, sentItems } from './sent-items';
import { dropExpired, SENT_SHELF } from './shelf';
import type { Transfers } from './transfers';

/** After a restore, a colleague's device may yet bring back the class or child that these lacked. */
const MAY_FIT_LATER = ['unknown_session', 'unknown_student'];

export interface SyncState {
  isRunning: boolean;
  /** Why the last run fell short, or null if it did not. */
  error: ApiError | null;
  /** How many items a restored server lacks, that a full disk keeps out of the queue. */
  owed: number;
}

/**
 * One run happens at a time. None of these rejects: a failure is left in the store. Each ends by
 * starting the transfers, and does not wait for them.
 */
export interface Sync {
  store: StoreApi<SyncState>;
  /** Sends the queue. */
  send(): Promise<void>;
  /** Sends the queue, then refreshes the offline data. */
  sync(): Promise<void>;
  /** As `sync`, and beside the refresh it checks the account and its phone. */
  check(): Promise<void>;
  /** Does whatever an earlier run left undone, and makes no request if there is nothing. */
  catchUp(): Promise<void>;
}

interface Parts {
  account: Account;
  client: Client;
  clock: Clock;
  queue: Queue;
  offline: OfflineData;
  transfers: Transfers;
  /** Runs inside the lock. If it fails, the refresh stays due. */
  afterRefresh(userId: string, reply: OfflineReply, isWanted: () => boolean): Promise<void>;
}

export function createSync(ports: Ports, parts: Parts): Sync {
  const { account, client, clock, queue, offline, transfers } = parts;
  const { storage } = ports;
  const store = createStore<SyncState>(() => ({ isRunning: false, error: null, owed: 0 }));
  const send = createSender(ports, clock);
  const due = { check: false, refresh: false };
  let waiting: Promise<void> | null = null;

  const isCurrent = ({ token }: Credentials): boolean => account.credentials()?.token === token;

  const hubIds = (): string[] => account.store.getState().user?.hubIds ?? [];

  const sentBy = (credentials: Credentials): SentItems =>
    sentItems(storage, {
      userId: credentials.userId,
      queue,
      isWanted: () => isCurrent(credentials),
      copy: offline.store.getState,
      onOwed: (owed) => owed !== store.getState().owed && store.setState({ owed }),
    });

  async function sendOwn(credentials: Credentials): Promise<void> {
    await bestEffort(offline.reload());
    await queue.reload();
    await send({
      queue,
      token: credentials.token,
      sent: sentBy(credentials),
      isWanted: () => isCurrent(credentials),
      onStored: offline.acknowledge,
    }).catch(async (error: unknown) => {
      if (error instanceof ApiError) await client.signOutIfRefused(error, credentials);
      throw error;
    });
  }

  /** A replaced phone keeps its token for as long as it has something to send with it. */
  async function sendReplaced(credentials: Credentials): Promise<void> {
    const left = createQueue(ports);
    left.setOwner(credentials.userId);
    await left.reload();
    await left.save();
    const isRefused = await send({
      queue: left,
      token: credentials.token,
      sent: sentItems(storage, { userId: credentials.userId, queue: left, isWanted: () => true }),
      isWanted: () => true,
    }).then(
      () => false,
      (error: unknown) => error instanceof ApiError && error.status === 401,
    );
    if (isRefused || !readyForBatch(left.store.getState()).length)
      await account.forgetToken(credentials);
    await account.setUnsynced(credentials.userId, countLeft(left.store.getState()));
  }

  async function checkAccount(credentials: Credentials): Promise<void> {
    const user = await client.call('GET /me');
    if (user.id !== credentials.userId) throw new ApiError('offline');
    if (isCurrent(credentials)) await account.setUser(user);
  }

  /** Former staff go on asking while they keep anything, since it may be needed or be due to go. */
  async function isWorthAsking(userId: string): Promise<boolean> {
    if (hubIds().length) return true;
    return (await storage.keys(SENT_SHELF)).length > 0 || carriesActs(storage, userId);
  }

  async function retryMisfits({ epoch, hubs }: OfflineReply): Promise<boolean> {
    const isDue =
      !!epoch &&
      hubs.some(
        (it) => it.details || it.changed?.students.length || it.sessions.some(({ extra }) => extra),
      ) &&
      Object.values(queue.store.getState().failures).some((it) =>
        MAY_FIT_LATER.includes(it.lastError),
      );
    if (isDue) await queue.retryRejected(MAY_FIT_LATER);
    return isDue;
  }

  /** It shares the send's lock, so its reply is never older than an acknowledgement. */
  async function refresh(credentials: Credentials): Promise<void> {
    const { cursors, hubs } = offline.store.getState();
    const { userId } = credentials;
    const isWanted = (): boolean => isCurrent(credentials);
    if (!(await isWorthAsking(userId)))
      return hubs.length ? offline.apply([], clock.now()) : undefined;
    const sentAt = ports.deviceTime();
    const reply = await client.call('GET /offline', {
      query: { cursors: Object.values(cursors).join(',') },
    });
    const serverTime = Date.parse(reply.serverTime);
    if (!Array.isArray(reply.hubs) || isNaN(serverTime)) throw new ApiError('offline');
    await clock.hear(serverTime, sentAt);
    if (!isWanted()) return;

    // What a restored server lacks is queued before its copy replaces the one that shows it.
    const acts = carriedActs({ storage, client, queue }, userId, isWanted);
    await bestEffort(acts.noteHubs(reply, hubs));
    const isResending = await sentBy(credentials).requeue(reply);
    const isRetrying = isWanted() && (await retryMisfits(reply));
    if (isWanted()) await offline.apply(reply.hubs, serverTime);
    if (isWanted() && (isResending || isRetrying)) await sendOwn(credentials);
    due.refresh ||= isResending;
    if (await acts.exchange(reply)) due.refresh = true;
    if (isWanted()) await parts.afterRefresh(userId, reply, isWanted);
    if (store.getState().owed) throw new ApiError('storage_failed');
    await bestEffort(dropExpired(storage, serverTime));
  }

  /** A step that fails stays due. */
  async function attempt(
    step: keyof typeof due,
    credentials: Credentials,
    work: (credentials: Credentials) => Promise<void>,
  ): Promise<void> {
    if (!due[step] || !isCurrent(credentials)) return;
    due[step] = false;
    await work(credentials).catch((error: unknown) => {
      due[step] = true;
      throw error;
    });
  }

  async function syncOwn(credentials: Credentials): Promise<void> {
    let sendFailure: unknown;
    await sendOwn(credentials).catch((error: unknown) => {
      // More requests on a dead link would only delay the next try, unless there are no rosters.
      const hasRosters = offline.store.getState().refreshedAt !== null;
      if (isNetworkFailure(error) && hasRosters) throw error;
      sendFailure = error;
    });
    const hubsBefore = hubIds().join();
    const steps = [
      attempt('check', credentials, checkAccount),
      attempt('refresh', credentials, refresh),
    ];
    // Both must end inside the lock, even if one fails first.
    await Promise.allSettled(steps);
    await Promise.all(steps);
    due.refresh ||= hubIds().join() !== hubsBefore;
    await attempt('refresh', credentials, refresh);
    if (sendFailure) throw sendFailure;
  }

  async function runOnce(): Promise<void> {
    waiting = null;
    store.setState({ isRunning: true });
    const credentials = account.credentials();
    let error: ApiError | null = null;
    try {
      if (credentials) await syncOwn(credentials);
    } catch (failure) {
      error = failure instanceof ApiError ? failure : new ApiError('unknown');
    }
    for (const replaced of await account.replacedCredentials().catch(() => []))
      await bestEffort(sendReplaced(replaced));
    store.setState({
      isRunning: false,
      error: credentials && isCurrent(credentials) ? error : null,
    });
    void transfers.run();
  }

  /** Calls that come while a run is waiting for its turn share that run. */
  function run(steps: Partial<typeof due>): Promise<void> {
    Object.assign(due, steps);
    return (waiting ??= ports.lock('sync', runOnce));
  }

  return {
    store,
    send: () => run({}),
    sync: () => run({ refresh: true }),
    check: () => run({ check: true, refresh: true }),
    catchUp: () => run(readyForBatch(queue.store.getState()).length ? { refresh: true } : {}),
  };
}
