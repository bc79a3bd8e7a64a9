import { pathOf } from '@makerspace/domain/api/address';
import { MAX_BATCH_ITEMS } from '@makerspace/domain/attendance/marks';
import type { BatchReply } from '@makerspace/domain/attendance/schemas';
import { toIso } from '@makerspace/domain/time';

import { ApiError, errorCode } from './api-error';
import { bestEffort } from './best-effort';
import type { Clock } from './clock';
import { gzipBody } from './gzip-body';
import { isRecord } from './json';
import { handlerOf, type OutboxItem } from './kinds/index';
import type { Entries, OfflineData } from './offline-data';
import type { Ports } from './ports';
import type { Queue } from './queue';
import { type Answer, idsOf, isAttempt, latestOnly, type Outcome } from './queue-items';
import { readyForBatch } from './queue-order';
import type { SentItems } from './sent-items';
import { failureOf } from './transport';

/** Room for a full batch of marks. Long notes, at three bytes a letter, stay under a megabyte. */
const MAX_BATCH_TEXT = 300_000;
const STATUSES: unknown[] = ['applied', 'superseded', 'held', 'rejected'];

export interface Delivery {
  queue: Queue;
  token: string;
  sent: SentItems;
  /** False once the queue has passed to another user, whose items this token must not carry. */
  isWanted(): boolean;
  /** Called before acknowledged items leave the queue, so that no older value shows between. */
  onStored?: OfflineData['acknowledge'];
}

/** Sends batches until nothing more can go in one, and throws if a batch fails. */
export type Sender = (delivery: Delivery) => Promise<void>;

/** The echoed id proves that a reply is ours, and for this batch. */
function isReplyTo(batchId: string, size: number, body: unknown): body is BatchReply {
  return (
    isRecord(body) &&
    body.batchId === batchId &&
    !isNaN(Date.parse(String(body.serverTime))) &&
    Array.isArray(body.results) &&
    body.results.length === size &&
    body.results.every((result) => isRecord(result) && STATUSES.includes(result.status))
  );
}

function nextBatch(queue: Queue, limit: number): OutboxItem[] {
  let text = 0;
  return readyForBatch(queue.store.getState())
    .slice(0, limit)
    .filter((item, index) => (text += JSON.stringify(item).length) <= MAX_BATCH_TEXT || !index);
}

/** The entries that the answers prove, by session, and the answers of the kinds that set none. */
function proofOf(answers: Answer[], serverTime: number): Parameters<OfflineData['acknowledge']> {
  const bySession: Record<string, Entries> = {};
  const others: Answer[] = [];
  for (const { item, result } of answers) {
    const handler = handlerOf(item);
    if (handler.send) continue;
    if (!handler.entry) others.push({ item, result });
    const placed = handler.entry?.(item, result, serverTime);
    if (placed) (bySession[placed.sessionId] ??= {})[placed.subject] = placed.entry;
  }
  return [bySession, others];
}

function isNews(answer: Answer): answer is Outcome {
  const { item, result } = answer;
  const handler = handlerOf(item);
  if (handler.send || result.status === 'applied') return false;
  return handler.isNews?.(item, result) ?? result.status === 'held';
}

/** Losing to one's own later change is not worth a word. */
function outcomesOf(answers: Answer[], queued: OutboxItem[]): Outcome[] {
  const news = answers.filter(isNews);
  if (!news.length) return [];
  const lastWords = new Set(idsOf(latestOnly(queued)));
  return news.filter(({ item }) => lastWords.has(item.id));
}

export function createSender({ transport, deviceTime }: Ports, clock: Clock): Sender {
  let limit = MAX_BATCH_ITEMS;

  async function post(items: OutboxItem[], { token, sent }: Delivery): Promise<BatchReply> {
    const receipts = await sent.receiptsFor(items);
    const batchId = clock.newId();
    const sentAt = deviceTime();
    const json = JSON.stringify({ batchId, deviceTime: toIso(sentAt), items, receipts });
    const reply = await transport({
      method: 'POST',
      path: pathOf('POST /attendance/batch'),
      token,
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: gzipBody(json),
    });
    if (reply.status !== 200 || !isReplyTo(batchId, items.length, reply.body))
      throw failureOf(reply) ?? new ApiError('offline');
    await clock.hear(Date.parse(reply.body.serverTime), sentAt);
    return reply.body;
  }

  async function settle(delivery: Delivery, items: OutboxItem[], reply: BatchReply): Promise<void> {
    const { queue, sent, isWanted, onStored } = delivery;
    const answers = items.flatMap((item, index): Answer[] => {
      const result = reply.results[index];
      return result ? [{ item, result }] : [];
    });
    const stored = answers.filter(({ result }) => result.status !== 'rejected');
    const rejected = answers.flatMap(({ item: { id }, result }) =>
      result.status === 'rejected'
        ? [{ id, lastError: result.reason, rejected: true as const }]
        : [],
    );
    if (rejected.length && isWanted()) await queue.fail(rejected);
    if (isWanted()) await onStored?.(...proofOf(stored, Date.parse(reply.serverTime)));
    const storedItems = stored.map(({ item }) => item);
    await bestEffort(sent.keep(reply, storedItems));
    // After a restore the queue fills again before it empties, so it never shows as synced between.
    await sent.requeue(reply);
    if (!isWanted()) return;
    await queue.acknowledge(storedItems, outcomesOf(stored, queue.store.getState().items));
  }

  return async (delivery) => {
    const { queue, isWanted } = delivery;
    while (isWanted()) {
      const items = nextBatch(queue, limit);
      if (!items.length) return;
      const reply = await post(items, delivery).catch(async (error: unknown) => {
        const lastError = errorCode(error);
        if (['timeout', 'too_large'].includes(lastError)) limit = Math.ceil(items.length / 2);
        if (isAttempt(lastError) && isWanted())
          await queue.fail(
            readyForBatch(queue.store.getState()).map(({ id }) => ({ id, lastError })),
          );
        throw error;
      });
      limit = Math.min(limit * 2, MAX_BATCH_ITEMS);
      await settle(delivery, items, reply);
    }
  };
}
