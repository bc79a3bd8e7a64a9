import { setTimeout } from 'node:timers/promises';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { seedHub } from '../apps/server/test/support/hub';
import { startServer, type TestServer } from '../apps/server/test/support/server';
import { openPhone } from './support/phone';
import { expectMark, markButton, tapMark } from './support/register';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test('a touch marks once, a key marks too, and a drag or a scroll marks nothing', async () => {
  const hub = await seedHub(server, { studentCount: 20 });
  const page = await openPhone(server, { as: hub.trainer, path: `/session/${hub.session.id}` });
  const devtools = await page.context().newCDPSession(page);
  const [touched, dragged, keyed, last] = hub.students;

  async function touch(student: typeof touched, ...moves: [right: number, down: number][]) {
    const target = markButton(page, student, 'Absent');
    await target.scrollIntoViewIfNeeded();
    // Only a page that has come to rest takes the press from the touch itself.
    await setTimeout(300);
    const { x, y } = (await target.boundingBox())!;
    for (const [index, [right, down]] of [[0, 0], ...moves].entries())
      await devtools.send('Input.dispatchTouchEvent', {
        type: index ? 'touchMove' : 'touchStart',
        touchPoints: [{ x: x + 20 + right, y: y + 20 + down }],
      });
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await touch(touched);
  await expectMark(page, touched, 'Absent');
  await touch(dragged, [30, 0], [60, 0]);
  await touch(dragged, [0, -30], [0, -60]);
  await markButton(page, keyed, 'Late').press('Space');
  await expectMark(page, keyed, 'Late');
  // Changes are stored in order, so a stray one would show by the time that this does.
  await tapMark(page, last, 'Present');
  await expectMark(page, touched, 'Absent');
  expect(await page.locator('[role=radio][aria-checked=true]').count()).toBe(3);
});
