import { randomUUID } from 'node:crypto';

import { courseLabel } from '@makerspace/domain/courses/label';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { markItem, noteItem, sendItems } from '../support/hub';
import { openSocket } from '../support/socket';
import { serverForFile } from '../support/use-server';
import { at, newsOf, seedTerm, type Term } from './support';

const server = await serverForFile();
let term: Term;
let ok: Term['coordinator']['ok'];
beforeEach(async () => {
  term = await seedTerm(server);
  ok = term.coordinator.ok;
});

const addFair = () =>
  term.addSession(at('01-16').startsAt, {
    isSpecial: true,
    title: 'Robot fair',
    description: 'Bring lunch.',
  });

test("every creation can be repeated under the client's id", async () => {
  const { hub, course, trainer, sibling } = term;
  const creations = {
    '/courses': { ...term.pottery, weekly: term.weekly, studentIds: [sibling.id] },
    '/sessions': { courseId: course.id, trainerId: trainer.id, ...at('01-15') },
    '/enrollments': { courseId: course.id, studentId: sibling.id },
    '/invitations': { sessionId: (await addFair()).id, studentId: sibling.id },
    '/announcements': { hubId: hub.id, title: 'Open day', body: 'On Friday.', toFamilies: true },
    '/cover-requests': { sessionId: term.session.id },
  };
  for (const [path, fields] of Object.entries(creations)) {
    const body = { ...fields, id: randomUUID() };
    const news = await newsOf([term.parent, trainer], async () => {
      const [first, second] = await Promise.all([ok('POST', path, body), ok('POST', path, body)]);
      expect(first.id, path).toBe(body.id);
      expect(second, path).toEqual(first);
    });
    for (const notices of news) expect(notices.length, path).toBeLessThan(2);
  }
});

test('a late repeat of an enrolment does not undo a withdrawal', async () => {
  const body = { id: randomUUID(), courseId: term.course.id, studentId: term.sibling.id };
  await ok('POST', '/enrollments', body);
  await ok('PATCH', `/enrollments/${body.id}`, { endDate: '2027-01-05' });
  expect((await ok('POST', '/enrollments', body)).status).toBe('withdrawn');
  const another = { ...body, studentId: term.student.id };
  expect((await term.coordinator.post('/enrollments', another)).body.code).toBe('id_taken');
});

test("moving an enrolment's dates past its marks asks first", async () => {
  await sendItems(term.trainer, [markItem(term.session, term.student, 'absent')]);
  const { enrollments } = await ok('GET', `/courses/${term.course.id}`);
  const path = `/enrollments/${enrollments.find((it) => it.studentId === term.student.id).id}`;
  const startOn = (startDate, query = '?ask=marks_left_out') =>
    term.coordinator.patch(path + query, { startDate });
  expect((await startOn('2027-01-06')).status).toBe(200);
  expect((await startOn('2027-01-07')).body).toMatchObject({ code: 'marks_left_out', count: 1 });
  expect((await startOn('2027-01-07', '')).status).toBe(200);
});

describe('a course', () => {
  test('is deleted with all that hangs from it, once it has no marks', async () => {
    const { coordinator, trainer, student, session, course } = term;
    await ok('POST', '/invitations', { sessionId: (await addFair()).id, studentId: student.id });
    await ok('POST', '/cover-requests', { sessionId: session.id });
    await sendItems(trainer, [
      markItem(session, student, 'late'),
      noteItem(session, 'homework', 'Draw'),
    ]);
    expect((await coordinator.delete(`/courses/${course.id}`)).body.code).toBe('course_has_marks');

    await sendItems(trainer, [
      markItem(session, student, null, { clientMarkedAt: '2027-01-06T04:03:00Z' }),
    ]);
    const news = await newsOf([term.parent, trainer], () => ok('DELETE', `/courses/${course.id}`));
    const notice = expect.stringMatching(/^Session cancelled.*And 1 more/);
    expect(news).toEqual([[notice], [notice]]);
    expect((await trainer.get(`/sessions/${session.id}`)).status).toBe(404);
    expect(await term.timetable()).toHaveLength(4);
  });

  test('is told from its namesake by its dates', () => {
    const courses = [term.course, term.pottery, { ...term.course, title: 'pottery' }];
    expect(courseLabel(term.course, courses, 'en')).toBe('Robotics');
    expect(courseLabel(term.pottery, courses, 'en')).toBe('Pottery (12 January – 2 February 2027)');
  });
});

