import { DAY_MS } from '@makerspace/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';

import { markItem, seedHub, sendItems, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { csv, fixture } from './files';
import { importer } from './importer';

const server = await serverForFile({ now: '2027-01-06T04:00:00Z' });
let world: TestHub;
beforeEach(async () => void (world = await seedHub(server, { studentCount: 1 })));
const { load, byCode, phonesOf, coursesOf } = importer(() => world);

describe('a row that may be a known child waits for the answer', () => {
  test('when the only number is corrected, and the wrong one can then be unlinked', async () => {
    const [, code] = (await load(fixture('layouts/corrected-number-1.csv'))).codes;
    const corrected = fixture('layouts/corrected-number-2.csv');
    expect(await load(corrected)).toMatchObject({
      ...{ counts: [0, 1], remarks: ['3 maybe_known'] },
      questions: [{ row: 3, candidates: [{ publicCode: code, hasSameName: true }] }],
    });

    const { leftNumbers } = await load(corrected, `?dryRun=true&children=3:${code}`);
    const answers = `?children=3:${code}&unlink=${leftNumbers[0].key}:wrong`;
    expect(await load(corrected, answers)).toMatchObject({
      counts: [0, 2],
      unlinked: 1,
      remarks: [],
    });
    expect(await phonesOf(code)).toEqual(['+94770000102']);
    // The same request again, as after a lost reply.
    expect(await load(corrected, answers)).toMatchObject({ counts: [0, 2], remarks: [] });
  });

  test('when the name is respelt, and each answer is remembered', async () => {
    const [code] = (await load(csv('Name,Phone', 'Nimal,0770000101'))).codes;
    const next = csv('Name,Phone', 'Sibling,0770000101', 'Nimaal,0770000101');
    expect((await load(next)).remarks).toEqual(['2 maybe_known', '3 maybe_known']);
    expect((await load(next, `?dryRun=true&children=2:${code},3:${code}`)).remarks).toEqual([
      '3 id_repeated',
    ]);
    const { counts, codes } = await load(next, `?children=2:new,3:${code}`);
    expect([counts, codes[1]]).toEqual([[1, 1], code]);
    expect(await load(next)).toMatchObject({ counts: [0, 2], codes, remarks: [] });
  });

  test('when the child was added by hand, and no answer can name an unrelated child', async () => {
    const body = { hubId: world.hub.id, guardianPhones: ['0770000101', '0770000102'] };
    const { publicCode } = await world.coordinator.ok('POST', '/students', body);
    const file = csv('Name,Phone', 'A,0770000101');
    expect((await load(file, `?children=2:${world.student.publicCode}`)).remarks).toEqual([
      '2 maybe_known',
    ]);
    expect(await load(file, `?children=2:${publicCode}`)).toMatchObject({
      codes: [publicCode],
      remarks: [],
    });
  });
});

test('one of two numbers is corrected, and the one that left stays linked only by choice', async () => {
  const [code] = (await load(csv('Name,Mother,Father', 'A,0770000101,0770000199'))).codes;
  const corrected = csv('Name,Mother,Father', 'A,0770000101,0770000102');
  const { leftNumbers, remarks } = await load(corrected);
  expect([leftNumbers, remarks]).toMatchObject([[{ phone: '+94770000199' }], ['2 guardian_left']]);
  await load(corrected, `?unlink=${leftNumbers[0].key}:left`);
  expect(await phonesOf(code)).toEqual(['+94770000101', '+94770000102']);
});

test('a late joiner starts today once the course has marks, or on the day that is chosen', async () => {
  async function startOf(name: string, query = '') {
    const { codes } = await load(
      csv('Name,Phone,Course', `Child ${name},077000010${name},Robotics`),
      query,
    );
    const record = await world.coordinator.ok('GET', `/students/${(await byCode(codes[0])).id}`);
    return record.enrollments[0].startDate;
  }
  expect(await startOf('1')).toBe(world.course.startDate);
  const session = await world.addSession(server.clock.now() - 2 * DAY_MS);
  await sendItems(world.trainer, [markItem(session, world.student, 'present')]);
  expect(await startOf('2')).toBe('2027-01-06');
  expect(await startOf('3', '?from=2027-01-05')).toBe('2027-01-05');
  expect(await startOf('4', '?from=2020-01-01')).toBe(world.course.startDate);
});

test('children of an ended or unknown course are imported, and join the one that is picked or added', async () => {
  await world.addCourse({ title: 'Clay', startDate: '2026-01-01', endDate: '2026-03-01' });
  const file = csv('Name,Phone,Course', 'A,0770000101,Clay', 'B,0770000102,Drones');
  const first = await load(file);
  expect(first).toMatchObject({
    created: 2,
    enrolled: 0,
    remarks: ['2 course_ended', '3 course_unknown'],
  });

  const drones = await world.addCourse({ title: 'Drones' });
  const again = await load(file, `?courses=${first.courses[0].key}:${world.course.id}`);
  expect(again).toMatchObject({ counts: [0, 2], remarks: [] });
  expect(await Promise.all(again.codes.map(coursesOf))).toEqual([[world.course.id], [drones.id]]);
});
