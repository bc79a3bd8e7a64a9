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

/** A picture on a screen under the top one may never load. */
export const picturesLoaded = (page) =>
  page.waitForFunction(() => {
    const visible = [...document.images].filter((image) => image.checkVisibility());
    return visible.length > 0 && visible.every((image) => image.naturalWidth > 0);
  });
