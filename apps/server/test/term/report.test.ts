import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { markItem, noteItem, seedHub, sendItems } from '../support/hub';
import { runCommand } from '../support/process';
import { serverForFile } from '../support/use-server';
import { at } from './support';

const server = await serverForFile({
  now: '2027-01-20T04:00:00Z',
  onDisk: true,
  env: { PUBLIC_URL: 'https://hub.example' },
});
const world = await seedHub(server, { studentCount: 1 });
const { hub, coordinator, trainer, student: regular } = world;
const pottery = await world.addCourse({
  title: '=Pottery',
  startDate: '2027-01-04',
  endDate: '2027-01-19',
  studentIds: [regular.id],
});
const courseId = pottery.id;
const leaver = await world.addStudent({ courseId });
const [place] = (await coordinator.ok('GET', `/students/${leaver.id}`)).enrollments;
await coordinator.ok('PATCH', `/enrollments/${place.id}`, { endDate: '2027-01-06' });
const addSession = (day: string, from?: string, to?: string) =>
  world.addSession(0, { courseId, ...at(day, from, to) });
const [first, second, cancelled] = [
  await addSession('01-05'),
  await addSession('01-12', '00:00', '01:30'),
  await addSession('01-13'),
];
await sendItems(trainer, [
  markItem(first, regular, 'present'),
  markItem(first, leaver, 'absent'),
  noteItem(first, 'classwork', '=1+1 மட்பாண்டம்'),
  markItem(second, regular, 'late'),
  markItem(cancelled, regular, 'absent'),
]);
await coordinator.ok('PATCH', `/sessions/${cancelled.id}`, { status: 'cancelled' });
await coordinator.ok('POST', `/courses/${courseId}/certificates`, { studentIds: [regular.id] });

const download = (query: string) => coordinator.get(`/hubs/${hub.id}/report.xlsx?${query}`);
const sheets = async (query: string) =>
  (await readExcelFile((await download(query)).bytes)).map(({ data }) => data.slice(1));

test('the spreadsheet counts each child once, and only the sessions that were held', async () => {
  const [summary, sessions, children, certificates] = await sheets('from=2027-01-01&to=2027-01-31');
  expect(Object.fromEntries(summary)).toEqual({
    'First day': '2027-01-01',
    'Last day': '2027-01-31',
    'Children enrolled': 2,
    'Children who came at least once': 1,
    'Joined their first course': 1,
    'Withdrew, and took no other course': 1,
    'Sessions held': 2,
    'Sessions with no register': 1,
    'Sessions cancelled': 1,
    'Hours taught': 3.5,
    'Attendances (present or late)': 2,
    'Course attendance %': 67,
    Certificates: 1,
  });
  expect(sessions[0].join()).toBe('2027-01-05,15:00,=Pottery,,Held,2,1,0,1,0,=1+1 மட்பாண்டம்,');
  expect(children).toContainEqual([leaver.publicCode, 0, 0, 1, 0, 0, '2027-01-04', '2027-01-06']);
  expect(children).toContainEqual([regular.publicCode, 1, 1, 0, 0, 100, null, null]);
  expect(certificates).toEqual([['2027-01-20', regular.publicCode, '=Pottery']]);
});

test("a range is whole days of Colombo's, at most a year of them", async () => {
  const days = async (query: string) => (await sheets(query))[1].map(([day]) => day);
  expect(await days('from=2027-01-05&to=2027-01-11&language=ta')).toEqual(['2027-01-05']);
  expect(await days('from=2027-01-12&to=2027-01-12&language=si')).toEqual(['2027-01-12']);
  for (const query of ['from=2027-01-02&to=2027-01-01', 'from=2025-01-01&to=2027-01-01'])
    expect((await download(query)).body.fields).toEqual(['to']);
});

test('`makerspace report` prints a row for each hub', async () => {
  // The command reads the real clock, so its range lies in the past of any machine.
  server.clock.set('2021-03-10T04:00:00Z');
  const other = await seedHub(server, { studentCount: 1 });
  await other.coordinator.ok('PATCH', `/hubs/${other.hub.id}`, { name: '=Galle, "Fort"' });
  await sendItems(other.trainer, [markItem(other.session, other.student, 'present')]);
  const { stdout } = await runCommand(server.settings, 'report', '--to', '2021-03-31');
  const rows = parse(stdout, { columns: true }).sort((a, b) => b.hours - a.hours);
  expect(rows).toMatchObject([
    { hub: `'=Galle, "Fort"`, from: '2021-01-01', hours: '2', attendancePct: '100', joiners: '1' },
    { hub: hub.name, childrenEnrolled: '0', attendancePct: '' },
  ]);
});
