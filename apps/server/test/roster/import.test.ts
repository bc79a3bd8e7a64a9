import { ROSTER_MAX_BYTES } from '@makerspace/domain/roster/limits';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, test } from 'vitest';

import { seedHub, type TestHub } from '../support/hub';
import { serverForFile } from '../support/use-server';
import { csv, fixture } from './files';
import { importer } from './importer';

const server = await serverForFile({ now: '2027-01-06T04:00:00Z' });
let world: TestHub;
beforeEach(async () => void (world = await seedHub(server, { studentCount: 1 })));

const { send, load, students, byCode, guardiansOf, phonesOf, coursesOf } = importer(() => world);

describe('the sample rosters', () => {
  test.each(['clean.csv', 'excel-semicolons.csv', 'numbers-as-numbers.xlsx'])(
    '%s gives five students, whom no other spelling of it adds again',
    async (name) => {
      const first = await load(fixture(name));
      expect(first).toMatchObject({ created: 5, unchanged: 0, problems: [], notices: [] });
      expect(await phonesOf(first.codes[0])).toEqual(['+94710000102', '+94770000101']);
      expect(await phonesOf(first.codes[1])).toEqual(['+94710000102', '+94770000101']);
      expect(await phonesOf(first.codes[2])).toEqual(['+94740000103']);

      for (const file of [fixture('clean.csv'), fixture('numbers-as-numbers.xlsx'), first.sheet]) {
        expect(await load(file)).toMatchObject({ counts: [0, 5], remarks: [], codes: first.codes });
      }
      expect(await students()).toHaveLength(6);
    },
  );

  test('rows with problems are reported, and the others are imported', async () => {
    const { created, problems } = await load(fixture('with-problems.csv'));
    expect(created).toBe(1);
    expect(problems).toEqual([
      { row: 3, code: 'phone_rounded', message: expect.stringContaining('Excel rounded') },
      { row: 4, code: 'phone_landline', message: expect.stringContaining('landline') },
      { row: 5, code: 'phone_missing', message: expect.stringContaining('no guardian phone') },
    ]);
  });

  test('a preview gives the same counts and changes nothing', async () => {
    const preview = await send(fixture('clean.csv'), '?dryRun=true');
    expect(preview.body).toMatchObject({ created: 5, unchanged: 0, problems: [] });
    expect(preview.body.sheet).toBeUndefined();
    expect(await students()).toHaveLength(1);
  });

  test('one file sent twice at once adds each child once', async () => {
    const replies = await Promise.all([load(fixture('clean.csv')), load(fixture('clean.csv'))]);
    expect(replies.map(({ created }) => created).sort()).toEqual([0, 5]);
  });
});

describe('the returned sheet', () => {
  test('is the file as it was, with IDs added and every cell as text', async () => {
    const file = csv('Term 1', '', 'Name,Phone,Note', '=1+1,0770000101,constructor', 'B,12,@x');
    const { rows, sheet, codes } = await load(file);
    expect(rows).toEqual([
      ['Term 1', null, null, null],
      [null, null, null, null],
      ['Name', 'Phone', 'Note', 'Student ID'],
      ['=1+1', '0770000101', 'constructor', codes[0]],
      ['B', '12', '@x', null],
    ]);
    expect(strFromU8(unzipSync(sheet)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
  });

  test.each(['ta', 'si'])('can be imported again when its heading is in %s', async (language) => {
    await server.ctx.db
      .updateTable('users')
      .set({ language })
      .where('id', '=', world.coordinator.id)
      .execute();
    const first = await load(fixture('clean.csv'));
    const again = await load(first.sheet);
    expect(again.layout.columns.studentId).toEqual(['D']);
    expect(again.rows).toEqual(first.rows);
  });
});

describe('who is who', () => {
  test('unnamed siblings stay two children, in any order of rows', async () => {
    const first = await load(csv('Phone', '0770000101', '0770000101', '0770000101/0710000102'));
    const again = await load(csv('Phone', '0710000102 0770000101', '0770000101', '0770000101'));
    expect(first.counts).toEqual([3, 0]);
    expect(again.codes).toEqual([first.codes[2], first.codes[0], first.codes[1]]);
  });

  test('an unnamed row that could be a known child is not guessed at', async () => {
    const { codes } = await load(csv('Name,Phone', 'A,0770000101'));
    const { problems } = await load(csv('Phone', '0770000101'));
    expect(problems).toMatchObject([{ row: 2, code: 'maybe_known', publicCode: codes[0] }]);
  });

  test('namesakes of two families are two, and a repeated row is reported', async () => {
    const file = csv('Name,Phone', 'A,0770000101', 'A,0740000103', ' a.,077 000 0101');
    expect(await load(file)).toMatchObject({
      counts: [2, 0],
      remarks: ['4 row_repeated', '3 namesake'],
    });
    expect(await load(file)).toMatchObject({ counts: [0, 2], remarks: ['4 row_repeated'] });
  });

  test('siblings whom an encoding has made alike are reported with that cause', async () => {
    const file = Buffer.from('Name,Phone\nZoé,0770000101\nZoë,0770000101', 'latin1');
    expect((await load(file)).remarks).toEqual(['3 name_unreadable']);
  });

  test('a respelt name is pointed out, and with its ID is the same child', async () => {
    const [code] = (await load(csv('Name,Phone', 'Child A,0770000101'))).codes;
    const respelt = csv('Name,Phone', 'Child Aa,0770000101');
    expect((await load(respelt, '?dryRun=true')).problems).toMatchObject([
      { code: 'maybe_known', publicCode: code },
    ]);
    const typedCode = code.toLowerCase().replace('-', ' ');
    await load(csv('Name,Phone,Student ID', `Child Aa,0770000101,${typedCode}`));
    expect(await load(respelt)).toMatchObject({ counts: [0, 1], codes: [code] });
  });

  test('IDs that have slipped from their rows link nobody', async () => {
    const [a, b, c] = (await load(fixture('clean.csv'))).codes;
    const other = await seedHub(server, { studentCount: 1 });
    const { remarks, linked } = await load(
      csv(
        'Name,Phone,Student ID',
        `Child B,0770000101,${a}`,
        `Stranger,0779999999,${c}`,
        `New sibling,0770000101,${b}`,
        `Child B,0770000101,${b}`,
        `Visitor,0779999999,${other.student.publicCode}`,
      ),
    );
    expect(remarks).toEqual([
      '2 id_mismatch',
      '3 id_mismatch',
      '4 id_repeated',
      '6 id_unknown',
      '5 guardian_left',
    ]);
    expect(linked).toBe(0);
  });

  test('a new number is linked, but one that was unlinked is not linked again', async () => {
    const [code] = (await load(csv('Name,Phone', 'A,0770000101'))).codes;
    const both = csv('Name,Phone,Phone 2', 'A,0770000101,0710000102 / 0112000107');
    expect(await load(both)).toMatchObject({ linked: 1, remarks: ['2 phone_skipped'] });

    const path = `/students/${(await byCode(code)).id}/guardians`;
    for (const { id } of await guardiansOf(code)) await world.coordinator.delete(`${path}/${id}`);
    const again = await load(both);
    expect(again).toMatchObject({ counts: [0, 1], linked: 0 });
    expect(again.remarks).toContain('2 guardian_unlinked');
    expect(await phonesOf(code)).toEqual([]);
  });

  test('any roster, imported again shuffled or as its returned sheet, adds nobody', async () => {
    const row = fc
      .tuple(
        fc.constantFrom('', 'A', 'B', 'C'),
        fc.subarray(['0770000101', '0710000102', '0740000103'], { minLength: 1 }),
      )
      .map(([name, phones]) => `${name},${phones.join('/')}`);
    await fc.assert(
      fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 7 }), async (rows) => {
        world = await seedHub(server, { studentCount: 1 });
        const first = await load(csv('Name,Phone', ...rows));
        const accepted = rows.filter((_, at) => first.rows[at + 1][2]);
        expect(first.created).toBe(accepted.length);
        expect((await load(csv('Name,Phone', ...accepted.reverse()))).created).toBe(0);
        expect(await load(csv('Name,Phone', ...rows))).toMatchObject({ created: 0, linked: 0 });
        expect(await load(first.sheet)).toMatchObject({ created: 0, codes: first.codes });
      }),
      { seed: 11, numRuns: 25 },
    );
  });
});

