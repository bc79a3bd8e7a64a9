import { shallow } from 'zustand/vanilla/shallow';

import { ApiError } from './api-error';
import { bestEffort } from './best-effort';
import type { OutboxItem } from './kinds/index';
import type { FileContent } from './ports';
import { failuresOf, idsOf, oldestFirst, type Outcome, targetOf, without } from './queue-items';
import type { QueueContents, QueueRecords } from './queue-records';

/** What a tap does to the unsaved items, decided once it is that tap's turn. */
export interface Edit<Item extends OutboxItem = OutboxItem> {
  add: Item[];
  /** By id: the files that `add` names, if they are not on the disk already. */
  files?: Record<string, FileContent>;
  /** Unsaved items that `add` makes needless. */
  replaces?: OutboxItem[];
  /** The tap only undoes `replaces`, so if those were never sent, `add` is needless too. */
  isUndo?: boolean;
}

/** What a change may use while it holds the queue's lock. */
export interface Turn {
  records: QueueRecords;
  contents: QueueContents;
  show(changes: Partial<QueueContents>): void;
}

/** The held value if nothing in it has changed, so that no screen redraws for nothing. */
export function keep<Value>(held: Value, next: Value): Value {
  return shallow(held, next) ? held : next;
}

export async function sweepAfter(
  { records, contents }: Turn,
  removed: OutboxItem[],
): Promise<void> {
  if (removed.some((item) => item.files?.length)) await bestEffort(records.sweepFiles(contents));
}

export async function drop({ records, contents, show }: Turn, ids: string[]): Promise<void> {
  await records.remove(['item', 'unsaved'], ids);
  const items = without(contents.items, ids);
  const failures = keep(contents.failures, failuresOf(items, contents.failures));
  show({
    items,
    failures,
    unsaved: keep(contents.unsaved, without(contents.unsaved, ids)),
    unreadable: contents.unreadable.filter((id) => !ids.includes(id)),
  });
  if (failures !== contents.failures) await records.setFailures(failures);
}

export async function applyEdit<Item extends OutboxItem>(
  turn: Turn,
  edit: Edit<Item>,
): Promise<Item[]> {
  const { records, contents, show } = turn;
  const { add, files = {}, replaces = [], isUndo = !add.length } = edit;
  const replacedIds = idsOf(replaces);
  if (isUndo && (await records.stillUnsaved(replacedIds)).length === replaces.length) {
    await records.remove(['item', 'unsaved'], replacedIds);
    show({ unsaved: without(contents.unsaved, replacedIds) });
    await sweepAfter(turn, replaces);
    return [];
  }
  for (const [id, source] of Object.entries(files)) await records.keepFile(id, source);
  await records.addUnsaved(add);
  show({ unsaved: [...without(contents.unsaved, replacedIds), ...add] });
  // The new items outrank the old, so a failure here only lengthens the history.
  await bestEffort(
    records.stillUnsaved(replacedIds).then((ids) => records.remove(['item', 'unsaved'], ids)),
  );
  await sweepAfter(turn, replaces);
  return add;
}

export async function putBack(
  turn: Turn,
  added: OutboxItem[],
  replacedIds: string[],
): Promise<void> {
  const { records, contents } = turn;
  await records.addSaved(added);
  const items = [...without(contents.items, idsOf(added)), ...added].sort(oldestFirst);
  await drop({ ...turn, contents: { ...contents, items } }, replacedIds);
}

export async function settle(turn: Turn, stored: OutboxItem[], outcomes: Outcome[]): Promise<void> {
  const { records, contents, show } = turn;
  const noted = outcomes.map(({ item }) => item.id);
  const isNoted = !outcomes.length || (await bestEffort(records.addOutcomes(outcomes)));
  // An item whose outcome cannot be noted stays, and sending it again repeats the outcome.
  const done = isNoted ? stored : without(stored, noted);
  const targets = new Set(done.map(targetOf));
  const earlier = contents.outcomes.filter(({ item }) => targets.has(targetOf(item)));
  const outdated = earlier.map(({ item }) => item.id).filter((id) => !noted.includes(id));
  await records.remove(['outcome'], outdated);
  const kept = contents.outcomes.filter((outcome) => !earlier.includes(outcome));
  show({ outcomes: isNoted ? [...kept, ...outcomes] : kept });
  await drop(turn, idsOf(done));
  await sweepAfter(turn, done);
  if (!isNoted) throw new ApiError('storage_failed');
}
