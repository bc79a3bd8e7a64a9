import { expect, test } from 'vitest';

import { addProject } from '../apps/server/test/projects/support';
import { seedFamily } from '../apps/server/test/support/family';
import { newPhone, seedHub } from '../apps/server/test/support/hub';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, shown } from './support/actions';
import { storedText, uncaughtErrors, writeRecords } from './support/device';
import { openPhone } from './support/phone';
import { doubleTap } from './support/taps';

const server = await serverForFile();
const GONE = 'This no longer exists, or you cannot see it.';

test("an erased child leaves a trainer's screen and storage, from closed screens too", async () => {
  const world = await seedHub(server);
  const { trainer, coordinator, students } = world;
  const { id } = await addProject(world, { title: 'Rain gauge', isPublic: false, photos: 1 });
  await addProject({ trainer, student: students[1] }, { title: 'Wind vane', isPublic: false });
  const page = await openPhone(server, { as: trainer, path: `/portfolio/${students[0].id}` });
  const stored = () => expect.poll(() => storedText(page), { timeout: 30_000 });
  await stored().toContain('Rain gauge');
  await stored().toContain(`/projects/${id}/files/`);
  await page.goto(`/portfolio/${students[1].id}`);
  await stored().toContain('Wind vane');

  await page.goto('about:blank');
  await coordinator.ok('DELETE', `/students/${students[0].id}`);
  await page.goto(`/portfolio/${students[1].id}`);
  await stored().not.toMatch(new RegExp(`Rain gauge|${id}|${students[0].publicCode}`));
  await stored().toContain('Wind vane');

  await coordinator.ok('DELETE', `/students/${students[1].id}`);
  await shown(page, GONE).waitFor();
  await stored().not.toMatch(new RegExp(`Wind vane|${students[1].publicCode}`));
});

test("another version's reply shows offline if it still fits, and is dropped if not", async () => {
  const world = await seedHub(server);
  const { trainer, students } = world;
  await addProject(world, { title: 'Rain gauge', isPublic: false });
  const page = await openPhone(server, { as: trainer, path: null });
  const stored = [];
  for (const { id } of students.slice(0, 2)) {
    await page.goto(`/portfolio/${id}`);
    const record = new RegExp(`^\\{"query.*/students/${id}/projects.*`, 'm');
    await expect.poll(() => storedText(page), { timeout: 30_000 }).toMatch(record);
    stored.push({ ...JSON.parse(record.exec(await storedText(page))[0]), buster: 'older' });
  }
  stored[1].state.data.pages[0].items = [{}];
  await writeRecords(
    page,
    stored.map((query) => [`cache/query-${query.queryHash}`, JSON.stringify(query)]),
  );
  await page.route('**/api/**', (route) => route.abort());

  await page.goto(`/portfolio/${students[0].id}`);
  await shown(page, 'Rain gauge').waitFor();
  await page.goto(`/portfolio/${students[1].id}`);
  await shown(page, 'Not on this device yet').waitFor();
  expect(uncaughtErrors.get(page)).toEqual([]);
});

test('a double tap opens a rating, and another saves it once', async () => {
  const family = await seedFamily(server);
  await family.marked(-1, 'present');
  const page = await openPhone(server, { as: family.mother });
  const saves = [];
  page.on('request', (request) => request.method() === 'PUT' && saves.push(request.url()));

  await doubleTap(page.getByTestId('attended-session'), 100);
  await page.getByRole('radio', { name: /^4/ }).click();
  await doubleTap(button(page, 'Save'), 400);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(saves).toHaveLength(1);
  expect(new URL(page.url()).pathname).toBe('/home');
});

test('after a lost reply, an edited retry says that the first try was saved', async () => {
  const { coordinator, students } = await seedHub(server);
  const page = await openPhone(server, { as: coordinator, path: '/students' });
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/students', loseReply, { times: 1 });
  await button(page, 'Add a student').click();
  await page.getByLabel("Guardian's mobile number").fill(newPhone());
  await button(page, 'Add').click();
  await shown(page, 'The server could not be reached').waitFor();

  await page.getByLabel("Guardian's mobile number").fill(newPhone());
  await button(page, 'Add').click();
  await shown(page, 'An earlier try was saved after all').waitFor();
  expect((await coordinator.ok('GET', '/students')).items).toHaveLength(students.length + 1);
});

test('reopening downloads nothing that is unchanged, and misses no change before its socket', async () => {
  const family = await seedFamily(server);
  await family.marked(-1, 'present');
  const page = await openPhone(server, { as: family.mother });
  for (const record of ['/calendar', '/notifications', 'inbox-looked-at', 'cache/access/'])
    await expect.poll(() => storedText(page), { timeout: 30_000 }).toContain(record);

  await page.goto('about:blank');
  const hello = new Promise<() => void>((resolve) =>
    page.routeWebSocket('**/api/socket', (socket) => {
      const toServer = socket.connectToServer();
      socket.onMessage((token) => resolve(() => toServer.send(token)));
    }),
  );
  const reads = [];
  page.on('request', (request) => request.method() === 'GET' && reads.push(request.url()));
  const [check] = await Promise.all([page.waitForResponse('**/cache/check'), page.goto('/')]);
  expect(await check.json()).toMatchObject({ changed: [], isAccessLost: false });
  await page.getByTestId('attended-session').waitFor();
  await page.waitForLoadState('networkidle');
  expect(reads.filter((url) => /\/api\/(?!health)/.test(url))).toEqual([]);

  await family.marked(-2, 'late');
  (await hello)();
  await page.getByTestId('attended-session').nth(1).waitFor();
});
