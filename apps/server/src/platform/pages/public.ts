import type { FastifyInstance } from 'fastify';

import { visitorLanguage } from './language';
import { sendNotice } from './send';
import { PAGE_WORDS } from './words';

/** For each address, a minute. A school behind one address fits, with a page's pictures counted. */
export const PUBLIC_REQUESTS_A_MINUTE = 600;

const PUBLIC_PATH = /^\/(p|verify)(?=[/?#]|$)([^?#]*)/i;

/**
 * The router refuses a path with broken percent-encoding before any page sees it. Taken literally,
 * such a path is one more unknown code or slug, with the same page, headers and rate limit. The
 * router also minds case, and a phone's keyboard makes `/Verify` of a typed address.
 */
export function routablePageUrl(url: string): string {
  return url.replace(PUBLIC_PATH, (_, page: string, rest: string) => {
    const path = `/${page.toLowerCase()}${rest}`;
    try {
      decodeURIComponent(path);
      return path;
    } catch {
      return path.replaceAll('%', '%25');
    }
  });
}

/** Gives every route of a plugin what a public page needs. Call it before adding them. */
export function makePublic(app: FastifyInstance): void {
  const countRequest = app.createRateLimit({ max: PUBLIC_REQUESTS_A_MINUTE, timeWindow: 60_000 });

  app.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'x-robots-tag': 'noindex, nofollow', 'referrer-policy': 'no-referrer' });
    const limit = await countRequest(request);
    if (limit.isAllowed || !limit.isExceeded) return;

    const language = visitorLanguage(request);
    const { busyTitle, busyText } = PAGE_WORDS[language];
    reply.code(429).header('retry-after', limit.ttlInSeconds);
    return sendNotice(reply, language, busyTitle, busyText);
  });

  // An outage must not look like an answer about the page, nor reach a visitor as JSON.
  app.setErrorHandler((error: Error & { statusCode?: number }, request, reply) => {
    const isFault = (error.statusCode ?? 500) >= 500;
    if (!isFault || !request.headers.accept?.includes('text/html')) throw error;

    request.log.error({ err: error }, 'A public page failed');
    const language = visitorLanguage(request);
    const { failedTitle, failedText } = PAGE_WORDS[language];
    return sendNotice(reply.code(500), language, failedTitle, failedText);
  });
}
