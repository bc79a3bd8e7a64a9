import { DAY_MS } from '@makerspace/domain/time';
import { expect, test } from 'vitest';

import { seedFamily } from '../support/family';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();

/** The father has declined, rated, refused consent and asked for erasure. */
async function meddledFamily() {
  const family = await seedFamily(server);
  const { mother, father, coordinator, child, hub } = family;
  const path = `/students/${child.id}`;
  const past = await family.invited(1);
  const coming = await family.invited(5);
  for (const { invitation } of [past, coming])
    await father.ok('POST', `/invitations/${invitation.id}/response`, { status: 'declined' });
  const attended = await family.marked(-1, 'present');
  await father.ok('PUT', `/sessions/${attended.id}/feedback`, { studentId: child.id, stars: 1 });
  await mother.ok('PUT', `${path}/consents/public-projects`, { granted: true });
  await father.ok('PUT', `${path}/consents/taking-part`, { granted: false });
  const request = await father.ok('POST', `${path}/data-requests`, { kind: 'erasure' });
  server.clock.advance(2 * DAY_MS);

  const accept = async ({ invitation }) =>
    (await mother.ok('POST', `/invitations/${invitation.id}/response`, { status: 'accepted' }))
      .status;
  const outcome = async () => ({
    past: await accept(past),
    coming: await accept(coming),
    ratings: (await coordinator.ok('GET', `/hubs/${hub.id}/feedback`)).sessionRatings.count,
    requests: (await coordinator.ok('GET', `/hubs/${hub.id}/data-requests`)).items.map(
      (it) => it.status,
    ),
    ...(await coordinator.ok('GET', `${path}/consents`)),
  });
  return { ...family, path, request, outcome };
}

test("an unlinked guardian's requests and coming answers lapse, and their refusal stands", async () => {
  const { coordinator, father, path, request, outcome } = await meddledFamily();
  await coordinator.ok('DELETE', `${path}/guardians/${father.id}`);
  expect(await outcome()).toMatchObject({
    ...{ past: 'declined', coming: 'accepted', requests: ['lapsed', 'lapsed'] },
    ...{ ratings: 1, takingPart: 'refused', publicProjects: 'refused' },
  });
  const stale = await coordinator.delete(`${path}?requestId=${request.id}`);
  expect(stale.body.code).toBe('request_withdrawn');
});

test("a wrong number's ratings and consents go too, and what they overruled holds again", async () => {
  const { coordinator, father, path, outcome } = await meddledFamily();
  await coordinator.ok('DELETE', `${path}/guardians/${father.id}?wrongNumber=true`);
  expect(await outcome()).toMatchObject({
    ...{ coming: 'accepted', requests: ['lapsed', 'lapsed'] },
    ...{ ratings: 0, takingPart: 'granted', publicProjects: 'granted' },
  });
});

test("closing one's own account leaves one's requests open", async () => {
  const { father, outcome } = await meddledFamily();
  await father.ok('DELETE', '/me');
  expect(await outcome()).toMatchObject({ requests: ['open', 'open'], takingPart: 'refused' });
});
