import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { MAX_UPLOAD_BYTES } from '@makerspace/domain/projects/limits';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { seedHub } from '../support/hub';
import { startServer } from '../support/server';
import { CANARY, everythingIn, fixture, makePdf, makePhoto } from './files';
import { addProject, filesOnDisk, upload } from './support';

let server, world, trainer, parent, project, pdfPath, stored;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  ({ trainer, parent } = world = await seedHub(server, { studentCount: 1 }));
  project = await addProject(world, { pdf: true });
  pdfPath = `/projects/${project.id}/pdf`;
  stored = (await parent.get(pdfPath)).bytes;
});

const imagePath = (id = randomUUID()) => `/projects/${project.id}/images/${id}`;

async function expectEarlierPdf() {
  expect((await parent.get(pdfPath)).bytes).toEqual(stored);
  expect(await filesOnDisk(server, project)).toHaveLength(6);
}

/** An upload of unstated length, whose file has begun. */
function beginUpload(headers = {}) {
  const sending = request(`${server.url}/api${pdfPath}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${trainer.token}`,
      'content-type': 'multipart/form-data; boundary=edge',
      ...headers,
    },
  }).on('error', () => {});
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  return sending;
}

describe('uploading', () => {
  test('a PDF replaces the earlier one, and nothing stored or sent holds its secrets or its name', async () => {
    const reply = await trainer.put(pdfPath, upload(fixture('photo-with-gps.pdf')));
    await trainer.ok('PUT', imagePath(), upload(fixture('photo-with-gps.jpg')));
    const download = await parent.get(pdfPath);
    expect(reply.body.pdf).toMatchObject({ pages: 1, bytes: download.bytes.length });
    expect(reply.body.pdf.id).not.toBe(project.pdf.id);
    expect(await everythingIn(download.bytes)).not.toContain(CANARY);
    expect([reply.bytes, ...download.headers, ...server.logLines].join()).not.toContain(CANARY);

    const names = await filesOnDisk(server, project);
    expect(names).toHaveLength(9);
    for (const name of names) {
      const content = await readFile(
        server.ctx.files.locate(`projects/${project.id}/${name}`),
        'latin1',
      );
      expect(name + content).not.toMatch(/CANARYKID|Exif/);
    }
  });

  test.each([
    [422, /password/, () => upload(fixture('needs-password.pdf'))],
    [422, /truncated/, () => upload(stored.subarray(0, -40))],
    [422, /empty/, () => upload('')],
    [415, /not a PDF/, async () => upload(await makePhoto())],
    [413, /too large/, () => upload(Buffer.alloc(MAX_UPLOAD_BYTES + 1))],
    [400, /field "file"/, () => ({ file: 'text' })],
    [400, /field "file"/, () => new FormData()],
  ])('a bad file gets %i and %s, and the earlier one stays', async (status, cause, make) => {
    const reply = await trainer.put(pdfPath, await make());
    expect([reply.status, reply.body.message]).toEqual([status, expect.stringMatching(cause)]);
    await expectEarlierPdf();
  });

  test('a file of exactly 20 MB is taken', async () => {
    const pdf = await makePdf(undefined, 2);
    const padded = Buffer.concat([pdf, Buffer.alloc(MAX_UPLOAD_BYTES - pdf.length, ' ')]);
    expect((await trainer.ok('PUT', pdfPath, upload(padded))).pdf.pages).toBe(2);
  });

  test.each([
    ['stated', { 'content-length': 5 * MAX_UPLOAD_BYTES }, 10],
    ['unstated', {}, MAX_UPLOAD_BYTES + 100_000],
  ])(
    'a file of too great a %s length gets its 413 before it has all been sent',
    async (_, headers, sent) => {
      const sending = beginUpload(headers);
      sending.write(Buffer.alloc(sent));
      const [reply] = await once(sending, 'response');
      expect([reply.statusCode, (await json(reply)).code]).toEqual([413, 'file_too_large']);
      sending.destroy();
      await expectEarlierPdf();
    },
  );

  test('a body that ends in the middle of its file is refused', async () => {
    const sending = beginUpload().end(await makePdf(undefined, 2));
    const [reply] = await once(sending, 'response');
    expect((await json(reply)).code).toBe('file_incomplete');
    await expectEarlierPdf();
  });

  test('a PDF whose sender cancels while it is being checked replaces nothing', async () => {
    const { files } = server.ctx;
    const sending = beginUpload();
    const write = files.writeForProject.bind(files);
    vi.spyOn(files, 'writeForProject').mockImplementationOnce(async (...file) => {
      await new Promise((closed) => sending.on('close', closed).destroy());
      return write(...file);
    });
    const remove = vi.spyOn(files, 'remove');
    sending.end(Buffer.concat([await makePdf(undefined, 2), Buffer.from('\r\n--edge--\r\n')]));
    await vi.waitFor(() => expect(remove).toHaveResolved(), 60_000);
    vi.restoreAllMocks();
    await expectEarlierPdf();
  });

  test('PDFs sent at once leave one, and an image sent twice is there once', async () => {
    const [path, photo] = [imagePath(), await makePhoto()];
    await Promise.all(
      [1, 2, 3].flatMap((pages) => [
        makePdf(undefined, pages).then((pdf) => trainer.ok('PUT', pdfPath, upload(pdf))),
        trainer.ok('PUT', path, upload(photo)),
      ]),
    );
    const { images, pdf } = await parent.ok('GET', `/projects/${project.id}`);
    expect(images).toHaveLength(1);
    expect(await filesOnDisk(server, project)).toHaveLength(8 + pdf.pages);
  });

  test('of twelve images sent at once, ten are kept', async () => {
    const photo = await makePhoto('red', 40, 30);
    const replies = await Promise.all(
      Array.from({ length: 12 }, () => trainer.put(imagePath(), upload(photo))),
    );
    expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual([
      'too_many_images',
      'too_many_images',
    ]);
    expect((await parent.ok('GET', `/projects/${project.id}`)).imagePaths).toHaveLength(10);
    expect(await filesOnDisk(server, project)).toHaveLength(36);
  });
});

