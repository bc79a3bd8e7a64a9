import { markItem, sendItems } from '../../../apps/server/test/support/hub';
import { tapMark, tile } from '../../support/register';
import { type Form, form } from '../driver';

const queued = (
  kind: Form['kind'],
  name: string,
  prepare: Form['prepare'],
  route: Form['route'] = 'POST /attendance/batch',
) => ({ ...form(route, name, prepare), kind });

export default [
  queued('mark', 'Save a mark', async (s) => {
    await s.open(s.trainer, `/session/${s.session.id}`);
    await tapMark(s.page, s.child, 'Late');
    return { submit: 'Save', says: 'Saved', shows: tile(s.page, s.child, 'Late') };
  }),
  queued('mark', 'Send a correction', async (s) => {
    await s.open(s.trainer, `/session/${(await s.sessionOn(-10)).id}`, 'Ask for a correction');
    await tapMark(s.page, s.child, 'Late');
    return { submit: 'Send correction', says: 'Saved', shows: s.page.getByTestId('roster-news') };
  }),
  queued('note', 'Save homework', async (s) => {
    await s.open(s.trainer, `/session/${s.session.id}`);
    await s.fill('Homework', 'Bring clay');
    return { submit: 'Save', says: 'Saved' };
  }),
  queued('session', 'Start an extra class', async (s) => {
    const { id } = await s.addCourse({ title: 'Pottery' });
    const child = await s.addStudent({ courseId: id });
    await s.open(s.trainer, '/today', 'Start an extra class', s.radio('Pottery'));
    return {
      submit: 'Open the register',
      leadsTo: /session\//,
      shows: tile(s.page, child, 'Not marked'),
    };
  }),
  queued('newcomer', 'Add a newcomer', async (s) => {
    const spareIds = s.page.waitForResponse('**/spare-student-ids');
    await s.open(s.trainer, `/session/${s.session.id}`, s.page.getByTestId('register-add'));
    await spareIds;
    await s.gates.catchUp();
    return {
      submit: 'New child, with no ID yet',
      shows: s.page.getByTestId('student-code'),
      endsInSheet: true,
      staysUnsaved: true,
    };
  }),
  queued('withdrawal', 'Withdraw a correction', async (s) => {
    const session = await s.sessionOn(-10);
    const clientMarkedAt = new Date(s.server.clock.now()).toISOString();
    await sendItems(s.trainer, [markItem(session, s.child, 'late', { clientMarkedAt })]);
    await s.open(s.trainer, `/session/${session.id}`);
    return { submit: /^Withdraw/, hides: s.text('Sent for approval') };
  }),
  queued(
    'project',
    'Save a new project',
    async (s) => {
      await s.open(s.trainer, `/portfolio/${s.student.id}`, 'Add a project');
      await s.fill('Title', 'Kite');
      return {
        submit: 'Save',
        says: 'Saved on this device',
        leadsTo: /portfolio/,
        shows: s.text('Kite'),
      };
    },
    'POST /projects',
  ),
  queued(
    'projectRetraction',
    'Discard a project that is on its way',
    async (s) => {
      await s.open(s.trainer, `/portfolio/${s.student.id}`, 'Add a project');
      await s.fill('Title', 'Kite');
      await s.gates.catchUp();
      // The portfolio must not learn that it arrived.
      s.gates.holdRefreshes(/cache|projects/);
      s.gates.holdReplies('POST /projects');
      await s.find('Save').click();
      await s.gates.nextReply();
      await s.page.getByTestId('pending-project').click();
      await s.text('Saved on this device').waitFor({ state: 'hidden' });
      await s.find('Discard changes').click();
      return { submit: 'Discard', leadsTo: /portfolio/ };
    },
    'DELETE /projects/:id',
  ),
];
