import { expect, test } from 'vitest';

import { addProject, answerConsent } from '../projects/support';
import { markItem, newPhone, seedHub, sendItems } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { rowsMentioning, statusOf } from './support';

const server = await serverForFile({
  env: { OPERATOR_NAME: 'Makers Lanka', OPERATOR_CONTACT: 'privacy@hub.example' },
});

async function newFamily() {
  const world = await seedHub(server, { studentCount: 1 });
  const guardianPhones = [newPhone(), newPhone()];
  const student = await world.addStudent({ guardianPhones, consented: false });
  const put = (path: string) => (caller, granted: boolean, language?: string) =>
    caller.ok('PUT', `/students/${student.id}/consents/${path}`, { granted, language });
  return {
    ...world,
    student,
    mother: await server.signIn(guardianPhones[0]),
    father: await server.signIn(guardianPhones[1]),
    answer: put('taking-part'),
    onPaper: put('paper'),
    requests: async () =>
      (await world.coordinator.ok('GET', `/hubs/${world.hub.id}/data-requests`)).items,
  };
}

const consentsOf = async (guardian) => (await guardian.ok('GET', '/me/consents')).items[0];

test("the notice's details are readable before sign-in", async () => {
  expect(await server.anonymous.ok('GET', '/privacy-notice')).toEqual({
    version: 2,
    operatorName: 'Makers Lanka',
    operatorContact: 'privacy@hub.example',
    retentionMonths: null,
  });
});

test('a consent records who, when, and which notice in which language', async () => {
  const { mother, father, student, answer } = await newFamily();
  expect(await consentsOf(mother)).toMatchObject({
    needsAnswer: true,
    courseTitles: ['Robotics'],
    takingPart: { consent: 'waiting', ownConsent: null },
  });
  await answer(mother, true, 'si');

  expect(await consentsOf(mother)).toMatchObject({ needsAnswer: false });
  expect(await consentsOf(father)).toMatchObject({
    needsAnswer: true,
    takingPart: { consent: 'granted', ownConsent: null },
  });
  expect(await rowsMentioning(server, [student.id])).toContainEqual(
    expect.objectContaining({
      ...{ table: 'consents', purpose: 'taking_part', granted: 1, method: 'app' },
      ...{ recordedBy: mother.id, noticeVersion: 2, language: 'si', at: expect.any(Number) },
    }),
  );
});

test('an answer that is sent twice is stored and audited once', async () => {
  const { mother, trainer, student, answer, onPaper } = await newFamily();
  await Promise.all([1, 2].flatMap(() => [answer(mother, true), onPaper(trainer, true)]));
  const rows = await rowsMentioning(server, [student.id]);
  expect(rows.filter(({ table }) => table === 'consents')).toHaveLength(2);
  expect(rows.filter(({ action }) => action === 'consent_given')).toHaveLength(2);
});

test('a form answers for taking part, and never for public pages', async () => {
  const { trainer, mother, onPaper } = await newFamily();
  expect(await onPaper(trainer, true, 'ta')).toMatchObject({
    takingPart: 'granted',
    publicProjects: 'waiting',
    paper: { granted: true },
  });
  expect(await consentsOf(mother)).toMatchObject({ needsAnswer: false });
});

test('a refusal reaches the coordinator once, and blocks no register', async () => {
  const { mother, trainer, session, student, answer, onPaper, requests } = await newFamily();
  await Promise.all([answer(mother, false), answer(mother, false)]);
  expect((await onPaper(trainer, true)).takingPart).toBe('refused');
  expect(await requests()).toMatchObject([
    { kind: 'withdrawal', status: 'open', phone: mother.phone, student: { id: student.id } },
  ]);

  await sendItems(trainer, [markItem(session, student, 'present')]);
  expect((await mother.ok('GET', `/students/${student.id}/attendance`)).items).toHaveLength(1);

  await answer(mother, true);
  expect(await requests()).toEqual([]);
});

test.each(['in the app', 'on paper'])('withdrawing %s takes public pages down', async (how) => {
  const family = await newFamily();
  const { mother, father, trainer, student, answer, onPaper, requests } = family;
  await answerConsent(mother, student, true);
  const page = `/p/${(await addProject(family)).publicSlug}`;
  expect(await statusOf(server, page)).toBe(200);

  await (how === 'on paper' ? onPaper(trainer, false) : answer(father, false));
  expect(await statusOf(server, page)).toBe(404);
  expect(await requests()).toHaveLength(1);

  await (how === 'on paper' ? onPaper(trainer, true) : answer(father, true));
  expect(await statusOf(server, page)).toBe(404);
});
