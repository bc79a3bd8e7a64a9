import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { HOUR_MS } from '@makerspace/domain/time';
import { expect, test } from 'vitest';

import { removeUnusedFiles, SHARES } from '../../src/files/unused';
import { issuedCertificate, PUBLIC_URL } from '../certificates/support';
import { addProject, filesOnDisk } from '../projects/support';
import { seedHub } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile({ env: { PUBLIC_URL } });
const { files } = server.ctx;

const leaveFile = async (studentId: string) =>
  files.locate(await files.write(studentId, 'pdf', Buffer.from('unused')));

async function ageEveryFile() {
  for (const path of await readdir(files.root, { recursive: true }))
    await utimes(join(files.root, path), 0, 0);
}

/** Every hour of a round, as two servers at once. */
async function sweep() {
  for (let hour = 0; hour < SHARES; hour++) {
    const ctx = { ...server.ctx, now: () => hour * HOUR_MS };
    await Promise.all([removeUnusedFiles(ctx), removeUnusedFiles(ctx)]);
  }
}

test('old files that no row names go, and named, new and foreign ones stay', async () => {
  const hub = await seedHub(server);
  await issuedCertificate(server, hub);
  await addProject(hub, { photos: 1, pdf: true });
  const named = await filesOnDisk(server, hub.student);
  expect(named).toHaveLength(8);

  const unused = await leaveFile(hub.student.id);
  const folder = join(unused, '..');
  await writeFile(join(folder, `${randomUUID()}.jpg.part`), 'half');
  await writeFile(join(folder, 'notes.txt'), 'kept');
  await ageEveryFile();
  const underWay = `${randomUUID()}.pdf`;
  await writeFile(join(folder, underWay), 'its row is on its way');

  await sweep();
  expect((await filesOnDisk(server, hub.student)).sort()).toEqual(
    [...named, 'notes.txt', underWay].sort(),
  );
});

test("a file stays while another child's row names it", async () => {
  const hub = await seedHub(server, { studentCount: 2 });
  const project = await addProject(hub, { photos: 1 });
  const named = await filesOnDisk(server, hub.student);
  const { id: studentId } = await hub.addStudent();
  await server.ctx.db
    .updateTable('projects')
    .set({ studentId })
    .where('id', '=', project.id)
    .execute();
  await ageEveryFile();
  await sweep();
  expect(await filesOnDisk(server, hub.student)).toEqual(named);
});

test('a server started on the wrong database removes nothing', async () => {
  const ofUnknownChild = await leaveFile(randomUUID());
  await ageEveryFile();
  await sweep();
  expect(existsSync(ofUnknownChild)).toBe(true);
});
