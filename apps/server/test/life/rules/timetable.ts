// Rosters and percentages, stated with none of the product's code.
import { dayOf } from '@makerspace/domain/time';
import { withUpdates } from '@makerspace/sync/offline-updates';
import { expect } from 'vitest';

import { sortedBy, type View } from '../view';
import type { Child, Life } from '../world';

function isEnrolled(enrollments, child: Child, { courseId, startsAt }) {
  const day = dayOf(startsAt);
  return enrollments
    .filter((it) => it.studentId === child.id && it.courseId === courseId)
    .some(({ startDate, endDate }) => startDate <= day && day <= (endDate ?? day));
}

export const invitationOf = ({ invitations }: View, child: Child, session) =>
  invitations.find((it) => it.sessionId === session.id && it.studentId === child.id);

export function rosterOf({ children }: Pick<Life, 'children'>, view: View, session) {
  return children.filter((child) => {
    const answer = invitationOf(view, child, session)?.status;
    if (child.marks.get(session.id) || answer === 'accepted') return true;
    return answer !== 'declined' && isEnrolled(view.enrollments, child, session);
  });
}

export function percentageOf({ server }: Life, { sessions, enrollments }, child: Child) {
  const marks = sessions
    .filter((it) => it.status !== 'cancelled' && !it.isSpecial)
    .filter((it) => (it.extra ?? 'counted') === 'counted')
    .filter((it) => Date.parse(it.startsAt) <= server.clock.now())
    .filter((it) => isEnrolled(enrollments, child, it))
    .map(({ id }) => child.marks.get(id))
    .filter((mark) => mark && mark !== 'excused');
  const attended = marks.filter((mark) => mark !== 'absent');
  return marks.length ? Math.floor((attended.length * 100) / marks.length + 0.5) : null;
}

export function checkRegisters(life: Life, view: View) {
  for (const register of view.registers) {
    const roster = rosterOf(life, view, register).map(({ id }) => id);
    expect(register.roster, 'a roster').toEqual(roster.sort());
    expect(
      life.children.map(({ id }) => register.entries[id]?.value ?? null),
      "a register's marks",
    ).toEqual(life.children.map(({ marks }) => marks.get(register.id) ?? null));
  }
}

export function checkSessions({ closures, staff, server }: Life, { sessions }: View) {
  const isClosed = (day: string) => closures.some(({ from, to }) => from <= day && day <= to);
  const blamed = sessions.filter((it) => it.closureReason && !isClosed(dayOf(it.startsAt)));
  expect(blamed, 'sessions said to be on a closed day').toEqual([]);
  const untaught = sessions
    .filter((it) => it.status !== 'cancelled' && Date.parse(it.endsAt) > server.clock.now())
    .filter((it) => !staff().some(({ account }) => account.id === it.trainerId));
  expect(untaught, 'sessions with no trainer').toEqual([]);
}

/** A class that waits for approval is known to a family only by a mark that stands. */
function timetableOf(life: Life, view: View, child: Child) {
  return view.sessions
    .filter((it) => rosterOf(life, view, it).includes(child))
    .filter((it) => it.extra !== 'held' || it.status !== 'cancelled' || child.marks.get(it.id))
    .map((it) => ({ ...it, mark: child.marks.get(it.id) ?? null }));
}

export function checkCalendars(life: Life, view: View) {
  for (const child of life.children) {
    for (const guardian of child.guardians) {
      const { items, terms } = view.repliesOf(guardian)[`/students/${child.id}/calendar`];
      const timetable = sortedBy('id', timetableOf(life, view, child));
      expect(sortedBy('id', items), "a family's timetable").toMatchObject(timetable);
      for (const { id, hasApology = false, homework } of items) {
        const register = view.registers.find((it) => it.id === id);
        if (!register) continue;
        expect({ hasApology, homework }).toEqual({
          hasApology: register.apologies?.includes(child.id) ?? false,
          homework: register.entries.homework?.value ?? '',
        });
      }
      for (const course of view.courses) {
        const shown = terms.find(({ courseId }) => courseId === course.id)?.percentage ?? null;
        expect(shown, "a family's percentage").toBe(percentageOf(life, course, child));
      }
    }
  }
}

export async function checkCourseGrid(life: Life, { courses }: View) {
  const course = life.random.pick(courses);
  const { rows } = await life.coordinator.account.ok('GET', `/courses/${course.id}/register`);
  for (const child of life.children) {
    const shown = rows.find(({ student }) => student.id === child.id)?.percentage ?? null;
    expect(shown, "the staff's percentage").toBe(percentageOf(life, course, child));
  }
}

/** Brings one device up to date by a delta, so the others fall behind. Returns its check. */
export async function refreshDevice({ random, coordinator, trainers }: Life) {
  const owners = [coordinator, ...trainers].filter(({ account }) => account);
  const { account, device, isStaff } = random.pick(owners);
  const { hubs } = await account.ok('GET', `/offline?cursors=${device.cursors}`);
  device.cursors = hubs.map(({ cursor }) => cursor).join();
  device.copy = withUpdates(device.copy, hubs);

  const comparable = ({ hubs: details = [], sessions = [] }) => ({
    details: details.map((it) => ({ ...it, courses: sortedBy('id', it.courses) })),
    sessions: sortedBy('id', sessions).map((it) => ({ ...it, updatedAt: undefined })),
  });
  return ({ details, registers }: View) => {
    const whole = isStaff ? { hubs: [details], sessions: registers } : {};
    expect(comparable(device.copy), "a device's copy").toEqual(comparable(whole));
  };
}
