import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { answerConsent } from '../projects/support';
import { seedFamily } from '../support/family';
import { serverForFile } from '../support/use-server';

const server = await serverForFile({ now: '2027-01-06T04:00:00Z' });

/** Oldest first. */
async function told(reader, kind: string) {
  const { items } = await reader.ok('GET', '/notifications');
  return items.flatMap((item) => (item.kind === kind ? item.values : [])).reverse();
}

test('the other guardians hear once of an export, and of public pages being allowed', async () => {
  const family = await seedFamily(server);
  const { mother, father, parent, child } = family;
  await family.addStudent({ guardianPhones: child.guardianPhones });
  await Promise.all([answerConsent(mother, child, true), answerConsent(mother, child, true)]);
  await mother.get('/me/export');

  expect(await told(father, 'guardian_act')).toEqual([
    { act: 'allowed_pages', publicCode: child.publicCode },
    { act: 'exported' },
  ]);
  for (const other of [mother, parent]) expect(await told(other, 'guardian_act')).toEqual([]);
});

test('a request and its answer are each told once, however often they are sent', async () => {
  const { mother, father, coordinator, trainer, child } = await seedFamily(server);
  const request = { id: randomUUID(), kind: 'correction', note: 'She was there' };
  for (let tries = 0; tries < 2; tries++) {
    await mother.ok('POST', `/students/${child.id}/data-requests`, request);
    await coordinator.ok('POST', `/data-requests/${request.id}/answer`, { status: 'done' });
  }

  expect(await told(coordinator, 'data_request')).toEqual([
    { status: 'open', about: 'correction', dueDate: '2027-02-06' },
  ]);
  expect(await told(mother, 'data_request')).toEqual([
    { status: 'done', about: 'correction', publicCode: child.publicCode },
  ]);
  for (const other of [father, trainer]) expect(await told(other, 'data_request')).toEqual([]);
  expect((await mother.post(`/data-requests/${request.id}/withdraw`)).body.code).toBe(
    'request_answered',
  );
  expect((await father.post(`/students/${child.id}/data-requests`, request)).body.code).toBe(
    'id_taken',
  );
});

test('only its asker takes a request back, and nobody can act on it afterwards', async () => {
  const { mother, father, coordinator, child } = await seedFamily(server);
  const { id } = await mother.ok('POST', `/students/${child.id}/data-requests`, {
    kind: 'erasure',
  });
  expect((await father.post(`/data-requests/${id}/withdraw`)).status).toBe(404);
  for (let tries = 0; tries < 2; tries++)
    expect((await mother.ok('POST', `/data-requests/${id}/withdraw`)).status).toBe('withdrawn');

  expect(await told(coordinator, 'data_request')).toEqual([
    { status: 'withdrawn', about: 'erasure' },
  ]);
  for (const stale of [
    await coordinator.post(`/data-requests/${id}/answer`, { status: 'declined', answer: 'No' }),
    await coordinator.delete(`/students/${child.id}?requestId=${id}`),
  ])
    expect(stale.body.code).toBe('request_withdrawn');
});

test('an asker whose account outlasts the erasure hears that it was done', async () => {
  const family = await seedFamily(server);
  const { mother, coordinator, child } = family;
  await family.addStudent({ guardianPhones: [mother.phone] });
  const { id } = await mother.ok('POST', `/students/${child.id}/data-requests`, {
    kind: 'erasure',
  });
  await coordinator.ok('DELETE', `/students/${child.id}?requestId=${id}`);
  expect(await told(mother, 'data_request')).toEqual([{ status: 'done', about: 'erasure' }]);
});

test('closing an account that leaves two children without a guardian makes one notice', async () => {
  const family = await seedFamily(server);
  await family.addStudent({ guardianPhones: [family.parent.phone] });
  await family.parent.ok('DELETE', '/me');
  expect(await told(family.coordinator, 'data_request')).toMatchObject([
    { about: 'guardian_left' },
  ]);
});
