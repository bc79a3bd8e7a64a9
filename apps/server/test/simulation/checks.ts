import assert from 'node:assert/strict';

import type { Device } from '@makerspace/sync/create-device';

import type { Desk } from './desk';
import type { Handset } from './handset';
import { follows, isEntry, isUndo, waits, winnerAmong } from './rank';
import { attempt, type Stage } from './stage';
import { queueOf, rowsOn, userOf } from './taps';

const idsOf = (items) => items.map(({ id }) => id).sort();

/** Once the faults have stopped, holds the phones and the server to the rules. */
export async function checkTheEnd(stage: Stage, desk: Desk, { wasRestored }): Promise<string[]> {
  const { world, users, rules, handsets, log, drain, signIn } = stage;
  const reached: string[] = [];

  async function sendAll(tab: Device) {
    for (const { sessionId } of tab.queue.store.getState().unsaved)
      await attempt(tab.queue.release(sessionId));
    void tab.sync.check();
    await drain();
  }

  function checkShown(tab: Device) {
    for (const { id, roster } of tab.local.getState().sessions) {
      const [rows, children] = [rowsOn(tab, id), desk.children()];
      for (const subject of [...children, 'homework']) {
        assert.equal(rows[subject]?.value ?? null, rules.standing(id, subject), 'diverged');
      }
      const listed = children.filter((it) => rules.enrolled.has(it) || rules.standing(id, it));
      assert.deepEqual(roster.toSorted(), listed.sort(), 'the roster differs');
    }
  }

  /** What has to be said about a user's last word on a child or note, if anything. */
  function newsOf(item) {
    const rivals = rules.rivalsOf(item);
    const own = rivals.filter(
      (it) => it !== item && it.userId === item.userId && it.kind !== 'newcomer',
    );
    if (!isEntry(item) || isUndo(item) || !own.every((other) => follows(item, other))) return;
    if (waits(item)) return 'held';
    if (item.held && item.decision !== 'accepted')
      return item.decision === 'declined' && 'declined';
    const { value } = winnerAmong(rivals);
    return value === item.value ? item.decision : `lost to ${value}`;
  }

  function checkTold(handset: Handset, tab: Device) {
    const told = new Map();
    for (const { item, result } of tab.queue.store.getState().outcomes) {
      const stored = rules.history.get(item.id);
      const news =
        result.status === 'held' ? (result.decision ?? 'held') : `lost to ${result.current}`;
      if (isEntry(stored))
        assert.equal(news === 'held', waits(stored), 'says that it waits, and it does not');
      told.set(item.id, news);
    }
    const deviceId = handset.disk.records.get('device-id');
    for (const item of rules.history.values()) {
      const news = item.userId === userOf(tab) && item.deviceId === deviceId && newsOf(item);
      if (!news) continue;
      assert.equal(told.get(item.id), news, `not told: ${JSON.stringify(item)}`);
      reached.push(`told ${news.split(' ')[0]}`);
    }
  }

  /** Each user returns to each handset that they have used. */
  async function revisit(check: (handset: Handset, tab: Device) => unknown) {
    for (const handset of handsets) {
      const [tab] = handset.tabs;
      const hasUsed = ({ id }) =>
        [...handset.disk.records.keys()].some((key) => key.includes(id)) ||
        [...log.confirmed.values()].some((tap) => tap.handset === handset && tap.userId === id);
      for (const user of users.filter(hasUsed)) {
        await signIn(handset, tab, user);
        await check(handset, tab);
      }
    }
  }

  // An item may need a colleague's newcomer, who may need a third person's class.
  for (let round = 0; wasRestored && round < 3; round++) await revisit((_, tab) => sendAll(tab));

  const tabs = handsets.flatMap((handset) => handset.tabs);
  for (const tab of [...tabs, ...tabs]) await sendAll(tab);
  tabs.filter(userOf).forEach(checkShown);

  await revisit(async (handset, tab) => {
    const visible = idsOf(queueOf(tab));
    for (const [id, tap] of log.confirmed) {
      const isOwn = tap.handset === handset && tap.userId === userOf(tab);
      assert.ok(!isOwn || rules.history.has(id) || visible.includes(id), 'a confirmed tap is lost');
    }
    if (visible.length > 0) await sendAll(tab);
    assert.deepEqual(queueOf(tab), [], 'the queue does not empty');
  });

  await revisit(async (handset, tab) => {
    await sendAll(tab);
    checkShown(tab);
    checkTold(handset, tab);
  });

  const stored = [];
  for (const { id } of rules.sessions) stored.push(...(await desk.historyOf(id)));
  assert.deepEqual(idsOf(stored), [...rules.history.keys()].sort());
  for (const { id, markedBy } of stored) {
    assert.equal(markedBy, log.makers.get(id) ?? world.coordinator.id, 'credited to another user');
  }
  for (const id of log.confirmed.keys())
    assert.ok(rules.history.has(id), 'a confirmed tap never arrived');
  const { held } = await world.coordinator.ok('GET', `/hubs/${world.hub.id}/reviews`);
  assert.equal(held, [...rules.history.values()].filter(waits).length, 'the wrong items wait');

  for (const item of rules.history.values()) {
    const flags = {
      'walk-in': item.walkIn,
      undo: isUndo(item),
      clear: item.mark === null && !item.fill,
      approved: item.approved,
      'sent again': item.resent,
      'held again': item.resent && item.held,
      'same class': rules.resolve(item.sessionId) !== item.sessionId,
      merged: item.studentId && rules.resolve(item.studentId) !== item.studentId,
    };
    reached.push(
      item.kind,
      item.held,
      item.decision,
      ...Object.keys(flags).filter((it) => flags[it]),
    );
  }
  return reached;
}
