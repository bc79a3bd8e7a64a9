import { readVerifyCode } from '@makerspace/domain/certificates/verify-code';
import type { Language } from '@makerspace/domain/people';
import type { VNode } from 'preact';

import type { Page } from '../../../platform/pages/Layout';
import { VERIFY_STYLES } from './styles';
import { Verdict } from './Verdict';
import { VERIFY_WORDS } from './words';

/** Room for a pasted address. */
const MAX_TYPED_LENGTH = 200;

function CodeForm({ language, typed }: { language: Language; typed?: string }): VNode {
  const words = VERIFY_WORDS[language];
  return (
    <form class="card" action="/verify">
      <label for="code">{words.code}</label>
      <input
        id="code"
        name="code"
        value={typed?.slice(0, MAX_TYPED_LENGTH)}
        maxLength={MAX_TYPED_LENGTH}
        required
        autocomplete="off"
        autocapitalize="characters"
        spellcheck={false}
        aria-describedby="code-hint"
        aria-invalid={typed !== undefined}
      />
      <p id="code-hint" class="hint">
        {words.formHint}
      </p>
      <input type="hidden" name="lang" value={language} />
      <button class="button">{words.submit}</button>
    </form>
  );
}

export function formPage(language: Language): Page {
  const { formTitle, formText } = VERIFY_WORDS[language];
  const content = (
    <>
      <div>
        <h1>{formTitle}</h1>
        <p class="soft">{formText}</p>
      </div>
      <CodeForm language={language} />
    </>
  );
  return { language, title: formTitle, description: formText, styles: VERIFY_STYLES, content };
}

/** Keeps what was typed in the form, so that one wrong symbol is quick to mend. */
export function unknownPage(language: Language, typed: string): Page {
  const words = VERIFY_WORDS[language];
  const description = readVerifyCode(typed) ? words.unknownText : words.malformedText;
  const content = (
    <>
      <Verdict kind="unknown" title={words.unknown}>
        <p>{description}</p>
      </Verdict>
      <CodeForm language={language} typed={typed} />
    </>
  );
  return { language, title: words.unknown, description, styles: VERIFY_STYLES, content };
}
