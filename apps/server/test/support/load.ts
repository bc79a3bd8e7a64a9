import { setTimeout as sleep } from 'node:timers/promises';

import { createClient } from './client';
import { markItem, sendItems, type TestHub } from './hub';

/** Several clients sending marks to `target()` until stopped, noting each that is acknowledged. */
export function startSending({ trainer, session, students }: TestHub, target: () => string) {
  const acknowledged: string[] = [];
  let running = true;
  const clients = Array.from({ length: 6 }, async () => {
    while (running) {
      const items = students.map((student) => markItem(session, student, 'present'));
      await sendItems(createClient(target(), trainer.token), items).then(
        (results) =>
          acknowledged.push(
            ...items.filter((_, at) => results[at].status !== 'rejected').map(({ id }) => id),
          ),
        () => sleep(20),
      );
    }
  });
  return {
    /** Waits until some more marks have been acknowledged. */
    async progress(count = 30) {
      const goal = acknowledged.length + count;
      while (acknowledged.length < goal) await sleep(3);
    },
    /** Returns the acknowledged marks that the history lacks. */
    async stopAndFindLost() {
      running = false;
      await Promise.all(clients);
      const { items } = await trainer.ok('GET', `/sessions/${session.id}/attendance/history`);
      const stored = new Set(items.map(({ id }) => id));
      return acknowledged.filter((id) => !stored.has(id));
    },
  };
}
