import { form } from '../driver';

export default [
  form('PUT /sessions/:id/feedback', 'Rate a session', async (s) => {
    await s.marked(-1, 'present');
    const row = s.page.getByTestId('attended-session');
    await s.open(s.mother, '/home', row, s.radio('4 of 5'));
    return { submit: 'Save', says: 'Thank you', shows: row.getByLabel('4 of 5 stars') };
  }),
  form('PUT /courses/:id/feedback', 'Rate a course', async (s) => {
    await s.courseEnding(-1);
    const prompt = s.page.getByTestId('course-prompt');
    await s.open(s.mother, '/home', prompt, s.radio('4 of 5'));
    return { submit: 'Submit', says: 'Thank you', hides: prompt };
  }),
  form('PUT /students/:id/avatar', 'Choose an avatar', async (s) => {
    await s.mother.ok('PUT', `/students/${s.child.id}/avatar`, { avatarKey: 'peacock' });
    await s.open(s.mother, '/home', s.text('Choose an avatar'), s.radio('Owl'));
    return { submit: /^Use: /, hides: s.text(/peacock/i) };
  }),
  form('POST /invitations/:id/response', 'Accept an invitation', async (s) => {
    await s.invited(3);
    await s.invited(4);
    await s.open(s.mother, '/home');
    const card = s.page.getByTestId('invitation').first();
    return { submit: card.getByRole('button', { name: 'Accept' }), shows: s.text('Accepted') };
  }),
  form('POST /sessions/:id/invitations', 'Invite students', async (s) => {
    const { id } = await s.sessionOn(3, '10:00', { isSpecial: true });
    await s.open(s.coordinator, `/invite/${id}`, 'Choose students', s.checkbox(s.child.publicCode));
    return {
      submit: 'Send invitations',
      says: 'Invitations sent',
      shows: s.page.getByTestId('answer').getByText('Waiting'),
    };
  }),
  form('POST /invitations/:id/renewal', 'Ask a family again', async (s) => {
    const { session, invitation } = await s.invited();
    await s.mother.ok('POST', `/invitations/${invitation.id}/response`, { status: 'declined' });
    const row = s.page.getByTestId('answer');
    await s.open(s.coordinator, `/invite/${session.id}`, row);
    return {
      submit: 'Ask again',
      says: 'The invitation is open again',
      shows: row.getByText('Waiting'),
    };
  }),
  form('DELETE /invitations/:id', 'Withdraw an invitation', async (s) => {
    const { session } = await s.invited();
    const row = s.page.getByTestId('answer');
    await s.open(s.coordinator, `/invite/${session.id}`, row);
    return { submit: 'Withdraw invitation', says: 'The invitation is withdrawn', hides: row };
  }),
  form('PUT /sessions/:id/apologies/:studentId', 'Send an apology', async (s) => {
    await s.sessionOn(2);
    await s.open(s.mother, `/attendance?day=${s.day(2)}`);
    return { submit: /^Tell the hub/, shows: s.find(/^Coming after all/) };
  }),
  form('DELETE /sessions/:id/apologies/:studentId', 'Take an apology back', async (s) => {
    await s.mother.ok('PUT', `/sessions/${(await s.sessionOn(2)).id}/apologies/${s.child.id}`);
    await s.open(s.mother, `/attendance?day=${s.day(2)}`);
    return { submit: /^Coming after all/, shows: s.find(/^Tell the hub/) };
  }),
];
