import { addProject, answerConsent } from '../../../apps/server/test/projects/support';
import { form } from '../driver';

export default [
  form('PATCH /projects/:id', 'Publish a project', async (s) => {
    const { id } = await addProject(s, { isPublic: false });
    await answerConsent(s.parent, s.student, true);
    await s.open(s.trainer, `/project/${id}`, 'Publish', s.checkbox('I have checked'));
    return { submit: 'Make public', says: 'The page is public.', shows: s.find('Share') };
  }),
  form('PUT /students/:id/consents/public-projects', 'Take a public page down', async (s) => {
    const { id } = await addProject(s);
    await answerConsent(s.parent, s.student, true);
    await s.open(s.parent, `/project/${id}`);
    return {
      via: 'Stop public pages',
      submit: 'Stop public pages',
      says: 'Public pages are off',
      hides: s.find('View the public page'),
    };
  }),
  form('DELETE /projects/:id', 'Delete a project', async (s) => {
    const { title } = await addProject(s);
    await s.open(s.trainer, `/portfolio/${s.student.id}`, s.text(title));
    return {
      via: 'Delete project',
      submit: 'Delete',
      says: 'Project deleted',
      leadsTo: /portfolio/,
      hides: s.text(title),
    };
  }),
];
