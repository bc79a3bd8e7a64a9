import { readVerifyCode } from '@makerspace/domain/certificates/verify-code';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { pageAssets } from '../../platform/pages/assets';
import { queryOf, visitorLanguage } from '../../platform/pages/language';
import { preferencesIn } from '../../platform/pages/preferences';
import { makePublic } from '../../platform/pages/public';
import { sendPage } from '../../platform/pages/send';
import { found } from '../../policy';
import { certificatePage } from './page/certificate-page';
import { formPage, unknownPage } from './page/form-page';
import { findCertificate, toVerification, verifyUrlOf } from './queries';

function wantsJson({ headers }: FastifyRequest): boolean {
  const offered = ['text/html', 'application/json'];
  return (
    preferencesIn(headers.accept).find((type) => offered.includes(type)) === 'application/json'
  );
}

function verifyRoutes(app: Api, ctx: Context): void {
  makePublic(app);

  app.get('/verify', (request, reply) => {
    const language = visitorLanguage(request);
    const typed = queryOf(request).get('code');
    if (!typed) return sendPage(reply, formPage(language));
    const code = readVerifyCode(typed);
    if (!code) return sendPage(reply.code(404), unknownPage(language, typed));
    return reply.redirect(`/verify/${code}?lang=${language}`, 303);
  });

  // A wildcard, so that an address with a slash or other text run on still gets a page.
  app.get<{ Params: { '*': string } }>('/verify/*', async (request, reply) => {
    const typed = request.params['*'];
    const code = readVerifyCode(typed);
    const row = code ? await findCertificate(ctx, 'verifyCode', code) : undefined;
    if (wantsJson(request)) {
      return reply.header('cache-control', 'no-store').send(toVerification(found(row)));
    }

    const language = visitorLanguage(request);
    if (!typed) return sendPage(reply, formPage(language));
    if (!row) return sendPage(reply.code(404), unknownPage(language, typed));
    const url = verifyUrlOf(ctx, row.verifyCode);
    const record = toVerification(row);
    return sendPage(reply, certificatePage({ record, language, url, now: ctx.now() }));
  });
}

export async function verificationPages(app: Api, ctx: Context): Promise<void> {
  await pageAssets(app);
  await app.register(async (pages: Api) => verifyRoutes(pages, ctx));
}
