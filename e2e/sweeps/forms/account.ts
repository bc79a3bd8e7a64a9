import { formatPhone } from '@makerspace/domain/phone';

import { newPhone } from '../../../apps/server/test/support/hub';
import { form } from '../driver';

export default [
  form('POST /auth/request-code', 'Ask for a sign-in code', async (s) => {
    await s.open(null, '/sign-in');
    await s.fill('Mobile number', (await s.addStudent()).guardianPhones[0]);
    return { submit: 'Send code', retry: 'Try again', shows: s.text('6-digit code') };
  }),
  form('POST /auth/sign-out', 'Sign out everywhere', async (s) => {
    await s.open(s.mother, '/account');
    return {
      via: 'Sign out everywhere',
      submit: 'Sign out',
      leadsTo: /sign-in/,
      says: 'You were signed out',
    };
  }),
  form('PATCH /me', 'Add an email address', async (s) => {
    await s.open(s.mother, '/account', 'Add email');
    await s.fill('Email address', 'home@example.org');
    return { submit: 'Save', says: 'Saved', shows: s.text('home@example.org') };
  }),
  form('POST /me/phone/request-code', 'Ask for a code for a new number', async (s) => {
    await s.open(s.mother, '/account', 'Change number');
    await s.fill('Mobile number', newPhone());
    return {
      submit: 'Send code',
      retry: 'Try again',
      shows: s.text('6-digit code'),
      endsInSheet: true,
    };
  }),
  form('PUT /me/phone', 'Confirm a new number', async (s) => {
    const phone = newPhone();
    await s.open(s.mother, '/account', 'Change number');
    await s.fill('Mobile number', phone);
    await s.find('Send code').click();
    // A whole code sends itself, so the button is needed only once that has failed.
    await s.page.route('**/me/phone', (route) => route.abort(), { times: 1 });
    await s.fill('6-digit code', await s.gateway.codeSentTo(phone));
    await s.find('Try again').waitFor();
    return {
      submit: 'Try again',
      retry: 'Try again',
      says: 'From now on, sign in with your new number',
      shows: s.text(formatPhone(phone)),
    };
  }),
  form('PUT /me/texts', 'Turn texts off', async (s) => {
    await s.open(s.mother, '/profile');
    return {
      submit: s.toggle('Texts from the hub'),
      shows: s.page.getByRole('switch', { checked: false }),
    };
  }),
  form('POST /notifications/read', 'Mark all as read', async (s) => {
    await s.invited();
    await s.open(s.mother, '/inbox');
    return { submit: 'Mark all as read', hides: s.text(/unread/i) };
  }),
];
