import { readHolderCode } from '@makerspace/domain/certificates/holder-code';
import type { FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { pageAssets } from '../../platform/pages/assets';
import { queryOf, visitorLanguage } from '../../platform/pages/language';
import { makePublic } from '../../platform/pages/public';
import { sendPage } from '../../platform/pages/send';
import { found } from '../../policy';
import { certificatePage } from './page/certificate-page';
import { formPage, unknownPage } from './page/form-page';
import type { CertificateRow } from '../../platform/db/tables/certificates';
import { SWITCH_FIELD } from '../../platform/pages/LanguageSwitch';
import { type Finding, lookUp } from './lookup';
import type { Proof } from './page/HolderCheck';
import { checkProof } from './proofs';
import { toVerification, verifyUrlOf } from './queries';

function wantsJson(request: FastifyRequest): boolean {
  const json = 'application/json; charset=utf-8';
  return new Negotiator(request).mediaType(['text/html; charset=utf-8', json]) === json;
}

type Typed = { Params: { '*'?: string } };

function verifyRoutes(app: Api, ctx: Context): void {
  makePublic(app);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string', bodyLimit: 16_384 },
    async (_: FastifyRequest, body: string) => new URLSearchParams(body),
  );

  function show(reply: FastifyReply, { row, issuer }: Finding, proof?: Proof): FastifyReply {
    const language = visitorLanguage(reply.request);
    const url = verifyUrlOf(ctx, row.verifyCode);
    const record = toVerification(row);
    return sendPage(
      reply,
      certificatePage({ record, issuer, proof, language, url, now: ctx.now() }),
    );
  }

  function goTo(reply: FastifyReply, path: string, query = {}): FastifyReply {
    const lang = visitorLanguage(reply.request);
    return reply.redirect(`${path}?${new URLSearchParams({ ...query, lang })}`, 303);
  }

  /** A switch of language spends no try on a code that was only typed. */
  async function judge(row: CertificateRow, form: URLSearchParams): Promise<Proof> {
    const typed = form.get('proof') ?? '';
    if (form.has(SWITCH_FIELD) && !form.has('confirmed')) return { typed };
    const code = readHolderCode(typed);
    if (!code) return { typed, verdict: 'malformed' };
    return { typed, verdict: (await checkProof(ctx, row, code)) ? 'confirmed' : 'refused' };
  }

  app.get('/verify', async (request, reply) => {
    const language = visitorLanguage(request);
    const query = queryOf(request);
    const typed = query.get('code');
    if (!typed) return sendPage(reply, formPage(language, query.get('typed') ?? ''));
    const finding = await lookUp(ctx, typed);
    if (!finding) return sendPage(reply.code(404), unknownPage(language, typed));
    return goTo(reply, `/verify/${finding.row.verifyCode}`);
  });

  // A wildcard, so that an address with a slash or other text run on still gets a page.
  app.get<Typed>('/verify/*', async (request, reply) => {
    const typed = request.params['*'] ?? '';
    const finding = await lookUp(ctx, typed);
    if (wantsJson(request)) {
      const { row, issuer } = found(finding);
      return reply.header('cache-control', 'no-store').send({ ...toVerification(row), issuer });
    }

    const language = visitorLanguage(request);
    if (!typed) return sendPage(reply, formPage(language, ''));
    return finding ? show(reply, finding) : sendPage(reply.code(404), unknownPage(language, typed));
  });

  // A holder's code is posted, to keep it out of addresses. So is either form's switch of language.
  for (const path of ['/verify', '/verify/*']) {
    app.post<Typed>(path, async ({ params, body }, reply) => {
      const form = body instanceof URLSearchParams ? body : new URLSearchParams();
      const code = form.get('code');
      if (code !== null) {
        return goTo(reply, '/verify', code === form.get('tried') ? { code } : { typed: code });
      }
      const typed = params['*'] ?? '';
      const finding = await lookUp(ctx, typed);
      if (finding?.row.revokedAt !== null || !form.get('proof')) {
        return goTo(reply, '/verify', { code: typed });
      }
      return show(reply, finding, await judge(finding.row, form));
    });
  }
}

export async function verificationPages(app: Api, ctx: Context): Promise<void> {
  await pageAssets(app);
  await app.register(async (pages: Api) => verifyRoutes(pages, ctx));
}
