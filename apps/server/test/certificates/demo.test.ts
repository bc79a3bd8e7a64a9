import { expect, onTestFinished, test } from 'vitest';

import { seedCertificates } from '../../src/demo/certificates';
import { seedNetwork } from '../../src/demo/network';
import { DEMO_PHONES } from '../../src/features/auth/demo-accounts';
import { startServer } from '../support/server';

test('each sample child has a specimen, and the coordinator has more to issue', async () => {
  const server = await startServer({ demo: true });
  onTestFinished(() => server.stop());
  const network = await seedNetwork(server.ctx);
  await seedCertificates(server.ctx, network);

  const { items } = await (await server.signIn(DEMO_PHONES.parent)).ok('GET', '/certificates');
  expect(items.map((item) => item.studentId).sort()).toEqual(
    network.children.map(({ id }) => id).sort(),
  );
  expect(items).toMatchObject(Array(2).fill({ status: 'valid', isSpecimen: true }));

  const coordinator = await server.signIn(DEMO_PHONES.coordinator);
  const { ended } = await coordinator.ok('GET', `/hubs/${network.home.hub.id}/certificate-courses`);
  expect(ended.map(({ standings }) => standings.ready > 0)).toEqual([true, true]);
});
