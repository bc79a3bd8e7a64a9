import assert from 'node:assert/strict';

import type { Device } from '@makerspace/sync/create-device';
import { rowsOf } from '@makerspace/sync/register-rows';

import type { Handset } from './handset';

export const userOf = (tab: Device) => tab.account.store.getState().user?.id;

export function queueOf(tab: Device) {
  const { items, unsaved } = tab.queue.store.getState();
  return [...items, ...unsaved];
}

export const rowsOn = (tab: Device, sessionId: string) =>
  rowsOf(tab.local.getState(), tab.queue.store.getState(), sessionId);

/** What users did and were told, which is what the product has to answer for. */
export function createTapLog() {
  /** Who made each item that reached a disk, whether or not its tap lived to be confirmed. */
  const makers = new Map<string, string>();
  const confirmed = new Map<string, { item; handset: Handset; userId: string; saved: boolean }>();

  return {
    makers,
    confirmed,

    /** Until it is saved, a row is a draft, which its maker's next tap on that row may replace. */
    retap(handset: Handset, tab: Device, sessionId: string, subjects: string[]) {
      const current = (id: string) => tab.local.getState().mergedInto[id] ?? id;
      for (const [id, { item, ...tap }] of confirmed) {
        const isOwnDraft = !tap.saved && tap.handset === handset && tap.userId === userOf(tab);
        const isHere =
          current(item.sessionId) === sessionId &&
          subjects.includes(current(item.studentId ?? item.field));
        if (isOwnDraft && isHere && item.kind !== 'newcomer') confirmed.delete(id);
      }
    },

    save(tab: Device) {
      for (const { id } of tab.queue.store.getState().items) {
        if (confirmed.has(id)) confirmed.get(id).saved = true;
      }
    },

    confirm(handset: Handset, userId: string, items) {
      for (const item of items) confirmed.set(item.id, { item, handset, userId, saved: false });
    },

    /** Credits the items that are new on a disk to whoever has just been tapping. */
    credit(handset: Handset, userId: string) {
      for (const value of handset.disk.records.values()) {
        const id = /^\{"id":"([^"]+)".*"clientMarkedAt"/.exec(value)?.[1];
        if (id && !makers.has(id)) makers.set(id, userId);
      }
    },

    checkOwnership(tab: Device) {
      for (const { id } of queueOf(tab))
        assert.equal(makers.get(id), userOf(tab), "shows another user's item");
    },
  };
}
