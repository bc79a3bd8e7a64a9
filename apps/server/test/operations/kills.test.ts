import { expect, test } from 'vitest';

import { seedHub } from '../support/hub';
import { startSending } from '../support/load';
import { spawnServer } from '../support/process';
import { serverForFile } from '../support/use-server';

const server = await serverForFile({ onDisk: true });

test('kill -9 under load, 50 times, loses no acknowledged mark', { timeout: 600_000 }, async () => {
  const world = await seedHub(server);
  let victim = await spawnServer(server.settings);
  const load = startSending(world, () => victim.url);
  for (let kills = 0; kills < 50; kills++) {
    await load.progress(10 + kills);
    await victim.stop('SIGKILL');
    victim = await spawnServer(server.settings);
  }
  expect(await load.stopAndFindLost()).toEqual([]);
  await victim.stop();
});
