import { toIso } from '@makerspace/domain/time';
import { expect, test } from 'vitest';

import { markItem, sendItems } from '../support/hub';
import { useWorld } from './world';

const world = useWorld();

test("a phone drops its notice about an erased child, and keeps a merged child's", async () => {
  const { phone, coordinator, session, students, server } = world;
  const [erased, duplicate, kept] = students;
  await phone.take(session, [erased, duplicate], 'present');
  await phone.app.sync.sync();
  const later = { clientMarkedAt: toIso(server.clock.now() + 60_000) };
  await sendItems(
    coordinator,
    [erased, duplicate].map((it) => markItem(session, it, 'late', later)),
  );
  await phone.app.sync.sync();
  expect(phone.queue().outcomes).toHaveLength(2);

  await coordinator.ok('DELETE', `/students/${erased.id}`);
  await coordinator.ok('POST', `/students/${duplicate.id}/merge`, { intoId: kept.id });
  await phone.app.sync.sync();
  expect(phone.queue().outcomes).toMatchObject([{ item: { studentId: duplicate.id } }]);
  const traces = [...phone.disk.records].filter(([, text]) => text.includes(erased.id));
  expect(traces).toEqual([]);
});