describe('courses', () => {
  test('are named in a column, or chosen for the whole file', async () => {
    const robotics = world.course.id;
    await world.addCourse({ startDate: '2026-01-01', endDate: '2026-03-01' });
    const clay = (await world.addCourse({ title: 'Clay, wood' })).id;
    const extra = (await world.addCourse({ title: 'Kites' })).id;
    await Promise.all([world.addCourse({ title: 'Art' }), world.addCourse({ title: 'art' })]);
    const file = csv(
      'Name;Phone;Course',
      'A;0770000101; ROBOTICS',
      'A;0770000101;Clay, wood',
      'B;0770000101;Robotics / Kites',
      'C;0740000103;Drones',
      'D;0740000103;Art',
    );
    const { counts, remarks, codes, enrolled } = await load(file, `?courseId=${extra}`);
    expect({ counts, remarks, enrolled }).toEqual({
      counts: [4, 0],
      remarks: ['5 course_unknown', '6 course_ambiguous'],
      enrolled: 7,
    });
    expect(await coursesOf(codes[0])).toEqual([robotics, clay, extra].sort());
    expect(await coursesOf(codes[2])).toEqual([robotics, extra].sort());
  });

  test('an old file does not undo a withdrawal', async () => {
    const file = csv('Name,Phone,Course', 'A,0770000101,Robotics');
    const path = `/students/${(await byCode((await load(file)).codes[0])).id}`;
    const [{ id }] = (await world.coordinator.ok('GET', path)).enrollments;
    await world.coordinator.ok('PATCH', `/enrollments/${id}`, { endDate: '2027-01-01' });
    expect((await load(file)).enrolled).toBe(0);
    expect((await world.coordinator.ok('GET', path)).enrollments).toMatchObject([
      { status: 'withdrawn' },
    ]);
  });

  test('of another hub are refused', async () => {
    const { course } = await seedHub(server, { studentCount: 1 });
    expect((await send(fixture('clean.csv'), `?courseId=${course.id}`)).status).toBe(400);
  });
});

test.each([
  [413, 'file_too_large', Buffer.alloc(ROSTER_MAX_BYTES + 1, 'a')],
  [413, 'roster_too_large', csv('Phone', '0770000101\n'.repeat(10_001))],
  [415, 'roster_type', Buffer.from('%PDF-1.7\n')],
  [422, 'roster_no_headings', csv('A,0770000101')],
  [422, 'file_empty', csv()],
])('an unusable file gets %i %s', async (status, code, file) => {
  expect(await send(file)).toMatchObject({ status, body: { code } });
  expect(await students()).toHaveLength(1);
});

test('a refusal names its row, and quotes nothing from the file', async () => {
  const { body } = await send(csv('Name,Phone', '"Markername,0770000101'));
  expect(body).toMatchObject({
    code: 'roster_quote',
    row: 2,
    message: expect.stringMatching(/^Row 2/),
  });
  expect(JSON.stringify(body) + server.logLines.join()).not.toMatch(/markername/i);
});
