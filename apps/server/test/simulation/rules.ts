// The server's rules as docs/sync.md words them, stated again with none of the product's code.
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

  function startClass(item, sender: Sender, now: number) {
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
    if (same) successors.set(session.id, same.id);
    else
      sessions.push({ ...session, isOpenExtra: !(madeAt(item, session, now) > sender.replacedAt) });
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

  function store(sent, sender: Sender, now: number, deviceTime: string) {
    if (sent.kind === 'session') startClass(sent, sender, now);
    const session = sessions.find(({ id }) => id === resolve(sent.sessionId));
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
    keep(item);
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
    receive: (batch, sender: Sender, now: number) =>
      batch.items.map((item) => {
        if (!history.has(item.id)) store(item, sender, now, batch.deviceTime);
        return resultOf(history.get(item.id), sender);
      }),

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