describe('an invitation', () => {
  let fair;
  const invite = (student) =>
    ok('POST', '/invitations', { sessionId: fair.id, studentId: student.id });
  const answer = ({ id }, status) =>
    term.parent.ok('POST', `/invitations/${id}/response`, { status });
  const roster = async () => (await ok('GET', `/sessions/${fair.id}/register`)).session.roster;
  beforeEach(async () => {
    fair = await addFair();
  });

  test('to two siblings is one notice, which says what the session is', async () => {
    const studentIds = [term.student.id, term.sibling.id];
    expect(
      await newsOf([term.parent], () =>
        ok('POST', `/sessions/${fair.id}/invitations`, { studentIds }),
      ),
    ).toEqual([
      ['Invitation to a special session | Robot fair | Sat 16 Jan · 3:00 pm | Bring lunch.'],
    ]);
  });

  test('that is declined takes a child of the course off the register, until it is renewed', async () => {
    const invitation = await invite(term.student);
    const renew = () => ok('POST', `/invitations/${invitation.id}/renewal`);
    await answer(invitation, 'declined');
    expect((await term.coordinator.delete(`/invitations/${invitation.id}`)).status).toBe(409);
    expect(await roster()).not.toContain(term.student.id);
    expect((await newsOf([term.parent], () => renew().then(renew)))[0]).toHaveLength(1);
    await answer(invitation, 'accepted');
    expect((await renew()).status).toBe('accepted');
    expect(await roster()).toContain(term.student.id);
  });

  test('can be withdrawn', async () => {
    const invitation = await invite(term.sibling);
    await answer(invitation, 'accepted');
    expect(
      await newsOf([term.parent], () => ok('DELETE', `/invitations/${invitation.id}`)),
    ).toEqual([
      [`Invitation withdrawn | Robot fair | ${term.sibling.publicCode} | Sat 16 Jan · 3:00 pm`],
    ]);
    expect(await roster()).not.toContain(term.sibling.id);
  });

  test('is asked again by a move to another day, but not to another hour', async () => {
    await answer(await invite(term.student), 'declined');
    const move = (times) => newsOf([term.parent], () => ok('PATCH', `/sessions/${fair.id}`, times));
    expect(await move(at('01-16', '10:00'))).toEqual([[]]);
    expect(await move(at('01-17'))).toEqual([
      [expect.stringContaining('answer the invitation again')],
    ]);
    expect((await ok('GET', `/sessions/${fair.id}/invitations`)).invitations).toMatchObject([
      { status: 'pending', respondedBy: null },
    ]);
  });
});

test('each act is audited, and reaches the open apps of exactly the families that it concerns', async () => {
  const { pottery, tuesdays, sibling, parent, neighbour } = term;
  const { enrollments } = await term.read();
  const pathOf = ({ id }) => `/enrollments/${enrollments.find((it) => it.studentId === id).id}`;
  await ok('DELETE', pathOf(term.students[1]));
  const fair = await addFair();
  const id = randomUUID();
  const acts: [string | null, string, string, object?][] = [
    ['sessions_cancelled', 'PATCH', `/sessions/${tuesdays[0].id}`, { status: 'cancelled' }],
    ['sessions_moved', 'PATCH', `/sessions/${tuesdays[1].id}/series`, at('01-18')],
    [
      'sessions_added',
      'POST',
      `/courses/${pottery.id}/weekly-sessions`,
      { ...term.weekly, weekdays: [4] },
    ],
    [
      'hub_closed',
      'POST',
      `/hubs/${term.hub.id}/closures`,
      { id, from: '2027-01-18', to: '2027-01-18', reason: 'Poya' },
    ],
    ['hub_reopened', 'DELETE', `/closures/${id}`],
    ['course_changed', 'PATCH', `/courses/${pottery.id}`, { title: 'Clay' }],
    ['enrollment_withdrawn', 'PATCH', pathOf(sibling), { endDate: '2027-01-20' }],
    ['enrollment_added', 'POST', '/enrollments', { courseId: pottery.id, studentId: sibling.id }],
    [null, 'POST', '/invitations', { id, sessionId: fair.id, studentId: sibling.id }],
    [null, 'POST', `/invitations/${id}/renewal`],
    ['invitation_withdrawn', 'DELETE', `/invitations/${id}`],
    ['course_deleted', 'DELETE', `/courses/${pottery.id}`],
    ['course_added', 'POST', '/courses', { ...pottery, id, studentIds: [sibling.id] }],
  ];
  const [own, other] = await Promise.all(
    [parent, neighbour].map(({ token }) => openSocket(server.url, token)),
  );
  for (const [action, method, path, body] of acts) {
    own.types.length = 0;
    await ok(method, path, body);
    await vi.waitFor(() => expect(own.types, `${method} ${path}`).toContain('changed'), 10_000);
    const { items } = await ok('GET', `/hubs/${term.hub.id}/audit-log`);
    if (action) expect(items.slice(0, 2).map((it) => it.action)).toContain(action);
  }
  expect(other.types).toEqual(['ready']);
  own.close();
  other.close();
});
