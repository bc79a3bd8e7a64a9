import { randomUUID } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { seedDemo } from '../../src/demo/seed';
import { backup } from '../../src/features/backup/backup';
import { allTables } from '../../src/features/backup/catalog';
import { withDatabase } from '../../src/features/backup/database';
import { restore } from '../../src/features/backup/restore';
import { FileCopies } from '../../src/features/backup/stored-files';
import { type Config, readConfig } from '../../src/platform/config';
import { MIGRATIONS } from '../../src/platform/db/migrate';
import { PUBLIC_URL } from '../certificates/support';
import { everyFile, everyRow, fillRecord } from '../privacy/support';
import { makePdf } from '../projects/files';
import { addProject, upload } from '../projects/support';
import { createClient } from '../support/client';
import { createDatabase, POSTGRES_URL } from '../support/database';
import { markItem, noteItem, seedHub, sendItems } from '../support/hub';
import { runCommand, spawnServer } from '../support/process';
import { startServer } from '../support/server';
import { serverForFile } from '../support/use-server';

const scratch = mkdtempSync(join(tmpdir(), 'makerspace-backups-'));
afterAll(() => rmSync(scratch, { recursive: true }));
const newFolder = () => join(scratch, randomUUID());

const server = await serverForFile({ env: { PUBLIC_URL }, onDisk: true });
const source = server.ctx.config;
const world = await seedHub(server, { studentCount: 30 });
await fillRecord(server, world);
const awkward = 'ප්‍රමාද வருகை 🤖 \u2028 "quoted" \\u0041 \'); \r\n\t';
await sendItems(world.trainer, [
  noteItem(world.session, 'classwork', `${awkward}.`),
  noteItem(world.session, 'homework', '007'),
  noteItem(world.session, 'outcomes', '{"a": [1.0, null]}'),
]);

async function emptyTarget(onPostgres = Boolean(POSTGRES_URL)) {
  const database = onPostgres ? await createDatabase() : undefined;
  onTestFinished(() => database?.drop());
  const settings = { DATA_DIR: newFolder(), DATABASE_URL: database?.url };
  return { settings, config: readConfig(settings) };
}

async function contents(config: Config) {
  // Closing one of SQLite's files would release the locks that this process holds on it.
  const files = Object.entries(everyFile(config.DATA_DIR, (path) => !path.includes('.sqlite')));
  // A restore starts a new epoch, and tells the coordinators.
  const rows = await withDatabase(config, config.DATA_DIR, everyRow);
  rows.notifications = rows.notifications.filter((it) => JSON.parse(it.content).kind !== 'restore');
  return {
    rows: { ...rows, restores: [], unreportedHubs: [] },
    files: Object.fromEntries(files.map(([path, bytes]) => [path, bytes.toString('base64')])),
  };
}

async function copyOf(config: Config, onPostgres?: boolean) {
  const [dir, target] = [newFolder(), await emptyTarget(onPostgres)];
  await backup(config, dir);
  await restore(target.config, dir);
  return target;
}

function expectFilesToMatchRows({ rows, files }: Awaited<ReturnType<typeof contents>>) {
  const named = JSON.stringify({ ...rows, jobs: [] }).match(/(students|projects)\/[\w/.-]+/g);
  expect(Object.keys(files).sort()).toEqual([...named.map((it) => `files/${it}`), 'secret'].sort());
}

test('the commands restore every row and file, and a server runs on the result', async () => {
  const [dir, target] = [newFolder(), await emptyTarget()];
  expect(await runCommand(server.settings, 'backup', dir)).toMatchObject({ status: 0, stderr: '' });
  expect(await runCommand(target.settings, 'restore', dir)).toMatchObject({
    status: 0,
    stderr: '',
  });
  expect(await contents(target.config)).toEqual(await contents(source));
  expect(statSync(join(dir, 'secret')).mode & 0o077).toBe(0);

  const restored = await spawnServer(target.settings);
  onTestFinished(() => void restored.child.kill());
  const trainer = createClient(restored.url, world.trainer.token);
  const mark = markItem(world.session, world.students[1], 'late');
  expect(await sendItems(trainer, [mark])).toEqual([{ status: 'applied' }]);
  await restored.stop();

  const again = await runCommand(target.settings, 'restore', dir);
  expect(again).toMatchObject({ status: 1, stderr: expect.stringMatching(/^.*is not empty.*\n$/) });
});

