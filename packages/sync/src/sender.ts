import { pathOf } from '@makerspace/domain/api/address';
import { MAX_BATCH_ITEMS, subjectOf, valueOf } from '@makerspace/domain/attendance/marks';
import type { BatchItem, BatchReply, ItemResult } from '@makerspace/domain/attendance/schemas';
import { CLOCK_TOLERANCE_MS } from '@makerspace/domain/attendance/windows';
import { toIso } from '@makerspace/domain/time';

import { ApiError, errorCode } from './api-error';
import type { Clock } from './clock';
import { gzipBody } from './gzip-body';
import { isRecord } from './json';
import type { Entries } from './offline-data';
import type { Ports } from './ports';
import type { Queue } from './queue';
import { latestOnly, type Outcome, stampOf } from './queue-items';
import { entryOf } from './register';
import { failureOf } from './transport';

/** Keeps a batch of long notes, at three bytes a letter, under the server's limit on a body. */
const MAX_BATCH_TEXT = 100_000;
const STATUSES: unknown[] = ['applied', 'superseded', 'held', 'rejected'];
/** None of these says anything about the items that were being sent. */
const NOT_ATTEMPTS = ['offline', 'unauthorized', 'device_changed'];

export interface Delivery {
  queue: Queue;
  token: string;
  /** False once the queue has passed to another user, whose items this token must not carry. */
  isWanted(): boolean;
  /** Called before acknowledged items leave the queue, so that no older value shows between. */
  onStored?(bySession: Record<string, Entries>): Promise<void>;
}

/** Sends a queue until it holds only rejected items, and throws if a batch fails. */
export type Sender = (delivery: Delivery) => Promise<void>;

type Answer = [item: BatchItem, result: ItemResult];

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

export function sendable(queue: Queue): BatchItem[] {
  const { items, failures } = queue.store.getState();
  return items.filter((item) => !failures[item.id]?.rejected);
}

function nextBatch(queue: Queue, limit: number): BatchItem[] {
  let text = 0;
  return sendable(queue)
    .slice(0, limit)
    .filter((item, index) => (text += valueOf(item)?.length ?? 0) <= MAX_BATCH_TEXT || index === 0);
}

function storedValues(answers: Answer[], serverTime: number): Record<string, Entries> {
  const bySession: Record<string, Entries> = {};
  for (const [item, result] of answers) {
    const winner = result.status === 'superseded' ? result.current : undefined;
    if (result.status !== 'applied' && winner === undefined) continue;
    (bySession[item.sessionId] ??= {})[subjectOf(item)] = {
      ...(winner === undefined ? entryOf(item) : { value: winner, stamp: stampOf(item) }),
      ...(stampOf(item) > serverTime + CLOCK_TOLERANCE_MS && { doubtful: true }),
    };
  }
  return bySession;
}

/** Losing to an equal value, or to one's own later change, is not worth a word. */
function outcomesOf(answers: Answer[], queued: BatchItem[]): Outcome[] {
  const doubted = answers.flatMap(([item, result]) =>
    result.status === 'held' ||
    (result.status === 'superseded' &&
      result.current !== undefined &&
      result.current !== valueOf(item))
      ? [{ item, result }]
      : [],
  );
  if (!doubted.length) return [];
  const lastWords = new Set(latestOnly(queued).map((item) => item.id));
  return doubted.filter(({ item }) => lastWords.has(item.id));
}

export function createSender({ transport, deviceTime }: Ports, clock: Clock): Sender {
  let limit = MAX_BATCH_ITEMS;

  async function post(items: BatchItem[], token: string): Promise<BatchReply> {
    const batchId = clock.newId();
    const sentAt = deviceTime();
    const json = JSON.stringify({ batchId, deviceTime: toIso(sentAt), items });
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

  async function settle(delivery: Delivery, items: BatchItem[], reply: BatchReply): Promise<void> {
    const { queue, isWanted, onStored } = delivery;
    const answers = items.flatMap((item, index): Answer[] => {
      const result = reply.results[index];
      return result ? [[item, result]] : [];
    });
    const stored = answers.filter(([, result]) => result.status !== 'rejected');
    const rejected = answers.flatMap(([{ id }, result]) =>
      result.status === 'rejected'
        ? [{ id, lastError: result.reason, rejected: true as const }]
        : [],
    );
    if (rejected.length && isWanted()) await queue.fail(rejected);
    if (isWanted()) await onStored?.(storedValues(stored, Date.parse(reply.serverTime)));
    if (!isWanted()) return;
    await queue.acknowledge(
      stored.map(([item]) => item),
      outcomesOf(stored, queue.store.getState().items),
    );
  }

  return async (delivery) => {
    const { queue, token, isWanted } = delivery;
    while (isWanted()) {
      const items = nextBatch(queue, limit);
      if (!items.length) return;
      const reply = await post(items, token).catch(async (error: unknown) => {
        const lastError = errorCode(error);
        if (['timeout', 'too_large'].includes(lastError)) limit = Math.ceil(items.length / 2);
        if (!NOT_ATTEMPTS.includes(lastError) && isWanted())
          await queue.fail(sendable(queue).map(({ id }) => ({ id, lastError })));
        throw error;
      });
      limit = Math.min(limit * 2, MAX_BATCH_ITEMS);
      await settle(delivery, items, reply);
    }
  };
}
