import { gunzipSync } from 'node:zlib';

import type { RouteName } from '@makerspace/domain/api/types';
import type { Kind } from '@makerspace/sync/kinds/index';
import type { Locator } from 'playwright-core';
import { expect } from 'vitest';

import { uncaughtErrors } from '../support/device';
import { doubleTap } from '../support/taps';
import { PATIENCE } from './gates';
import type { Control, Scene } from './scene';

/** How a form that is filled in is sent, and how the screen must end. */
interface Plan {
  /** The button that asks "Are you sure?". `submit` is then the answer. */
  via?: Control;
  submit: Control;
  /** What sends it again, if not the same. */
  retry?: Control;
  /** The one message that it may end on. */
  says?: string | RegExp;
  shows?: Locator;
  hides?: Locator;
  /** By default, it stays on its screen. */
  leadsTo?: RegExp;
  endsInSheet?: boolean;
  /** It joins the register's taps, and is saved with them. */
  staysUnsaved?: boolean;
}

export interface Form {
  route: RouteName;
  /** For a form that goes through the outbox. */
  kind?: Kind;
  name: string;
  prepare: (scene: Scene) => Promise<Plan>;
}

export const form = (route: RouteName, name: string, prepare: Form['prepare']): Form => ({
  route,
  name,
  prepare,
});

/** Reading fills these tables too. */
const BOOKKEEPING = /^(jobs|offline|spare)/i;
const GAP_MS = 250;

/** A duplicate of any sort is one more row: a record, a notification, a text or an audit entry. */
async function countRows({ server }: Scene) {
  await server.runDueJobs();
  const { db } = server.ctx;
  const counts: Record<string, unknown> = {};
  for (const { name } of await db.introspection.getTables()) {
    if (BOOKKEEPING.test(name)) continue;
    counts[name] = (
      await db.selectFrom(name).select(db.fn.countAll().as('rows')).execute()
    )[0].rows;
  }
  return counts;
}

async function expectAlert({ newAlerts }: Scene, text: string | RegExp) {
  const alerts: string[] = [];
  await expect
    .poll(async () => alerts.push(...(await newAlerts())), { ...PATIENCE, message: `${text}` })
    .toBeTruthy();
  for (const alert of alerts) expect(alert).toMatch(text);
}

async function expectEnd({ page }: Scene, plan: Plan, startUrl: string) {
  await expect
    .poll(() => page.url(), PATIENCE)
    .toEqual(plan.leadsTo ? expect.stringMatching(plan.leadsTo) : startUrl);
  await expect
    .poll(() => page.locator('[aria-modal]').count(), { ...PATIENCE, message: 'Open sheets' })
    .toBe(plan.endsInSheet ? 1 : 0);
  await plan.shows?.waitFor();
  await plan.hides?.waitFor({ state: 'hidden' });
}

/**
 * A double tap while the reply is slow, which is then lost. A second double tap tries again, and
 * this time the reply comes between its halves, so the second lands on whatever is there by then.
 * No refresh gets through meanwhile.
 */
async function sendDirectly(scene: Scene, plan: Plan, ended: () => Promise<void>) {
  const { page, gates, find } = scene;
  const via = plan.via && find(plan.via);
  const submit = via
    ? find(plan.submit).and(page.getByRole('dialog').last().getByRole('button'))
    : find(plan.submit);
  let first;

  await (via ?? submit).waitFor();
  await gates.catchUp();
  await plan.hides?.waitFor();
  gates.holdRefreshes();
  await via?.click();
  await doubleTap(submit, GAP_MS, async () => (first = await gates.nextReply()));
  expect(first.status).toBeLessThan(300);
  await expect
    .poll(
      () => (plan.retry ? page.locator('[aria-busy=true]').last() : (via ?? submit)).isDisabled(),
      { ...PATIENCE, message: 'Disabled while it waits' },
    )
    .toBe(true);
  await first.lose();
  await expectAlert(scene, /could not be reached|did not answer/);
  const rows = await countRows(scene);

  await via?.click();
  await doubleTap(plan.retry ? find(plan.retry) : submit, GAP_MS, async () => {
    const second = await gates.nextReply();
    await scene.newAlerts();
    await second.deliver();
    if (plan.says) await expectAlert(scene, plan.says);
    await ended();
  });
  return rows;
}

/** The screen ends before any reply, between the halves of the double tap. The app retries itself. */
async function sendByOutbox(
  scene: Scene,
  plan: Plan,
  ended: () => Promise<void>,
  { route, kind }: Form,
) {
  const { page, gates, find } = scene;
  // This saves and sends the queue, which spares the wait for its next try.
  const returnToApp = () =>
    page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await plan.hides?.waitFor();
  await doubleTap(find(plan.submit), GAP_MS, ended);
  if (plan.says) await expectAlert(scene, plan.says);
  if (plan.staysUnsaved) await returnToApp();
  const first = await gates.nextReply();
  expect(first.status).toBeLessThan(300);
  if (route === 'POST /attendance/batch')
    expect(`${gunzipSync(first.sent)}`).toContain(`"kind":"${kind}"`);
  const rows = await countRows(scene);
  await first.lose();
  await returnToApp();
  await (await gates.nextReply()).deliver();
  return rows;
}

export async function sweep(scene: Scene, swept: Form) {
  const { page, gates } = scene;
  const plan = await swept.prepare(scene);
  const startUrl = page.url();
  const ended = () => expectEnd(scene, plan, startUrl);
  await scene.newAlerts();
  gates.holdReplies(swept.route);
  const rows = await (swept.kind ? sendByOutbox : sendDirectly)(scene, plan, ended, swept);

  await gates.catchUp();
  const alerts = [...(await scene.newAlerts()), ...(await page.getByRole('alert').allInnerTexts())];
  for (const alert of alerts) expect(alert).toMatch(plan.says ?? /^$/);
  await ended();
  expect(gates.acts).toEqual([swept.route, swept.route]);
  expect(await countRows(scene)).toEqual(rows);
  expect(uncaughtErrors.get(page)!.splice(0)).toEqual([]);
}
