import { endedCourse, issuedCertificate } from '../../../apps/server/test/certificates/support';
import { form } from '../driver';

export default [
  form('POST /courses/:id/certificates', 'Issue certificates', async (s) => {
    const { course } = await endedCourse(s.server, s, ['P']);
    await s.open(s.coordinator, `/issue-certificates/${course.id}`);
    return {
      submit: /^Issue 1/,
      says: '1 certificate issued.',
      shows: s.text('1 certificate to print'),
    };
  }),
  form('POST /courses/:id/certificates/manual', 'Issue a certificate by hand', async (s) => {
    await s.open(s.coordinator, `/issue-certificates/${s.course.id}`, s.text(s.child.publicCode));
    await s.fill('Reason', 'Finished at home');
    return {
      submit: 'Issue certificate',
      says: 'Certificate issued',
      shows: s.text('1 certificate to print'),
    };
  }),
  form('POST /courses/:id/certificates/replace', 'Replace a certificate', async (s) => {
    const { id } = await issuedCertificate(s.server, s);
    await s.open(s.coordinator, `/certificate/${id}`, 'Correct and issue again');
    return {
      submit: 'Replace 1 certificate',
      says: '1 certificate replaced.',
      leadsTo: new RegExp(`/certificate/(?!${id})`),
    };
  }),
  form('POST /certificates/:id/revoke', 'Revoke a certificate', async (s) => {
    const { id } = await issuedCertificate(s.server, s);
    await s.open(s.coordinator, `/certificate/${id}`, 'Revoke certificate');
    await s.fill('Reason', 'Wrong child');
    return { submit: 'Revoke', says: 'revoked', shows: s.text('The hub revoked this') };
  }),
  form('POST /certificates/:id/proof', 'Prove that a certificate is ours', async (s) => {
    const { id } = await issuedCertificate(s.server, s);
    await s.open(s.parent, `/certificate/${id}`);
    return {
      submit: /Prove it is ours/,
      retry: 'Try again',
      shows: s.page.getByRole('timer'),
      endsInSheet: true,
    };
  }),
];
