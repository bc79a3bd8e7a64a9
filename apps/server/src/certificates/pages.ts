import { readVerifyCode } from '@makerspace/domain/certificates/verify-code';
import * as z from 'zod';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { pageAssets } from '../pages/assets';
import { queryOf, visitorLanguage } from '../pages/language';
import { makePublic } from '../pages/public';
import { sendPage } from '../pages/send';
import { found } from '../policy';
import { certificatePage } from './page/certificate-page';
import { formPage, unknownPage } from './page/form-page';
import { findCertificate, toVerification, verifyUrlOf } from './queries';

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

  app.get(
    '/verify/:verifyCode',
    { schema: { params: z.object({ verifyCode: z.string() }) } },
    async (request, reply) => {
      const typed = request.params.verifyCode;
      const code = readVerifyCode(typed);
      const row = code ? await findCertificate(ctx, 'verifyCode', code) : undefined;
      if (request.headers.accept?.includes('application/json')) {
        return reply.header('cache-control', 'no-store').send(toVerification(found(row)));
      }

      const language = visitorLanguage(request);
      if (!typed) return sendPage(reply, formPage(language));
      if (!row) return sendPage(reply.code(404), unknownPage(language, typed));
      const url = verifyUrlOf(ctx, row.verifyCode);
      const record = toVerification(row);
      return sendPage(reply, certificatePage({ record, language, url, now: ctx.now() }));
    },
  );
}

export async function verificationPages(app: Api, ctx: Context): Promise<void> {
  await pageAssets(app);
  await app.register(async (pages: Api) => verifyRoutes(pages, ctx));
}
