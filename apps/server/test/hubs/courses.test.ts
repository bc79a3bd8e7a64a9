import { beforeEach, describe, expect, test } from 'vitest';

import { rostersOf } from '../../src/features/sessions/rosters';
import { markItem, seedHub, sendItems, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile({ now: '2027-01-20T10:00:00Z' });
let world: TestHub;
beforeEach(async () => void (world = await seedHub(server, { studentCount: 2 })));

const JANUARY = { startDate: '2027-01-02', endDate: '2027-01-30' };
const saturdays = () => ({
  weekdays: [5],
  startTime: '09:00',
  endTime: '11:00',
  trainerId: world.trainer.id,
});
const read = ({ id }) => world.coordinator.ok('GET', `/courses/${id}`);

/** Five Saturdays, with the first student enrolled. */
async function januaryCourse() {
  const studentIds = [world.student.id];
  return read(await world.addCourse({ ...JANUARY, weekly: saturdays(), studentIds }));
}

async function daysOnRoster(course) {
  const rosters = await rostersOf(server.ctx, course.sessions);
  return course.sessions
    .filter(({ id }) => rosters.get(id).has(world.student.id))
    .map(({ startsAt }) => new Date(startsAt).getUTCDate());
}

describe('a new course', () => {
  test("has its weekly sessions in Colombo's time, first and last days included", async () => {
    const { sessions, enrollments } = await januaryCourse();
    expect(sessions.map(({ startsAt }) => startsAt)).toEqual(
      ['02', '09', '16', '23', '30'].map((day) => `2027-01-${day}T03:30:00.000Z`),
    );
    expect(enrollments).toMatchObject([{ studentId: world.student.id, startDate: '2027-01-02' }]);
  });

  test('is not made at all if any part of it is refused', async () => {
    const other = await seedHub(server, { studentCount: 1 });
    const refusal = async (fields) => {
      const body = { hubId: world.hub.id, title: 'Refused', ...JANUARY, ...fields };
      return (await world.coordinator.post('/courses', body)).body.code;
    };
    expect(await refusal({ studentIds: [other.student.id] })).toBe('different_hub');
    expect(await refusal({ weekly: { ...saturdays(), trainerId: other.trainer.id } })).toBe(
      'not_staff',
    );
    expect(await refusal({ weekly: { ...saturdays(), endTime: '09:00' } })).toBe('invalid_input');
    expect(await refusal({ weekly: saturdays(), endDate: '2072-01-30' })).toBe('too_many_sessions');
    expect(
      await refusal({ weekly: saturdays(), startDate: '2027-01-03', endDate: '2027-01-08' }),
    ).toBe('no_weekly_sessions');
    const made = server.ctx.db.selectFrom('courses').select('id').where('title', '=', 'Refused');
    expect(await made.execute()).toEqual([]);
  });

  test('gains only the weekly sessions that it lacks', async () => {
    const { id } = await januaryCourse();
    const weekly = { ...saturdays(), weekdays: [2, 5], from: '2027-01-21' };
    const add = () => world.coordinator.ok('POST', `/courses/${id}/weekly-sessions`, weekly);
    expect((await add()).items).toMatchObject([{ startsAt: '2027-01-27T03:30:00.000Z' }]);
    expect((await add()).items).toEqual([]);
  });
});

describe('editing a course', () => {
  const edit = ({ id }, change) => world.coordinator.patch(`/courses/${id}`, change);

  test('changes only what is sent, and keeps its days in order', async () => {
    const course = await world.addCourse({ ...JANUARY, certThresholdPct: 60 });
    expect((await edit(course, { title: 'Clay' })).body).toEqual({ ...course, title: 'Clay' });
    expect((await edit(course, { endDate: '2027-01-01' })).body.code).toBe('last_day_before_first');
  });

  test('moves enrolments from its first day along with an earlier one', async () => {
    const course = await januaryCourse();
    await edit(course, { startDate: '2026-12-26' });
    expect((await read(course)).enrollments).toMatchObject([{ startDate: '2026-12-26' }]);
  });

  test('cancels the sessions that it leaves outside, but only once that is agreed', async () => {
    const course = await januaryCourse();
    const shorter = { endDate: '2027-01-22' };
    expect((await edit(course, shorter)).body).toMatchObject({
      code: 'sessions_outside_course',
      count: 2,
    });
    expect(await read(course)).toEqual(course);
    await edit(course, { ...shorter, cancelOutside: true });
    const { sessions } = await read(course);
    expect(sessions.map(({ status }) => status === 'cancelled')).toEqual([
      false,
      false,
      false,
      true,
      true,
    ]);
  });

  test('never cancels a session that has marks', async () => {
    const course = await januaryCourse();
    await sendItems(world.trainer, [markItem(course.sessions[2], world.student, 'present')]);
    const { body } = await edit(course, { endDate: '2027-01-10', cancelOutside: true });
    expect(body.code).toBe('marked_outside_course');
  });
});

describe('an enrolment', () => {
  const change = ({ id }, dates) => world.coordinator.patch(`/enrollments/${id}`, dates);
  const enrol = (course, startDate?: string) =>
    world.coordinator.post('/enrollments', {
      studentId: world.student.id,
      courseId: course.id,
      startDate,
    });

  test('ends with its last day, keeps earlier marks, and may be taken up again', async () => {
    const course = await januaryCourse();
    await sendItems(world.trainer, [markItem(course.sessions[1], world.student, 'present')]);
    const [first] = course.enrollments;
    expect((await change(first, { endDate: '2027-01-09' })).body.status).toBe('withdrawn');
    expect(await daysOnRoster(course)).toEqual([2, 9]);
    const attendance = `/students/${world.student.id}/attendance?courseId=${course.id}`;
    expect((await world.parent.get(attendance)).body.percentage).toBe(100);

    expect((await enrol(course, '2027-01-23')).body.id).not.toBe(first.id);
    expect(await daysOnRoster(course)).toEqual([2, 9, 23, 30]);
    expect((await change(first, { endDate: null })).body.code).toBe('enrollments_overlap');
  });

  test('is opened again when the student returns within it', async () => {
    const course = await januaryCourse();
    await change(course.enrollments[0], { endDate: '2027-01-09' });
    expect((await enrol(course)).body).toMatchObject({
      id: course.enrollments[0].id,
      endDate: null,
    });
    expect(await daysOnRoster(course)).toHaveLength(5);
  });

  test('cannot end before it starts, or start after its course', async () => {
    const course = await januaryCourse();
    const { body } = await change(course.enrollments[0], { endDate: '2027-01-01' });
    expect(body).toMatchObject({ code: 'last_day_before_first', fields: ['endDate'] });
    expect((await enrol(course, '2027-02-01')).body.code).toBe('starts_after_course');
  });

  test('can be deleted only while it has no marks', async () => {
    const course = await januaryCourse();
    const remove = ({ id }) => world.coordinator.delete(`/enrollments/${id}`);
    expect((await remove(course.enrollments[0])).status).toBe(204);
    const { body: again } = await enrol(course);
    await sendItems(world.trainer, [markItem(course.sessions[2], world.student, 'absent')]);
    expect((await remove(again)).body.code).toBe('enrollment_has_marks');
  });
});
