import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { createPhone, offline, online } from '../device/phone';
import { fileBody } from '../support/client';
import { DIFFERENCES } from './differences';
import { answers, device, openReleased, world } from './released';

const routeOf = (path: string) => path.split('?')[0].replace(/[\da-f-]{36}/g, ':id');

/** The release gave a child's guardians, and items with the same stamp, in no set order. */
function sortUnordered(path: string, body = {}) {
  if (path.endsWith('/history')) body.items?.sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const record of body.items ?? [body]) record.guardianIds?.sort();
}

function dropRestoreNotice(inbox) {
  const items = inbox.items.filter(({ kind }) => kind !== 'restore');
  Object.assign(inbox, { items, unread: inbox.unread - inbox.items.length + items.length });
}

test("after the release's backup is restored, its pages wait for the release's phone", async () => {
  const server = await openReleased('backup', {}, { isMove: false });
  onTestFinished(() => server.stop());
  const status = async () => (await fetch(`${server.url}/p/${world.publicSlug}`)).status;
  expect(await status()).toBe(404);

  const phone = await createPhone(server);
  await phone.disk.write(Object.entries(device.storage));
  await phone.keychain.write(Object.entries(device.keychain));
  await phone.restart();
  await phone.app.sync.sync();
  expect(await status()).toBe(200);
});

describe.each(['data-folder', 'backup'] as const)('the %s of release 1.0.0', (source) => {
  let server: Awaited<ReturnType<typeof openReleased>>;
  beforeAll(async () => void (server = await openReleased(source)));
  afterAll(() => server.stop());

  test('gives everyone the answers that the release gave', async () => {
    for (const expected of structuredClone(answers)) {
      const { who, path } = expected;
      DIFFERENCES[routeOf(path)]?.(expected);
      const token = world.people[who]?.token;
      const reply = await fetch(server.url + path, {
        headers: { accept: 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      });
      const bytes = Buffer.from(await reply.arrayBuffer());
      const body = expected.body && JSON.parse(bytes.toString());
      if (routeOf(path) === '/api/notifications') dropRestoreNotice(body);
      for (const each of [body, expected.body]) sortUnordered(path, each);
      const actual = { who, path, status: reply.status, body, sha256: hash('sha256', bytes) };
      expect.soft(actual, `${who}: ${routeOf(path)}`).toMatchObject(expected);
    }
  });

  test('serves the PDF of its public project', async () => {
    const reply = await fetch(`${server.url}/p/${world.publicSlug}/pdf`);
    expect([reply.status, (await reply.text()).slice(0, 5)]).toEqual([200, '%PDF-']);
  });

  test('knows the roster that the release imported', async () => {
    const roster = readFileSync(new URL('../roster/fixtures/clean.csv', import.meta.url));
    const path = `/hubs/${world.hubId}/roster`;
    const result = await server.as('coordinator').ok('POST', path, fileBody(roster, 'roster.csv'));
    expect(result).toMatchObject({ created: 0, unchanged: 5 });
  });

  test("takes the queue of the release's phone, which opens whole with no network", async () => {
    const { studentIds, sessions } = world;
    const phone = await createPhone(server);
    await phone.disk.write(Object.entries(device.storage));
    await phone.keychain.write(Object.entries(device.keychain));
    phone.network = offline;
    await phone.restart();

    const registers = {
      today: ['excused', 'absent', 'late', 'present', 'late', 'Label the parts'],
      yesterday: ['present', 'absent', null, null, null, 'Sketch the circuit'],
    };
    const subjects = [...studentIds, 'homework'];
    expect(phone.session().user.id).toBe(world.people.trainer.id);
    for (const [day, values] of Object.entries(registers))
      expect(subjects.map((it) => phone.shown({ id: sessions[day] }, it))).toEqual(values);
    expect(phone.badge()).toBe(6);
    expect(phone.queue()).toMatchObject({
      unreadable: [],
      outcomes: [{ item: { sessionId: sessions.old }, result: { status: 'held' } }],
    });

    phone.network = online;
    await phone.app.sync.sync();
    for (const [day, values] of Object.entries(registers)) {
      const path = `/sessions/${sessions[day]}/register`;
      const { entries } = (await server.as('coordinator').ok('GET', path)).session;
      expect(subjects.map((it) => entries[it]?.value ?? null)).toEqual(values);
    }
    // The mark for an erased child was rejected, and still waits for its owner to discard it.
    expect(phone.queue().items).toMatchObject([{ studentId: world.erasedId }]);
  });
});
