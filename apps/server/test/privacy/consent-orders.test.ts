import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addProject } from '../projects/support';
import { newPhone, seedHub } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
const world = await seedHub(server, { studentCount: 1 });

const GUARDIANS = ['mother', 'father'];
const [PART, PAGES] = ['taking-part', 'public-projects'];

/** The rule, stated over the whole history and with none of the product's code. */
function ruling(history) {
  const guardiansAt = (time: number) =>
    GUARDIANS.filter((who) => !history.slice(0, time).some((it) => it.who === who && it.leaves));
  const guardians = guardiansAt(history.length);
  const answers = history.map((act, time) => ({ ...act, time })).filter((act) => act.about);
  const after = ({ time }, about) => answers.filter((it) => it.time > time && it.about === about);

  function stands(refusal) {
    const agreements = after(refusal, refusal.about).filter((it) => it.granted);
    return !agreements.some(({ who, time }) => {
      if (who === refusal.who) return true;
      if (refusal.who !== 'paper') return !guardiansAt(time).includes(refusal.who);
      const agreed = agreements.filter((it) => it.time <= time).map((it) => it.who);
      return guardiansAt(time).every((each) => agreed.includes(each));
    });
  }
  const refusals = answers.filter((it) => !it.granted && stands(it));
  const allowsPages = answers.some(
    (it) =>
      it.about === PAGES &&
      it.granted &&
      guardians.includes(it.who) &&
      after(it, PART).every((later) => later.granted),
  );
  const refusers = refusals.filter(({ about }) => about === PART).map(({ who }) => who);
  const isBlockedByLeaver = refusers.some((who) => ![...guardians, 'paper'].includes(who));
  return {
    guardians,
    isRefused: refusers.length > 0,
    hasPage: allowsPages && refusals.length === 0,
    askedAgain: isBlockedByLeaver ? guardians.filter((who) => !refusers.includes(who)) : [],
  };
}

async function play(acts) {
  const { coordinator, trainer } = world;
  const guardianPhones = [newPhone(), newPhone()];
  const student = await world.addStudent({ guardianPhones, consented: false, courseId: null });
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
  return page.status;
}

const yes = (who: string, about = PART) => ({ who, about, granted: true });
const no = (who: string, about = PART) => ({ who, about, granted: false });
const unlinked = (who: string) => ({ who, leaves: 'is unlinked' });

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

test('any order of answers, forms, unlinkings and closed accounts follows the rule', async () => {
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
    { seed: 1, numRuns: Number(process.env.CONSENT_RUNS ?? 60) },
  );
});
