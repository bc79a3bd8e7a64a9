import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PDFName, PDFString } from '@cantoo/pdf-lib';
import { addDays, DAY_MS, dayOf } from '@makerspace/domain/time';
import { sql } from 'kysely';
import type { Page } from 'playwright-core';
import { readSheet } from 'read-excel-file/node';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { recordConsent } from '../apps/server/src/features/consent/record';
import { packagePath } from '../apps/server/src/platform/paths';
import { makePdf, makePhoto } from '../apps/server/test/projects/files';
import { csv } from '../apps/server/test/roster/files';
import { fileBody } from '../apps/server/test/support/client';
import { markItem, seedHub, sendItems, type TestHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { settled, shown } from './support/actions';
import { chooseFile, importRoster } from './support/coordinator';
import { openPhone } from './support/phone';
import { picturesLoaded } from './support/projects';

const MARKER = /zqmarker|ඤඞඪළුෆ|ஙஞஷொஜ/i;
const GUARDIAN = '0770000101';
const ROSTER = csv(
  'Zqmarker family list',
  'Name,Parent name,Guardian phone,Course,Notes',
  `Zqmarker One,Zqmarker Senior,${GUARDIAN} (Zqmarker),Robotics,Sister of Zqmarker`,
  `ඤඞඪළුෆ,,${GUARDIAN},Robotics,`,
  'ஙஞஷொஜ,,0740000103,Robotics,',
  'Zqmarker Four,,Zqmarker 12,Robotics,',
  'Zqmarker Five,,0760000104,Zqmarker class,',
);

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ onDisk: true, env: { PUBLIC_URL: 'https://hub.example' } });
});
afterAll(() => server.stop());

/** Every screen of these route groups, so that one added later is visited too. */
function screensOf(groups: string[], ids: Record<string, string>): string[] {
  return groups.flatMap((group) =>
    readdirSync(packagePath('apps/mobile/src/app', group), { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
      .map((file) => `/${file.replace(/\(\w+\)\/|\.tsx$/g, '')}`)
      .map((path) =>
        path.replace(/(\w+)\/\[\w+\]/, (_, kind) => {
          expect(ids, `a record for ${path}`).toHaveProperty(kind);
          return `${kind}/${ids[kind]}`;
        }),
      ),
  );
}

/** Gives an imported child something to show on every screen. */
async function liveATerm(world: TestHub, student: { id: string; hubId: string }) {
  const { coordinator, trainer } = world;
  const studentId = student.id;
  const now = server.clock.now();
  const parent = await server.signIn(`+94${GUARDIAN.slice(1)}`);
  for (const child of (await parent.ok('GET', '/students')).items) {
    const consent = { purpose: 'taking_part', method: 'paper', granted: true } as const;
    await recordConsent(server.ctx, coordinator.id, child, consent);
  }

  const ended = await world.addCourse({
    endDate: addDays(dayOf(now), -1),
    studentIds: [studentId],
  });
  const past = await world.addSession(now - 2 * DAY_MS, { courseId: ended.id });
  await sendItems(
    trainer,
    [past, world.session].map((it) => markItem(it, student, 'present')),
  );
  await parent.ok('PUT', `/sessions/${past.id}/feedback`, { studentId, stars: 5, note: 'Fun' });
  await coordinator.ok('PATCH', `/hubs/${world.hub.id}`, { trainersSeeFeedback: true });
  const special = await world.addSession(now + DAY_MS, { isSpecial: true });
  await coordinator.ok('POST', '/invitations', { sessionId: special.id, studentId });

  const issue = { studentIds: [studentId] };
  const { results } = await coordinator.ok('POST', `/courses/${ended.id}/certificates`, issue);
  const kite = { studentId, title: 'Kite', description: 'It flew', isPublic: false };
  const project = await trainer.ok('POST', '/projects', kite);
  const photo = await sharp(await makePhoto())
    .withExif({ IFD0: { Artist: 'Zqmarker One' } })
    .toBuffer();
  const report = await makePdf((pdf) =>
    pdf.catalog.set(PDFName.of('Owner'), PDFString.of('Zqmarker One')),
  );
  for (const [place, content] of [
    [`images/${randomUUID()}`, photo],
    ['pdf', report],
  ]) {
    expect(content.toString()).toMatch(MARKER);
    await trainer.ok('PUT', `/projects/${project.id}/${place}`, fileBody(content, 'Zqmarker One'));
  }
  const ids = {
    student: studentId,
    portfolio: studentId,
    session: world.session.id,
    certificate: results[0].certificate.id,
    project: project.id,
  };
  return { parent, ids };
}

async function everythingStored(): Promise<string[]> {
  const { db, config } = server.ctx;
  const stored = [];
  for (const { name } of await db.introspection.getTables()) {
    stored.push(JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(db)).rows));
  }
  // The raw files too, with SQLite's journal and free pages.
  for (const entry of readdirSync(config.DATA_DIR, { recursive: true, withFileTypes: true })) {
    if (entry.isFile())
      stored.push(entry.name, readFileSync(join(entry.parentPath, entry.name), 'utf8'));
  }
  return stored;
}

