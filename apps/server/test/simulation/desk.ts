import assert from 'node:assert/strict';

import { DAY_MS, toIso } from '@makerspace/domain/time';

import { isEntry, waits } from './rank';
import type { Stage } from './stage';

const BEST_FIRST = ['present', 'late', 'excused', 'absent', null];

/** What a coordinator does at a desk with a sound connection, while the phones are out. */
export function createDesk({ server, world, rules, random }: Stage) {
  const { coordinator, hub } = world;

  const historyOf = async (sessionId: string) =>
    (await coordinator.ok('GET', `/sessions/${sessionId}/attendance/history`)).items;

  async function adoptFreshTaps(sessionId: string) {
    for (const entry of await historyOf(sessionId))
      if (!rules.history.has(entry.id)) rules.adopt(entry);
  }

  /** In the order in which the server came to know them. */
  function children(): string[] {
    const newcomers = [...rules.history.values()].filter(({ kind }) => kind === 'newcomer');
    const ids = [...world.students.map(({ id }) => id), ...newcomers.map((it) => it.studentId)];
    return ids.filter((id) => rules.resolve(id) === id);
  }

  return {
    historyOf,
    children,

    /** Sometimes from a stale screen, about an item that no longer waits. */
    async decide() {
      const held = [...rules.history.values()].filter((item) => item.held);
      const item = random.pick(random.chance(80) ? held.filter(waits) : held);
      if (!item) return;
      const [isNew, decision] = [waits(item), random.pick(['accepted', 'declined'])];
      item.decision ??= decision;
      assert.deepEqual(
        await coordinator.ok('POST', `/hubs/${hub.id}/held-marks/decision`, {
          itemIds: [item.id],
          decision,
        }),
        { decided: Number(isNew), results: [{ id: item.id, decision: item.decision }] },
      );
      if (!isNew || decision === 'declined') return;
      const session = rules.sessions.find(({ id }) => id === rules.resolve(item.sessionId));
      if (session.isOpenExtra === false) session.isOpenExtra = true;
      await adoptFreshTaps(session.id);
      if (isEntry(item))
        assert.equal(
          rules.standing(session.id, rules.subjectOf(item)),
          item.value,
          'accepted in vain',
        );
    },

    async merge() {
      const ids = children();
      if (ids.length < 3) return;
      const pair = [random.chance(50) ? ids.pop() : random.take(ids), random.take(ids)];
      const better = rules.sessions.map(({ id }) =>
        BEST_FIRST.find((mark) => pair.some((child) => rules.standing(id, child) === mark)),
      );
      await coordinator.ok('POST', `/students/${pair[0]}/merge`, { intoId: pair[1] });
      rules.merge(pair[0], pair[1]);
      for (const [index, { id }] of rules.sessions.entries()) {
        if (better[index] && rules.standing(id, pair[1]) !== better[index])
          await adoptFreshTaps(id);
        assert.equal(rules.standing(id, pair[1]), better[index], 'a merge lost a mark');
      }
    },

    async move() {
      const [session] = rules.sessions;
      const [start, end] = [session.start - DAY_MS, session.end - DAY_MS];
      await coordinator.ok('PATCH', `/sessions/${session.id}`, {
        startsAt: toIso(start),
        endsAt: toIso(end),
      });
      Object.assign(session, { start, end, movedAt: server.clock.now() });
    },
  };
}

export type Desk = ReturnType<typeof createDesk>;
