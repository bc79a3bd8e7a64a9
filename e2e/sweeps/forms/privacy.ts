import { form } from '../driver';
import type { Scene } from '../scene';

const askToCorrect = ({ mother, child }: Scene) =>
  mother.ok('POST', `/students/${child.id}/data-requests`, {
    kind: 'correction',
    note: 'Wrong class',
  });

export default [
  form('PUT /students/:id/consents/taking-part', 'Agree to take part', async (s) => {
    const { guardianPhones } = await s.addStudent({ consented: false });
    await s.open(await s.server.signIn(guardianPhones[0]), '/home');
    return { submit: 'I agree' };
  }),
  form('PUT /students/:id/consents/taking-part', 'Withdraw from taking part', async (s) => {
    await s.open(s.mother, '/my-data');
    return {
      via: s.toggle(/^Taking part/),
      submit: 'Withdraw',
      shows: s.text('Refused or withdrawn'),
    };
  }),
  form('PUT /students/:id/consents/public-projects', 'Allow public pages', async (s) => {
    await s.open(s.mother, '/my-data');
    const via = s.toggle('Public project pages');
    return { via, submit: 'I agree', shows: via.getByText('Agreed') };
  }),
  form('PUT /students/:id/consents/paper', 'Record a paper form', async (s) => {
    const { id } = await s.addStudent({ consented: false });
    await s.open(s.trainer, `/student/${id}`, /Record a paper form/);
    return { submit: 'Save', shows: s.text('Last recorded') };
  }),
  form('POST /students/:id/data-requests', 'Ask for a correction of data', async (s) => {
    await s.open(s.mother, '/my-data', 'Ask for a correction');
    await s.fill('What is wrong?', 'Wrong class');
    return { submit: 'Send request', says: 'Your request was sent', shows: s.find('Take back') };
  }),
  form('POST /data-requests/:id/withdraw', 'Take a request back', async (s) => {
    await askToCorrect(s);
    await s.open(s.mother, '/my-data');
    return { submit: 'Take back', shows: s.text('Taken back') };
  }),
  form('POST /data-requests/:id/answer', 'Answer a request', async (s) => {
    await askToCorrect(s);
    await s.open(s.coordinator, '/data-requests', 'Answer');
    return { submit: 'Send answer', shows: s.text('No open requests') };
  }),
  form('DELETE /students/:id', 'Erase a child', async (s) => {
    const { publicCode } = s.child;
    await s.open(s.coordinator, '/students', s.text(publicCode), 'Erase child’s data');
    await s.page.getByRole('textbox', { name: publicCode }).fill(publicCode);
    return {
      submit: 'Erase for good',
      says: /erased/,
      leadsTo: /students$/,
      hides: s.text(new RegExp(`^${publicCode}$`)),
    };
  }),
  form('DELETE /me', 'Close an account', async (s) => {
    await s.open(s.mother, '/my-data');
    return {
      via: 'Close my account',
      submit: 'Close account',
      says: 'Your account is closed',
      leadsTo: /sign-in/,
    };
  }),
  form('PUT /hubs/:id/paper-consents', 'Record several paper forms', async (s) => {
    const { publicCode } = await s.addStudent({ consented: false });
    await s.open(s.coordinator, '/students', 'Paper consent', s.checkbox(publicCode));
    return { submit: 'Save', says: /Forms recorded: 1$/ };
  }),
];
