// The server's rules as docs/sync.md words them, stated again with none of the product's code.
import assert from 'node:assert/strict';

import { closeRequests, follows, isEntry, winnerAmong } from './rank';

const MINUTE = 60_000;
const DAY = 86_400_000;

export interface Sender {
  userId: string;
  deviceId: string;
  replacedAt?: number;
}

const colomboDay = (instant: number) => new Date(instant + 330 * MINUTE).toISOString().slice(0, 10);
const timesOf = ({ startsAt, endsAt }) => ({
  start: Date.parse(startsAt),
  end: Date.parse(endsAt),
});

export function createRules(
  planned,
  childIds: string[],
  enrolledIds: string[],
  coordinatorId: string,
  createdAt: number,
) {
  const sessions = planned.map((session) => ({ id: session.id, ...timesOf(session), createdAt }));
  const enrolled = new Set(enrolledIds);
  const history = new Map();
  /** What a child who was merged, or a class that was started twice, has become. */
  const successors = new Map<string, string>();
  const resolve = (id: string) => (successors.has(id) ? resolve(successors.get(id)) : id);
  /** By receipt, then by item: all that is decided on arrival, which no restore may change. */
  const receipts = new Map();
  const sessionOf = (item) => sessions.find(({ id }) => id === resolve(item.sessionId));
  const subjectOf = (item) => resolve(item.studentId ?? item.field ?? 'session');
  const itemsAbout = (sessionId: string, subject: string) =>
    [...history.values()].filter(
      (it) => resolve(it.sessionId) === sessionId && subjectOf(it) === subject,
    );
  const rivalsOf = (item) => itemsAbout(resolve(item.sessionId), subjectOf(item));

  function reasonToHold(item, session, sender: Sender, made: number) {
    const rivals = rivalsOf(item);
    const [before, after] = [winnerAmong(rivals), winnerAmong([...rivals, item])];
    const isMark = item.kind === 'mark';
    const isLockable = isMark && !(item.approved && item.userId === coordinatorId);
    const isListed =
      enrolled.has(subjectOf(item)) || [...rivals, item].some((it) => it.walkIn && !it.held);
    const overwrites = before && before.value !== after.value && before.source !== item.source;
    const reasons = {
      after_lock: isLockable && made - session.end > 7 * DAY,
      arrived_late: isLockable && item.arrivedAt - session.end > 30 * DAY,
      session_moved: isMark && Date.parse(item.clientMarkedAt) < session.movedAt,
      not_on_roster: isMark && !isListed,
      doubtful_clock: isMark && item.doubtful && !item.fill && after.value !== item.value,
      replaced_phone:
        (isEntry(item) || item.kind === 'session') &&
        sender.replacedAt !== undefined &&
        (made > sender.replacedAt || overwrites),
    };
    return Object.keys(reasons).find((reason) => reasons[reason]);
  }

  function startClass(item, sender: Sender, now: number, first) {
    const session = { id: item.sessionId, ...timesOf(item), createdAt: now };
    const { start, end } = session;
    const same = sessions
      .filter((it) => it.isOpenExtra)
      .sort((a, b) => a.start - b.start)
      .find(
        (it) =>
          Math.min(end, it.end) - Math.max(start, it.start) >=
          Math.min(end - start, it.end - it.start) / 2,
      );
    const isHeld = first ? first.held : madeAt(item, session, now) > sender.replacedAt;
    if (same) successors.set(session.id, same.id);
    else sessions.push({ ...session, isOpenExtra: !isHeld });
  }

  function isImpossible(item, session, now: number) {
    const stamp = Date.parse(item.clientMarkedAt);
    return (
      stamp - now > 5 * MINUTE ||
      (colomboDay(stamp) < colomboDay(session.start) && stamp < session.createdAt)
    );
  }
  const madeAt = (item, session, now: number) =>
    isImpossible(item, session, now) ? now : Date.parse(item.clientMarkedAt);

  function keep(item) {
    history.set(item.id, item);
    closeRequests(rivalsOf(item));
  }

  function store(sent, sender: Sender, now: number, deviceTime: string, first) {
    const session = sessionOf(sent);
    const clockMoved = Math.abs(Date.parse(deviceTime) + sent.clockOffsetMs - now) > 5 * MINUTE;
    const { userId, deviceId, replacedAt } = sender;
    const item = {
      ...sent,
      ...{ userId, deviceId, arrivedAt: now, source: `${userId} ${deviceId}` },
      value: sent.text ?? sent.mark ?? null,
      doubtful: clockMoved || isImpossible(sent, session, now),
    };
    item.held = reasonToHold(item, session, sender, madeAt(sent, session, now));
    const winner = winnerAmong(rivalsOf(item));
    if (replacedAt !== undefined && winner?.value === item.value) item.source = winner.source;
    keep({ ...item, ...first });
  }

  /** A restore can lose an item's class or child, until a colleague's phone brings it back. */
  function reasonToReject(item, batch) {
    if (!sessionOf(item)) return 'unknown_session';
    const adds = (it) => it.kind === 'newcomer' && it.studentId === item.studentId && sessionOf(it);
    const isKnown = !item.studentId || childIds.includes(item.studentId);
    if (!isKnown && ![...history.values(), ...batch.items].some(adds)) return 'unknown_student';
  }

  function resultOf(item, sender: Sender) {
    const { held, decision, kind, sessionId } = item;
    if (held) return { status: 'held', reason: held, ...(decision && { decision }) };
    if (kind === 'session' && successors.has(sessionId))
      return { status: 'applied', sessionId: resolve(sessionId) };
    const winner = winnerAmong(rivalsOf(item));
    const requests = rivalsOf(item).filter((it) => it.held && follows(item, it));
    const request = requests.find((it) => !requests.some((other) => follows(other, it)));
    const loses = isEntry(item)
      ? winner !== item
      : kind === 'withdrawal' && ['accepted', 'declined'].includes(request?.decision);
    if (!loses) return { status: 'applied' };
    return {
      status: 'superseded',
      ...(sender.replacedAt === undefined && { current: winner?.value ?? null }),
    };
  }

  return {
    sessions,
    history,
    enrolled,
    resolve,
    subjectOf,
    rivalsOf,
    standing: (sessionId: string, subject: string) =>
      winnerAmong(itemsAbout(sessionId, subject))?.value ?? null,

    /** The results that the server must give. */
    receive(batch, sender: Sender, now: number, receipt: string) {
      const firsts = new Map(batch.receipts?.flatMap(({ sealed }) => [...receipts.get(sealed)]));
      receipts.set(receipt, new Map());
      for (const item of batch.items) {
        if (item.kind === 'session' && !history.has(item.id))
          startClass(item, sender, now, firsts.get(item.id));
      }
      return batch.items.map((item) => {
        assert.ok(!item.resent || firsts.has(item.id), 'sent again without its receipt');
        const reason = reasonToReject(item, batch);
        if (reason) return { status: 'rejected', reason };
        if (!history.has(item.id)) store(item, sender, now, batch.deviceTime, firsts.get(item.id));
        const { held, doubtful, arrivedAt, source } = history.get(item.id);
        receipts.get(receipt).set(item.id, { held, doubtful, arrivedAt, source });
        return resultOf(history.get(item.id), sender);
      });
    },

    /** Returns the function that winds everything back to this moment. */
    backUp() {
      const backup = structuredClone({ sessions, enrolled, history, successors });
      return () => {
        const copy = structuredClone(backup);
        sessions.splice(0, Infinity, ...copy.sessions);
        for (const part of [enrolled, history, successors]) part.clear();
        for (const id of copy.enrolled) enrolled.add(id);
        for (const entry of copy.history) history.set(...entry);
        for (const entry of copy.successors) successors.set(...entry);
      };
    },

    /** Takes in a tap that the server wrote for a coordinator, as its history shows it. */
    adopt({ id, kind, sessionId, studentId, field, mark, text, clientMarkedAt, syncedAt }) {
      const value = text ?? mark;
      keep({
        ...{ id, kind, sessionId, studentId, field, value, clientMarkedAt, doubtful: false },
        ...{ userId: coordinatorId, source: 'desk', arrivedAt: Date.parse(syncedAt) },
        walkIn: value !== null && !enrolled.has(studentId),
      });
    },

    merge(duplicateId: string, keptId: string) {
      successors.set(duplicateId, keptId);
      if (enrolled.delete(duplicateId)) enrolled.add(keptId);
      for (const { id } of sessions) closeRequests(itemsAbout(id, keptId));
    },
  };
}

export type Rules = ReturnType<typeof createRules>;
