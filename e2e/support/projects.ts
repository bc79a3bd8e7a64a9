import sharp from 'sharp';

import { CANARY } from '../../apps/server/test/projects/files';

export const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

export const pdfFile = (buffer) => ({ name: `${CANARY}.pdf`, mimeType: 'application/pdf', buffer });

export const photoFile = async (svg) => ({
  name: `${CANARY}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await sharp(Buffer.from(svg), { density: 90 }).jpeg().toBuffer(),
});

export const projectsOf = async ({ trainer, student }) =>
  (await trainer.ok('GET', `/students/${student.id}/projects`)).items;

export const picturesLoaded = (page) =>
  page.waitForFunction(
    () =>
      document.images.length > 0 && [...document.images].every((image) => image.naturalWidth > 0),
  );
