import { DAY_MS, instantOn, MINUTE_MS } from '@makerspace/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';

import { homeOf, seedFamily, type TestFamily } from '../support/family';
import { markItem, sendItems } from '../support/hub';
import { type Account } from '../support/server';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
let family: TestFamily;

beforeEach(async () => {
  server.clock.set('2027-03-20T06:30:00Z');
  family = await seedFamily(server);
});

const rate = (who: Account, session, stars, note = '') =>
  who.put(`/sessions/${session.id}/feedback`, { studentId: family.child.id, stars, note });
const rateCourse = (who: Account, course, stars, text = '') =>
  who.put(`/courses/${course.id}/feedback`, { studentId: family.child.id, stars, text });
const review = (who: Account, tail = '') => who.ok('GET', `/hubs/${family.hub.id}/feedback${tail}`);
const notes = async (who: Account, query = '') =>
  (await review(who, `/notes${query}`)).items.map((note) => note.text);

describe('session feedback', () => {
  test('only attended sessions are listed, newest first, and only they can be rated', async () => {
    const attended = [await family.marked(-1, 'late'), await family.marked(-5, 'present')];
    const cancelled = await family.marked(-4, 'present');
    await family.coordinator.ok('PATCH', `/sessions/${cancelled.id}`, { status: 'cancelled' });
    const others = [
      cancelled,
      await family.marked(-2, 'absent'),
      await family.marked(-3, 'excused'),
      await family.marked(0, 'present', '18:00'),
      await family.sessionOn(-6),
    ];

    const home = await homeOf(family.mother);
    expect(home.attended.map(({ id }) => id)).toEqual(attended.map(({ id }) => id));
    for (const session of attended)
      expect((await rate(family.mother, session, 4)).status).toBe(200);
    for (const session of others) {
      const refusal = { status: 403, body: { code: 'not_attended' } };
      expect(await rate(family.mother, session, 4)).toMatchObject(refusal);
    }
  });

  test('saves that race make one record, which an edit overwrites', async () => {
    const session = await family.marked(-1, 'present');
    const replies = await Promise.all([1, 2, 3, 4, 5].map((n) => rate(family.mother, session, n)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);

    await rate(family.mother, session, 2, 'ප්‍රමාද <b>වුණා</b>');
    const [{ feedback }] = (await homeOf(family.mother)).attended;
    expect(feedback).toEqual({ stars: 2, note: 'ප්‍රමාද <b>වුණා</b>' });
  });

  test.each([
    [0, '', 'stars'],
    [6, '', 'stars'],
    [2.5, '', 'stars'],
    [undefined, '', 'stars'],
    [3, 'x'.repeat(501), 'note'],
  ])('bad input is refused and changes nothing (%#)', async (stars, note, field) => {
    const session = await family.marked(-1, 'present');
    await rate(family.mother, session, 5, 'y'.repeat(500));
    const refusal = { status: 400, body: { fields: [field] } };
    expect(await rate(family.mother, session, stars, note)).toMatchObject(refusal);
    expect((await homeOf(family.mother)).attended[0].feedback.stars).toBe(5);
  });

  test("a guardian never reads another's notes or number, even as a coordinator", async () => {
    const { mother, father, coordinator, hub } = family;
    const session = await family.marked(-1, 'present');
    await rate(mother, session, 1, 'private words');
    await rateCourse(mother, await family.courseEnding(-1), 1, 'private words');
    await rate(father, session, 5, 'his own');
    await coordinator.ok('POST', `/hubs/${hub.id}/staff`, {
      phone: father.phone,
      role: 'coordinator',
    });

    const home = JSON.stringify(await homeOf(father));
    expect(home).not.toContain('private words');
    expect(home).not.toContain(mother.phone);
    expect(await notes(father)).toEqual(['his own']);
    expect(await notes(coordinator)).toHaveLength(3);
  });
});

describe('course feedback', () => {
  test("it opens when the course's last day is over in Colombo, for those who took it", async () => {
    const course = await family.courseEnding(0);
    const notTaken = await family.addCourse({ endDate: family.day(-1) });
    const midnight = instantOn(family.day(1));
    server.clock.set(midnight - MINUTE_MS);
    expect((await homeOf(family.mother)).endedCourses).toEqual([]);
    expect((await rateCourse(family.mother, course, 4)).body.code).toBe('course_not_finished');

    server.clock.set(midnight);
    const { endedCourses } = await homeOf(family.mother);
    expect(endedCourses).toMatchObject([{ id: course.id, feedback: null }]);
    expect((await rateCourse(family.mother, course, 4, 'x'.repeat(1001))).status).toBe(400);
    expect((await rateCourse(family.mother, course, 4, 'x'.repeat(1000))).status).toBe(200);
    expect((await rateCourse(family.mother, notTaken, 4)).status).toBe(404);
    expect((await homeOf(family.father)).endedCourses[0].feedback).toBeNull();
  });

  test('it can be edited for 14 days from its first submission, however it races', async () => {
    const course = await family.courseEnding(-1);
    const replies = await Promise.all([1, 2, 3].map((n) => rateCourse(family.mother, course, n)));
    const { id, submittedAt } = replies[0].body;
    for (const { body } of replies) expect(body).toMatchObject({ id, submittedAt });

    server.clock.set(Date.parse(submittedAt) + 14 * DAY_MS - MINUTE_MS);
    const edited = await rateCourse(family.mother, course, 5, 'edited');
    expect(edited.body).toMatchObject({ id, submittedAt, stars: 5 });

    server.clock.advance(MINUTE_MS);
    expect((await rateCourse(family.mother, course, 1, 'late')).body.code).toBe('feedback_locked');
    expect((await homeOf(family.mother)).endedCourses).toEqual([]);
    expect(await notes(family.coordinator)).toEqual(['edited']);
  });
});

describe('review', () => {
  test('averages and notes follow the course and session filters', async () => {
    const { mother, father, coordinator, course } = family;
    const [older, newer] = [await family.marked(-2, 'present'), await family.marked(-1, 'late')];
    const ended = await family.courseEnding(-1);
    await rate(mother, older, 5, 'older');
    await rate(father, older, 4);
    await rate(mother, newer, 2, 'newer');
    await rateCourse(father, ended, 3, 'whole');

    expect(await review(coordinator)).toMatchObject({
      sessionRatings: { count: 3, average: 3.7, spread: [0, 1, 0, 1, 1] },
      courseRatings: { count: 1, average: 3 },
      courses: [{ id: course.id }, { id: ended.id }],
    });
    expect(await review(coordinator, `?courseId=${course.id}&sessionId=${older.id}`)).toMatchObject(
      {
        sessionRatings: { count: 2, average: 4.5 },
        courseRatings: { count: 0, average: null },
        sessions: [{ id: newer.id, ratings: { average: 2 } }, { id: older.id }],
      },
    );
    expect(await notes(coordinator, `?courseId=${ended.id}`)).toEqual(['whole']);
    expect(await notes(coordinator, `?sessionId=${older.id}`)).toEqual(['older']);

    const correction = { clientMarkedAt: newer.endsAt };
    await sendItems(family.trainer, [markItem(newer, family.child, 'absent', correction)]);
    expect((await review(coordinator)).sessionRatings.average).toBe(4.5);
  });

  test("a trainer sees their own sessions' only, once the hub allows it", async () => {
    const { mother, trainer, coordinator, hub } = family;
    const trainerId = (await family.addStaff()).id;
    const others = await family.marked(-2, 'present', '10:00', { trainerId });
    await rate(mother, await family.marked(-1, 'present'), 5, 'mine');
    await rate(mother, others, 1, 'theirs');
    await rateCourse(mother, await family.courseEnding(-1), 1, 'course');
    expect((await trainer.get(`/hubs/${hub.id}/feedback`)).status).toBe(403);

    await coordinator.ok('PATCH', `/hubs/${hub.id}`, { trainersSeeFeedback: true });
    expect(await notes(trainer)).toEqual(['mine']);
    expect(await notes(trainer, `?sessionId=${others.id}`)).toEqual([]);
    expect(await review(trainer)).toMatchObject({
      scope: 'own',
      sessionRatings: { count: 1, average: 5 },
      courseRatings: { count: 0 },
    });
  });

  test('pages of notes leave none out and repeat none', async () => {
    for (let days = 1; days <= 16; days++) {
      const session = await family.marked(-days, 'present');
      await Promise.all([family.mother, family.father].map((who) => rate(who, session, 3, 'ok')));
    }
    const first = await review(family.coordinator, '/notes');
    const second = await review(family.coordinator, `/notes?after=${first.next}`);
    expect([first.items.length, second.items.length, second.next]).toEqual([30, 2, undefined]);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(32);
  });
});
