import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { packagePath } from '../paths';

export const ASSETS_PATH = '/page-assets';

/** The pages' fonts and pictures, which `scripts/make-page-assets.ts` generates. */
export async function pageAssets(app: FastifyInstance): Promise<void> {
  await app.register(serveStatic, {
    root: packagePath('apps/server/assets/pages'),
    prefix: ASSETS_PATH,
    decorateReply: false,
    maxAge: '30d',
  });
}
