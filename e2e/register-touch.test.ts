import { setTimeout } from 'node:timers/promises';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { seedHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { button } from './support/actions';
import { openPhone } from './support/phone';
import { expectMark, SMALL_PHONE, tapMark, tile, tiles } from './support/register';
import { doubleTap, tapQuickly } from './support/taps';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test('quick taps all count, a double tap is one, a key marks, and a drag does not', async () => {
  const hub = await seedHub(server, { studentCount: 20 });
  const page = await openPhone(server, { ...SMALL_PHONE, as: hub.trainer });
  const devtools = await page.context().newCDPSession(page);
  const [doubled, dragged, keyed, last, ...others] = hub.students;
  const quick = others.slice(0, 5);
  const present = tiles(page).and(page.getByLabel('Present'));

  async function drag(...moves: [right: number, down: number][]) {
    await setTimeout(300);
    const { x, y } = (await tile(page, dragged).boundingBox())!;
    for (const [index, [right, down]] of [[0, 0], ...moves].entries())
      await devtools.send('Input.dispatchTouchEvent', {
        type: index ? 'touchMove' : 'touchStart',
        touchPoints: [{ x: x + 20 + right, y: y + 20 + down }],
      });
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  // The second half of this one lands on a child.
  await doubleTap(page.getByTestId('session-row'), 390);
  await tapQuickly(
    quick.map((student) => tile(page, student)),
    60,
  );
  await doubleTap(tile(page, doubled), 390);
  await drag([30, 0], [60, 0]);
  await drag([0, -30], [0, -60]);
  await tile(page, keyed).press('Space');
  // Changes are stored in order, so a stray one would show by the time that this does.
  await tapMark(page, last, 'Present');
  for (const student of [doubled, keyed, ...quick]) await expectMark(page, student, 'Present');
  expect(await present.count()).toBe(8);

  await doubleTap(button(page, 'Mark all present'));
  await tile(page, doubled).tap();
  await expectMark(page, doubled, 'Not marked');
  expect(await present.count()).toBe(19);
});
