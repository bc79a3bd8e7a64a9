import type { Locator, Page } from 'playwright-core';

/**
 * A test taps faster than any person. Each tap is stamped a second later than it came, on top of
 * the last, so that the app does not take it for half of a double tap, and no test has to wait.
 */
export async function paceTaps(page: Page) {
  await page.context().addInitScript(() => {
    let added = 0;
    for (const start of ['pointerdown', 'keydown'])
      addEventListener(start, () => (added += 'keepsTapTimes' in window ? 0 : 1000), true);
    for (const end of ['click', 'mouseup', 'pointerup', 'touchend', 'keyup'])
      addEventListener(
        end,
        (event) =>
          Object.defineProperty(event, 'timeStamp', {
            value: event.timeStamp + added,
            configurable: true,
          }),
        true,
      );
  });
}

/**
 * Touches each place in turn, whatever is there by then. The touches are stamped exactly `gapMs`
 * apart, however slow the machine, and the screen has at least that long to change between them.
 * Given `between`, it has until that resolves.
 */
export async function tapQuickly(
  targets: Locator[],
  gapMs = 250,
  between?: () => Promise<unknown>,
) {
  const page = targets[0]!.page();
  await targets[0]!.click({ trial: true });
  const boxes = await Promise.all(targets.map((target) => target.boundingBox()));
  const devtools = await page.context().newCDPSession(page);
  const startedAt = Date.now();
  for (const [index, box] of boxes.entries()) {
    const timestamp = (startedAt + index * gapMs) / 1000;
    const touchPoints = [{ x: box!.x + box!.width / 2, y: box!.y + box!.height / 2 }];
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await devtools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
    await page.evaluate(() => Reflect.set(window, 'keepsTapTimes', true));
    if (!between) await page.waitForTimeout(gapMs);
    else if (index < boxes.length - 1) await between();
  }
  await page.evaluate(() => Reflect.deleteProperty(window, 'keepsTapTimes'));
  await devtools.detach();
}

export const doubleTap = (target: Locator, gapMs?: number, between?: () => Promise<unknown>) =>
  tapQuickly([target, target], gapMs, between);