describe('downloading', () => {
  test('an unchanged file is not sent again, and a replaced one is sent whole', async () => {
    const { headers } = await parent.get(pdfPath);
    const etag = headers.get('etag');
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-length': `${stored.length}`,
      'accept-ranges': 'bytes',
      'cache-control': 'no-store',
      'content-disposition': 'inline; filename="Line follower.pdf"',
    });
    const resume = { range: 'bytes=100-', 'if-range': etag };
    expect((await parent.get(pdfPath, { 'if-none-match': etag })).status).toBe(304);
    expect((await parent.get(pdfPath, resume)).bytes).toEqual(stored.subarray(100));

    await trainer.ok('PUT', pdfPath, upload(await makePdf(undefined, 2)));
    expect((await parent.get(pdfPath, { 'if-none-match': etag })).status).toBe(200);
    expect((await parent.get(pdfPath, resume)).status).toBe(200);
  });

  test('any range gets exactly its bytes', () => {
    const offset = fc.nat(stored.length + 50);
    const served = fc.asyncProperty(offset, offset, async (first, length) => {
      const span = await parent.get(pdfPath, { range: `bytes=${first}-${first + length}` });
      const expected = stored.subarray(first, first + length + 1);
      expect([span.status, span.bytes]).toEqual([expected.length ? 206 : 416, expected]);
      const tail = await parent.get(pdfPath, { range: `bytes=-${length + 1}` });
      expect(tail.bytes).toEqual(stored.subarray(-length - 1));
    });
    return fc.assert(served, { seed: 7, numRuns: 40 });
  });

  test.each(['bytes=x', 'bytes=0-1,5-6', 'pages=1'])(
    'the range %s gets the whole file',
    async (range) => {
      expect((await parent.get(pdfPath, { range })).bytes).toEqual(stored);
    },
  );

  test.each([
    ['../a"b\\c;\u202e', 'inline; filename="a b c;.pdf"'],
    ['???', 'inline; filename=file.pdf'],
    ['ශ්‍රී', `inline; filename=file.pdf; filename*=UTF-8''${encodeURIComponent('ශ්‍රී')}.pdf`],
  ])('the title %s makes a safe file name', async (title, disposition) => {
    await trainer.ok('PATCH', `/projects/${project.id}`, { title });
    expect((await parent.get(pdfPath)).headers.get('content-disposition')).toBe(disposition);
  });
});
