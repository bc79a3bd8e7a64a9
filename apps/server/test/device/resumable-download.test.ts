import { failureOf } from '@makerspace/sync/transport';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { downloadInto } from '@/lib/resumable-download';

import { photoReport } from '../projects/files';
import { addProject, upload } from '../projects/support';
import { memoryPart, openDroppingLink } from '../support/dropping-link';
import { seedHub } from '../support/hub';
import { serverForFile } from '../support/use-server';

const server = await serverForFile();
let world, path;
const replacePdf = async () => world.trainer.ok('PUT', path, upload(await photoReport(900)));
beforeAll(async () => {
  world = await seedHub(server, { studentCount: 1 });
  path = `/projects/${(await addProject(world)).id}/pdf`;
  await replacePdf();
});

function download(part, { url }, stopAt = Infinity) {
  const controller = new AbortController();
  const headers = { authorization: `Bearer ${world.parent.token}` };
  return downloadInto(
    part,
    { url: `${url}/api${path}`, headers, failureOf },
    {
      signal: controller.signal,
      onProgress: (fraction) => fraction > stopAt && controller.abort(),
    },
  );
}

const isTheStoredFile = async (part) => part.content().equals((await world.parent.get(path)).bytes);

async function openLink(cutEveryBytes?: number) {
  const link = await openDroppingLink(server.url, { cutEveryBytes });
  onTestFinished(link.close);
  return link;
}

test('a file several times longer than any connection lasts arrives whole', async () => {
  const [link, part] = [await openLink(100_000), memoryPart()];
  await download(part, link);
  expect(link.cuts).toBeGreaterThan(2);
  expect(await isTheStoredFile(part)).toBe(true);
});

test('half of one version is never joined to the next', async () => {
  const part = memoryPart();
  await expect(download(part, await openLink(), 0.3)).rejects.toMatchObject({ code: 'cancelled' });
  expect(part.size()).toBeGreaterThan(0);
  await replacePdf();
  await download(part, server);
  expect(await isTheStoredFile(part)).toBe(true);
});
