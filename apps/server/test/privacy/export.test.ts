import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { PUBLIC_URL } from '../certificates/support';
import { seedHub } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { fillRecord } from './support';

const server = await serverForFile({ env: { PUBLIC_URL } });

async function download(account) {
  const reply = await account.get('/me/export');
  expect(reply.headers.get('content-type')).toBe('application/zip');
  const files = unzipSync(reply.bytes);
  const text = Object.values(files)
    .map((bytes) => strFromU8(bytes))
    .join();
  return { files, text, json: (name: string) => JSON.parse(strFromU8(files[name])) };
}

test("a guardian gets their own data and their child's with its files, and nobody else's", async () => {
  const world = await seedHub(server);
  const { parent, trainer, student, students } = world;
  const { second, certificate, project } = await fillRecord(server, world);
  const { files, text, json } = await download(parent);

  const child = student.publicCode;
  const stored = {
    [`${child}/certificates/${certificate.verifyCode}.pdf`]: certificate.pdfPath,
    [`${child}/projects/1/picture-1.jpg`]: project.imagePaths[0],
    [`${child}/projects/1/project.pdf`]: project.pdfPath,
  };
  expect(Object.keys(files)).toEqual([
    'account.json',
    `${child}/record.json`,
    ...Object.keys(stored),
  ]);
  for (const [name, path] of Object.entries(stored)) {
    expect((await parent.get(path.replace('/api', ''))).bytes.equals(files[name]), name).toBe(true);
  }

  expect(json('account.json')).toMatchObject({
    account: { phone: parent.phone },
    feedback: { sessions: [{ note: 'FIRSTWORDS' }], courses: [{ text: 'FIRSTWORDS' }] },
    requests: [{ note: 'FIRSTWORDS' }],
  });
  expect(json(`${child}/record.json`)).toMatchObject({
    student: { publicCode: child, createdAt: expect.stringMatching(/^20.*Z$/) },
    attendance: { percentage: 100, items: [{ mark: 'present' }, { mark: 'late' }] },
    markHistory: [{ mark: 'absent', status: 'superseded' }, { mark: 'late' }, { mark: 'present' }],
    consents: [{ method: 'paper' }, { purpose: 'taking_part' }, { purpose: 'public_projects' }],
    invitations: [{ status: 'pending' }],
    projects: [{ title: 'PROJECTWORDS' }],
  });
  const foreign = [second.phone, second.id, 'SECONDWORDS', trainer.phone, students[1].publicCode];
  expect(foreign.filter((word) => text.includes(word))).toEqual([]);
});

test("a trainer gets their own work, and no child's", async () => {
  const { trainer, student } = await seedHub(server);
  const { files, text, json } = await download(trainer);
  expect(Object.keys(files)).toEqual(['account.json']);
  expect(json('account.json').work.sessions).toMatchObject([{ course: 'Robotics' }]);
  expect(text).not.toContain(student.publicCode);
});

test('a file that cannot be read fails the download, and the server carries on', async () => {
  const world = await seedHub(server);
  await fillRecord(server, world);
  await server.ctx.files.removeStudent(world.student.id);
  await expect(world.parent.ok('GET', '/me/export')).rejects.toThrow();
  expect((await world.parent.get('/me')).status).toBe(200);
});

test('downloads are limited for each account, not for a whole address', async () => {
  const { parent, trainer } = await seedHub(server);
  for (let count = 0; count < 10; count++) await parent.ok('GET', '/me/export');
  expect((await parent.get('/me/export')).status).toBe(429);
  expect((await trainer.get('/me/export')).status).toBe(200);
});

test('a merged child’s record names the student ID that they also had', async () => {
  const { coordinator, parent, students } = await seedHub(server);
  const [kept, duplicate] = students;
  await coordinator.ok('POST', `/students/${duplicate.id}/merge`, { intoId: kept.id });
  const { student } = (await download(parent)).json(`${kept.publicCode}/record.json`);
  expect(student.formerCodes).toEqual([duplicate.publicCode]);
});
