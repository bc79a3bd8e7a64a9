import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { PDFiumLibrary } from '@hyzyla/pdfium';
import type { Page } from 'playwright-core';
import sharp from 'sharp';

import type { TestHub } from '../../apps/server/test/support/hub';

/** Chromium plays the file at 30 frames a second, so each card is in view for 0.8 s. */
const FRAMES_PER_CARD = 24;
const PIXELS_PER_MM = 4.5;
const ROOM = '#776f66';
const mm = (length: number) => Math.round(length * PIXELS_PER_MM);

/** A card as a cheap camera sees it in a child's hand: turned, dim and out of focus. */
async function filmed(card: Buffer, index: number) {
  const turned = await sharp(card)
    .rotate(index * 47, { background: ROOM })
    .toBuffer();
  const frame = await sharp({ create: { width: 640, height: 480, channels: 3, background: ROOM } })
    .composite([{ input: turned }])
    .png()
    .toBuffer();
  return sharp(frame).blur(1).linear(0.7, 20).jpeg({ quality: 60 }).toBuffer();
}

/** Cuts up the hub's printed ID cards. Returns the flags for a camera that sees one after another. */
export async function cameraShowingCards(hub: TestHub, folder: string): Promise<string[]> {
  const library = await PDFiumLibrary.init();
  const { bytes } = await hub.coordinator.get(`/hubs/${hub.hub.id}/id-cards`);
  const frames: Buffer[] = [];
  for (const page of (await library.loadDocument(bytes)).pages()) {
    const count = page.getText().match(/DS-/g)!.length;
    const { data, width, height } = await page.render({ scale: (PIXELS_PER_MM * 25.4) / 72 });
    for (let index = 0; index < count; index++) {
      const place = { left: mm(19.4 + (index % 2) * 85.6), top: mm(13.4 + (index >> 1) * 54) };
      const card = sharp(data, { raw: { width, height, channels: 4 } })
        .extract({ ...place, width: mm(85.6), height: mm(54) })
        .png();
      frames.push(await filmed(await card.toBuffer(), frames.length));
    }
  }
  library.destroy();
  const video = join(folder, 'cards.mjpeg');
  await writeFile(
    video,
    frames.flatMap((frame) => Array(FRAMES_PER_CARD).fill(frame)),
  );
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`];
}

/** Waits until the browser holds the scanner's decoder. */
export async function readyToScan(page: Page) {
  while (!(await page.evaluate(async () => (await (await caches.open('scanner')).keys()).length)))
    await page.waitForTimeout(100);
}
