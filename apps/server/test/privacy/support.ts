import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { DAY_MS, MINUTE_MS } from '@makerspace/domain/time';
import { sql } from 'kysely';

import type { Database } from '../../src/platform/db/open';
import { endedCourse } from '../certificates/support';
import { addProject, answerConsent } from '../projects/support';
import { markItem, newPhone, sendItems, type TestHub } from '../support/hub';
import type { TestServer } from '../support/server';

/** Gives the hub's `student` a second guardian, and one of everything that is kept about a child. */
export async function fillRecord(server: TestServer, world: TestHub, { certified = true } = {}) {
  const { coordinator, trainer, parent, student, session } = world;
  const phone = newPhone();
  await coordinator.ok('POST', `/students/${student.id}/guardians`, { phone });
  const second = await server.signIn(phone);

  await sendItems(trainer, [markItem(session, student, 'absent')]);
  await sendItems(trainer, [
    markItem(session, student, 'late', {
      clientMarkedAt: new Date(server.clock.now()).toISOString(),
    }),
  ]);
  const { course, issue } = await endedCourse(server, world, ['P']);
  const certificate = certified ? (await issue())[0].certificate : undefined;
  const special = await world.addSession(server.clock.now() + DAY_MS, { isSpecial: true });
  const about = { studentId: student.id };
  await coordinator.ok('POST', '/invitations', { ...about, sessionId: special.id });

  for (const [guardian, words] of [
    [parent, 'FIRSTWORDS'],
    [second, 'SECONDWORDS'],
  ] as const) {
    await guardian.ok('PUT', `/students/${student.id}/consents/taking-part`, { granted: true });
    await guardian.ok('PUT', `/sessions/${session.id}/feedback`, {
      ...about,
      stars: 4,
      note: words,
    });
    await guardian.ok('PUT', `/courses/${course.id}/feedback`, { ...about, stars: 5, text: words });
    const correction = { kind: 'correction', note: words };
    const { id } = await guardian.ok('POST', `/students/${student.id}/data-requests`, correction);
    await coordinator.ok('POST', `/data-requests/${id}/answer`, { status: 'done' });
  }
  await answerConsent(parent, student, true);
  const project = await addProject(world, { photos: 1, pdf: true, title: 'PROJECTWORDS' });
  return { second, certificate, project };
}

/** Every row of every table, in an order that is the same on both databases. */
export async function everyRow(db: Database) {
  const tables: Record<string, Record<string, unknown>[]> = {};
  for (const { name, isView } of await db.introspection.getTables()) {
    if (isView) continue;
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    tables[name] = rows
      .map((row) => JSON.stringify(row))
      .sort()
      .map((row) => JSON.parse(row));
  }
  return tables;
}

export async function rowsMentioning({ ctx }: TestServer, words: string[]) {
  return Object.entries(await everyRow(ctx.db)).flatMap(([table, rows]) =>
    rows
      .filter((row) => words.some((word) => JSON.stringify(row).includes(word)))
      .map((row) => ({ table, ...row })),
  );
}

/** The content of every file under a folder, by its path there. */
export function everyFile(
  folder: string,
  wanted: (path: string) => boolean = () => true,
): Record<string, Buffer> {
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  const paths = entries.filter((it) => it.isFile()).map((it) => join(it.parentPath, it.name));
  return Object.fromEntries(
    paths.filter(wanted).map((path) => [relative(folder, path), readFileSync(path)]),
  );
}

/** How often a word occurs in `DATA_DIR`: in names, and in bytes, SQLite's free space included. */
export function tracesOnDisk({ ctx }: TestServer, word: string) {
  const names = readdirSync(ctx.config.DATA_DIR, { recursive: true });
  const contents = Object.values(everyFile(ctx.config.DATA_DIR)).map((it) => it.toString('latin1'));
  return [...names, ...contents].join('\n').split(word).length - 1;
}

export const statusOf = async ({ url }: TestServer, path: string) =>
  (await fetch(url + path)).status;

/** Runs the job that follows an erasure by a minute. */
export async function finishErasures(server: TestServer) {
  server.clock.advance(MINUTE_MS);
  await server.runDueJobs();
}
