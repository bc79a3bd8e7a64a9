import type { Verification } from '@makerspace/domain/certificates/schemas';
import type { VNode } from 'preact';

import type { PageWords } from './words';

/**
 * Browsers hash only on HTTPS and localhost, so the picker stays hidden elsewhere, as it does with
 * no JavaScript. No certificate comes near a megabyte, so a larger file is never read whole.
 */
export const FILE_CHECK_SCRIPT = `
const find = (id) => document.getElementById(id);
const show = (result) => {
  for (const message of find('result').children) message.hidden = message.id !== result;
};
find('checker').hidden = !crypto.subtle;
find('file').onchange = async ({ target }) => {
  const [file] = target.files;
  find('name').textContent = file?.name ?? '';
  show();
  if (!file) return;
  try {
    const digest = await crypto.subtle.digest('SHA-256', await file.slice(0, 1e6).arrayBuffer());
    const hex = Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0'));
    if (file === target.files[0]) show(hex.join('') === find('sha').textContent ? 'same' : 'differs');
  } catch {
    show('unreadable');
  }
};`;

export function FileCheck({ words, record }: { words: PageWords; record: Verification }): VNode {
  return (
    <section class="card screen-only">
      <h2>{words.fileTitle}</h2>
      <div id="checker" hidden>
        <p class="soft">{words.fileText}</p>
        {/* The browser's own control speaks the browser's language, so it lies unseen on ours. */}
        <div class="picker">
          <label for="file">{words.fileLabel}</label>
          <input id="file" type="file" accept="application/pdf,.pdf" />
          <p id="name" class="hint" />
        </div>
        <div id="result" role="status">
          <p id="same" class={record.status} hidden>
            {record.status === 'valid' ? words.fileSame : words.fileSameRevoked}
          </p>
          <p id="differs" hidden>
            {words.fileDiffers}
          </p>
          <p id="unreadable" hidden>
            {words.fileUnreadable}
          </p>
        </div>
      </div>
      <details class="hint">
        <summary>{words.fingerprint}</summary>
        <code id="sha">{record.pdfSha256}</code>
      </details>
    </section>
  );
}
