// What a device keeps in case the server is restored from a backup. It outlasts a sign-out, since a
// restore ends every sign-in that is newer than the backup. A key says whose a record is, and from
// which epoch and time, so that an ordinary sync reads none of them.
import { KEPT_MS } from '@makerspace/domain/recovery/rules';

import { readJson } from './json';
import type { Storage } from './ports';

const SHELF = 'kept/';
export const SENT_SHELF = `${SHELF}sent/`;
export const ACTS_SHELF = `${SHELF}acts/`;

export interface Place {
  /** A user's id, or a hub's. */
  owner: string;
  epoch: string;
  /** By the server's clock. */
  keptAt: number;
  id: string;
}

export function keyOf(shelf: string, { owner, epoch, keptAt, id }: Place): string {
  return `${shelf}${owner}/${epoch}/${keptAt}/${id}`;
}

export function placeOf(key: string): Place {
  const [, , owner = '', epoch = '', keptAt, id = ''] = key.split('/');
  return { owner, epoch, keptAt: Number(keptAt), id };
}

/** Passes each record of a shelf through `change`, whoever owns it. */
export async function rewriteShelf<Value>(
  storage: Storage,
  shelf: string,
  change: (value: Value) => Value,
): Promise<void> {
  for (const key of await storage.keys(shelf)) {
    const value = await readJson<Value>(storage, key);
    const text = value && JSON.stringify(change(value));
    if (text && text !== JSON.stringify(value)) await storage.write([[key, text]]);
  }
}

/** It goes by the server's time alone, so that a wrong clock drops nothing. */
export async function dropExpired(storage: Storage, serverTime: number): Promise<void> {
  const keys = await storage.keys(SHELF);
  const expired = keys.filter((key) => placeOf(key).keptAt < serverTime - KEPT_MS);
  if (expired.length) await storage.remove(expired);
}
