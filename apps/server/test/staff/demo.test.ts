import { expect, onTestFinished, test } from 'vitest';

import { seedNetwork } from '../../src/demo/network';
import { seedArrangements } from '../../src/demo/staff';
import { DEMO_PHONES } from '../../src/features/auth/demo-accounts';
import { startServer } from '../support/server';
import { inboxOf } from './support';

test("the demo's trainer has a cover request to accept, and each kind of staff news", async () => {
  const server = await startServer({ demo: true });
  onTestFinished(() => server.stop());
  await seedArrangements(server.ctx, await seedNetwork(server.ctx));
  const trainer = await server.signIn(DEMO_PHONES.trainer);

  const kinds = new Set((await inboxOf(trainer)).map(({ kind }) => kind));
  expect(kinds).toEqual(new Set(['session_change', 'closure', 'cover_request', 'announcement']));
  const [cover] = (await trainer.ok('GET', '/cover-requests')).items;
  expect((await trainer.post(`/cover-requests/${cover.id}/accept`)).status).toBe(200);
});
