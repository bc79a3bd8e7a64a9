import { SPARE_IDS_PER_REQUEST } from '@makerspace/domain/students/limits';

import type { Account } from './account';
import { writeOverCaches } from './caches';
import type { Client } from './client';
import { readJson } from './json';
import type { Ports } from './ports';

/** Student IDs that the server has set aside for this user, so one given offline never changes. */
export interface SpareIds {
  /** The ID is off the disk before it is given, so it cannot be given twice. */
  take(): Promise<string | undefined>;
  /** Fetches more once half are gone. */
  refill(): Promise<void>;
}

export function createSpareIds(
  { storage, lock }: Ports,
  account: Account,
  client: Client,
): SpareIds {
  const ownKey = (): string => `queue/${account.store.getState().user?.id}/spare-ids`;

  async function read(key: string): Promise<string[]> {
    return (await readJson<string[]>(storage, key)) ?? [];
  }

  /** Resolves with the IDs as they were before. */
  function change(key: string, next: (codes: string[]) => string[]): Promise<string[]> {
    return lock('spare-ids', async () => {
      const codes = await read(key);
      await writeOverCaches(storage, [[key, JSON.stringify(next(codes))]]);
      return codes;
    });
  }

  return {
    take: async () => (await change(ownKey(), (codes) => codes.slice(1)))[0],

    async refill() {
      const key = ownKey();
      if ((await read(key)).length >= SPARE_IDS_PER_REQUEST / 2) return;
      const { items } = await client.call('POST /spare-student-ids');
      if (key === ownKey()) await change(key, (codes) => [...codes, ...items]);
    },
  };
}
