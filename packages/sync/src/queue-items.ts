import type { ItemOutcome } from '@makerspace/domain/attendance/outcome-schemas';
import type { ItemResult } from '@makerspace/domain/attendance/schemas';
import type { ProblemBody } from '@makerspace/domain/fields';

import { isRecord } from './json';
import type { Envelope, Tally } from './kinds/handler';
import { handlerOf, isKind, type OutboxItem } from './kinds/index';

const ATTEMPTS_BEFORE_ATTENTION = 5;
/** None of these says anything about the items that were being sent. */
const NOT_ATTEMPTS = ['offline', 'cancelled', 'unauthorized', 'device_changed'];

export interface Failure {
  attempts: number;
  /** An error's code, or the reason for a rejection. */
  lastError: string;
  /** The whole reply to a transfer that was refused, whose details go into the message. */
  problem?: ProblemBody;
  /** The server refused this very item, so it waits for its owner to retry or discard it. */
  rejected?: true;
}

export interface Answer {
  item: OutboxItem;
  result: ItemResult;
}

/** An item that the server held, or that lost, kept until its owner has seen that. */
export interface Outcome extends Answer, Partial<Pick<ItemOutcome, 'session'>> {
  result: Extract<ItemResult, { status: 'held' | 'superseded' }>;
}

/** A correction that waits is no news to whoever asked for it, and stays until it is decided. */
export function isForReview(result: Outcome['result']): boolean {
  return result.status !== 'held' || result.reason !== 'after_lock' || !!result.decision;
}

export function isAttempt(errorCode: string): boolean {
  return !NOT_ATTEMPTS.includes(errorCode);
}

export function needsAttention(failure: Failure | undefined): boolean {
  return !!failure && (!!failure.rejected || failure.attempts >= ATTEMPTS_BEFORE_ATTENTION);
}

/** Leaves out the failures of items that have since left the queue. */
export function failuresOf(
  items: OutboxItem[],
  failures: Record<string, Failure>,
): Record<string, Failure> {
  return Object.fromEntries(items.flatMap(({ id }) => (failures[id] ? [[id, failures[id]]] : [])));
}

export function targetOf(item: OutboxItem): string {
  return handlerOf(item).target?.(item) ?? item.id;
}

export function groupOf(item: OutboxItem): string {
  return handlerOf(item).group(item);
}

export function idsOf(items: Envelope[]): string[] {
  return items.map(({ id }) => id);
}

export function without(items: OutboxItem[], ids: string[]): OutboxItem[] {
  const gone = new Set(ids);
  return items.filter((item) => !gone.has(item.id));
}

export function oldestFirst(a: Envelope, b: Envelope): number {
  return a.clientMarkedAt + a.id < b.clientMarkedAt + b.id ? -1 : 1;
}

/** Of items that are oldest first, the last word on each target. */
export function latestOnly<Item extends OutboxItem>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [targetOf(item), item])).values()];
}

/** One for each target, however often it was changed. */
export function countUnsynced(items: OutboxItem[]): Record<Tally, number> {
  const counts = { marks: 0, notes: 0, changes: 0, uploads: 0 };
  for (const item of latestOnly(items)) counts[handlerOf(item).countsAs] += 1;
  return counts;
}

/** All that has not reached the server, saved or not, as one figure. */
export function countLeft({ items, unsaved }: Record<'items' | 'unsaved', OutboxItem[]>): number {
  return latestOnly([...items, ...unsaved]).length;
}

function isEnvelope(value: unknown): value is Record<string, unknown> & { kind: string } {
  return (
    isRecord(value) &&
    typeof value.id === 'string' &&
    typeof value.kind === 'string' &&
    typeof value.clientMarkedAt === 'string' &&
    !isNaN(Date.parse(value.clientMarkedAt))
  );
}

export function isItem(value: unknown): value is OutboxItem {
  return isEnvelope(value) && isKind(value.kind) && handlerOf({ kind: value.kind }).isWhole(value);
}

export function isOfUnknownKind(value: unknown): boolean {
  return isEnvelope(value) && !isKind(value.kind);
}

export function isOutcome(value: unknown): value is Outcome {
  return isRecord(value) && isItem(value.item) && isRecord(value.result);
}
