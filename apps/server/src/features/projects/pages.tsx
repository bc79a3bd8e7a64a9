import type { FastifyError } from 'fastify';

import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { problems } from '../../platform/http/problems';
import { queryOf, visitorLanguage } from '../../platform/pages/language';
import { makePublic } from '../../platform/pages/public';
import { sendNotice, sendPage } from '../../platform/pages/send';
import { found } from '../../policy';
import { sendPdf, sendPicture } from './downloads';
import { describeFiles, publicFilesOf } from './files';
import { PROJECT_WORDS } from './page-words';
import { PROJECT_STYLES, ProjectPage } from './ProjectPage';
import { publishedProject } from './queries';

interface BySlug {
  Params: { publicSlug: string };
}

/** A chat app may take the punctuation after a link for a part of it. */
const AFTER_LINK = /[\p{P}\p{S}\s]{1,8}$/u;

const SUMMARY_LENGTH = 160;

function summarise(description: string): string {
  const line = description.replace(/\s+/g, ' ');
  if (line.length <= SUMMARY_LENGTH) return line;
  const space = line.lastIndexOf(' ', SUMMARY_LENGTH);
  const cut =
    space > 0 ? space : new Intl.Segmenter().segment(line).containing(SUMMARY_LENGTH)?.index;
  return `${line.slice(0, cut)}…`;
}

export async function projectPages(app: Api, ctx: Context): Promise<void> {
  makePublic(app);
  await app.register(async (pages: Api) => {
    // Whatever is missing, and why, the answer is the same.
    pages.setErrorHandler((error: FastifyError, request, reply) => {
      if (error.statusCode !== 404) throw error;
      const language = visitorLanguage(request);
      const { missingTitle, missingText } = PROJECT_WORDS[language];
      return sendNotice(reply.code(404), language, missingTitle, missingText);
    });
    publicRoutes(pages, ctx);
  });
}

function publicRoutes(app: Api, ctx: Context): void {
  app.get<BySlug>('/p/:publicSlug', async (request, reply) => {
    const project = found(
      await publishedProject(ctx, request.params.publicSlug.replace(AFTER_LINK, '')),
    );
    const { title, description, avatarKeys } = project;
    const files = await publicFilesOf(ctx, project.id);
    const { images, pdf } = describeFiles(
      files.map((it) => ({ ...it, bytes: it.publicBytes ?? 0 })),
    );
    const path = `/p/${project.publicSlug}`;
    const url = ctx.publicUrl + path;
    const cover = images[0] ?? pdf;
    const language = visitorLanguage(request);

    return sendPage(reply, {
      language,
      title,
      description: summarise(description) || PROJECT_WORDS[language].summary,
      preview: cover ? { url, image: `${url}/files/${cover.id}/full` } : undefined,
      styles: PROJECT_STYLES,
      content: (
        <ProjectPage
          work={{ path, title, description, avatarKeys, images, pdf }}
          language={language}
          photo={Number(queryOf(request).get('photo'))}
        />
      ),
    });
  });

  app.get<BySlug>('/p/:publicSlug/pdf', async (request, reply) => {
    const project = found(await publishedProject(ctx, request.params.publicSlug));
    const download = queryOf(request).has('download');
    return sendPdf(ctx, reply, project, 'public', download);
  });

  app.get<BySlug & { Params: { fileId: string; size: string } }>(
    '/p/:publicSlug/files/:fileId/:size',
    async ({ params }, reply) => {
      const project = found(await publishedProject(ctx, params.publicSlug));
      found((await publicFilesOf(ctx, project.id)).find(({ id }) => id === params.fileId));
      return sendPicture(ctx, reply, project, params);
    },
  );

  app.get<BySlug & { Params: { rest: string } }>('/p/:publicSlug/:rest', async (request, reply) => {
    const { publicSlug } = found(await publishedProject(ctx, request.params.publicSlug));
    const meant = new Map([
      ['', `?lang=${visitorLanguage(request)}`],
      ['pdf', '/pdf'],
    ]);
    const below = found(meant.get(request.params.rest.replace(AFTER_LINK, '')));
    return reply.header('cache-control', 'no-store').redirect(`/p/${publicSlug}${below}`, 303);
  });

  app.get('/p/*', () => {
    throw problems.not_found();
  });
}
