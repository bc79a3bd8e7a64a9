import { expect, test } from 'vitest';

import { homeOf, seedFamily } from '../support/family';
import { noteItem, seedHub, sendItems } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile({ now: '2027-03-20T06:30:00Z' });

test("one request holds all of a guardian's children, across hubs, and no others", async () => {
  const { mother, child, trainer } = await seedFamily(server);
  const elsewhere = await seedHub(server);
  const sibling = await elsewhere.addStudent({ guardianPhones: [mother.phone] });

  expect((await mother.ok('GET', '/family')).items).toMatchObject([
    { id: child.id, publicCode: child.publicCode },
    { id: sibling.id, upcoming: [{ id: elsewhere.session.id }] },
  ]);
  expect((await trainer.ok('GET', '/family')).items).toEqual([]);
});

test('a late joiner has the sessions from their first day on, with their notes', async () => {
  const family = await seedFamily(server);
  const [, first, cancelled] = [
    await family.sessionOn(-3),
    await family.sessionOn(-2),
    await family.sessionOn(4),
  ];
  const joiner = await family.addStudent({ startDate: family.day(-2) });
  await sendItems(family.trainer, [noteItem(first, 'homework', 'Bring a torch')]);
  await family.coordinator.ok('PATCH', `/sessions/${cancelled.id}`, { status: 'cancelled' });

  const guardian = await server.signIn(joiner.guardianPhones[0]);
  expect((await guardian.ok('GET', `/students/${joiner.id}/sessions`)).items).toMatchObject([
    { id: first.id, homework: 'Bring a torch', mark: null },
    { id: family.session.id },
    { id: cancelled.id, status: 'cancelled' },
  ]);
});

test('after a run of cancellations, the home screen still has the session that resumes', async () => {
  const family = await seedFamily(server);
  const sessions = [family.session];
  for (let day = 1; day <= 10; day++) sessions.push(await family.sessionOn(day));
  for (const { id } of sessions.slice(0, 9))
    await family.coordinator.ok('PATCH', `/sessions/${id}`, { status: 'cancelled' });
  expect((await homeOf(family.mother)).upcoming.at(-1).id).toBe(sessions[9].id);
});
