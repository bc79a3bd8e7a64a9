import { addDays, dayOf } from '@makerspace/domain/time';

import type { View } from '../view';
import type { Acts, Deed, Life } from '../world';

function timesOn({ random }: Life, day: string) {
  const hour = random.pick([10, 14, 16]);
  return { startsAt: `${day}T${hour}:00:00+05:30`, endsAt: `${day}T${hour + 2}:00:00+05:30` };
}

const anyTrainer = ({ random, staff }: Life) => ({ trainerId: random.pick(staff()).account.id });

function pattern(life: Life) {
  const times = { startTime: '10:00', endTime: '12:00' };
  return { id: life.newId(), weekdays: [life.random.below(7)], ...times, ...anyTrainer(life) };
}

/** Changes one session, or that and all later ones. */
const changing =
  (choose: (life: Life, session) => object, isWanted = (session) => !!session) =>
  (life: Life, { sessions }: View): Deed | undefined => {
    const session = life.random.pick(sessions.filter(isWanted));
    const scope = life.random.pick(['', '', '/series']);
    return (
      session && {
        request: ['PATCH', `/sessions/${session.id}${scope}`, choose(life, session)],
        refusals: ['marked_session_moved', 'not_staff'],
      }
    );
  };

const isCancelled = ({ status }) => status === 'cancelled';
const elsewhen = (life: Life, { startsAt }) =>
  timesOn(life, addDays(dayOf(startsAt), life.random.below(12) - 3));

const adding = (fields: object) => (life: Life, view: View) => {
  const about = { id: life.newId(), courseId: life.random.pick(view.courses).id };
  const times = timesOn(life, life.day(life.random.below(9) - 1));
  return { request: ['POST', '/sessions', { ...about, ...times, ...anyTrainer(life), ...fields }] };
};

export const TIMETABLE_ACTS: Acts = {
  'add a session': adding({}),
  'add a special session': adding({ isSpecial: true, title: 'Drone day' }),
  move: changing(elsewhen),
  'move a cancelled session': changing(elsewhen, isCancelled),
  cancel: changing(() => ({ status: 'cancelled' })),
  reinstate: changing(() => ({ status: 'scheduled' }), isCancelled),
  reassign: changing(anyTrainer),

  'repeat a course'(life, { courses }) {
    if (courses.length > 3) return;
    const { title, enrollments } = life.random.pick(courses);
    const course = {
      ...{ id: life.newId(), hubId: life.hubId, title, weekly: pattern(life) },
      ...{ startDate: life.day(life.random.below(5) - 2), endDate: life.day(16) },
      studentIds: enrollments.map(({ studentId }) => studentId),
    };
    return { request: ['POST', '/courses', course] };
  },

  'add weekly sessions': (life, { courses }) => ({
    request: ['POST', `/courses/${life.random.pick(courses).id}/weekly-sessions`, pattern(life)],
    refusals: ['no_weekly_sessions'],
  }),

  'change a course'({ random }, { courses }) {
    const { id, endDate } = random.pick(courses);
    const title = random.pick(['Robotics', 'Circuits']);
    const change = { title, endDate: addDays(endDate, random.below(13) - 6), cancelOutside: true };
    return {
      request: ['PATCH', `/courses/${id}`, change],
      refusals: ['marked_outside_course', 'last_day_before_first'],
    };
  },

  'delete a course'({ random, children }, { courses }) {
    if (courses.length < 3) return;
    const { id, sessions } = random.pick(courses);
    return {
      request: ['DELETE', `/courses/${id}`],
      refusals: ['course_has_marks', 'course_has_certificates'],
      done() {
        if (children.some(({ marks }) => sessions.some((it) => marks.get(it.id))))
          throw new Error('Its marks were lost');
      },
    };
  },

  'close the hub'({ random, day, newId, hubId, closures }) {
    const from = day(random.below(12) - 2);
    const id = newId();
    // A reason of its own shows when a session passes from one closure to another.
    const closure = { id, from, to: addDays(from, random.below(6)), reason: `Floods ${id}` };
    return {
      request: ['POST', `/hubs/${hubId}/closures`, closure],
      done: () => closures.push(closure),
    };
  },

  'open after all'({ random, closures }) {
    const closure = random.take(closures);
    return closure && { request: ['DELETE', `/closures/${closure.id}`] };
  },
};