test('the whole demo survives a restore', async () => {
  const demo = await startServer({ demo: true, onDisk: true });
  onTestFinished(() => demo.stop());
  await seedDemo(demo.ctx);
  const copy = await copyOf(demo.ctx.config);
  expect(await contents(copy.config)).toEqual(await contents(demo.ctx.config));
});

test.runIf(POSTGRES_URL)('an installation moves to SQLite and back to PostgreSQL', async () => {
  const original = await contents(source);
  const onSqlite = await copyOf(source, false);
  expect(await contents(onSqlite.config)).toEqual(original);
  expect(await contents((await copyOf(onSqlite.config, true)).config)).toEqual(original);
});

test('a backup under load holds whole batches, all that was acknowledged, and its files', async () => {
  const project = await addProject(world, { pdf: true });
  const batches: string[][] = [];
  let busy = true;
  const repeat = async (work: () => Promise<unknown>) => {
    while (busy) await work();
  };
  const load = Promise.all([
    repeat(async () => {
      const session = await world.addSession();
      const items = world.students.map((student) => markItem(session, student, 'present'));
      await sendItems(world.trainer, items);
      batches.push(items.map(({ id }) => id));
    }),
    repeat(async () =>
      world.trainer.ok('PUT', `/projects/${project.id}/pdf`, upload(await makePdf())),
    ),
  ]);
  await expect.poll(() => batches.length, { timeout: 60_000 }).toBeGreaterThan(40);
  const [dir, acknowledged] = [newFolder(), batches.length];
  const { status } = await runCommand(server.settings, 'backup', dir);
  busy = false;
  await load;
  expect(status).toBe(0);
  expect(batches.length).toBeGreaterThan(acknowledged);

  const target = await emptyTarget();
  await restore(target.config, dir);
  const [copy, live] = [await contents(target.config), await contents(source)];
  const inHistory = new Set(copy.rows.attendanceHistory.map(({ id }) => id));
  const standing = copy.rows.attendanceHistory.filter((row) => row.stands);
  const inRegisters = new Set(standing.map(({ id }) => id));
  const kept = batches.filter((ids) => inHistory.has(ids[0])).length;
  expect(kept).toBeGreaterThanOrEqual(acknowledged);
  for (const ids of [inHistory, inRegisters]) {
    expect(batches.flat().filter((id) => ids.has(id))).toEqual(batches.slice(0, kept).flat());
  }
  expect(live.rows.attendanceHistory.filter(({ id }) => inHistory.has(id))).toEqual(
    copy.rows.attendanceHistory,
  );
  expectFilesToMatchRows(copy);
});

test('files that come and go at the worst moments leave no row without its file', async () => {
  const path = `/projects/${(await addProject(world, { pdf: true })).id}/pdf`;
  const erased = await world.addStudent();
  await addProject({ ...world, student: erased }, { photos: 1 });
  const { match } = FileCopies.prototype;
  // Each runs after the rows have been read, and before the files that they name are copied.
  const spy = vi.spyOn(FileCopies.prototype, 'match');
  onTestFinished(() => spy.mockRestore());
  for (const erase of [false, true, false]) {
    spy.mockImplementationOnce(async function (paths) {
      await world.trainer.ok('PUT', path, upload(await makePdf()));
      if (erase) await world.coordinator.ok('DELETE', `/students/${erased.id}`);
      return match.call(this, paths);
    });
  }
  const dir = newFolder();
  await backup(source, dir);
  expect(spy).toHaveBeenCalledTimes(4);
  expect(existsSync(join(dir, 'files/students', erased.id))).toBe(false);

  const target = await emptyTarget();
  await restore(target.config, dir);
  expect(await contents(target.config)).toEqual(await contents(source));
});

