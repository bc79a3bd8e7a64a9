import { expect } from 'vitest';

import { rowsMentioning } from '../../privacy/support';
import type { Person } from '../person';
import { type Acts, type Child, type Life, newChild } from '../world';

const BEST_FIRST = ['present', 'late', 'excused', 'absent', null];

function remove(life: Life, child: Child, successors: Child[]) {
  life.children.splice(life.children.indexOf(child), 1);
  for (const project of life.projects)
    project.makers = [...new Set(project.makers.flatMap((it) => (it === child ? successors : it)))];
}

/** A number with no child and no role may pass to someone else, who has answered nothing. */
export function forgetFormerHolders({ people, children }: Life) {
  const isVacant = (person: Person) =>
    !person.isStaff && !children.some(({ guardians }) => guardians.has(person));
  for (const answer of children.flatMap(({ answers }) => answers))
    if (people.some((person) => person === answer.who && isVacant(person))) answer.who = 'left';
}

export const CHILD_ACTS: Acts = {
  'add a child'({ random, guardians, newId, hubId, children }) {
    if (children.length > 6) return;
    const guardian = random.pick(guardians);
    const concerns = [];
    return {
      request: ['POST', '/students', { id: newId(), hubId, guardianPhones: [guardian.phone] }],
      concerns,
      done(student) {
        children.push(newChild(student, [guardian]));
        concerns.push(children.at(-1));
      },
    };
  },

  'link a guardian'({ random, guardians, children }) {
    const [child, guardian] = [random.pick(children), random.pick(guardians)];
    return {
      request: ['POST', `/students/${child.id}/guardians`, { phone: guardian.phone }],
      concerns: [child],
      done: () => child.guardians.add(guardian),
    };
  },

  'unlink a guardian'({ random, children }) {
    const child = random.pick(children.filter(({ guardians }) => guardians.size));
    if (!child) return;
    const guardian = random.pick([...child.guardians]);
    const query = random.pick(['', '?wrongNumber=true']);
    return {
      request: ['DELETE', `/students/${child.id}/guardians/${guardian.account.id}${query}`],
      concerns: [child],
      done() {
        child.guardians.delete(guardian);
        for (const answer of child.answers) answer.wasAway ||= answer.who === guardian;
        if (query) child.answers = child.answers.filter(({ who }) => who !== guardian);
      },
    };
  },

  merge(life) {
    if (life.children.length < 5) return;
    const duplicate = life.random.pick(life.children);
    const kept = life.random.pick(life.children.filter((child) => child !== duplicate));
    return {
      request: ['POST', `/students/${duplicate.id}/merge`, { intoId: kept.id }],
      refusals: ['both_certified'],
      concerns: [duplicate, kept],
      done() {
        for (const list of ['names', 'answers', 'certificates'])
          kept[list].push(...duplicate[list]);
        for (const guardian of duplicate.guardians) kept.guardians.add(guardian);
        for (const [sessionId, mark] of duplicate.marks) {
          const best = BEST_FIRST.find((it) => it === mark || it === kept.marks.get(sessionId));
          kept.marks.set(sessionId, best);
        }
        remove(life, duplicate, [kept]);
      },
    };
  },

  async erase(life) {
    if (life.children.length < 5) return;
    const child = life.random.pick(life.children);
    const consents = await life.coordinator.account.ok('GET', `/students/${child.id}/consents`);
    return {
      request: ['DELETE', `/students/${child.id}`],
      concerns: [child],
      async done() {
        // Work that the family kept from the public does not go up because they have gone.
        for (const project of life.projects.filter(({ makers }) => makers.includes(child)))
          project.isPublic &&= consents.publicProjects === 'granted';
        remove(life, child, []);
        const left = await rowsMentioning(life.server, child.names);
        expect(left).toMatchObject([{ table: 'auditLog', action: 'student_erased' }]);
      },
    };
  },
};
