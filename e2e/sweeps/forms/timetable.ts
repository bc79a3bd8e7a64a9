import { pickDay } from '../../support/coordinator';
import { form } from '../driver';
import type { Scene } from '../scene';

const NOTICE = /family-notices\//;

async function pickHour({ find, radio }: Scene, label: string, hour: number) {
  await find(new RegExp(`^${label}:`)).click();
  await radio(new RegExp(`^${hour}$`)).click();
  await find('Done').click();
}

export const askForCover = async ({ trainer, sessionOn }: Scene) =>
  trainer.ok('POST', '/cover-requests', { sessionId: (await sessionOn(2)).id });

export default [
  form('POST /sessions', 'Add a session', async (s) => {
    await s.open(s.coordinator, `/courses/${s.course.id}`, 'Add a session', s.radio(/\d{4}/));
    await pickDay(s.page, 'Date', s.day(2));
    await pickHour(s, 'Starts', 9);
    await pickHour(s, 'Ends', 11);
    return { submit: 'Save', says: 'Saved', leadsTo: /courses\//, shows: s.text('2 sessions') };
  }),
  form('PATCH /sessions/:id', 'Move a session', async (s) => {
    await s.open(s.coordinator, `/edit-session?id=${(await s.sessionOn(2)).id}`);
    await pickHour(s, 'Starts', 9);
    return { submit: 'Save', says: 'Saved', leadsTo: NOTICE, shows: s.find('Send 3 texts') };
  }),
  form('PATCH /sessions/:id/series', 'Move a session and all later ones', async (s) => {
    const { id } = await s.sessionOn(2);
    await s.sessionOn(9);
    await s.open(s.coordinator, `/edit-session?id=${id}`, s.radio('This and all later'));
    await pickDay(s.page, 'Date', s.day(3));
    return { submit: 'Save', says: 'Saved', leadsTo: NOTICE, shows: s.find('Send 3 texts') };
  }),
  form('PATCH /sessions/:id', 'Cancel a session', async (s) => {
    await s.open(s.coordinator, `/edit-session?id=${(await s.sessionOn(2)).id}`);
    return {
      via: 'Cancel session',
      submit: 'Yes, cancel it',
      says: 'The session is cancelled',
      leadsTo: NOTICE,
      shows: s.find('Send 3 texts'),
    };
  }),
  form('POST /hubs/:id/closures', 'Close the hub', async (s) => {
    await s.sessionOn(2);
    await s.open(s.coordinator, '/closures', 'Close the hub');
    await pickDay(s.page, 'First day', s.day(2));
    await s.fill('Reason', 'Poya');
    return {
      submit: 'Save',
      says: 'Sessions cancelled: 1',
      leadsTo: NOTICE,
      shows: s.find('Send 3 texts'),
    };
  }),
  form('DELETE /closures/:id', 'Open the hub after all', async (s) => {
    await s.sessionOn(2);
    const closure = { from: s.day(2), to: s.day(2), reason: 'Poya' };
    await s.coordinator.ok('POST', `/hubs/${s.hub.id}/closures`, closure);
    await s.open(s.coordinator, '/closures');
    return { via: 'Open after all', submit: 'Yes, open', leadsTo: /family-notices/ };
  }),
  form('POST /cover-requests', 'Ask for cover', async (s) => {
    await s.open(
      s.trainer,
      `/session/${(await s.sessionOn(2)).id}`,
      s.page.getByTestId('session-menu'),
    );
    return {
      submit: 'Ask for cover',
      says: 'Your colleagues have been asked',
      shows: s.find('Withdraw request'),
      endsInSheet: true,
    };
  }),
  form('POST /cover-requests/:id/accept', 'Accept a request for cover', async (s) => {
    await askForCover(s);
    await s.open(await s.addStaff(), '/today');
    return {
      via: 'Accept',
      submit: 'Take it',
      says: 'The session is now yours',
      hides: s.page.getByTestId('cover-request'),
    };
  }),
  form('POST /cover-requests/:id/withdraw', 'Withdraw a request for cover', async (s) => {
    await askForCover(s);
    await s.open(s.trainer, '/today');
    return {
      submit: 'Withdraw request',
      says: 'The request is withdrawn',
      hides: s.page.getByTestId('cover-request'),
    };
  }),
];
