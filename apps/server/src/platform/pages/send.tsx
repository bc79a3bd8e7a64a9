import { hash } from 'node:crypto';

import type { Language } from '@makerspace/domain/people';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { renderToString } from 'preact-render-to-string';

import { Layout, type Page } from './Layout';
import { BASE_STYLES } from './styles';

const sourceHashes = new LRUCache<string, string>({
  max: 32,
  memoMethod: (source) => `'sha256-${hash('sha256', source, 'base64')}'`,
});

/** Only the page's own style sheets and script run, and the script can send nothing anywhere. */
function contentPolicy({ styles, script }: Page): string {
  return [
    "default-src 'none'",
    `style-src ${sourceHashes.memo(BASE_STYLES)} ${styles ? sourceHashes.memo(styles) : ''}`,
    `script-src ${script ? sourceHashes.memo(script) : "'none'"}`,
    "img-src 'self'",
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** No cache may keep a page: a revocation or a withdrawn consent has to show at once. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  return reply
    .headers({
      'content-type': 'text/html; charset=utf-8',
      'content-language': page.language,
      'content-security-policy': contentPolicy(page),
      'cache-control': 'no-store',
    })
    .send(`<!doctype html>${renderToString(<Layout {...page} />)}`);
}

/** A page that is only a heading and a sentence. */
export function sendNotice(
  reply: FastifyReply,
  language: Language,
  title: string,
  text: string,
): FastifyReply {
  const content = (
    <section class="card">
      <h1>{title}</h1>
      <p class="soft">{text}</p>
    </section>
  );
  return sendPage(reply, { language, title, description: text, content });
}