test('a file that was lost already is reported, and everything else is backed up', async () => {
  const { config } = await copyOf(source);
  const [lost] = Object.keys(everyFile(join(config.DATA_DIR, 'files')));
  rmSync(join(config.DATA_DIR, 'files', lost));
  const [dir, target] = [newFolder(), await emptyTarget()];
  await expect(backup(config, dir)).rejects.toThrow(`has lost 1, such as files/${lost}`);
  await restore(target.config, dir);
  expect(await contents(target.config)).toEqual(await contents(config));
});

test('a backup refuses a folder in use, and an installation that does not exist', async () => {
  const dir = newFolder();
  await expect(backup((await emptyTarget()).config, dir)).rejects.toThrow('nothing to back up');
  mkdirSync(dir);
  writeFileSync(join(dir, 'secret'), 'mine');
  await expect(backup(source, dir)).rejects.toThrow('is not empty');
  expect(readdirSync(dir)).toEqual(['secret']);
});

describe('restoring', () => {
  const sound = newFolder();
  beforeAll(async () => void (await backup(source, sound)));

  const aFile = (dir: string) => join(dir, 'files', Object.keys(everyFile(join(dir, 'files')))[0]);
  const editManifest = (edit) => (dir: string) => {
    const manifest = JSON.parse(readFileSync(join(dir, 'manifest.json'), 'utf8'));
    edit(manifest);
    writeFileSync(join(dir, 'manifest.json'), JSON.stringify(manifest));
  };

  test.each([
    ['not a finished backup', (dir) => rmSync(join(dir, 'manifest.json'))],
    ['manifest.json cannot be read', (dir) => truncateSync(join(dir, 'manifest.json'), 99)],
    ['users.jsonl.gz has changed', (dir) => truncateSync(join(dir, 'tables/users.jsonl.gz'), 99)],
    ['hubs.jsonl.gz is missing', (dir) => rmSync(join(dir, 'tables/hubs.jsonl.gz'))],
    ['secret is missing', (dir) => rmSync(join(dir, 'secret'))],
    ['has changed', (dir) => writeFileSync(aFile(dir), 'other')],
    ['is missing', (dir) => rmSync(aFile(dir))],
    ['wrong number of rows', editManifest((it) => it.tables.tokens.rows++)],
    ['not those of its release', editManifest((it) => delete it.tables.tokens)],
    ['newer release', editManifest((it) => it.migrations.push('999-future'))],
    ['newer release', editManifest((it) => it.format++)],
  ])('says "%s", and leaves the target empty', async (message, damage) => {
    const [dir, { config }] = [newFolder(), await emptyTarget()];
    mkdirSync(config.DATA_DIR);
    cpSync(sound, dir, { recursive: true });
    damage(dir);
    await expect(restore(config, dir)).rejects.toThrow(message);
    expect(readdirSync(config.DATA_DIR)).toEqual([]);
    expect(await withDatabase(config, config.DATA_DIR, allTables)).toEqual([]);
  });

  test.runIf(POSTGRES_URL)('refuses a database that is in use', async () => {
    const before = await contents(source);
    await expect(restore({ ...source, DATA_DIR: newFolder() }, sound)).rejects.toThrow('not empty');
    expect(await contents(source)).toEqual(before);
  });

  test('clears what a killed restore left', async () => {
    const { config } = await emptyTarget();
    cpSync(sound, join(config.DATA_DIR, 'restoring'), { recursive: true });
    await restore(config, sound);
    expect(readdirSync(config.DATA_DIR)).not.toContain('restoring');
    expectFilesToMatchRows(await contents(config));
  });

  test('in a later release runs the newer migrations on the restored rows', async () => {
    MIGRATIONS['999-later'] = {
      async up(db) {
        await db.schema.alterTable('hubs').renameColumn('district', 'region').execute();
        await db.updateTable('hubs').set({ name: 'Migrated' }).execute();
      },
    };
    onTestFinished(() => void delete MIGRATIONS['999-later']);
    const { config } = await emptyTarget();
    await restore(config, sound);
    expect((await contents(config)).rows.hubs).toMatchObject([
      { name: 'Migrated', region: 'Kandy' },
    ]);
  });
});
