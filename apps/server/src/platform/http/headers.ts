import helmet from '@fastify/helmet';

import type { Api } from './api';

/** Kept few, because phones pay for these bytes on every sync. */
export const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

/** Browsers' protections, for the web app and the public pages. */
export async function protectPages(site: Api, publicUrl: string): Promise<void> {
  await site.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Upgrading would break a hub that serves plain HTTP on its own network.
        upgradeInsecureRequests: null,
        // The ID card scanner's decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'self'", 'blob:'],
        frameSrc: ["'self'", 'blob:'],
      },
    },
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
  });
}
