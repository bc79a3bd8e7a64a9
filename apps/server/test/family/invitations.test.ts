import { beforeEach, expect, test } from 'vitest';

import { homeOf, seedFamily, type TestFamily } from '../support/family';
import { seedHub } from '../support/hub';
import { type Account } from '../support/server';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
let family: TestFamily;

beforeEach(async () => {
  server.clock.set('2027-03-20T06:30:00Z');
  family = await seedFamily(server);
});

const answer = (who: Account, { id }, status) =>
  who.ok('POST', `/invitations/${id}/response`, { status });
const rosterOf = async ({ id }) =>
  (await family.trainer.ok('GET', `/sessions/${id}/register`)).session.roster;

test('when two guardians tap at once, both are given the one answer that came first', async () => {
  for (let round = 0; round < 8; round++) {
    const { invitation, session } = await family.invited();
    const [hers, his] = await Promise.all([
      answer(family.mother, invitation, 'accepted'),
      answer(family.father, invitation, 'declined'),
    ]);
    const accepted = hers.status === 'accepted';
    expect(his).toEqual(hers);
    expect(hers.respondedBy).toBe(accepted ? family.mother.id : family.father.id);
    expect(await answer(family.mother, invitation, accepted ? 'declined' : 'accepted')).toEqual(
      hers,
    );
    expect(await rosterOf(session)).toEqual(accepted ? [family.child.id] : []);
  }
});

test("a special session joins the child's coming sessions only once it is accepted", async () => {
  const { invitation, session } = await family.invited();
  const upcoming = async () => (await homeOf(family.father)).upcoming.map(({ id }) => id);
  expect(await upcoming()).not.toContain(session.id);
  await answer(family.mother, invitation, 'accepted');
  expect(await upcoming()).toContain(session.id);
});

test("an invitation expires at its session's start", async () => {
  const { invitation, session } = await family.invited();
  server.clock.set(session.startsAt);
  const expired = { status: 'expired', respondedBy: null };
  expect(await answer(family.mother, invitation, 'accepted')).toMatchObject(expired);
  expect((await homeOf(family.father)).invitations).toMatchObject([expired]);
  expect(await rosterOf(session)).toEqual([]);
  server.clock.set(session.endsAt);
  expect((await homeOf(family.father)).invitations).toEqual([]);
});

test('a cancelled session takes no answer until it is reinstated', async () => {
  const { invitation, session } = await family.invited();
  await family.coordinator.ok('PATCH', `/sessions/${session.id}`, { status: 'cancelled' });
  expect((await answer(family.mother, invitation, 'accepted')).status).toBe('expired');
  await family.coordinator.ok('PATCH', `/sessions/${session.id}`, { status: 'scheduled' });
  expect((await answer(family.mother, invitation, 'accepted')).status).toBe('accepted');
});

test('inviting a child twice at once makes one invitation, and tells each guardian once', async () => {
  const session = await family.sessionOn(2, '10:00', { isSpecial: true });
  const about = { sessionId: session.id, studentId: family.child.id };
  const [first, second] = await Promise.all(
    [1, 2].map(() => family.coordinator.post('/invitations', about)),
  );
  expect(first).toMatchObject({ status: 201, body: { ...about, status: 'pending' } });
  expect(second.body).toEqual(first.body);
  for (const guardian of [family.mother, family.father]) {
    const { items } = await guardian.ok('GET', '/notifications');
    expect(items.filter(({ kind }) => kind === 'invitation')).toMatchObject([
      { refId: first.body.id, studentId: family.child.id },
    ]);
  }
});

test("nobody is invited to an ordinary or started session, or along with another hub's child", async () => {
  const outsider = (await seedHub(server, { studentCount: 1 })).student;
  const refusals = [
    [await family.sessionOn(2), [], 'not_special'],
    [await family.sessionOn(-1, '10:00', { isSpecial: true }), [], 'invitations_closed'],
    [await family.sessionOn(3, '10:00', { isSpecial: true }), [outsider.id], 'not_found'],
  ] as const;
  for (const [session, others, code] of refusals) {
    const path = `/sessions/${session.id}/invitations`;
    const reply = await family.coordinator.post(path, { studentIds: [family.child.id, ...others] });
    expect(reply.body.code).toBe(code);
    expect((await family.coordinator.ok('GET', path)).invitations).toEqual([]);
  }
});
