import fc from 'fast-check';
import { expect, test } from 'vitest';

import { PUBLIC_URL } from '../certificates/support';
import { addProject } from '../projects/support';
import { newPhone, seedHub } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { GUARDIANS, no, PAGES, PART, ruling, unlinked, yes } from './consent-rule';

const server = await serverForFile({ env: { PUBLIC_URL } });
const world = await seedHub(server, { studentCount: 1 });

async function play(acts) {
  const { coordinator, trainer } = world;
  const guardianPhones = [newPhone(), newPhone()];
  const student = await world.addStudent({ guardianPhones, consented: false });
  const people = {
    mother: await server.signIn(guardianPhones[0]),
    father: await server.signIn(guardianPhones[1]),
  };
  const project = await addProject({ trainer, student });
  const path = `/students/${student.id}`;
  const history = [];

  for (const act of acts) {
    const { who, about, granted, leaves } = act;
    if (who !== 'paper' && !ruling(history).guardians.includes(who)) continue;
    if (who === 'paper') await trainer.ok('PUT', `${path}/consents/paper`, { granted });
    else if (about) await people[who].ok('PUT', `${path}/consents/${about}`, { granted });
    else if (leaves === 'closes') await people[who].ok('DELETE', '/me');
    else await coordinator.ok('DELETE', `${path}/guardians/${people[who].id}`);
    history.push(act);

    const { isRefused, hasPage, askedAgain } = ruling(history);
    const shown = await trainer.ok('GET', `${path}/consents`);
    expect(shown.takingPart === 'refused').toBe(isRefused);
    expect(shown.publicProjects === 'granted').toBe(hasPage);
    for (const each of askedAgain) {
      expect((await people[each].ok('GET', '/me/consents')).items).toMatchObject([
        { needsAnswer: true, takingPart: { ownConsent: null } },
      ]);
    }
  }
  const page = await fetch(`${server.url}/p/${project.publicSlug}`);
  expect(page.status).toBe(ruling(history).hasPage ? 200 : 404);
  const award = { studentId: student.id, reason: 'Finished early' };
  const { body } = await coordinator.post(`/courses/${world.course.id}/certificates/manual`, award);
  expect(body.code ?? body.status).toBe(ruling(history).isRefused ? 'consent_refused' : 'valid');
  return page.status;
}

test.each([
  [200, [yes('mother', PAGES)]],
  [404, [no('father'), yes('mother'), yes('mother', PAGES)]],
  [404, [no('paper'), yes('mother'), yes('mother', PAGES)]],
  [200, [no('paper'), yes('mother'), yes('mother', PAGES), yes('father')]],
  [404, [no('father', PAGES), yes('mother', PAGES), { who: 'father', leaves: 'closes' }]],
  [200, [no('father', PAGES), yes('mother', PAGES), unlinked('father'), yes('mother', PAGES)]],
  [200, [no('father'), yes('mother'), unlinked('father'), yes('mother', PAGES), yes('mother')]],
])('the page answers %i after %j', async (status, acts) => {
  expect(await play(acts)).toBe(status);
});

test('screens, pages and certificates follow the rule through long random orders', async () => {
  const who = fc.constantFrom(...GUARDIANS);
  const granted = fc.constantFrom(true, true, false);
  const act = fc.oneof(
    { weight: 7, arbitrary: fc.record({ who, about: fc.constantFrom(PART, PAGES), granted }) },
    { weight: 2, arbitrary: granted.map((it) => (it ? yes : no)('paper')) },
    { weight: 1, arbitrary: fc.record({ who, leaves: fc.constantFrom('closes', 'is unlinked') }) },
  );
  const orders = fc.array(act, { minLength: 4, maxLength: 14 });
  await fc.assert(
    fc.asyncProperty(orders, async (acts) => void (await play(acts))),
    { seed: 1, numRuns: Number(process.env.CONSENT_RUNS ?? 30) },
  );
});
