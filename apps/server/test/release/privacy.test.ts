import { DAY_MS } from '@makerspace/domain/time';
import { expect, onTestFinished, test } from 'vitest';

import { purgeExpiredRecords } from '../../src/features/privacy/retention';
import { rowsMentioning } from '../privacy/support';
import { openReleased, world } from './released';

const { unlinked, former, parent } = world.people;

async function upgraded(env = {}) {
  const server = await openReleased('backup', env);
  onTestFinished(() => server.stop());
  // Nothing below may depend on it.
  await server.ctx.db.deleteFrom('auditLog').execute();
  return server;
}

test('a guardian whom the release unlinked loses their email, and their account with the child', async () => {
  const server = await upgraded();
  expect((await server.as('unlinked').ok('GET', '/me')).email).toBeNull();
  expect((await server.as('neighbour').ok('GET', '/me/consents')).items).toMatchObject([
    { publicProjects: { consent: 'waiting', ownConsent: null } },
  ]);
  await server.as('coordinator').ok('DELETE', `/students/${world.studentIds[1]}`);
  expect(await rowsMentioning(server, [unlinked.phone])).toEqual([]);
});

test("the release's sign-ins are of unknown age, so a gift asks them for a code", async () => {
  const server = await upgraded();
  const student = { hubId: world.hubId, guardianPhones: [parent.phone] };
  await server.as('coordinator').ok('POST', '/students', student);
  expect((await server.as('parent').get('/me')).status).toBe(401);
});

test('those who left under the release are purged when their period is over', async () => {
  const server = await upgraded({ RETENTION_MONTHS: '2' });
  for (const [days, left] of [
    [50, 2],
    [15, 0],
  ]) {
    server.clock.advance(days * DAY_MS);
    await purgeExpiredRecords(server.ctx);
    expect(await rowsMentioning(server, [unlinked.phone, former.phone])).toHaveLength(left);
  }
});
