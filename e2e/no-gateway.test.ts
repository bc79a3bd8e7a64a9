import { LANGUAGES } from '@makerspace/domain/people';
import { expect, test } from 'vitest';

import { newPhone, seedHub } from '../apps/server/test/support/hub';
import { runCommand } from '../apps/server/test/support/process';
import { serverForFile } from '../apps/server/test/support/use-server';
import { button, screenshot, shown } from './support/actions';
import { expectSoundScreen } from './support/checks';
import { openPhone } from './support/phone';

const server = await serverForFile({ onDisk: true });
const hub = await seedHub(server, { studentCount: 1 });

test.each(LANGUAGES)(
  "the operator's codes sign in and change a number, in %s",
  async (language) => {
    const { account, common } = (await import(`../apps/mobile/src/locales/${language}/index.ts`))
      .bundle;
    const user = await hub.addStaff();
    const page = await openPhone(server, { language, viewport: { width: 360, height: 640 } });
    async function prove(step: string, phone: string, code: string) {
      await page.getByLabel(common.signIn.phone).fill(phone);
      await button(page, account.code.next).click();
      await shown(page, account.errors.no_sms).waitFor();
      await expectSoundScreen(page);
      await screenshot(page, `no-gateway-${step}-${language}`);
      await page.getByLabel(common.signIn.code).fill(code);
    }
    await prove('sign-in', user.phone, await server.codeFor(user.phone));
    await page.waitForURL('/today');

    const phone = newPhone();
    await page.goto('/account');
    await button(page, account.phone.change).click();
    const { stdout } = await runCommand(server.settings, 'code', '--new-number', phone);
    await prove('change', phone, stdout.trim());
    await shown(page, account.phone.changed).waitFor();
    expect((await user.ok('GET', '/me')).phone).toBe(phone);
  },
);
