import { MARKS, NOTE_FIELDS, subjectOf } from '@makerspace/domain/attendance/marks';
import type { BatchItem, ItemResult } from '@makerspace/domain/attendance/schemas';

import { isRecord } from './json';

const ATTEMPTS_BEFORE_ATTENTION = 5;

export interface Failure {
  attempts: number;
  /** An error's code, or the reason for a rejection. */
  lastError: string;
  /** The server refused this very item, so it waits for its owner to retry or discard it. */
  rejected?: true;
}

/** An item that the server stored but did not apply, kept until its owner has seen that. */
export interface Outcome {
  item: BatchItem;
  result: Extract<ItemResult, { status: 'held' | 'superseded' }>;
}

export function needsAttention(failure: Failure | undefined): boolean {
  return !!failure && (!!failure.rejected || failure.attempts >= ATTEMPTS_BEFORE_ATTENTION);
}

/** Leaves out the failures of items that have since left the queue. */
export function failuresOf(
  items: BatchItem[],
  failures: Record<string, Failure>,
): Record<string, Failure> {
  return Object.fromEntries(items.flatMap(({ id }) => (failures[id] ? [[id, failures[id]]] : [])));
}

/** The same for all the items that are about one student, or one note, of one session. */
export function targetOf(item: BatchItem): string {
  return `${item.sessionId}/${subjectOf(item)}`;
}

export function stampOf(item: BatchItem): number {
  return Date.parse(item.clientMarkedAt);
}

export function oldestFirst(a: BatchItem, b: BatchItem): number {
  return a.clientMarkedAt + a.id < b.clientMarkedAt + b.id ? -1 : 1;
}

/** Of items that are oldest first, the last word on each target. */
export function latestOnly(items: BatchItem[]): BatchItem[] {
  return [...new Map(items.map((item) => [targetOf(item), item])).values()];
}

/** One for each student and session, and one for each note, however often they were changed. */
export function countUnsynced(items: BatchItem[]): { marks: number; notes: number } {
  const latest = latestOnly(items);
  const marks = latest.filter((item) => item.kind === 'mark').length;
  return { marks, notes: latest.length - marks };
}

/** The wire schema's check in brief, since zod is too large to load at start-up. */
export function isItem(value: unknown): value is BatchItem {
  if (!isRecord(value) || typeof value.id !== 'string' || typeof value.sessionId !== 'string')
    return false;
  if (typeof value.clientMarkedAt !== 'string' || isNaN(Date.parse(value.clientMarkedAt)))
    return false;
  if (value.kind === 'note')
    return NOTE_FIELDS.some((field) => field === value.field) && typeof value.text === 'string';
  return (
    value.kind === 'mark' &&
    typeof value.studentId === 'string' &&
    [...MARKS, null].some((mark) => mark === value.mark)
  );
}

export function isOutcome(value: unknown): value is Outcome {
  return isRecord(value) && isItem(value.item) && isRecord(value.result);
}
