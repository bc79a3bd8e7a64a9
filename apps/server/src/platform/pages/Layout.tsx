import { brand } from '@makerspace/domain/brand';
import type { Language } from '@makerspace/domain/people';
import type { ComponentChildren, VNode } from 'preact';

import { ASSETS_PATH } from './assets';
import { LanguageSwitch } from './LanguageSwitch';
import { BASE_STYLES } from './styles';
import { PAGE_WORDS } from './words';

export interface Page {
  language: Language;
  title: string;
  description: string;
  /** What a chat app shows for the link. Both addresses are absolute. */
  preview?: { url: string; image: string };
  /** The page's own style sheet and script: constants, never built from anyone's input. */
  styles?: string;
  script?: string;
  /** The id of the page's form, which a switch of language posts to the page's own address. */
  form?: string;
  content: ComponentChildren;
}

const LOGO = `${ASSETS_PATH}/logo.svg`;

export function Layout(page: Page): VNode {
  const { language, title, description, preview, styles, script } = page;
  const words = PAGE_WORDS[language];
  return (
    <html lang={language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>{title}</title>
        <meta name="robots" content="noindex,nofollow" />
        <meta name="referrer" content="no-referrer" />
        <meta name="theme-color" content={brand.teal[500]} />
        <meta name="description" content={description} />
        {preview && (
          <>
            <meta property="og:type" content="website" />
            <meta property="og:site_name" content={words.product} />
            <meta property="og:title" content={title} />
            <meta property="og:description" content={description} />
            <meta property="og:url" content={preview.url} />
            <meta property="og:image" content={preview.image} />
            <meta name="twitter:card" content="summary_large_image" />
          </>
        )}
        <link rel="icon" href={LOGO} />
        <style dangerouslySetInnerHTML={{ __html: BASE_STYLES }} />
        {styles && <style dangerouslySetInnerHTML={{ __html: styles }} />}
      </head>
      <body>
        <header>
          <div class="bar">
            <p class="brand">
              <img src={LOGO} alt="" width="36" height="36" />
              {words.product}
            </p>
            <LanguageSwitch current={language} form={page.form} />
          </div>
        </header>
        <main>{page.content}</main>
        <footer>{words.privacy}</footer>
        {script && <script type="module" dangerouslySetInnerHTML={{ __html: script }} />}
      </body>
    </html>
  );
}
