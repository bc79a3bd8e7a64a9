import { brand } from '@makerspace/domain/brand';

import { compactCss } from '../../../platform/pages/styles';

const { success, danger, warning, amber } = brand;

export const VERIFY_STYLES = compactCss(`
  .verdict {
    display: flex; flex-wrap: wrap; align-items: center; gap: .75rem 1.1rem; padding: 1.4rem 1.25rem;
    border: 3px solid var(--tone); border-radius: 20px; background: var(--tone); color: #fff;
  }
  .verdict > div { flex: 1 1 15rem }
  .verdict p { margin-top: .25rem }
  .verdict small { display: block; margin-top: .5rem; font-size: .85rem }
  .sign { flex: none; width: 3.75rem; fill: none; stroke: currentColor; stroke-width: 1.6; stroke-linecap: round; stroke-linejoin: round }
  .valid { --tone: ${success.text} }
  .revoked { --tone: ${danger.text} }
  .unknown { --tone: ${warning.text}; border-style: dashed; background: ${warning.fill}; color: var(--tone) }
  .specimen {
    padding: .6rem 1rem; border: 1px solid ${amber.border}; border-radius: 12px;
    background: ${amber.tint}; color: ${amber.dark}; font-weight: 700; text-align: center;
  }
  .award { padding: 1.5rem .5rem .75rem; text-align: center }
  .award .avatar { width: 5.5rem; margin: 0 auto 1rem; box-shadow: 0 0 0 4px #fff, 0 0 0 7px var(--amber) }
  .award b { display: block; font-size: 1.4rem; line-height: 1.4 }
  .award h2 { margin-top: .2rem; font-size: 1.45rem; color: var(--teal) }
  .void .avatar { filter: grayscale(1) }
  .void h2 { color: var(--soft) }
  dl { display: grid; grid-template-columns: repeat(auto-fit,minmax(min(15rem,100%),1fr)); gap: .6rem }
  dl > div, dl.card > div { margin: 0; padding: .7rem .9rem; border-radius: 12px; background: var(--well) }
  dt, .hint { font-size: .85rem; color: var(--soft) }
  dd { font-weight: 700 }
  code, .code { font-family: ui-monospace, monospace }
  .point { display: flex; align-items: flex-start; gap: .7rem }
  .point .sign { width: 1.6rem; stroke-width: 2; color: var(--tone, var(--soft)) }
  label { display: block; font-weight: 700 }
  input { width: 100%; min-height: 3.5rem; border-radius: 12px; font: inherit }
  .code { padding: 0 .75rem; border: 1.5px solid var(--soft); font-size: 1.1rem; text-transform: uppercase }
  .code[aria-invalid=true] { border: 2px solid ${warning.text} }
  form .button { width: 100% }
  .picker {
    position: relative; margin-top: .75rem; padding: 1.1rem; border: 2px dashed var(--teal);
    border-radius: 12px; background: var(--mist); color: var(--deep); text-align: center;
  }
  .picker:hover, .picker:focus-within { border-style: solid; box-shadow: 0 0 0 2px var(--deep) }
  .picker input { position: absolute; top: 0; left: 0; width: 100%; height: 100%; opacity: 0; cursor: pointer }
  #result p, .refused { margin-top: .6rem; padding: .8rem 1rem; border-left: 5px solid; border-radius: 8px; background: ${danger.fill}; color: ${danger.text}; font-weight: 700 }
  #result .valid { background: ${success.fill}; color: ${success.text} }
  .confirmed { display: flex; align-items: flex-start; gap: .9rem; border: 2px solid; background: ${success.fill}; color: ${success.text} }
  .confirmed .sign { width: 2.25rem }
  .confirmed > div { margin: 0 }
  summary { padding: .85rem 0; cursor: pointer }
  .print-only { display: none }
  @media print {
    .verdict { background: none; color: var(--tone) }
    .print-only { display: block }
    body:lang(ta) { font-size: 9pt }
    main { gap: .5rem }
    .card, .verdict { padding: .7rem 1rem }
    .award { padding-top: .5rem }
  }
`);
