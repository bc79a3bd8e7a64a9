import assert from 'node:assert/strict';

import { MARKS } from '@makerspace/domain/attendance/marks';
import { HOUR_MS, MINUTE_MS } from '@makerspace/domain/time';
import type { Device } from '@makerspace/sync/create-device';
import { findSession } from '@makerspace/sync/offline-data';
import { isAsking } from '@makerspace/sync/register-rows';

import type { Handset } from './handset';
import { attempt, type Stage } from './stage';
import { queueOf, rowsOn, userOf } from './taps';

/** What staff do in a register. Each gesture checks that the screen then shows it. */
export function createHands({ world, random, rules, log }: Stage) {
  // The server's ids differ from run to run, so choices are made in the order of creation.
  const sessionIds: string[] = rules.sessions.map(({ id }) => id);
  const childIds: string[] = world.students.map(({ id }) => id);
  const lastFills = new Map<Device, { userId: string; items }>();

  const pickSession = (tab: Device) =>
    random.pick(sessionIds.filter((id) => findSession(tab.local.getState(), id)));

  function pickChild(tab: Device) {
    const known = tab.local.getState().hubs.flatMap(({ students }) => students);
    return random.pick(childIds.filter((id) => known.some((student) => student.id === id)));
  }

  /** Logs what a gesture on these rows put in the queue. Undefined unless it was confirmed. */
  async function perform(
    handset: Handset,
    tab: Device,
    work,
    sessionId = '',
    subjects: string[] = [],
  ) {
    const userId = userOf(tab);
    if (!userId || handset.tabs.length === 0) return;
    const earlier = new Set(log.makers.keys());
    const result = await attempt(work());
    log.credit(handset, userId);
    if (result || handset.tabs.length === 0) log.retap(handset, tab, sessionId, subjects);
    if (result)
      log.confirm(
        handset,
        userId,
        queueOf(tab).filter(({ id }) => !earlier.has(id)),
      );
    return result;
  }

  async function tap(handset: Handset, tab: Device, id = pickSession(tab), child = pickChild(tab)) {
    if (!id || !child) return;
    const isNote = random.chance(20);
    const subject = isNote ? 'homework' : child;
    const value = isNote ? `Page ${random.below(3)}` : random.pick([...MARKS, null]);
    const work = () => tab.register[isNote ? 'writeNote' : 'mark'](id, subject, value);
    if (await perform(handset, tab, work, id, [subject])) {
      assert.equal(rowsOn(tab, id)[subject]?.value ?? null, value, 'the tap is not shown');
    }
  }

  async function fill(handset: Handset, tab: Device) {
    const id = pickSession(tab);
    const items =
      id &&
      (await perform(handset, tab, () =>
        tab.register.fill(id, random.pick(['present', 'absent'])),
      ));
    if (!items?.length) return;
    lastFills.set(tab, { userId: userOf(tab), items });
    const rows = rowsOn(tab, id);
    const copy = tab.local.getState();
    for (const child of findSession(copy, id).roster) {
      const row = rows[copy.mergedInto[child] ?? child];
      assert.ok(row && (row.value || isAsking(row)), 'a fill left a child unmarked');
    }
  }

  async function undoFill(handset: Handset, tab: Device) {
    const { userId, items } = lastFills.get(tab) ?? {};
    lastFills.delete(tab);
    if (!items || userId !== userOf(tab)) return;
    const [{ sessionId }] = items;
    const children = items.map(({ studentId }) => studentId);
    await perform(handset, tab, () => tab.register.undoFill(sessionId, items), sessionId, children);
  }

  async function withdraw(handset: Handset, tab: Device) {
    for (const id of sessionIds) {
      const rows = rowsOn(tab, id);
      const child = childIds.find((it) => rows[it] && isAsking(rows[it]));
      if (
        !child ||
        !(await perform(handset, tab, () => tab.register.withdraw(id, child), id, [child]))
      )
        continue;
      return save(handset, tab);
    }
  }

  /** Of the three times, the first two make the same class. */
  async function startClass(handset: Handset, tab: Device) {
    if (tab.local.getState().hubs.length === 0) return;
    const startsAt = Date.parse(world.session.endsAt) + random.pick([0, 15, 180]) * MINUTE_MS;
    const extra = { courseId: world.course.id, startsAt, endsAt: startsAt + HOUR_MS };
    const id = await perform(handset, tab, () => tab.turnUps.startClass(extra));
    if (!id) return;
    if (!sessionIds.includes(id)) sessionIds.push(id);
    await tap(handset, tab, id);
  }

  async function addNewcomer(handset: Handset, tab: Device) {
    const id = pickSession(tab);
    const child = id && (await perform(handset, tab, () => tab.turnUps.addNewcomer(id, 'present')));
    if (!child) return;
    childIds.push(child.id);
    assert.ok(
      findSession(tab.local.getState(), id).roster.includes(child.id),
      'the newcomer is not listed',
    );
  }

  /** Saves, and most often sends the corrections too. */
  async function save(handset: Handset, tab: Device) {
    const drafts = random.chance(80)
      ? tab.queue.store.getState().unsaved.filter((it) => it.isDraft)
      : [];
    for (const id of new Set(drafts.map((item) => item.sessionId)))
      await attempt(tab.queue.release(id));
    if (await attempt(tab.queue.save().then(() => true))) log.save(tab);
    void tab.sync.sync();
  }

  return { tap, fill, undoFill, withdraw, startClass, addNewcomer, save };
}
