import { createHmac } from 'node:crypto';

import type { Entry } from './read/entries';
import { comparable } from './read/words';

/** A row as it leaves the worker, with keyed hashes in place of its name. */
export interface KeyedEntry extends Omit<Entry, 'name'> {
  isNamed: boolean;
  nameKey: string;
}

export type Hasher = (kind: 'name' | 'phone', text: string) => string;

/** A key of the hub's own, so that equal names in two hubs leave no equal hashes. */
export function hubKey(secret: string | Buffer, hubId: string): Buffer {
  return createHmac('sha256', secret).update(`roster:${hubId}`).digest();
}

/** The first character of a hash says its kind. */
export function hasher(key: Uint8Array): Hasher {
  return (kind, text) =>
    kind.charAt(0) + createHmac('sha256', key).update(text).digest('base64url').slice(0, 16);
}

export const isNameKey = (key: string): boolean => key.startsWith('n');

/** A row without a name is known as the first, second or third with its guardians and courses. */
export function withKeys(entries: Entry[], hash: Hasher): KeyedEntry[] {
  const seen = new Map<string, number>();
  return entries.map(({ name, ...entry }) => {
    if (name) return { ...entry, isNamed: true, nameKey: hash('name', name) };
    const family = [...entry.phones, ...entry.courses.map(comparable)].sort().join(' ');
    const position = (seen.get(family) ?? 0) + 1;
    seen.set(family, position);
    return { ...entry, isNamed: false, nameKey: hash('name', `#${position} ${family}`) };
  });
}
