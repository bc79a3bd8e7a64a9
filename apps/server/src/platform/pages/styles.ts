import { brand } from '@makerspace/domain/brand';

import { ASSETS_PATH } from './assets';

/** Drops the layout of a style sheet, which every page carries inline. */
export function compactCss(css: string): string {
  return css.replace(/\s*([{};])\s*/g, '$1').replace(/:\s+/g, ':');
}

/** Latin text uses the system's font. A browser fetches these only for text in their range. */
const fontFaces = Object.entries({ sinhala: 'U+D80-DFF', tamil: 'U+B80-BFF' }).flatMap(
  ([script, range]) =>
    [400, 700].map(
      (weight) => `@font-face {
        font-family: ${script}; font-weight: ${weight}; font-display: swap;
        src: url(${ASSETS_PATH}/${script}-${weight}.woff2); unicode-range: ${range},U+200C-200D;
      }`,
    ),
);

export const BASE_STYLES = compactCss(`
  ${fontFaces.join('')}
  :root {
    --teal: ${brand.teal[500]}; --deep: ${brand.teal[700]}; --mist: ${brand.teal[50]};
    --amber: ${brand.amber.main}; --ink: ${brand.text.primary}; --soft: ${brand.text.secondary};
    --line: ${brand.border}; --well: ${brand.well};
  }
  * { box-sizing: border-box; margin: 0 }
  [hidden] { display: none !important }
  body {
    background: ${brand.page}; color: var(--ink); overflow-wrap: anywhere;
    font: 1rem/1.6 sinhala, tamil, -apple-system, Roboto, 'Segoe UI', 'Noto Sans', sans-serif;
  }
  body:lang(ta) { font-size: .92rem }
  h1 { font-size: 1.6rem; line-height: 1.35 }
  h2 { font-size: 1.1rem; line-height: 1.45 }
  h1:not(:lang(en)) { font-size: 1.3rem; line-height: 1.5 }
  a { color: var(--teal) }
  :focus-visible { outline: 3px solid var(--deep); outline-offset: 2px }
  body > header { background: #fff; border-bottom: 1px solid var(--line) }
  .bar, main, body > footer { max-width: 46rem; margin: auto; padding: 1rem }
  .bar, .brand, nav { display: flex; align-items: center }
  .bar { flex-wrap: wrap; justify-content: space-between; gap: 0 1rem; padding-top: .5rem; padding-bottom: .5rem }
  .brand { gap: .6rem; min-height: 3rem; font-weight: 700; line-height: 1.4; color: var(--deep) }
  .brand img { flex: none }
  nav { flex-wrap: wrap; gap: .25rem }
  nav > * {
    display: grid; place-items: center; min-height: 3rem; padding: 0 .8rem; border-radius: 12px;
    border: 0; background: none; font: inherit; font-size: .9rem; text-decoration: none;
    color: var(--soft); cursor: pointer;
  }
  nav :hover, nav [aria-current] { background: var(--mist); color: var(--deep) }
  nav :empty { position: absolute; visibility: hidden }
  nav [aria-current] { box-shadow: inset 0 0 0 1.5px var(--teal) }
  main { display: grid; grid-template-columns: minmax(0,1fr); gap: 1rem; padding-top: 1.25rem }
  body > footer { padding-bottom: 2rem; font-size: .85rem; text-align: center; color: var(--soft) }
  .card { padding: 1.25rem; border-radius: 16px; background: #fff; box-shadow: 0 1px 4px #0000001f }
  .card > * + * { margin-top: .6rem }
  .soft { color: var(--soft) }
  .avatar { display: block; flex: none; overflow: hidden; width: 4.5rem; border-radius: 50% }
  .avatar svg { display: block }
  .button {
    display: inline-flex; align-items: center; justify-content: center; gap: .5rem;
    min-height: 3rem; padding: .5rem 1.25rem; border: 2px solid var(--teal); border-radius: 12px;
    background: var(--teal); color: #fff; font: inherit; font-weight: 700; text-align: center;
    text-decoration: none; cursor: pointer;
  }
  .button.outline { background: #fff; color: var(--teal) }
  .button:hover, .button:active { border-color: var(--deep); background: var(--deep); color: #fff }
  @media print {
    body { background: none; font-size: 10pt }
    nav, .button, .screen-only { display: none }
    .card { box-shadow: none; border: 1px solid var(--line); break-inside: avoid }
  }
`);
