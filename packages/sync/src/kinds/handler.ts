import type { RegisterEntry } from '@makerspace/domain/attendance/offline-schemas';
import type { ItemResult } from '@makerspace/domain/attendance/schemas';

import type { Client } from '../client';
import type { KeptFile } from '../ports';

/** What goes with an item that is sent again because the server was restored. */
export interface Resent {
  /** Where its first receipt is stored. */
  receiptKey?: string;
  /** Its session and child as the device knew them, since the server may have lost either. */
  session?: { courseTitle: string; startsAt: string };
  publicCode?: string;
}

/** What every item has, whatever its kind. An item never changes: an edit is a new item. */
export interface Envelope {
  id: string;
  /** When it was made, which is the order of sending. */
  clientMarkedAt: string;
  /** Only `release` sends it. Any other unsaved item goes by itself once its screen is left. */
  isDraft?: true;
  /** The ids of the files that it carries. A file is deleted with the last item that names it. */
  files?: string[];
  resent?: Resent;
}

/** The figures that the badge shows apart. */
export const TALLIES = ['marks', 'notes', 'changes', 'uploads'] as const;
export type Tally = (typeof TALLIES)[number];

interface Common<Item> {
  /** The wire schema's check in brief, since zod is too large to load at start-up. */
  isWhole(record: Record<string, unknown>): boolean;
  countsAs: Tally;
  /** The session or project that it belongs to. A group is saved together and shown together. */
  group(item: Item): string;
  /** Items with one target are versions of one thing, and count once. By default, the item's id. */
  target?(item: Item): string;
  /** The id of the record that it makes on the server. */
  creates?(item: Item): string;
  /**
   * The ids of the records and items that it refers to. It is sent after any queued item that is
   * or makes one of them, waits while that one is refused, and is discarded with it.
   */
  needs?(item: Item): string[];
  /** It stays when an item that it needs is discarded, and is then sent without that. */
  outlivesNeeds?: true;
}

export interface PlacedEntry {
  sessionId: string;
  subject: string;
  entry: RegisterEntry;
}

/** A kind that goes, as it is, in `POST /attendance/batch`. */
export interface BatchHandler<Item> extends Common<Item> {
  send?: never;
  /** What the result proves that a register now holds. */
  entry?(item: Item, result: ItemResult, serverTime: number): PlacedEntry | undefined;
  /** Whether its owner should see this result. By default, only when the item was held. */
  isNews?(item: Item, result: ItemResult): boolean;
}

export interface Transfer {
  /** Calls a route as the item's owner. It is cut off when marks are saved, or on a discard. */
  call: Client['call'];
  /** Rejects with `file_missing`, which refuses the item. */
  openFile(id: string): Promise<KeptFile>;
  /** From 0 to 1. A transfer that is cut after getting further than before goes on at once. */
  onProgress(fraction: number): void;
}

/** A kind that makes its own requests, one item at a time, when no marks are waiting. */
export interface TransferHandler<Item> extends Common<Item> {
  /**
   * It may be cut off anywhere and run again, so each request must be safe to repeat. A 4xx refuses
   * the item until its owner retries or discards it. The result goes to `transfers.onSent`.
   */
  send(item: Item, transfer: Transfer): Promise<unknown>;
}

export type Handler<Item> = BatchHandler<Item> | TransferHandler<Item>;
