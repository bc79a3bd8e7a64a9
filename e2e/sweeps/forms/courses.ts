import { pickDay } from '../../support/coordinator';
import { form } from '../driver';

export default [
  form('POST /courses', 'Repeat a course for next term', async (s) => {
    await s.open(s.coordinator, `/courses/new?repeat=${s.course.id}`);
    await s.fill('Title', 'Pottery');
    return { submit: 'Save', leadsTo: /courses\/[\w-]{36}$/, shows: s.text('Pottery') };
  }),
  form('PATCH /courses/:id', 'Edit a course', async (s) => {
    await s.open(s.coordinator, `/courses/${s.course.id}`, 'Edit course');
    await s.fill('Title', 'Pottery');
    return { submit: 'Save', shows: s.text('Pottery') };
  }),
  form('DELETE /courses/:id', 'Delete a course', async (s) => {
    await s.addCourse({ title: 'Pottery' });
    await s.open(s.coordinator, '/courses', /Pottery/);
    return {
      via: 'Delete course',
      submit: 'Delete course',
      says: 'The course is deleted',
      leadsTo: /courses$/,
      hides: s.text('Pottery'),
    };
  }),
  form('POST /courses/:id/weekly-sessions', 'Add weekly sessions', async (s) => {
    const { id } = await s.addCourse({ startDate: s.day(2), endDate: s.day(15) });
    await s.open(
      s.coordinator,
      `/courses/${id}`,
      'Add weekly sessions',
      s.checkbox('Mon'),
      s.radio(/\d{4}/),
    );
    return { submit: 'Add', says: /\b2\b/, shows: s.text('2 sessions') };
  }),
  form('POST /courses/:id/enrollments', 'Enrol students', async (s) => {
    const { id } = await s.addCourse();
    await s.open(s.coordinator, `/courses/${id}`, 'Enrol students', s.checkbox('Select all'));
    return { submit: 'Enrol', shows: s.text(s.child.publicCode) };
  }),
  form('POST /courses/:id/enrollments', 'Enrol a student in a course', async (s) => {
    await s.addCourse({ title: 'Pottery' });
    await s.open(s.coordinator, `/student/${s.child.id}`, 'Enrol in a course', s.radio('Pottery'));
    return { submit: 'Enrol', shows: s.text('Pottery') };
  }),
  form('PATCH /enrollments/:id', 'Agree that new enrolment dates leave marks out', async (s) => {
    await s.marked(-2, 'present');
    await s.open(s.coordinator, `/student/${s.child.id}`, /Robotics/, s.toggle('Withdrawn'));
    await pickDay(s.page, 'Last day', s.day(-3));
    await s.find('Save').click();
    await s.text('Marks outside the new dates: 1.').waitFor();
    return { submit: 'Yes, go ahead', retry: 'Save', shows: s.text('Withdrawn') };
  }),
  form('DELETE /enrollments/:id', 'Remove an enrolment', async (s) => {
    const row = s.text(s.child.publicCode);
    await s.open(s.coordinator, `/courses/${s.course.id}`, row);
    return { via: 'Remove as a mistake', submit: 'Remove', hides: row };
  }),
];
