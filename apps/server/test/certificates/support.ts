import { readFileSync } from 'node:fs';

import { PDFiumLibrary } from '@hyzyla/pdfium';
import { addDays, DAY_MS, dayOf } from '@makerspace/domain/time';
import jsQR from 'jsqr';

import { markItem, sendItems, type TestHub } from '../support/hub';
import type { TestServer } from '../support/server';

export const PUBLIC_URL = 'https://hub.example';

export const HARD_WORDS = readFileSync(new URL('hard-words.txt', import.meta.url), 'utf8')
  .trim()
  .split('\n');

export const SAMPLE_JOB = {
  verifyCode: '7K2M9QXD4TB0HW3E',
  verifyUrl: `${PUBLIC_URL}/verify/7K2M9QXD4TB0HW3E`,
  publicCode: 'DS-4K7Q2',
  avatarKey: 'peacock',
  courseTitle: 'Robotics and Electronics',
  summary:
    'Built and programmed a line-following robot, using sensors, motors and a circuit soldered by hand.',
  hoursTaught: 22.5,
  hubName: 'Kandy Makerspace',
  district: 'Kandy',
  startDate: '2026-09-07',
  endDate: '2026-12-18',
  issuedAt: '2027-01-05T19:00:00.000Z',
  isSpecimen: false,
};

const MARKS = { P: 'present', L: 'late', A: 'absent', E: 'excused' };

/**
 * A course that ended yesterday. Each register is one student's, with a letter for each session:
 * the initial of a mark, or `.` for none. The hub's own students are enrolled first.
 */
export async function endedCourse(
  server: TestServer,
  world: TestHub,
  registers: string[],
  fields = {},
) {
  const now = server.clock.now();
  const course = await world.addCourse({ endDate: addDays(dayOf(now), -1), ...fields });
  const sessions = [];
  for (let daysAgo = registers[0].length + 1; daysAgo > 1; daysAgo--) {
    sessions.push(await world.addSession(now - daysAgo * DAY_MS, { courseId: course.id }));
  }
  const students = [];
  for (const [index, register] of registers.entries()) {
    const student = world.students[index] ?? (await world.addStudent({ courseId: null }));
    const enrollment = { studentId: student.id, courseId: course.id };
    await world.coordinator.ok('POST', '/enrollments', enrollment);
    const marks = [...register].flatMap((letter, at) =>
      letter === '.' ? [] : [markItem(sessions[at], student, MARKS[letter])],
    );
    if (marks.length) await sendItems(world.trainer, marks);
    students.push(student);
  }

  const issue = async (whom = students, issuer = world.coordinator) => {
    const body = { studentIds: whom.map((student) => student.id) };
    return (await issuer.ok('POST', `/courses/${course.id}/certificates`, body)).results;
  };
  return { course, sessions, students, issue };
}

/** A certificate for the hub's first student. */
export async function issuedCertificate(server: TestServer, world: TestHub, fields = {}) {
  const { issue } = await endedCourse(server, world, ['P'], fields);
  return (await issue())[0].certificate;
}

let pdfium: Promise<PDFiumLibrary> | undefined;

export async function readPdf(bytes: Uint8Array, scale = 0, index = 0) {
  const document = await (await (pdfium ??= PDFiumLibrary.init())).loadDocument(bytes);
  try {
    const page = document.getPage(index);
    const facts = { pages: document.getPageCount(), text: page.getText() };
    const size = page.getOriginalSize();
    return { ...facts, ...size, picture: scale ? await page.render({ scale }) : undefined };
  } finally {
    document.destroy();
  }
}

/** `from` aims at the lower part of the page, since jsQR can take Tamil's loops for a code's corners. */
export async function scanQrCode(pdf: Uint8Array, pageIndex = 0, from = 0) {
  const { data, width, height } = (await readPdf(pdf, 2, pageIndex)).picture;
  const top = Math.floor(height * from);
  return jsQR(new Uint8ClampedArray(data.subarray(top * width * 4)), width, height - top)?.data;
}

/** A signed-out visit to a public page. `form` is posted to it. */
export async function visitPage(server: { url: string }, address: string, headers = {}, form?) {
  const response = await fetch(server.url + address.replace(PUBLIC_URL, ''), {
    headers,
    ...(form && { method: 'POST', body: new URLSearchParams(form) }),
  });
  const html = await response.text();
  const heading = /<h1>(.*?)<\/h1>/.exec(html)?.[1];
  return { status: response.status, headers: response.headers, url: response.url, html, heading };
}
