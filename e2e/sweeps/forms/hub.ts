import { formatPhone } from '@makerspace/domain/phone';

import { newPhone } from '../../../apps/server/test/support/hub';
import { chooseFile } from '../../support/coordinator';
import { form } from '../driver';

export default [
  form('PATCH /hubs/:id', 'Edit the hub’s details', async (s) => {
    await s.open(s.coordinator, '/hub', /Hub details/);
    await s.fill('Public contact', 'office@example.org');
    return { submit: 'Save', shows: s.text('office@example.org') };
  }),
  form('POST /hubs/:id/staff', 'Add staff', async (s) => {
    const phone = newPhone();
    await s.open(s.coordinator, '/staff', 'Add staff');
    await s.fill('Mobile number', phone);
    return { submit: 'Add', shows: s.text(formatPhone(phone)) };
  }),
  form('DELETE /hubs/:id/staff/:userId/:role', 'Remove a trainer', async (s) => {
    await s.sessionOn(2);
    const row = s.text(formatPhone(s.trainer.phone));
    await s.open(s.coordinator, '/staff', row);
    return { via: 'Remove as trainer', submit: 'Remove', hides: row };
  }),
  form('POST /students', 'Add a student', async (s) => {
    const phone = newPhone();
    await s.open(s.coordinator, '/students', 'Add a student');
    await s.fill("Guardian's mobile number", phone);
    return { submit: 'Add', leadsTo: /student\//, shows: s.text(formatPhone(phone)) };
  }),
  form('POST /students/:id/guardians', 'Link a guardian', async (s) => {
    const phone = newPhone();
    await s.open(s.coordinator, `/student/${s.student.id}`, 'Link a guardian');
    await s.fill("Guardian's mobile number", phone);
    return { submit: 'Link', shows: s.text(formatPhone(phone)) };
  }),
  form('DELETE /students/:id/guardians/:userId', 'Unlink a guardian', async (s) => {
    const phone = formatPhone(s.father.phone);
    await s.open(
      s.coordinator,
      `/student/${s.child.id}`,
      `Unlink ${phone}`,
      s.radio('No longer a guardian'),
    );
    return { submit: 'Unlink', hides: s.text(phone) };
  }),
  form('POST /hubs/:id/roster', 'Import a roster', async (s) => {
    await s.open(s.coordinator, '/import-roster');
    await chooseFile(s.page, 'Choose a file', 'roster.csv', Buffer.from(`Phone\n${newPhone()}`));
    await s.find('Import').waitFor();
    return { submit: 'Import', shows: s.find('Save the sheet') };
  }),
  form('POST /announcements', 'Announce to staff', async (s) => {
    await s.open(s.coordinator, '/announce');
    await s.fill('Title', 'Open day');
    await s.fill('Message', 'Bring a project.');
    return { submit: 'Send', says: 'Announcement sent', shows: s.text('Open day') };
  }),
  form('POST /announcements', 'Announce to families', async (s) => {
    await s.open(s.coordinator, '/announce', s.toggle('Also to families'));
    await s.fill('Title', 'Open day');
    await s.fill('Message', 'Bring a project.');
    return {
      submit: 'Send',
      says: 'Announcement sent',
      leadsTo: /family-notices\//,
      shows: s.find('Send 3 texts'),
    };
  }),
  form('POST /bulletins/:id/texts', 'Text a notice to families', async (s) => {
    const { id } = await s.sessionOn(2);
    const told = await s.coordinator.ok('PATCH', `/sessions/${id}`, { status: 'cancelled' });
    await s.open(s.coordinator, `/family-notices/${told.bulletinId}`);
    return { submit: 'Send 3 texts', shows: s.text(/(Sent|Waiting): \d/) };
  }),
  form('PATCH /hubs/:id', 'Turn absence texts on', async (s) => {
    await s.open(s.coordinator, '/hub');
    const submit = s.toggle('Text families about absences');
    return {
      submit,
      shows: submit.and(s.page.getByRole('switch', { checked: true, disabled: false })),
    };
  }),
];
