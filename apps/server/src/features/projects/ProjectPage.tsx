import { avatarName } from '@makerspace/domain/avatars/names';
import type { Language } from '@makerspace/domain/people';
import { formatFileSize } from '@makerspace/domain/projects/file-size';
import type { Picture, ProjectPdf } from '@makerspace/domain/projects/schemas';
import type { VNode } from 'preact';

import { Avatar } from '../../platform/pages/Avatar';
import { compactCss } from '../../platform/pages/styles';
import { PROJECT_WORDS } from './page-words';

/** All that a public page is given, so that it cannot show anything else. */
export interface PublicWork {
  /** The page's own address, from the server's root. */
  path: string;
  title: string;
  description: string;
  avatarKeys: string[];
  images: Picture[];
  pdf: ProjectPdf | null;
}

interface Props {
  work: PublicWork;
  language: Language;
  /** Which photo is shown large, counted from 1. */
  photo: number;
}

export const PROJECT_STYLES = compactCss(`
  .hero { padding: 0; overflow: hidden }
  .hero > * + * { margin: 0 }
  .lead { display: block; background: var(--well) }
  .lead img { display: block; width: 100%; height: auto; max-height: 70vh; object-fit: contain }
  .lead:focus-visible { outline-offset: -3px }
  .thumbs {
    display: grid; grid-template-columns: repeat(5,minmax(0,1fr)); gap: .4rem;
    padding: .75rem .75rem 0; list-style: none;
  }
  .thumbs a, .thumbs img { display: block; border-radius: 10px }
  .thumbs img { width: 100%; height: auto; aspect-ratio: 1; object-fit: cover; background: var(--well) }
  .thumbs [aria-current] { box-shadow: 0 0 0 2px #fff, 0 0 0 4px var(--teal) }
  .hero h1 { padding: 1.1rem 1.25rem }
  .credit {
    display: flex; align-items: center; gap: .9rem; padding: .9rem 1.25rem;
    background: var(--mist); color: var(--deep); font-size: .9rem; line-height: 1.5;
  }
  .credit .avatar { width: 3.5rem; box-shadow: 0 0 0 3px #fff }
  .credit strong { display: block; font-size: 1.15rem }
  .group { flex-wrap: wrap; gap: .6rem }
  .group .avatar { width: 2.75rem }
  .group p { flex: 1 0 100% }
  .story { white-space: pre-line }
  .sheet { display: flex; align-items: center; gap: 1rem }
  .sheet img {
    flex: none; width: 88px; height: 88px; object-fit: cover;
    border: 1px solid var(--line); border-radius: 10px;
  }
  .card > .actions { display: flex; flex-wrap: wrap; gap: .6rem; margin-top: 1rem }
  .actions a { flex: 1 1 auto; min-width: min(8rem,100%) }
  @media (min-width: 40rem) { .thumbs { grid-template-columns: repeat(10,minmax(0,1fr)) } }
`);

/** Choosing a photo loads the page again, so the gallery needs no script. */
function Gallery({ work: { path, images }, language, photo }: Props): VNode | null {
  const words = PROJECT_WORDS[language];
  const shown = images[photo - 1] ?? images[0];
  if (!shown) return null;
  const describe = (image: Picture): string =>
    words.photo(images.indexOf(image) + 1, images.length);

  return (
    <>
      <a class="lead" href={`${path}/files/${shown.id}/full`} title={words.enlarge}>
        <img
          src={`${path}/files/${shown.id}/medium`}
          alt={describe(shown)}
          width={shown.width}
          height={shown.height}
        />
      </a>
      {images.length > 1 && (
        <ul class="thumbs" aria-label={words.photos}>
          {images.map((image, index) => (
            <li>
              <a
                href={`?lang=${language}&photo=${index + 1}`}
                aria-current={image === shown || undefined}
              >
                <img src={`${path}/files/${image.id}/thumb`} alt={describe(image)} />
              </a>
            </li>
          ))}
        </ul>
      )}
    </>
  );
}

function Document({ work: { path, pdf }, language }: Props): VNode | null {
  const words = PROJECT_WORDS[language];
  if (!pdf) return null;
  return (
    <section class="card">
      <div class="sheet">
        <img src={`${path}/files/${pdf.id}/thumb`} alt={words.firstPage} />
        <div>
          <h2>{words.pdf}</h2>
          <p class="soft">
            {words.pages(pdf.pages)} · {formatFileSize(pdf.bytes)}
          </p>
        </div>
      </div>
      <p class="actions">
        <a class="button" href={`${path}/pdf`}>
          {words.open}
        </a>
        <a class="button outline" href={`${path}/pdf?download=true`}>
          {words.download}
        </a>
      </p>
    </section>
  );
}

function Credit({ work: { avatarKeys }, language }: Props): VNode {
  const words = PROJECT_WORDS[language];
  const isGroup = avatarKeys.length > 1;
  return (
    <div class={isGroup ? 'credit group' : 'credit'}>
      {avatarKeys.map((avatarKey) => (
        <Avatar avatarKey={avatarKey} language={language} />
      ))}
      <p>
        {isGroup ? words.madeByGroup : words.madeBy}{' '}
        <strong>{avatarKeys.map((key) => avatarName(key, language)).join(', ')}</strong>
      </p>
    </div>
  );
}

export function ProjectPage(props: Props): VNode {
  const { work, language } = props;
  const words = PROJECT_WORDS[language];
  return (
    <>
      <section class="card hero">
        <Gallery {...props} />
        <h1>{work.title}</h1>
        <Credit {...props} />
      </section>
      {work.description && (
        <section class="card">
          <h2>{words.about}</h2>
          <p class="story">{work.description}</p>
        </section>
      )}
      <Document {...props} />
    </>
  );
}