test('acceptance check 11: no name or photo of a student appears anywhere', async () => {
  const replies: string[] = [];
  async function watch(options): Promise<Page> {
    const page = await openPhone(server, { ...options, path: null });
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => replies.push(payload.toString())),
    );
    page.on('response', async (response) => {
      if (!response.url().includes('/api/')) return;
      const text = await response.text().catch(() => '');
      // The import asks its own sender which course a title in their file stands for.
      const asked = response.url().includes('/roster') ? '"title":"Zqmarker class"' : '';
      replies.push(JSON.stringify(response.headers()), text.replace(asked, ''));
    });
    return page;
  }

  const world = await seedHub(server, { studentCount: 1 });
  const desk = await watch({ as: world.coordinator });
  await desk.goto('/import-roster');
  await chooseFile(desk, 'Choose a file', 'Zqmarker.csv', csv('Name,Phone', '"Zqmarker,1'));
  await shown(desk, 'A quotation mark in row 2').waitFor();
  const sheet = await readSheet(await importRoster(desk, 'Zqmarker.csv', ROSTER));
  expect(sheet.slice(2).map((row) => MARKER.test(`${row[0]}`))).toEqual(Array(5).fill(true));

  const { items } = await world.coordinator.ok('GET', '/students');
  const student = items.find(({ publicCode }) => publicCode === sheet[2].at(-1));
  const { parent, ids } = await liveATerm(world, student);

  const tours = [
    { as: parent, groups: ['(family)', '(account)'], photosOn: ['project'] },
    { as: world.trainer, groups: ['(staff)', '(account)'], photosOn: ['portfolio', 'project'] },
  ];
  for (const { as, groups, photosOn } of tours) {
    const page = await watch({ as });
    let screensWithId = 0;
    const screensWithPhotos = new Set();
    for (const path of screensOf(groups, ids)) {
      await page.goto(path, { waitUntil: 'networkidle' });
      await settled(page);
      if (photosOn.includes(path.split('/')[1])) await picturesLoaded(page);
      const content = await page.content();
      expect(content, path).not.toMatch(MARKER);
      // Avatars are drawings, so any other picture would be a photograph.
      const photos = await page.locator('img:not([src^="data:image/svg"])').count();
      expect(await page.getByTestId('project-picture').locator('img').count(), path).toBe(photos);
      if (photos > 0) screensWithPhotos.add(path.split('/')[1]);
      if (content.includes(student.publicCode)) screensWithId++;
    }
    expect([...screensWithPhotos]).toEqual(photosOn);
    expect(screensWithId).toBeGreaterThanOrEqual(4);
  }

  const stored = await everythingStored();
  for (const texts of [replies, stored]) expect(texts.join()).toContain(student.publicCode);
  expect(server.logLines).not.toEqual([]);
  expect([...replies, ...stored, ...server.logLines].filter((text) => MARKER.test(text))).toEqual(
    [],
  );
}, 240_000);
