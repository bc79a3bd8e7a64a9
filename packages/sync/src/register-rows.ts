import { type Mark, subjectOf, valueOf } from '@makerspace/domain/attendance/marks';
import type { RegisterEntry } from '@makerspace/domain/attendance/offline-schemas';
import { type Contender, winnerOf } from '@makerspace/domain/attendance/rank';

import type { LocalCopy } from './additions';
import type { ItemOf, OutboxItem } from './kinds/index';
import { entryOf, isRegisterItem, type RegisterItem } from './kinds/register-item';
import { storedEntries } from './offline-data';
import { type Failure, needsAttention, oldestFirst, type Outcome } from './queue-items';
import type { QueueContents } from './queue-records';

export type OutcomeStatus = 'held' | 'accepted' | 'declined' | 'superseded';
export type RowStatus = 'unsaved' | 'draft' | 'waiting' | 'attention' | OutcomeStatus;

/** What a register shows for one student or note. */
export interface Row {
  /** What stands or will once the queue is sent, or else what a draft asks for. */
  value: string | null;
  /** The value comes from a fill, so nobody has said it of this very child. */
  isFill?: boolean;
  /** How far the user's last change has come. One that simply synced has none. */
  status?: RowStatus;
  /** The mark that the user's last change asks a coordinator for. Null asks for none. */
  asked?: Mark | null;
  /** The user's own value, which was held or which someone else's replaced. */
  sent?: string | null;
  /** What to dismiss, once the user has seen what became of their change. */
  outcomeId?: string;
}

export type RowItem = RegisterItem | ItemOf<'withdrawal'>;

/** All that the device knows about one student or note of one session. */
export interface RowFacts {
  entry?: RegisterEntry;
  saved: RowItem[];
  unsaved: RowItem[];
  outcome?: Outcome;
}

function isRowItem(item: OutboxItem): item is RowItem {
  return isRegisterItem(item) || item.kind === 'withdrawal';
}

function rowOf(item: RowItem): string {
  return item.kind === 'withdrawal' ? item.studentId : subjectOf(item);
}

/** Whether the row has a correction that no coordinator has decided yet. */
export function isAsking({ asked, status }: Row): boolean {
  return asked !== undefined && status !== 'accepted' && status !== 'declined';
}

/** Whether a fill would pass over the row. */
export function isSpokenFor(row: Row | undefined): boolean {
  return !!row && (!!row.value || isAsking(row));
}

export function statusOf({ result }: Outcome): OutcomeStatus {
  const decision = result.status === 'held' ? result.decision : undefined;
  return decision === 'accepted' || decision === 'declined' ? decision : result.status;
}

/** Lays items over an entry by the rule that the server will use. A correction changes nothing. */
export function standingOf(
  entry: RegisterEntry | undefined,
  items: RowItem[],
): Contender | undefined {
  const own = items.flatMap((item) =>
    item.kind === 'withdrawal' || item.isDraft ? [] : { ...entryOf(item), id: item.id },
  );
  const all = entry ? [{ ...entry, id: '' }, ...own] : own;
  return winnerOf(all.map((it) => ({ ...it, fill: !!it.fill, doubtful: !!it.doubtful })));
}

export function showRow(facts: RowFacts, failures: Record<string, Failure> = {}): Row {
  const { entry, saved, unsaved, outcome } = facts;
  const standing = standingOf(entry, [...saved, ...unsaved]);
  const row = { value: standing?.value ?? null, isFill: standing?.fill };
  const last = unsaved.at(-1) ?? saved.at(-1);

  if (last) {
    const asked = last.kind === 'mark' && last.isDraft ? last.mark : undefined;
    if (!unsaved.length)
      return { ...row, asked, status: needsAttention(failures[last.id]) ? 'attention' : 'waiting' };
    return asked === undefined
      ? { ...row, status: 'unsaved' }
      : { value: asked, asked, status: 'draft' };
  }
  if (!outcome || !isRegisterItem(outcome.item)) return row;
  const { item, result } = outcome;
  return {
    ...row,
    status: statusOf(outcome),
    asked: item.kind === 'mark' && result.status === 'held' ? item.mark : undefined,
    sent: valueOf(item),
    outcomeId: item.id,
  };
}

const indexes = new WeakMap<OutboxItem[], Record<string, RowItem[]>>();

/** Made once for each list, so that a tap costs the same however long the queue is. */
function bySession(items: OutboxItem[]): Record<string, RowItem[]> {
  const known = indexes.get(items);
  if (known) return known;
  const index: Record<string, RowItem[]> = {};
  for (const item of items.filter(isRowItem)) (index[item.sessionId] ??= []).push(item);
  indexes.set(items, index);
  return index;
}

/** By subject. What was queued for a class or child that has since been merged follows it. */
export function factsOf(
  copy: LocalCopy,
  { items = [], unsaved = [], outcomes = [] }: Partial<QueueContents>,
  sessionId: string,
): Record<string, RowFacts> {
  const facts: Record<string, RowFacts> = {};
  const current = (id: string): string => copy.mergedInto[id] ?? id;
  const about = (subject: string): RowFacts =>
    (facts[current(subject)] ??= { saved: [], unsaved: [] });
  const here = (all: OutboxItem[]): RowItem[] =>
    Object.entries(bySession(all)).flatMap(([id, own]) => (current(id) === sessionId ? own : []));

  for (const [subject, entry] of Object.entries(storedEntries(copy, sessionId)))
    about(subject).entry = entry;
  for (const item of here(items)) about(rowOf(item)).saved.push(item);
  for (const item of here(unsaved)) about(rowOf(item)).unsaved.push(item);
  for (const outcome of outcomes) {
    if (!isRowItem(outcome.item) || current(outcome.item.sessionId) !== sessionId) continue;
    const row = about(rowOf(outcome.item));
    if (!row.outcome || oldestFirst(row.outcome.item, outcome.item) < 0) row.outcome = outcome;
  }
  return facts;
}

/** By subject: a session's register under as much of the queue as is given. */
export function rowsOf(
  copy: LocalCopy,
  queue: Partial<QueueContents>,
  sessionId: string,
): Record<string, Row> {
  const facts = Object.entries(factsOf(copy, queue, sessionId));
  return Object.fromEntries(facts.map(([key, each]) => [key, showRow(each, queue.failures)]));
}
