// The server's rules as docs/sync.md words them, stated again with none of the product's code.
const MINUTE = 60_000;
const DAY = 86_400_000;

export interface Sender {
  userId: string;
  deviceId: string;
  replacedAt?: number;
}

const colomboDay = (instant: number) => new Date(instant + 330 * MINUTE).toISOString().slice(0, 10);
export const targetOf = (item) => `${item.sessionId} ${item.studentId ?? item.field}`;
export const valueOf = (item) => (item.kind === 'mark' ? item.mark : item.text);
/** Sorts as text: a tap, then a sound stamp, then the time, then the id. */
const rankOf = (item) =>
  [item.fill ? 0 : 1, item.doubtful ? 0 : 1, item.clientMarkedAt, item.id].join();

export function createRules(
  sessions: { id: string; startsAt: string; endsAt: string }[],
  createdAt: number,
) {
  const history = new Map();
  /** Whose device last gave each target its value. */
  const sources = new Map<string, string>();

  function winnerOf(target: string) {
    const rivals = [...history.values()].filter((it) => targetOf(it) === target && !it.held);
    return rivals.sort((a, b) => (rankOf(a) < rankOf(b) ? 1 : -1))[0];
  }

  function store(sent, sender: Sender, now: number, deviceTime: string) {
    const session = sessions.find(({ id }) => id === sent.sessionId);
    const [stamp, end] = [Date.parse(sent.clientMarkedAt), Date.parse(session.endsAt)];
    const inFuture = stamp - now > 5 * MINUTE;
    const tooEarly =
      colomboDay(stamp) < colomboDay(Date.parse(session.startsAt)) && stamp < createdAt;
    const clockMoved = Math.abs(Date.parse(deviceTime) + sent.clockOffsetMs - now) > 5 * MINUTE;
    const item = { ...sent, markedBy: sender.userId, doubtful: inFuture || tooEarly || clockMoved };

    const made = inFuture || tooEarly ? now : stamp;
    const target = targetOf(item);
    const rival = winnerOf(target);
    const loses = rival && rankOf(rival) > rankOf(item);
    const differs = rival && valueOf(rival) !== valueOf(item);
    const source = `${sender.userId} ${sender.deviceId}`;
    const replaced = sender.replacedAt !== undefined;
    const isMark = item.kind === 'mark';
    item.held = [
      isMark && made - end > 7 * DAY,
      isMark && now - end > 30 * DAY,
      isMark && item.doubtful && !item.fill && loses && differs,
      replaced && made > sender.replacedAt,
      replaced && differs && !loses && sources.get(target) !== source,
    ].some(Boolean);
    history.set(item.id, item);
    if (!item.held && !loses && !(replaced && rival)) sources.set(target, source);
  }

  return {
    history,
    standing: (target: string) => {
      const winner = winnerOf(target);
      return winner ? valueOf(winner) : null;
    },
    /** The results that the server must give, less the reasons. */
    receive: (batch, sender: Sender, now: number) =>
      batch.items.map((item) => {
        if (!history.has(item.id)) store(item, sender, now, batch.deviceTime);
        if (history.get(item.id).held) return { status: 'held' };
        const winner = winnerOf(targetOf(item));
        if (winner.id === item.id) return { status: 'applied' };
        const told = sender.replacedAt === undefined;
        return { status: 'superseded', ...(told && { current: valueOf(winner) }) };
      }),
  };
}

export type Rules = ReturnType<typeof createRules>;
