import { MAX_TYPED_LENGTH, readVerifyCodes } from '@makerspace/domain/certificates/verify-code';
import type { Language } from '@makerspace/domain/people';
import type { VNode } from 'preact';

import type { Page } from '../../../platform/pages/Layout';
import { VERIFY_STYLES } from './styles';
import { Verdict } from './Verdict';
import { VERIFY_WORDS } from './words';

const FORM = 'lookup';

interface Props {
  language: Language;
  typed: string;
  isUnknown?: boolean;
}

function CodeForm({ language, typed, isUnknown = false }: Props): VNode {
  const value = typed.slice(0, MAX_TYPED_LENGTH);
  const words = VERIFY_WORDS[language];
  return (
    <form id={FORM} class="card" action="/verify">
      <label for="code">{words.code}</label>
      <input
        id="code"
        name="code"
        class="code"
        value={value}
        maxLength={MAX_TYPED_LENGTH}
        required
        autocomplete="off"
        autocapitalize="characters"
        spellcheck={false}
        aria-describedby="code-hint"
        aria-invalid={isUnknown}
      />
      <p id="code-hint" class="hint">
        {words.formHint}
      </p>
      <input type="hidden" name="lang" value={language} />
      {isUnknown && <input type="hidden" name="tried" value={value} />}
      <button class="button">{words.submit}</button>
    </form>
  );
}

export function formPage(language: Language, typed: string): Page {
  const { formTitle, formText } = VERIFY_WORDS[language];
  const content = (
    <>
      <div>
        <h1>{formTitle}</h1>
        <p class="soft">{formText}</p>
      </div>
      <CodeForm language={language} typed={typed} />
    </>
  );
  return {
    language,
    title: formTitle,
    description: formText,
    styles: VERIFY_STYLES,
    form: FORM,
    content,
  };
}

/** Keeps what was typed in the form, so that one wrong symbol is quick to mend. */
export function unknownPage(language: Language, typed: string): Page {
  const words = VERIFY_WORDS[language];
  const description = readVerifyCodes(typed).length > 0 ? words.unknownText : words.malformedText;
  const content = (
    <>
      <Verdict kind="unknown" title={words.unknown}>
        <p>{description}</p>
      </Verdict>
      <CodeForm isUnknown language={language} typed={typed} />
    </>
  );
  return {
    language,
    title: words.unknown,
    description,
    styles: VERIFY_STYLES,
    form: FORM,
    content,
  };
}
