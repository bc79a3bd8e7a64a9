import { markItem, newPhone, sendItems } from '../../../apps/server/test/support/hub';
import { extraClassItem, newcomerItem } from '../../../apps/server/test/support/items';
import { form } from '../driver';
import type { Scene } from '../scene';

async function addNewcomer({ trainer, session }: Scene) {
  const item = newcomerItem(session, (await trainer.ok('POST', '/spare-student-ids')).items[0]);
  await sendItems(trainer, [
    item,
    markItem(session, { id: item.studentId }, 'present', { walkIn: true }),
  ]);
}

/** Marks for two children who are not enrolled. */
async function holdMarks({ trainer, session, addStudent }: Scene) {
  const strangers = [await addStudent({ courseId: null }), await addStudent({ courseId: null })];
  await sendItems(
    trainer,
    strangers.map((student) => markItem(session, student, 'present')),
  );
}

export default [
  form('POST /hubs/:id/held-marks/decision', 'Accept a held mark', async (s) => {
    await holdMarks(s);
    await holdMarks(s);
    await s.open(s.coordinator, '/held-marks');
    const name = await s.page
      .getByLabel(/^Accept: /)
      .first()
      .getAttribute('aria-label');
    return { submit: name, says: 'Accepted', hides: s.find(name) };
  }),
  form('POST /hubs/:id/held-marks/decision', 'Decline all held marks', async (s) => {
    await holdMarks(s);
    await s.open(s.coordinator, '/held-marks');
    return {
      via: 'Decline all',
      submit: 'Decline all',
      says: 'Declined',
      shows: s.text('Nothing is waiting'),
    };
  }),
  form('PUT /sessions/:id/counted', 'Count an extra class', async (s) => {
    await sendItems(s.trainer, [extraClassItem(await s.addCourse(), s.server.clock.now())]);
    await s.open(s.coordinator, '/extra-classes');
    return { submit: /^Count it/, shows: s.text('Counts towards percentages') };
  }),
  form('POST /students/:id/admission', 'Admit a newcomer', async (s) => {
    await addNewcomer(s);
    await s.open(s.coordinator, '/newcomers', /^New child/);
    await s.fill("Guardian's mobile number", newPhone());
    return { submit: 'Save', says: 'has joined the hub', shows: s.text('No newcomers') };
  }),
  form('POST /students/:id/merge', 'Merge two IDs', async (s) => {
    await addNewcomer(s);
    await s.open(s.coordinator, '/newcomers', /^Already known/, s.text(s.child.publicCode));
    return {
      submit: 'Merge',
      says: `Merged into ${s.child.publicCode}`,
      shows: s.text('No newcomers'),
    };
  }),
];
