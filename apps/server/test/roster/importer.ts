import { readSheet } from 'read-excel-file/node';
import { expect } from 'vitest';

import { fileBody } from '../support/client';
import type { TestHub } from '../support/hub';

/** Imports as the coordinator of whichever hub is current. */
export function importer(hub: () => TestHub) {
  const send = (file: Buffer, query = '') =>
    hub().coordinator.post(`/hubs/${hub().hub.id}/roster${query}`, fileBody(file, 'roster'));

  async function load(file: Buffer, query = '') {
    const { status, body } = await send(file, query);
    expect(status, body.message).toBe(200);
    const sheet = Buffer.from(body.sheet ?? '', 'base64');
    const rows = body.sheet ? await readSheet(sheet) : [];
    const remarks = [...body.problems, ...body.notices].map(({ row, code }) => `${row} ${code}`);
    const codes = rows.flat().filter((cell) => /^DS-/.test(`${cell}`));
    return { ...body, counts: [body.created, body.unchanged], remarks, sheet, rows, codes };
  }

  const students = async () => (await hub().coordinator.ok('GET', '/students')).items;
  const byCode = async (code) => (await students()).find(({ publicCode }) => publicCode === code);

  async function guardiansOf(code) {
    const path = `/students/${(await byCode(code)).id}/guardians`;
    return (await hub().coordinator.ok('GET', path)).items;
  }
  const phonesOf = async (code) => (await guardiansOf(code)).map(({ phone }) => phone);

  async function coursesOf(code) {
    const { enrollments } = await hub().coordinator.ok(
      'GET',
      `/students/${(await byCode(code)).id}`,
    );
    return enrollments.map(({ courseId }) => courseId).sort();
  }

  return { send, load, students, byCode, guardiansOf, phonesOf, coursesOf };
}
