import { describe, expect, test } from 'vitest';

import { sweep } from './driver';
import { FORMS } from './forms';
import { askForCover } from './forms/timetable';
import { stageForFile } from './scene';

const newScene = await stageForFile();

for (const form of FORMS) test(form.name, async () => sweep(await newScene(), form));

// These come last, since the page cannot be given its socket back.
describe('with no socket to tell of changes, the screen is checked again', () => {
  async function deafScene() {
    const s = await newScene();
    await s.page.routeWebSocket('**/api/socket', () => {});
    const cover = await askForCover(s);
    await s.open(s.trainer, '/today');
    const card = s.page.getByTestId('cover-request');
    await card.waitFor();
    await s.gates.catchUp();
    return { ...s, cover, card };
  }

  test('after a refusal', async () => {
    const s = await deafScene();
    await s.coordinator.ok('POST', `/cover-requests/${s.cover.id}/accept`);
    await s.find('Withdraw request').click();
    await s.card.waitFor({ state: 'detached' });
    expect(await s.newAlerts()).toEqual(['A colleague has already taken this session.']);
  });

  test('after a lost reply', async () => {
    const s = await deafScene();
    s.gates.holdReplies('POST /cover-requests/:id/withdraw');
    await s.find('Withdraw request').click();
    await (await s.gates.nextReply()).lose();
    await s.card.waitFor({ state: 'detached' });
    expect(s.gates.acts).toHaveLength(1);
  });
});
