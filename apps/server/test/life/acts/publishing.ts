import { expect } from 'vitest';

import { PAGES, PART } from '../../privacy/consent-rule';
import { percentageOf } from '../rules/timetable';
import type { Acts, Child, Life } from '../world';

const answering =
  (about: string, granted: boolean, isPaper = false) =>
  (life: Life) => {
    const makers = life.projects.flatMap((project) => project.makers);
    const child = life.random.pick([...life.children, ...makers, ...makers]);
    const by = life.random.pick(isPaper ? life.staff() : [...child.guardians]);
    return (
      by && {
        by,
        request: [
          'PUT',
          `/students/${child.id}/consents/${isPaper ? 'paper' : about}`,
          { granted },
        ],
        concerns: [child],
        done: () =>
          child.answers.push({ who: isPaper ? 'paper' : by, about, granted, record: child.id }),
      }
    );
  };

/** As the staff's screen has it, which the rule of consent checks. */
async function isRefused({ coordinator }: Life, { id }: Child) {
  return (await coordinator.account.ok('GET', `/students/${id}/consents`)).takingPart === 'refused';
}

async function receive(life: Life, child: Child, { id, courseId, verifyCode }) {
  expect(await isRefused(life, child), 'a certificate despite a refusal').toBe(false);
  child.certificates.push({ id, courseId, verifyCode, isValid: true });
}

function anyValid({ random, children }: Life) {
  const held = children.flatMap((child) => child.certificates.map((it) => [child, it] as const));
  return random.pick(held.filter(([, { isValid }]) => isValid)) ?? [];
}

export const PUBLISHING_ACTS: Acts = {
  'agree to taking part': answering(PART, true),
  'refuse taking part': answering(PART, false),
  'agree on paper': answering(PART, true, true),
  'refuse on paper': answering(PART, false, true),
  'allow pages': answering(PAGES, true),
  'refuse pages': answering(PAGES, false),

  'add a project'({ projects, children, random, newId, staff }) {
    if (projects.filter(({ makers }) => makers.length).length > 2) return;
    const makers = [...new Set([random.pick(children), random.pick(children)])];
    const studentIds = makers.map(({ id }) => id);
    const fields = { id: newId(), title: 'Line follower', description: '', isPublic: true };
    return {
      by: random.pick(staff()),
      request: ['POST', '/projects', { ...fields, studentId: studentIds[0], studentIds }],
      concerns: makers,
      done: ({ publicSlug }) => projects.push({ ...fields, publicSlug, makers }),
    };
  },

  'publish or unpublish'({ projects, random }) {
    const project = random.pick(projects.filter(({ makers }) => makers.length));
    const isPublic = random.chance(70);
    return (
      project && {
        request: ['PATCH', `/projects/${project.id}`, { isPublic }],
        concerns: project.makers,
        done: () => (project.isPublic = isPublic),
      }
    );
  },

  'issue from attendance'(life, view) {
    const course = life.random.pick(view.courses.filter(({ endDate }) => endDate < life.day(0)));
    if (!course) return;
    const studentIds = life.children.map(({ id }) => id);
    const earners = life.children.filter((child) => percentageOf(life, course, child) >= 75);
    return {
      request: ['POST', `/courses/${course.id}/certificates`, { studentIds }],
      concerns: earners,
      async done({ results }) {
        for (const [place, child] of life.children.entries()) {
          const isDue = earners.includes(child) && !(await isRefused(life, child));
          const hasOne = child.certificates.some((it) => it.courseId === course.id && it.isValid);
          const { status, certificate } = results[place];
          expect(status).toBe(hasOne ? 'exists' : isDue ? 'issued' : 'ineligible');
          if (status === 'issued') await receive(life, child, certificate);
        }
      },
    };
  },

  'issue by hand'(life, { enrollments }) {
    const { studentId, courseId } = life.random.pick(enrollments) ?? {};
    const child = life.children.find(({ id }) => id === studentId);
    const body = { id: life.newId(), studentId, reason: 'Was in hospital' };
    return (
      child && {
        request: ['POST', `/courses/${courseId}/certificates/manual`, body],
        refusals: ['consent_refused', 'certificate_exists', 'course_not_started'],
        concerns: [child],
        done: (certificate) => receive(life, child, certificate),
      }
    );
  },

  'replace a certificate'(life) {
    const [child, old] = anyValid(life);
    if (!old) return;
    const body = { certificateIds: [old.id] };
    return {
      request: ['POST', `/courses/${old.courseId}/certificates/replace`, body],
      concerns: [child],
      async done({ results: [{ status, certificate }] }) {
        old.isValid = status !== 'issued';
        if (!old.isValid) await receive(life, child, certificate);
      },
    };
  },

  'revoke a certificate'(life) {
    const [child, certificate] = anyValid(life);
    return (
      certificate && {
        request: ['POST', `/certificates/${certificate.id}/revoke`, { reason: 'A mistake' }],
        concerns: [child],
        done: () => (certificate.isValid = false),
      }
    );
  },
};
