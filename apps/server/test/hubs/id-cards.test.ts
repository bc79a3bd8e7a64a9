import { PDFiumLibrary } from '@hyzyla/pdfium';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { scanQrCode } from '../certificates/support';
import { seedHub, type TestHub } from '../support/hub';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
let world: TestHub;
beforeAll(async () => {
  server = await startServer({ env: { PUBLIC_URL: 'https://hub.example.org' } });
  world = await seedHub(server, { studentCount: 11 });
});
afterAll(() => server.stop());

const print = (query = '') => world.coordinator.get(`/hubs/${world.hub.id}/id-cards${query}`);

async function pages(query?: string) {
  const { bytes, headers } = await print(query);
  expect(headers.get('content-type')).toBe('application/pdf');
  const library = await PDFiumLibrary.init();
  const texts = [...(await library.loadDocument(bytes)).pages()].map((page) => page.getText());
  library.destroy();
  return texts;
}
const codesOn = (text: string) => text.match(/DS-\w{5}/g);

test('the hub has ten cards to a page, in the order of their IDs', async () => {
  const codes = world.students.map(({ publicCode }) => publicCode).sort();
  expect((await pages()).map(codesOn)).toEqual([codes.slice(0, 10), codes.slice(10)]);
});

test("cards can be printed for one course or one child, but never another hub's", async () => {
  const [first, second] = world.students;
  const course = await world.addCourse({ studentIds: [second.id] });
  expect((await pages(`?courseId=${course.id}`)).map(codesOn)).toEqual([[second.publicCode]]);
  expect((await pages(`?studentId=${first.id}`)).map(codesOn)).toEqual([[first.publicCode]]);

  const other = await seedHub(server, { studentCount: 1 });
  for (const query of [`?studentId=${other.student.id}`, `?courseId=${other.course.id}`]) {
    expect((await print(query)).body.code).toBe('no_id_cards');
  }
});

test("a card has the app's address, and a QR code of the student ID", async () => {
  const query = `?studentId=${world.student.id}`;
  expect(await scanQrCode((await print(query)).bytes)).toBe(world.student.publicCode);
  expect((await pages(query))[0]).toContain('hub.example.org');
});

test("a hub's name is printed as text, whatever it holds", async () => {
  const name = '#panic() *යාපනය* யாழ்ப்பாணம் 中';
  await server.ctx.db.updateTable('hubs').set({ name }).where('id', '=', world.hub.id).execute();
  expect((await pages(`?studentId=${world.student.id}`))[0]).toContain('#panic() *');
});
