import type { Locator, Page } from 'playwright-core';
import { afterAll, onTestFinished } from 'vitest';

import { seedFamily } from '../../apps/server/test/support/family';
import type { Account } from '../../apps/server/test/support/server';
import { textingServerForFile } from '../../apps/server/test/support/use-server';
import { button, shown } from '../support/actions';
import { launchBrowser } from '../support/browser';
import { preparePage, seedDevice } from '../support/device';
import { openGates, PATIENCE } from './gates';

/** A button's name, or any other control. */
export type Control = string | RegExp | Locator;

/** A toast may come and go between two looks, so the page keeps a list of its own. */
function recordAlerts(page: Page) {
  return page.addInitScript(() => {
    const alerts: string[] = [];
    const texts = new WeakMap<Element, string>();
    new MutationObserver(() => {
      for (const alert of document.querySelectorAll('[role=alert]')) {
        const text = alert.textContent.replace(/\p{Private_Use}/gu, '');
        if (text && texts.get(alert) !== text) alerts.push(text);
        texts.set(alert, text);
      }
    }).observe(document, { subtree: true, childList: true, characterData: true });
    Reflect.set(window, 'alerts', alerts);
  });
}

/** One server and one page for a file. The function returned gives a test a new hub on them. */
export async function stageForFile() {
  const { server, gateway } = await textingServerForFile({ PUBLIC_URL: 'https://hub.example' });
  const browser = await launchBrowser();
  afterAll(() => browser.close());
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  await preparePage(page);
  page.setDefaultTimeout(PATIENCE.timeout);
  await recordAlerts(page);
  const devtools = await page.context().newCDPSession(page);

  const find = (control: Control) =>
    typeof control === 'string' || control instanceof RegExp
      ? button(page, control).last()
      : control;
  const named = (role: Parameters<Page['getByRole']>[0]) => (name: string | RegExp) =>
    page.getByRole(role, { name }).first();

  return async function newScene() {
    await devtools.send('Storage.clearDataForOrigin', {
      origin: server.url,
      storageTypes: 'indexeddb,local_storage',
    });
    const gates = await openGates(page);
    onTestFinished(async () => {
      await page.goto('/icons/favicon.png');
      await gates.close();
    });
    return {
      ...(await seedFamily(server)),
      server,
      gateway,
      page,
      gates,
      find,
      radio: named('radio'),
      checkbox: named('checkbox'),
      toggle: named('switch'),
      text: (text: string | RegExp) => shown(page, text),
      fill: (label: string, text: string) =>
        page.getByRole('textbox', { name: label, exact: true }).fill(text),
      /** The toasts and error notices that have appeared since the last call. */
      newAlerts: (): Promise<string[]> =>
        page.evaluate(() => Reflect.get(window, 'alerts').splice(0)),

      /** Opens a screen as someone, and presses each control in turn. */
      async open(as: Account | null, path: string, ...controls: Control[]) {
        if (as) await seedDevice(page, { as });
        await page.goto(path);
        for (const control of controls) await find(control).click();
      },
    };
  };
}

export type Scene = Awaited<ReturnType<Awaited<ReturnType<typeof stageForFile>>>>;
