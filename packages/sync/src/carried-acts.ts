// Each hub's log of the acts that a restore must not undo. The device cannot read it.
import type { HubDetails, OfflineReply } from '@makerspace/domain/attendance/offline-schemas';
import { ACTS_PER_REPORT, childTag } from '@makerspace/domain/recovery/rules';
import type { CarriedAct } from '@makerspace/domain/recovery/schemas';

import { ApiError } from './api-error';
import type { Client } from './client';
import { readJson } from './json';
import type { OutboxItem } from './kinds/index';
import type { Storage, StoredRecord } from './ports';
import type { Queue } from './queue';
import { idsOf } from './queue-items';
import { forgetSent } from './sent-items';
import { ACTS_SHELF, keyOf, placeOf, rewriteShelf } from './shelf';

const PROGRESS = 'acts-read';

interface HubProgress {
  /** The epoch to which the device has nothing to report. */
  epoch: string;
  /** Who last read the log here. */
  userId: string;
  after?: string;
  lastAct?: number;
}

type Progress = Record<string, HubProgress>;

export interface CarriedActs {
  /** Call it before the offline copy is replaced, with the hubs that it holds. */
  noteHubs(reply: OfflineReply, held: HubDetails[]): Promise<void>;
  /** Reports to a restored server, resolving with true, and fetches what is new. Usually neither. */
  exchange(reply: OfflineReply): Promise<boolean>;
}

interface Parts {
  storage: Storage;
  client: Client;
  queue: Queue;
}

/** At least one, since a device with an empty log reports too. */
function pagesOf<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ACTS_PER_REPORT) || 1 }, (_, index) =>
    items.slice(index * ACTS_PER_REPORT, (index + 1) * ACTS_PER_REPORT),
  );
}

/** A device with no room for the log still syncs, and tries again at its next refresh. */
function unlessDiskIsFull(error: unknown): void {
  if (error instanceof ApiError) throw error;
}

async function readProgress(storage: Storage): Promise<Progress> {
  return (await readJson<Progress>(storage, PROGRESS)) ?? {};
}

export async function carriesActs(storage: Storage, userId: string): Promise<boolean> {
  return Object.values(await readProgress(storage)).some((held) => held.userId === userId);
}

export function carriedActs(parts: Parts, userId: string, isWanted: () => boolean): CarriedActs {
  const { storage, client, queue } = parts;
  const keysOf = (hubId: string): Promise<string[]> => storage.keys(`${ACTS_SHELF}${hubId}/`);

  async function setProgress(hubId: string, next?: HubProgress): Promise<void> {
    await storage.write([
      [PROGRESS, JSON.stringify({ ...(await readProgress(storage)), [hubId]: next })],
    ]);
  }

  /** False if the restored server does not know the user at this hub, so the log has to wait. */
  async function report(id: string): Promise<boolean> {
    const sealed = new Set<string>();
    for (const key of await keysOf(id))
      for (const act of (await readJson<CarriedAct[]>(storage, key)) ?? []) sealed.add(act.sealed);
    const pages = pagesOf([...sealed]);
    try {
      for (const [index, page] of pages.entries()) {
        const body = { sealed: page, isLast: index === pages.length - 1 };
        await client.call('POST /hubs/:id/acts', { params: { id }, body });
      }
      return true;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'not_found') return false;
      throw error;
    }
  }

  async function forgetErased(acts: CarriedAct[]): Promise<void> {
    const tags = new Set(acts.filter((act) => act.isErasure).map((act) => act.about));
    if (!tags.size) return;
    const verdicts: Record<string, boolean> = {};
    const isGone = (item: OutboxItem): boolean =>
      'studentId' in item && (verdicts[item.studentId] ??= tags.has(childTag(item.studentId)));
    await forgetSent(storage, isGone);
    await rewriteShelf<CarriedAct[]>(storage, ACTS_SHELF, (page) =>
      page.filter((act) => act.isErasure || !tags.has(act.about)),
    );
    if (!isWanted()) return;
    const { items, outcomes } = queue.store.getState();
    await Promise.all([
      queue.discard(idsOf(items.filter((item) => item.resent && isGone(item)))),
      queue.dismiss(idsOf(outcomes.map(({ item }) => item).filter(isGone))),
    ]);
  }

  async function fetchNew(id: string, reply: OfflineReply, after?: string): Promise<void> {
    const { epoch = '', serverTime } = reply;
    const { items, cursor, lastAct } = await client.call('GET /hubs/:id/acts', {
      params: { id },
      query: { after },
    });
    await forgetErased(items);
    const place = { owner: id, epoch, keptAt: Date.parse(serverTime) };
    const records = pagesOf(items).map((page, index): StoredRecord => [
      keyOf(ACTS_SHELF, { ...place, id: `${cursor}-${index}` }),
      JSON.stringify(page),
    ]);
    if (items.length) await storage.write(records);
    // The server's log now has all that was handed back.
    await storage.remove((await keysOf(id)).filter((key) => placeOf(key).epoch !== epoch));
    await setProgress(id, { epoch, userId, after: cursor, lastAct });
  }

  return {
    async noteHubs({ hubs, epoch = '' }, held) {
      const progress = await readProgress(storage);
      // A device that is new to a hub has seen nothing, and must not pass for one that has.
      for (const { hubId } of hubs.filter((it) => !progress[it.hubId])) {
        const isNew = !held.some(({ hub }) => hub.id === hubId);
        await setProgress(hubId, { userId, epoch: isNew ? epoch : '' });
      }
    },

    async exchange(reply) {
      let hasReported = false;
      for (const [hubId, held] of Object.entries(await readProgress(storage))) {
        const update = reply.hubs.find((it) => it.hubId === hubId);
        if (!isWanted() || (!update && held.userId !== userId)) continue;
        const isRestored = held.epoch !== (reply.epoch ?? '');
        if (isRestored && !(await report(hubId))) continue;
        hasReported ||= isRestored;
        if (!update) {
          await storage.remove(await keysOf(hubId));
          await setProgress(hubId, undefined);
        } else if (isRestored || held.lastAct !== update.lastAct) {
          await fetchNew(hubId, reply, held.after).catch(unlessDiskIsFull);
        }
      }
      return hasReported;
    },
  };
}
