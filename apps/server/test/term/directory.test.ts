import { expect, test } from 'vitest';

import { seedHub } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();

test("the directory has each child's courses and consent, and numbers for coordinators only", async () => {
  const { hub, coordinator, trainer, parent, student, course } = await seedHub(server, {
    studentCount: 1,
  });
  const read = async (reader) => (await reader.ok('GET', `/hubs/${hub.id}/directory`)).items;
  const entry = { id: student.id, courseIds: [course.id], takingPart: 'granted' };
  expect(await read(trainer)).toEqual([entry]);
  expect(await read(coordinator)).toEqual([{ ...entry, guardianPhones: [parent.phone] }]);
});

test('several forms are recorded at once, and overrule no refusal', async () => {
  const { hub, trainer, student, addStudent } = await seedHub(server, { studentCount: 1 });
  const waiting = [await addStudent({ consented: false }), await addStudent({ consented: false })];
  const studentIds = [student, ...waiting].map(({ id }) => id);
  const path = `/hubs/${hub.id}/paper-consents`;
  const consents = async () => {
    const { items } = await trainer.ok('GET', `/hubs/${hub.id}/directory`);
    return studentIds.map((id) => items.find((it) => it.id === id).takingPart);
  };
  await trainer.ok('PUT', `/students/${student.id}/consents/paper`, { granted: false });

  const stranger = (await seedHub(server, { studentCount: 1 })).student;
  const mixed = await trainer.request('PUT', path, { studentIds: [...studentIds, stranger.id] });
  expect([mixed.status, await consents()]).toEqual([404, ['refused', 'waiting', 'waiting']]);

  const reply = await trainer.ok('PUT', path, { studentIds, language: 'si' });
  expect([reply.recorded.length, reply.refused]).toEqual([2, [student.id]]);
  expect(await trainer.ok('PUT', path, { studentIds, language: 'si' })).toEqual(reply);
  expect(await consents()).toEqual(['refused', 'granted', 'granted']);
});
